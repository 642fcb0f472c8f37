import Svg, { Path } from 'react-native-svg';
import { MARK_PATH, MARK_VIEW_BOX } from '../style/mark.js';
import { useTheme } from '../style/ThemeProvider.jsx';

export function BrandMark({ size, tone = 'accent' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK_VIEW_BOX}>
      <Path d={MARK_PATH} fill={colors[tone]} fillRule="evenodd" />
    </Svg>
  );
}
