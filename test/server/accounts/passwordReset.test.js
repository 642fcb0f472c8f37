import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { getSuccessBody } from '../support/getSuccessBody.js';
import { findTablesContaining } from '../support/storedData.js';
import { generateEmail, PASSWORD } from './support/createAccountClient.js';
import { startAccountServer } from './support/startAccountServer.js';

const NEW_PASSWORD = 'a new password';

const server = await startAccountServer();
const { clock, createAccount, logIn, postJson } = server;
after(server.close);

const requestCode = (email) => postJson('/auth/code', { email });
const receiveCode = (email) => server.receiveCode(email, () => requestCode(email));

function resetPassword({ email, code, password = NEW_PASSWORD }) {
  return postJson('/auth/reset', { email, code, password });
}

async function createAccountWithCode() {
  const account = await createAccount();
  return { ...account, code: await receiveCode(account.email) };
}

async function sendWrongCodes({ email, code }, guessCount) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  await Promise.all(
    Array.from({ length: guessCount }, () => resetPassword({ email, code: wrongCode })),
  );
}

test('a reset replaces the password and signs in', async () => {
  const account = await createAccountWithCode();
  assert.equal(getSuccessBody(await resetPassword(account)).userId, account.userId);
  assertRefusal(await logIn(account.email, PASSWORD), 403, 'invalid_credentials');
  assert.equal((await logIn(account.email, NEW_PASSWORD)).status, 200);
});

test('a reset ends every other session', async () => {
  const account = await createAccountWithCode();
  await resetPassword(account);
  assertRefusal(await server.readProfile(account), 401, 'unauthorized');
  assertRefusal(await server.refreshSession(account), 401, 'unauthorized');
});

for (const numberingSystem of ['latn', 'arab', 'arabext', 'deva', 'fullwide']) {
  test(`a code typed with spaces in ${numberingSystem} digits is accepted`, async () => {
    const { email, code } = await createAccountWithCode();
    const { format: formatDigit } = new Intl.NumberFormat('en', { numberingSystem });
    const typedCode = `\u200F ${Array.from(code, formatDigit).join(' ')}\n`;
    assert.equal((await resetPassword({ email, code: typedCode })).status, 200);
  });
}

test('a code works once, also in parallel', async () => {
  const account = await createAccountWithCode();
  const replies = await Promise.all([resetPassword(account), resetPassword(account)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403]);
});

test('a code expires after ten minutes', async () => {
  const account = await createAccountWithCode();
  clock.advance(10 * MINUTE_MS);
  assertRefusal(await resetPassword(account), 403, 'invalid_code');
});

test('a code allows five guesses', async () => {
  for (const [wrongGuessCount, expectedStatus] of [
    [4, 200],
    [5, 403],
  ]) {
    const account = await createAccountWithCode();
    await sendWrongCodes(account, wrongGuessCount);
    assert.equal((await resetPassword(account)).status, expectedStatus);
  }
});

test('a new code replaces the earlier one', async () => {
  const account = await createAccountWithCode();
  const code = await receiveCode(account.email);
  assertRefusal(await resetPassword(account), 403, 'invalid_code');
  assert.equal((await resetPassword({ ...account, code })).status, 200);
});

test("a malformed code or another account's is refused", async () => {
  const [{ email }, otherAccount] = [await createAccountWithCode(), await createAccountWithCode()];
  for (const code of ['', '1234', otherAccount.code]) {
    assertRefusal(await resetPassword({ email, code }), 403, 'invalid_code');
  }
});

test('a weak password does not use up the code', async () => {
  const account = await createAccountWithCode();
  assertRefusal(await resetPassword({ ...account, password: 'short' }), 400, 'weak_password');
  assert.equal((await resetPassword(account)).status, 200);
});

test('an unknown address gets the same replies and the same hourly limit, but no mail', async () => {
  const unknownEmail = generateEmail();
  for (const email of [unknownEmail, (await createAccount()).email]) {
    const replies = await Promise.all(Array.from({ length: 6 }, () => requestCode(email)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [202, 202, 202, 202, 202, 429]);
    clock.advance(HOUR_MS);
    assert.equal((await requestCode(email)).status, 202);
  }
  assert.deepEqual(server.listMessages(unknownEmail), []);
});

test('a code is neither stored nor logged', async () => {
  const { email, code } = await createAccountWithCode();
  assert.deepEqual(await findTablesContaining(server.context, code), []);
  await resetPassword({ email, code });
  assert.doesNotMatch(server.logLines.join(''), new RegExp(`${code}|${email}|${NEW_PASSWORD}`));
});

test('deleting an account does not reset the hourly mail limit of its address', async () => {
  const { email, token } = await createAccount();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
  await server.sendRequest('DELETE', '/account', { token });
  await createAccount({ email });
  assertRefusal(await requestCode(email), 429, 'rate_limited');
});
