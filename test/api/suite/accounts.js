import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profileSchema, serverConfigSchema, sessionSchema } from '@stowreel/contract';
import { assertRefusal } from '../../server/support/assertRefusal.js';
import { sendRequest } from '../../server/support/sendRequest.js';
import { createTestUser } from '../../server/support/testUser.js';
import { createAccount } from '../support/createAccount.js';

export function defineAccountTests(target) {
  const postJson = (path, body) => sendRequest('POST', target.url + path, { body });

  test('a new guest has ten downloads', async () => {
    const { user, quota } = sessionSchema.parse((await postJson('/auth/anonymous')).body);
    assert.deepEqual([user.isAnonymous, user.email, quota.remaining], [true, null, 10]);
  });

  test('/me returns the session’s user', async () => {
    const guest = await createTestUser(target);
    const { body } = await guest.sendRequest('GET', '/me');
    assert.deepEqual(profileSchema.parse(body).user, guest.user);
  });

  test('/config lists no provider by default', async () => {
    const { body } = await sendRequest('GET', `${target.url}/config`);
    assert.deepEqual(serverConfigSchema.parse(body).providers, []);
  });

  test('an unknown token is refused', async () => {
    const response = await sendRequest('GET', `${target.url}/me`, { token: 'unknown' });
    assertRefusal(response, 401, 'unauthorized');
  });

  test('a refresh can be repeated after a lost reply', async () => {
    const { refreshToken, userId } = await createTestUser(target);
    await postJson('/auth/refresh', { refreshToken });
    const { token } = (await postJson('/auth/refresh', { refreshToken })).body;
    const { body } = await sendRequest('GET', `${target.url}/me`, { token });
    assert.equal(body.user.id, userId);
  });

  test('an upgrade keeps the user id', async () => {
    const { user, guestId } = await createAccount(target);
    assert.deepEqual([user.id, user.isAnonymous], [guestId, false]);
  });

  test('a short password is refused', async () => {
    const guest = await createTestUser(target);
    const body = { email: 'short@example.test', password: '1234567' };
    assertRefusal(await guest.sendRequest('POST', '/auth/upgrade', { body }), 400, 'weak_password');
  });

  test('an e-mail address is taken in any spelling', async () => {
    const { credentials } = await createAccount(target);
    const guest = await createTestUser(target);
    const body = { ...credentials, email: ` ${credentials.email.toUpperCase()} ` };
    assertRefusal(await guest.sendRequest('POST', '/auth/upgrade', { body }), 409, 'email_taken');
  });

  test('a wrong password is refused', async () => {
    const { credentials } = await createAccount(target);
    const response = await postJson('/auth/login', { ...credentials, password: 'wrong password' });
    assertRefusal(response, 403, 'invalid_credentials');
  });

  test('signing in moves the guest’s job and count to the account', async () => {
    const account = await createAccount(target);
    const guest = await createTestUser(target);
    const job = await guest.createJob({ link: target.links.video });
    await guest.sendRequest('POST', '/auth/login', { body: account.credentials });
    const { body } = await account.sendRequest('GET', `/jobs/${job.id}`);
    assert.deepEqual([body.id, body.quota.remaining], [job.id, 9]);
  });

  test('signing out ends the session', async () => {
    const account = await createAccount(target);
    await account.sendRequest('POST', '/auth/logout');
    const response = await postJson('/auth/refresh', { refreshToken: account.refreshToken });
    assertRefusal(response, 401, 'unauthorized');
  });

  test('deletion returns a new guest at today’s count', async () => {
    const guest = await createTestUser(target);
    await guest.createJob({ link: target.links.video });
    const session = sessionSchema.parse((await guest.sendRequest('DELETE', '/account')).body);
    assert.notEqual(session.userId, guest.userId);
    assert.equal(session.quota.remaining, 9);
  });
}
