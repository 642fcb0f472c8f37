import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LENGTH } from '@stowreel/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '../../../locales/describeError.js';
import { useEngine } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';
import { FORM_STEPS } from './formSteps.js';

const EMPTY_VALUES = { email: '', password: '', code: '' };

const FIELDS_BY_ERROR_CODE = {
  email_taken: 'email',
  weak_password: 'password',
  invalid_credentials: 'password',
  invalid_code: 'code',
};

function describeIssue(t, { path: [field], code, input }) {
  if (field === 'email') return t('account.emailInvalid');
  if (field === 'code') return t('account.codeInvalid', { length: EMAIL_CODE_LENGTH });
  if (code === 'too_big') return t('account.passwordTooLong');
  return input === '' ? t('account.passwordMissing') : describeError(t, { code: 'weak_password' });
}

/** One form serves every step, so typed text survives a change of step. */
export function useAccountForm(initialStepName) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  const [stepName, setStepName] = useState(initialStepName);
  const step = FORM_STEPS[stepName];
  const form = useForm({
    defaultValues: EMPTY_VALUES,
    resolver: zodResolver(step.schema, { error: (issue) => describeIssue(t, issue) }),
  });

  function showStep(nextStepName) {
    form.clearErrors();
    setStepName(nextStepName);
  }

  async function submitValues(values) {
    // The keyboard could cover the busy button or the server's refusal.
    Keyboard.dismiss();
    try {
      await step.submit(engine.account, values);
    } catch (error) {
      const field = FIELDS_BY_ERROR_CODE[error.code] ?? 'root';
      form.setError(field, { message: describeError(t, error) });
      return;
    }
    if (step.nextStep) {
      // The forgotten password and an earlier code must not prefill the next step.
      form.reset({ ...EMPTY_VALUES, email: values.email }, { keepDefaultValues: true });
      setStepName(step.nextStep);
    } else {
      showToast(t(step.successKey));
    }
  }

  return { form, step, stepName, showStep, submitForm: () => form.handleSubmit(submitValues)() };
}
