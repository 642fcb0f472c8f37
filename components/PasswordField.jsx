import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from './Field.jsx';
import { IconButton } from './IconButton.jsx';

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      icon="lock"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          tone="soft"
          label={isVisible ? t('account.hidePassword') : t('account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
