import { View } from 'react-native';
import { Pill } from './Pill.jsx';

/** `labelsByValue` lists the choices in order. They share the width, and wrap for large text. */
export function PillGroup({ label, labelsByValue, selectedValue, onSelect }) {
  const choices = Object.entries(labelsByValue);
  // Slightly less than an equal share, which leaves room for the gaps.
  const minWidth = `${88 / choices.length}%`;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map(([value, valueLabel]) => (
        <Pill
          key={value}
          label={valueLabel}
          isSelected={value === selectedValue}
          className="grow !px-2"
          style={{ minWidth }}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
