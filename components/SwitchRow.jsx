import { Switch } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';
import { SettingsRow } from './SettingsRow.jsx';

/** The row enlarges the touch target. Only the switch is a control for assistive technology. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <SettingsRow
      {...rowProps}
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: colors.soft, true: colors.accent }}
          thumbColor="white"
        />
      }
    />
  );
}
