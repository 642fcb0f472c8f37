import { emailCodeSchema, emailSchema, passwordSchema } from '@stowreel/contract';
import { z } from 'zod';

// Password managers pair a password with the `username` field, and not with an `email` one.
const EMAIL_FIELD = {
  name: 'email',
  labelKey: 'account.email',
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'username',
};
const CODE_FIELD = {
  name: 'code',
  labelKey: 'account.code',
  icon: 'hash',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
};
const CURRENT_PASSWORD_FIELD = {
  name: 'password',
  labelKey: 'account.password',
  autoComplete: 'current-password',
};
const NEW_PASSWORD_FIELD = {
  name: 'password',
  labelKey: 'account.password',
  hintKey: 'account.passwordHint',
  autoComplete: 'new-password',
};

/** `submit` receives `engine.account` and the parsed values. Without `nextStep`, it signs in. */
export const FORM_STEPS = {
  create: {
    introKey: 'account.createIntro',
    submitKey: 'account.create',
    successKey: 'account.created',
    fields: [EMAIL_FIELD, NEW_PASSWORD_FIELD],
    schema: z.object({ email: emailSchema, password: passwordSchema }),
    submit: (account, values) => account.createAccount(values),
  },
  signIn: {
    introKey: 'account.signInIntro',
    submitKey: 'account.signIn',
    successKey: 'account.signedIn',
    fields: [EMAIL_FIELD, CURRENT_PASSWORD_FIELD],
    schema: z.object({ email: emailSchema, password: z.string().min(1) }),
    submit: (account, values) => account.signIn(values),
  },
  requestCode: {
    isReset: true,
    introKey: 'account.requestCodeIntro',
    submitKey: 'account.sendCode',
    nextStep: 'newPassword',
    fields: [EMAIL_FIELD],
    schema: z.object({ email: emailSchema }),
    submit: (account, { email }) => account.requestResetCode(email),
  },
  newPassword: {
    isReset: true,
    introKey: 'account.resetIntro',
    submitKey: 'account.savePassword',
    successKey: 'account.passwordChanged',
    fields: [CODE_FIELD, { ...NEW_PASSWORD_FIELD, labelKey: 'account.newPassword' }],
    schema: z.object({ email: emailSchema, code: emailCodeSchema, password: passwordSchema }),
    submit: (account, values) => account.resetPassword(values),
  },
};
