import { clsx } from 'clsx';
import { TextInput } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';

export function AppTextInput({ className, ...inputProps }) {
  const { colors, direction } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.soft}
      cursorColor={colors.accent}
      // No line height: it moves single-line input off the vertical center on iOS.
      className={clsx('min-w-0 flex-1 px-3 py-2 font-inter text-[16px] text-ink', className)}
      // Unlike Text, TextInput does not resolve its alignment from the layout direction.
      style={{ textAlign: direction === 'rtl' ? 'right' : 'left' }}
      {...inputProps}
    />
  );
}
