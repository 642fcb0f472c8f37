import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getButton } from './historySteps.js';

export function buildCredentials() {
  return { email: `${randomUUID().slice(0, 8)}@example.test`, password: randomUUID() };
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** `stepLabel` is 'Create account' or 'Sign in'. */
export async function openAccountSheet(phone, stepLabel) {
  await phone.openTab('Settings');
  await getButton(phone.page, 'Create account / Sign in').click();
  await phone.page.getByRole('tab', { name: stepLabel }).click();
}

export async function submitCredentials(phone, stepLabel, { email, password }) {
  await openAccountSheet(phone, stepLabel);
  await getField(phone.page, 'E-mail').fill(email);
  await getField(phone.page, 'Password').fill(password);
  await getButton(phone.page, stepLabel).click();
}

export async function expectSignedIn(page, email) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
}

export async function expectGuest(page) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Guest', { exact: true })).toBeVisible();
}

/** Creates an account through the screens and resolves to its credentials. */
export async function createAccount(phone) {
  const credentials = buildCredentials();
  await submitCredentials(phone, 'Create account', credentials);
  await expectSignedIn(phone.page, credentials.email);
  return credentials;
}

/** Creates an account through the API, as another phone would, and resolves to its credentials. */
export async function registerAccount(server) {
  const credentials = buildCredentials();
  const { body: guest } = await server.sendRequest('POST', '/auth/anonymous');
  await server.sendRequest('POST', '/auth/upgrade', { token: guest.token, body: credentials });
  return credentials;
}

/** Resolves to the titles that the server holds for the account that `phone` is signed in to. */
export async function listServerTitles(server, phone) {
  const { token } = await phone.readCredentials();
  const { body } = await server.sendRequest('GET', '/history', { token });
  return body.entries.filter((entry) => !entry.deletedAt).map((entry) => entry.title);
}

/** Ends every session of the user that `phone` is signed in as, without the app's knowledge. */
export async function endServerSessions(server, phone) {
  const { user } = await phone.readCredentials();
  await server.context.database.deleteFrom('sessions').where('userId', '=', user.id).execute();
}
