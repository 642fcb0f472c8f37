import { expectNoAxeViolations } from './support/accessibility.js';
import {
  buildCredentials,
  expectSignedIn,
  getField,
  openAccountSheet,
  registerAccount,
  submitCredentials,
} from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/historySteps.js';

function replaceServerConfig(page, serverConfig) {
  return page.route('**/config', (route) => route.fulfill({ json: serverConfig }));
}

test('invalid input shows each error beside its field', async ({ phone, page }) => {
  await submitCredentials(phone, 'Create account', { email: 'name@', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your full e-mail address.',
    'Use a password of at least 8 characters.',
  ]);
  await expect(getField(page, 'E-mail')).toBeFocused();
  await expect(phone.announcer).toContainText('Enter your full e-mail address.');
  await expectNoAxeViolations(page);
});

test('a taken e-mail address is reported at its field', async ({ phone, page, backend }) => {
  await submitCredentials(phone, 'Create account', await registerAccount(backend.server));
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await expect(getField(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
});

test('a wrong password can be corrected without typing the e-mail again', async ({
  phone,
  page,
  backend,
}) => {
  const { email, password } = await registerAccount(backend.server);
  await submitCredentials(phone, 'Sign in', {
    email: ` ${email.toUpperCase()} `,
    password: 'wrong',
  });
  await expect(page.getByRole('alert')).toHaveText("The e-mail or password isn't right.");
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
  await expectSignedIn(page, email);
});

test('a sign-up that failed offline works on the next try', async ({ phone, page }) => {
  const credentials = buildCredentials();
  await phone.setOffline(true);
  await submitCredentials(phone, 'Create account', credentials);
  await expect(page.getByRole('alert')).toContainText('connection');
  await phone.setOffline(false);
  await getButton(page, 'Create account').click();
  await expectSignedIn(page, credentials.email);
});

test('Show password reveals the password', async ({ phone, page }) => {
  await openAccountSheet(phone, 'Sign in');
  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'password');
  await getButton(page, 'Show password').click();
  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'text');
});

test('closing the sheet asks before typed text is lost', async ({ phone, page }) => {
  await openAccountSheet(phone, 'Create account');
  await getField(page, 'E-mail').fill('name@example');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'E-mail')).toHaveValue('name@example');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a forgotten password is reset with the mailed code', async ({ phone, page, backend }) => {
  const { email } = await registerAccount(backend.server);
  const findMessage = () =>
    backend.mailCatcher.messages.find(({ recipients }) => recipients.includes(email));
  await openAccountSheet(phone, 'Sign in');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect.poll(findMessage).toBeDefined();

  await getField(page, 'Code').fill(findMessage().text.match(/\d{8}/)[0]);
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password and sign in').click();
  await expectSignedIn(page, email);
  const body = { email, password: 'a new password' };
  expect((await backend.server.sendRequest('POST', '/auth/login', { body })).status).toBe(200);
});

test('without mail, password reset says so before taking any input', async ({ phone, page }) => {
  await replaceServerConfig(page, { providers: [], mailAvailable: false });
  await openAccountSheet(phone, 'Sign in');
  await getButton(page, 'Forgot password?').click();
  await expect(page.getByRole('alert')).toContainText('Password reset is unavailable');
  await expect(getField(page, 'E-mail')).toBeHidden();
});

test('platform sign-in works with an ID token from the OpenID server', async ({ phone, page }) => {
  const { email } = buildCredentials();
  await openAccountSheet(phone, 'Sign in');
  page.once('dialog', (dialog) => dialog.accept(email));
  await getButton(page, 'Continue with Google').click();
  await expectSignedIn(page, email);
});

test('only providers that the server accepts have a button', async ({ phone, page }) => {
  await replaceServerConfig(page, { providers: ['apple', 'other'], mailAvailable: true });
  await openAccountSheet(phone, 'Sign in');
  await expect(page.getByRole('button', { name: 'Continue with' })).toHaveText([/Apple/]);
});
