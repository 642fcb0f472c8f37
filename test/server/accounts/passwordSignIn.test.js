import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { getSuccessBody } from '../support/getSuccessBody.js';
import { generateEmail, PASSWORD } from './support/createAccountClient.js';
import { startAccountServer } from './support/startAccountServer.js';

const server = await startAccountServer();
const { clock, createAccount, createGuest, logIn, postJson, readProfile } = server;
after(server.close);

function upgradeGuest({ token }, email, password = PASSWORD) {
  return postJson('/auth/upgrade', { email, password }, token);
}

async function sendWrongPasswords(email, attemptCount) {
  const replies = await Promise.all(
    Array.from({ length: attemptCount }, () => logIn(email, 'wrong')),
  );
  return replies.map(({ status }) => status).sort();
}

describe('upgrade', () => {
  test('keeps the user id', async () => {
    const [guest, email] = [await createGuest(), generateEmail()];
    const { user } = getSuccessBody(await upgradeGuest(guest, email));
    assert.deepEqual(user, { ...guest.user, isAnonymous: false, email });
  });

  test('can be repeated with the guest token after a lost reply', async () => {
    const [guest, email] = [await createGuest(), generateEmail()];
    await upgradeGuest(guest, email);
    assert.equal(getSuccessBody(await upgradeGuest(guest, email)).userId, guest.userId);
  });

  test("cannot change an account's address or password", async () => {
    const account = await createAccount();
    assertRefusal(await upgradeGuest(account, generateEmail()), 403, 'forbidden');
    assertRefusal(
      await upgradeGuest(account, account.email, 'another one'),
      403,
      'invalid_credentials',
    );
    assert.equal((await logIn(account.email, PASSWORD)).status, 200);
  });

  test('accepts passwords of 8 to 256 characters only', async () => {
    for (const [length, expectedCode] of [
      [7, 'weak_password'],
      [8],
      [256],
      [257, 'weak_password'],
    ]) {
      const { body } = await upgradeGuest(await createGuest(), generateEmail(), 'x'.repeat(length));
      assert.equal(body.error?.code, expectedCode);
    }
  });

  test('refuses a malformed address', async () => {
    const guest = await createGuest();
    for (const email of ['', 'name', 'a\0@example.test', 'a@example.test\r\nBcc: b@example.test']) {
      assertRefusal(await upgradeGuest(guest, email), 400, 'bad_request');
    }
  });

  test('gives an address to only one of several parallel guests', async () => {
    const email = generateEmail();
    const replies = await Promise.all(
      [email, email.toUpperCase(), ` ${email}`].map(async (text) =>
        upgradeGuest(await createGuest(), text),
      ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  });
});

describe('login', () => {
  test('ignores case, spaces and direction marks around the address', async () => {
    const { email, userId } = await createAccount();
    const pastedEmail = `\u200F ${email.toUpperCase()}\u00A0\n`;
    assert.equal(getSuccessBody(await logIn(pastedEmail, PASSWORD)).userId, userId);
  });

  test('accepts the password in another Unicode composition', async () => {
    const { email } = await createAccount({ password: 'crème brûlée'.normalize('NFC') });
    assert.equal((await logIn(email, 'crème brûlée'.normalize('NFD'))).status, 200);
  });

  test('compares the password past a NUL character', async () => {
    const { email } = await createAccount({ password: 'password\0first' });
    assertRefusal(await logIn(email, 'password\0second'), 403, 'invalid_credentials');
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await createAccount();
    const wrongPasswordReply = await logIn(email, 'wrong');
    assertRefusal(wrongPasswordReply, 403, 'invalid_credentials');
    assert.deepEqual((await logIn(generateEmail(), 'wrong')).body, wrongPasswordReply.body);
  });

  test('keeps the guest after a wrong password', async () => {
    const [{ email }, guest] = [await createAccount(), await createGuest()];
    await logIn(email, 'wrong', guest.token);
    assert.equal((await readProfile(guest)).status, 200);
  });

  test("can be repeated with the deleted guest's token after a lost reply", async () => {
    const [{ email }, guest] = [await createAccount(), await createGuest()];
    await logIn(email, PASSWORD, guest.token);
    assert.equal((await logIn(email, PASSWORD, guest.token)).status, 200);
  });

  test("does not treat another account's bearer as a guest", async () => {
    const [{ email }, otherAccount] = [await createAccount(), await createAccount()];
    getSuccessBody(await logIn(email, PASSWORD, otherAccount.token));
    assert.equal((await readProfile(otherAccount)).status, 200);
  });
});

describe('delay after failures', () => {
  test('allows ten parallel guesses, whether or not the address has an account', async () => {
    const expectedStatuses = [...Array(10).fill(403), 429, 429];
    assert.deepEqual(await sendWrongPasswords((await createAccount()).email, 12), expectedStatuses);
    assert.deepEqual(await sendWrongPasswords(generateEmail(), 12), expectedStatuses);
  });

  test('doubles up to 15 minutes', async () => {
    const email = generateEmail();
    await sendWrongPasswords(email, 9);
    for (const expectedDelaySec of [15, 30, 60, 120, 240, 480, 900, 900]) {
      assertRefusal(await logIn(email, 'wrong'), 403, 'invalid_credentials');
      assert.equal((await logIn(email, 'wrong')).headers['retry-after'], String(expectedDelaySec));
      clock.advance(expectedDelaySec * 1000);
    }
  });

  test('holds back the right password too, which then clears the count', async () => {
    const { email } = await createAccount();
    await sendWrongPasswords(email, 10);
    assertRefusal(await logIn(email, PASSWORD), 429, 'rate_limited');
    clock.advance(15_000);
    assert.equal((await logIn(email, PASSWORD)).status, 200);
    assert.deepEqual(await sendWrongPasswords(email, 2), [403, 403]);
  });

  test('does not affect parallel sign-ins with the right password', async () => {
    const { email } = await createAccount();
    const replies = await Promise.all(Array.from({ length: 15 }, () => logIn(email, PASSWORD)));
    assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  });
});
