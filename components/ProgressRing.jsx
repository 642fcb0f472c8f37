import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../style/ThemeProvider.jsx';

const SIZE = 44;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A decorative ring around `children`, filled clockwise from the top to `fraction` (0 to 1). */
export function ProgressRing({ fraction, children }) {
  const { colors } = useTheme();
  return (
    <View className="size-11 items-center justify-center">
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.divider} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
