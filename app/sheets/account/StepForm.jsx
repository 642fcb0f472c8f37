import { MIN_PASSWORD_LENGTH } from '@stowreel/contract';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Field } from '../../../components/Field.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { PasswordField } from '../../../components/PasswordField.jsx';
import { useAnnouncement } from '../../useAnnouncement.js';

function ControlledField({ control, name, labelKey, hintKey, ...inputProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const Input = name === 'password' ? PasswordField : Field;

  return (
    <View className="gap-2">
      <Input
        ref={ref}
        label={t(labelKey)}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        {...inputProps}
      />
      {hintKey && !fieldState.error && (
        <AppText variant="secondary" tone="soft">
          {t(hintKey, { count: MIN_PASSWORD_LENGTH })}
        </AppText>
      )}
    </View>
  );
}

export function StepForm({ form, step, onSubmit }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [firstError] = Object.values(errors);
  useAnnouncement(!isSubmitting && firstError?.message);

  function renderField(field, index) {
    const nextField = step.fields[index + 1];
    function finishField() {
      if (nextField) form.setFocus(nextField.name);
      else if (!isSubmitting) onSubmit();
    }
    return (
      <ControlledField
        key={field.name}
        control={form.control}
        enterKeyHint={nextField ? 'next' : 'go'}
        onSubmitEditing={finishField}
        {...field}
      />
    );
  }

  return (
    <>
      <AppText variant="secondary" tone="soft">
        {t(step.introKey, { email: form.getValues('email') })}
      </AppText>
      {step.fields.map(renderField)}
      {errors.root && <NoticeBox message={errors.root.message} />}
      <Button label={t(step.submitKey)} isBusy={isSubmitting} onPress={onSubmit} />
    </>
  );
}
