import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { AppTextInput } from './AppTextInput.jsx';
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
        <AppTextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error || undefined}
          className="min-h-[50px] rounded-lg"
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
