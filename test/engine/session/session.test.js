import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CREDENTIALS, startSignedInPhone } from '../support/accounts.js';
import { waitForDelay } from '../support/createAppProcess.js';
import { OFFLINE, WIFI } from '../support/createTestPhone.js';
import {
  analyseVideo,
  completeFirstRun,
  createFreshPhone,
  HOUR_MS,
  interceptRequests,
  launchApp,
  MINUTE_MS,
  startDownload,
  startPhone,
} from '../support/scenarios.js';

const LINK = 'https://videos.test/watch';

const expireAccessToken = (phone) => phone.clock.skipTime(2 * HOUR_MS);

function assertStillSignedIn(phone) {
  const { user, sessionExpired } = phone.getSession();
  assert.deepEqual([user.email, sessionExpired], [CREDENTIALS.email, false]);
}

test('the server is not contacted before the notice is accepted', async (t) => {
  const phone = createFreshPhone(t);
  await launchApp(phone);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(phone.listCalls('http.sendAxiosRequest'), []);
});

test('a first run offline gets its guest session when the network returns', async (t) => {
  const phone = createFreshPhone(t);
  phone.device.network = OFFLINE;
  await completeFirstRun(phone);
  assert.equal(phone.getSession().user, null);

  phone.setNetwork(WIFI);
  await phone.clock.advanceBy(1000);
  assert.equal(phone.getSession().user.isAnonymous, true);
});

test('tokens are kept in the keychain only', async (t) => {
  const { device } = await startPhone(t);
  const storedText = [...device.storage.values()].join();
  assert.ok(!storedText.includes(device.credentials.token));
  assert.ok(!storedText.includes(device.credentials.refreshToken));
});

test('analyseLink sends the first link of the text without tracking parameters', async (t) => {
  const phone = await startPhone(t);
  await phone.clock.advanceUntilSettled(phone.engine.analyseLink(`See ${LINK}?v=1&utm_source=x.`));
  assert.equal(phone.listCalls('POST /resolve')[0].argument.url, `${LINK}?v=1`);
});

test('analyseLink refuses text without a link before any request', async (t) => {
  const phone = await startPhone(t);
  await assert.rejects(phone.engine.analyseLink('ftp://videos.test/a'), { code: 'invalid_url' });
});

test('no reply while offline is a network error', async (t) => {
  const phone = await startPhone(t);
  phone.setNetwork(OFFLINE);
  await phone.clock.advanceBy(1000);
  await assert.rejects(analyseVideo(phone), { code: 'network' });
});

test('no reply while online is an unreachable server', async (t) => {
  const phone = await startPhone(t);
  phone.device.isServerReachable = false;
  await assert.rejects(analyseVideo(phone), { code: 'server_error', reason: 'server_unreachable' });
});

test('parallel 401s share one refresh', async (t) => {
  const phone = await startPhone(t);
  expireAccessToken(phone);
  const requests = [1, 2, 3].map(() => phone.engine.analyseLink(LINK));
  await phone.clock.advanceUntilSettled(Promise.all(requests));
  assert.equal(phone.listCalls('POST /auth/refresh').length, 1);
});

test('a lost refresh reply does not end the session', async (t) => {
  const phone = await startSignedInPhone(t);
  expireAccessToken(phone);
  phone.device.lostReplyPatterns.push(/refresh/);
  await assert.rejects(analyseVideo(phone), { reason: 'server_unreachable' });
  await analyseVideo(phone);
  assertStillSignedIn(phone);
});

const INDEFINITE_REFRESH_REPLIES = {
  'a database outage': { status: 503, body: { error: { code: 'server_error', message: 'Down.' } } },
  "a captive portal's 401": { status: 401, body: '<h1>Sign in to this Wi-Fi</h1>' },
};

for (const [description, reply] of Object.entries(INDEFINITE_REFRESH_REPLIES)) {
  test(`${description} on refresh does not end the session`, async (t) => {
    const phone = await startSignedInPhone(t);
    expireAccessToken(phone);
    interceptRequests(phone, /refresh/, () => reply);
    await assert.rejects(analyseVideo(phone), { code: 'server_error' });
    assertStillSignedIn(phone);
  });
}

test('a 401 on refresh returns an account to Guest and says so', async (t) => {
  const phone = await startSignedInPhone(t);
  phone.backend.state.sessions.clear();
  await analyseVideo(phone);
  const { user, sessionExpired } = phone.getSession();
  assert.deepEqual([user.isAnonymous, sessionExpired], [true, true]);
});

test('an ended guest session is replaced without a message', async (t) => {
  const phone = await startPhone(t);
  phone.backend.state.sessions.clear();
  await analyseVideo(phone);
  assert.equal(phone.getSession().sessionExpired, false);
});

test('an unreadable keychain is not a sign-out', async (t) => {
  const phone = await startSignedInPhone(t);
  phone.device.serviceErrors.set('secrets.readCredentials', new Error('The keychain is locked.'));
  await launchApp(phone);
  await assert.rejects(analyseVideo(phone), /keychain is locked/);

  phone.device.serviceErrors.clear();
  await analyseVideo(phone);
  assertStillSignedIn(phone);
});

test('a failed keychain write is repeated at the next request', async (t) => {
  const phone = createFreshPhone(t);
  phone.device.serviceErrors.set('secrets.writeCredentials', new Error('The keychain is locked.'));
  await completeFirstRun(phone);
  phone.device.serviceErrors.clear();
  await analyseVideo(phone);
  assert.equal(phone.device.credentials.user.id, phone.getSession().user.id);
});

test('a reinstall starts as a guest although the keychain kept the account', async (t) => {
  const phone = await startSignedInPhone(t);
  phone.device.storage.clear();
  await completeFirstRun(phone);
  const { user, sessionExpired } = phone.getSession();
  assert.deepEqual([user.isAnonymous, sessionExpired], [true, false]);
});

test('a backup restored without the keychain returns to Guest and says so', async (t) => {
  const phone = await startSignedInPhone(t);
  phone.device.credentials = null;
  await launchApp(phone);
  await phone.clock.advanceBy(1000);
  const { user, sessionExpired } = phone.getSession();
  assert.deepEqual([user.isAnonymous, sessionExpired], [true, true]);
});

test('a slow reply does not raise the quota that a newer reply lowered', async (t) => {
  const phone = await startPhone(t);
  interceptRequests(phone, /^\/me/, async (sendToBackend) => {
    const reply = await sendToBackend();
    await waitForDelay(500);
    return reply;
  });
  phone.setForeground(true);
  await startDownload(phone);
  await phone.clock.advanceBy(1000);
  assert.equal(phone.getSession().quota.remaining, 9);
});
