import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CREDENTIALS,
  runAccountAction,
  startSecondPhone,
  startSignedInPhone,
} from '../support/accounts.js';
import {
  advanceUntilState,
  interceptRequests,
  MINUTE_MS,
  startDownload,
  startDownloadUntil,
  startPhone,
  transferHalfOfVideo,
} from '../support/scenarios.js';

const KEEP_HISTORY = { clearLocalHistory: false };

const listTitles = (phone) => phone.getHistoryEntries().map(({ title }) => title);

test('Acceptance 9: Guest with 3 history entries. They reach a second phone', async (t) => {
  const phone = await startPhone(t);
  for (const title of ['First', 'Second', 'Third']) await startDownloadUntil(phone, 'done', title);
  await runAccountAction(phone, 'createAccount', CREDENTIALS);
  const secondPhone = await startSecondPhone(phone);
  await runAccountAction(secondPhone, 'signIn', CREDENTIALS);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(listTitles(secondPhone), ['Third', 'Second', 'First']);
});

test('creating an account again after a lost reply succeeds', async (t) => {
  const phone = await startPhone(t);
  phone.device.lostReplyPatterns.push(/upgrade/);
  await assert.rejects(runAccountAction(phone, 'createAccount', CREDENTIALS));
  await runAccountAction(phone, 'createAccount', CREDENTIALS);
  assert.equal(phone.getSession().user.email, CREDENTIALS.email);
});

test("creating an account with another user's e-mail is refused", async (t) => {
  const phone = await startSecondPhone(await startSignedInPhone(t));
  await assert.rejects(runAccountAction(phone, 'createAccount', CREDENTIALS), {
    code: 'email_taken',
  });
});

test('a wrong password keeps the guest session', async (t) => {
  const phone = await startSecondPhone(await startSignedInPhone(t));
  const { user } = phone.getSession();
  const signIn = runAccountAction(phone, 'signIn', { ...CREDENTIALS, password: 'wrong password' });
  await assert.rejects(signIn, { code: 'invalid_credentials' });
  assert.deepEqual(phone.getSession().user, user);
});

test("a guest's download continues through a sign-in and is counted once", async (t) => {
  const phone = await startSecondPhone(await startSignedInPhone(t));
  const id = await startDownload(phone);
  await runAccountAction(phone, 'signIn', CREDENTIALS);
  await advanceUntilState(phone, id, 'done');
  assert.equal(phone.getSession().user.email, CREDENTIALS.email);
  assert.equal(phone.getUsageCount(), 1);
});

test('a password reset with the e-mailed code signs in', async (t) => {
  const phone = await startSecondPhone(await startSignedInPhone(t));
  const { email } = CREDENTIALS;
  await runAccountAction(phone, 'requestResetCode', email);
  const code = phone.backend.state.resetCodes.get(email);
  await runAccountAction(phone, 'resetPassword', { email, code, password: 'a new password' });
  assert.equal(phone.getSession().user.email, email);
});

test("platform sign-in gives the server's nonce to the provider and its ID token back", async (t) => {
  const phone = await startSecondPhone(await startSignedInPhone(t));
  interceptRequests(phone, /nonce/, () => ({ status: 200, body: { nonce: 'server-nonce' } }));
  interceptRequests(phone, /platform/, () =>
    phone.backend.handleRequest({ method: 'POST', url: '/auth/login', body: CREDENTIALS }),
  );
  phone.device.idToken = 'id-token';

  assert.equal(await runAccountAction(phone, 'signInWithProvider', 'google'), true);
  assert.equal(phone.listCalls('signIn.requestIdToken')[0].argument.nonce, 'server-nonce');
  assert.equal(phone.listCalls('POST /auth/platform')[0].argument.idToken, 'id-token');
  assert.equal(phone.getSession().user.isAnonymous, false);
});

test("closing the provider's sheet resolves to false", async (t) => {
  const phone = await startPhone(t);
  interceptRequests(phone, /nonce/, () => ({ status: 200, body: { nonce: 'server-nonce' } }));
  assert.equal(await runAccountAction(phone, 'signInWithProvider', 'google'), false);
});

for (const actionName of ['signOut', 'deleteAccount']) {
  test(`${actionName} cancels unfinished downloads and gives a guest today's count`, async (t) => {
    const phone = await startSignedInPhone(t);
    for (const title of ['First', 'Second', 'Third']) await startDownload(phone, title);
    await runAccountAction(phone, actionName, KEEP_HISTORY);
    assert.deepEqual([phone.getDownloads(), phone.listLiveJobs()], [[], []]);
    const { user, quota, sessionExpired } = phone.getSession();
    assert.deepEqual([user.isAnonymous, quota.remaining, sessionExpired], [true, 8, false]);
  });

  test(`${actionName} keeps local history`, async (t) => {
    const phone = await startSignedInPhone(t);
    await startDownloadUntil(phone, 'done', 'Holiday');
    await runAccountAction(phone, actionName, KEEP_HISTORY);
    await phone.clock.advanceBy(MINUTE_MS);
    assert.deepEqual(listTitles(phone), ['Holiday']);
  });

  test(`${actionName} without a server cancels nothing`, async (t) => {
    const phone = await startSignedInPhone(t);
    const id = await transferHalfOfVideo(phone);
    phone.device.isServerReachable = false;
    await assert.rejects(runAccountAction(phone, actionName, KEEP_HISTORY), {
      code: 'server_error',
    });
    assert.equal(phone.getDownload(id).state, 'transferring');
  });
}

test("clearing this phone at sign-out first pushes the last save to the account's history", async (t) => {
  const phone = await startSignedInPhone(t);
  await startDownloadUntil(phone, 'saving', 'Holiday');
  await runAccountAction(phone, 'signOut', { clearLocalHistory: true });
  assert.deepEqual(listTitles(phone), []);

  await runAccountAction(phone, 'signIn', CREDENTIALS);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(listTitles(phone), ['Holiday']);
});

test('deleteAccount does not report success when the session has ended', async (t) => {
  const phone = await startSignedInPhone(t);
  phone.backend.state.sessions.clear();
  await assert.rejects(runAccountAction(phone, 'deleteAccount'), { code: 'unauthorized' });
});

test("a guest's deletion spares the account of a sign-in that was still running", async (t) => {
  const phone = await startSecondPhone(await startSignedInPhone(t));
  phone.engine.account.signIn(CREDENTIALS);
  await assert.rejects(runAccountAction(phone, 'deleteAccount'), { code: 'unauthorized' });
  assert.deepEqual(phone.listCalls('DELETE /account'), []);
});

test('refreshServerConfig stores what the server offers', async (t) => {
  const phone = await startPhone(t);
  await runAccountAction(phone, 'refreshServerConfig');
  assert.deepEqual(phone.getSession().serverConfig, { providers: [], mailAvailable: true });
});

test('one 410 from a poll that raced a sign-in does not fail the download', async (t) => {
  const phone = await startPhone(t);
  const stopIntercepting = interceptRequests(phone, /wait=/, () => {
    stopIntercepting();
    return {
      status: 410,
      body: { error: { code: 'gone', message: 'Another user owns the job.' } },
    };
  });
  await startDownloadUntil(phone, 'done');
  assert.equal(phone.getUsageCount(), 1);
});
