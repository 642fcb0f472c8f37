import { Pressable, View } from 'react-native';
import { ACCENTS } from '../style/theme.js';
import { useTheme } from '../style/ThemeProvider.jsx';
import { Icon } from './Icon.jsx';

export function AccentChooser({ label, labelsByAccent, selectedAccent, onSelect }) {
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-3">
      {Object.entries(ACCENTS).map(([accent, colorsByScheme]) => (
        <Pressable
          key={accent}
          role="radio"
          aria-label={labelsByAccent[accent]}
          aria-checked={accent === selectedAccent}
          className="w-1/4 items-center active:opacity-70"
          onPress={() => onSelect(accent)}
        >
          <View
            className="size-12 items-center justify-center rounded-full"
            style={{ backgroundColor: colorsByScheme[scheme] }}
          >
            {accent === selectedAccent && <Icon name="check" tone="inverse" />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
