import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { sessionSchema } from '@stowreel/contract';
import { sweepAccounts } from '../../../server/accounts/sweepAccounts.js';
import { DAY_MS, HOUR_MS } from '../../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { getSuccessBody } from '../support/getSuccessBody.js';
import { findTablesContaining } from '../support/storedData.js';
import { generateEmail, PASSWORD } from './support/createAccountClient.js';
import { startAccountServer } from './support/startAccountServer.js';

const server = await startAccountServer();
const { clock, context, createAccount, createGuest, logIn, postJson, readProfile, refreshSession } =
  server;
after(server.close);

describe('tokens', () => {
  test('a new guest has a working token and the full quota', async () => {
    const { userId, user, token, quota } = sessionSchema.parse(await createGuest());
    assert.deepEqual(
      [user.id, user.isAnonymous, user.email, quota.remaining],
      [userId, true, null, 10],
    );
    assert.deepEqual((await readProfile({ token })).body, { user, quota });
  });

  test('a missing, unknown or refresh token is refused as a bearer', async () => {
    const { refreshToken } = await createGuest();
    for (const token of [undefined, 'unknown', refreshToken]) {
      assertRefusal(await readProfile({ token }), 401, 'unauthorized');
    }
  });

  test('an access token is refused as a refresh token', async () => {
    const { token } = await createGuest();
    assertRefusal(await refreshSession({ refreshToken: token }), 401, 'unauthorized');
  });

  test('tokens and passwords are stored only as hashes', async () => {
    const { token, refreshToken } = await createAccount();
    for (const secret of [token, refreshToken, PASSWORD]) {
      assert.deepEqual(await findTablesContaining(context, secret), []);
    }
    assert.deepEqual(await findTablesContaining(context, '$argon2id$'), ['users']);
  });

  test('an access token expires after an hour, and a refresh replaces it', async () => {
    const guest = await createGuest();
    clock.advance(HOUR_MS);
    assertRefusal(await readProfile(guest), 401, 'unauthorized');
    const refreshedSession = getSuccessBody(await refreshSession(guest));
    assert.equal((await readProfile(refreshedSession)).body.user.id, guest.userId);
  });

  test('parallel and repeated refreshes all return working tokens', async () => {
    const guest = await createGuest();
    const replies = await Promise.all(Array.from({ length: 5 }, () => refreshSession(guest)));
    for (const reply of replies) assert.equal((await readProfile(reply.body)).status, 200);
  });

  test('a session keeps only its 20 newest access tokens', async () => {
    const guest = await createGuest();
    clock.advance(1);
    await Promise.all(Array.from({ length: 20 }, () => refreshSession(guest)));
    assertRefusal(await readProfile(guest), 401, 'unauthorized');
  });

  test('a session ends after a year without a refresh', async () => {
    const guest = await createGuest();
    for (const [idleDays, expectedStatus] of [
      [364, 200],
      [364, 200],
      [365, 401],
    ]) {
      clock.advance(idleDays * DAY_MS);
      assert.equal((await refreshSession(guest)).status, expectedStatus);
    }
  });
});

describe('sign-out', () => {
  test('ends its own session only, and returns a new guest', async () => {
    const account = await createAccount();
    const otherSession = getSuccessBody(await logIn(account.email, PASSWORD));
    const guest = getSuccessBody(await postJson('/auth/logout', undefined, account.token));
    assert.equal((await readProfile(guest)).body.user.isAnonymous, true);
    assertRefusal(await readProfile(account), 401, 'unauthorized');
    assertRefusal(await refreshSession(account), 401, 'unauthorized');
    assert.equal((await readProfile(otherSession)).status, 200);
  });

  test('also ends the tokens issued before the upgrade', async () => {
    const guest = await createGuest();
    const credentials = { email: generateEmail(), password: PASSWORD };
    const account = getSuccessBody(await postJson('/auth/upgrade', credentials, guest.token));
    await postJson('/auth/logout', undefined, account.token);
    assertRefusal(await readProfile(guest), 401, 'unauthorized');
    assertRefusal(await refreshSession(guest), 401, 'unauthorized');
  });

  test('parallel calls with one token create one guest', async () => {
    const { token } = await createAccount();
    const replies = await Promise.all(
      Array.from({ length: 4 }, () => postJson('/auth/logout', undefined, token)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401, 401]);
  });
});

describe('sweep', () => {
  test('deletes a guest after a year without use, and keeps an active one', async () => {
    const [idleGuest, activeGuest] = [await createGuest(), await createGuest()];
    clock.advance(200 * DAY_MS);
    await refreshSession(activeGuest);
    clock.advance(200 * DAY_MS);
    await sweepAccounts(context);
    assert.deepEqual(await findTablesContaining(context, idleGuest.userId), []);
    assert.equal((await refreshSession(activeGuest)).status, 200);
  });

  test('keeps an idle account but not its sessions, nonces, codes or failures', async () => {
    const { email, token } = await createAccount();
    await postJson('/auth/nonce', undefined, token);
    await server.receiveCode(email, () => postJson('/auth/code', { email }));
    await logIn(email, 'wrong password');
    clock.advance(365 * DAY_MS);
    await sweepAccounts(context);
    for (const table of [
      'sessions',
      'accessTokens',
      'signInNonces',
      'emailCodes',
      'signInFailures',
    ]) {
      assert.deepEqual(await context.database.selectFrom(table).selectAll().execute(), [], table);
    }
    assert.equal((await logIn(email, PASSWORD)).status, 200);
  });
});
