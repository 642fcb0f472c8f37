import { View } from 'react-native';
import { Pill } from './Pill.jsx';

/** `labelsByValue` lists the choices in order. They share the width, and wrap for large text. */
export function PillGroup({ label, labelsByValue, selectedValue, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {Object.entries(labelsByValue).map(([value, valueLabel]) => (
        <Pill
          key={value}
          label={valueLabel}
          isSelected={value === selectedValue}
          className="grow !px-2"
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
