import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

/** A labelled text input. `trailing` is a control at its end; other props go to the TextInput. */
export function Field({
  label,
  icon,
  error,
  isInvalid = Boolean(error),
  trailing,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-soft';

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View className="gap-2">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View
        className={clsx(
          'flex-row items-center rounded-lg border bg-page',
          isInvalid ? 'border-danger' : validBorderClass,
          icon && 'ps-3',
        )}
      >
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error || undefined}
          placeholderTextColor={colors.soft}
          cursorColor={colors.accent}
          // No line height: it moves single-line input off the vertical center on iOS.
          className="min-h-[50px] min-w-0 flex-1 rounded-lg px-3 py-2 font-inter text-[16px] text-ink"
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="secondary" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
