import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR_MS } from '../../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { generateEmail, PASSWORD } from './support/createAccountClient.js';
import { startAccountServer } from './support/startAccountServer.js';

const server = await startAccountServer({
  limits: { guestsPerHour: 2, signUpsPerHour: 2, failedSignInsPerHour: 2, codeRequestsPerHour: 2 },
});
const { createAccount, createGuest, logIn, postJson } = server;
after(server.close);
beforeEach(() => server.clock.advance(HOUR_MS));

async function sendThreeTimes(sendRequest) {
  return [await sendRequest(), await sendRequest(), await sendRequest()].map(
    ({ status }) => status,
  );
}

test('new guests are limited', async () => {
  assert.deepEqual(await sendThreeTimes(() => postJson('/auth/anonymous')), [200, 200, 429]);
});

test('deletion still works at the guest limit', async () => {
  const [{ token }] = [await createGuest(), await createGuest()];
  assert.equal((await server.sendRequest('DELETE', '/account', { token })).status, 200);
});

test('sign-ups are limited, which bounds probing for taken addresses', async () => {
  const [{ email }, { token }] = [await createAccount(), await createGuest()];
  const signUp = () => postJson('/auth/upgrade', { email, password: PASSWORD }, token);
  assert.deepEqual(await sendThreeTimes(signUp), [409, 429, 429]);
});

test('code requests are limited across addresses', async () => {
  const requestCode = () => postJson('/auth/code', { email: generateEmail() });
  assert.deepEqual(await sendThreeTimes(requestCode), [202, 202, 429]);
});

test('wrong passwords, codes and ID tokens share one limit', async () => {
  const { token } = await createGuest();
  await postJson('/auth/reset', { email: generateEmail(), code: '12345678', password: PASSWORD });
  await postJson('/auth/platform', { provider: 'google', idToken: 'invalid' }, token);
  assertRefusal(await logIn(generateEmail(), PASSWORD), 429, 'rate_limited');
});

test('successful sign-ins are not counted', async () => {
  const { email } = await createAccount();
  assert.deepEqual(await sendThreeTimes(() => logIn(email, PASSWORD)), [200, 200, 200]);
});

test('a sign-in is refused as busy while the password hash queue is full', async (t) => {
  const busyServer = await startAccountServer({ limits: { maxQueuedPasswordChecks: 0 } });
  t.after(busyServer.close);
  const { status, body } = await busyServer.logIn(generateEmail(), PASSWORD);
  assert.deepEqual([status, body.error.reason], [503, 'busy']);
});
