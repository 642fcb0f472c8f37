import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { TAB_ROLE } from './tabRole.js';

export function UnderlinedTabs({ labelsByValue, selectedValue, onSelect }) {
  return (
    <View role="tablist" className="flex-row">
      {Object.entries(labelsByValue).map(([value, label]) => (
        <Pressable
          key={value}
          role={TAB_ROLE}
          aria-selected={value === selectedValue}
          className={clsx(
            'min-h-11 flex-1 justify-center border-b-2 py-1 active:opacity-70',
            value === selectedValue ? 'border-accent' : 'border-divider',
          )}
          onPress={() => onSelect(value)}
        >
          <AppText
            variant="strong"
            tone={value === selectedValue ? 'accent' : 'soft'}
            className="text-center"
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
