import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOBILE_DATA, OFFLINE, WIFI } from '../support/createTestPhone.js';
import {
  advanceUntilState,
  HOUR_MS,
  interceptRequests,
  launchApp,
  MINUTE_MS,
  startDownload,
  startPhone,
  transferHalfOfVideo,
} from '../support/scenarios.js';

const CHUNKS_PER_VIDEO = 10;

const countChunks = (phone) => phone.listCalls('chunk').length;

async function startWifiOnlyPhone(testContext) {
  const phone = await startPhone(testContext);
  phone.stores.settings.getState().updateSettings({ wifiOnly: true });
  return phone;
}

test('offline, a transfer keeps its state and then resumes from the bytes on disk', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.setNetwork(OFFLINE);
  await phone.clock.advanceBy(2 * HOUR_MS);
  const { state, waitReason } = phone.getDownload(id);
  assert.deepEqual([state, waitReason], ['transferring', 'network']);

  phone.setNetwork(WIFI);
  await advanceUntilState(phone, id, 'done');
  assert.equal(countChunks(phone), CHUNKS_PER_VIDEO);
});

test('a transfer outlasts a server restart and says that it is reconnecting', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.device.isServerReachable = false;
  await phone.clock.advanceBy(20_000);
  assert.equal(phone.getProgress(id).isReconnecting, true);

  phone.device.isServerReachable = true;
  await advanceUntilState(phone, id, 'done');
  assert.equal(countChunks(phone), CHUNKS_PER_VIDEO);
});

test('a server that stays down fails the download as unreachable, not as offline', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.device.isServerReachable = false;
  await advanceUntilState(phone, id, 'failed');
  const { errorCode, errorReason } = phone.getDownload(id);
  assert.deepEqual([errorCode, errorReason], ['server_error', 'server_unreachable']);
});

test('a connection that breaks after every chunk still delivers the video', async (t) => {
  const phone = await startPhone(t);
  phone.device.onCall = ({ name }) => name === 'chunk' && phone.setNetwork(WIFI);
  await advanceUntilState(phone, await startDownload(phone), 'done');
  assert.equal(phone.listCalls('transfer.downloadFile').length, CHUNKS_PER_VIDEO);
});

test('a rate-limited request is repeated after retryAfterSec', async (t) => {
  const phone = await startPhone(t);
  const error = { code: 'rate_limited', message: 'Too many requests.', retryAfterSec: 20 };
  interceptRequests(phone, /jobs/, () => ({ status: 429, body: { error } }));
  await startDownload(phone);
  await phone.clock.advanceBy(30_000);
  assert.equal(phone.listCalls('POST /jobs').length, 2);
});

test('a paused transfer moves no bytes, also after a relaunch, until it is resumed', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.engine.downloads.pauseDownload(id);
  await phone.clock.advanceBy(MINUTE_MS);
  await launchApp(phone);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.getProgress(id).fraction, 0.5);

  phone.engine.downloads.resumeDownload(id);
  await advanceUntilState(phone, id, 'done');
  assert.equal(countChunks(phone), CHUNKS_PER_VIDEO);
});

test('under Wi-Fi only, a download on mobile data stays queued and uncounted', async (t) => {
  const phone = await startWifiOnlyPhone(t);
  phone.setNetwork(MOBILE_DATA);
  await phone.clock.advanceBy(1000);
  const id = await startDownload(phone);
  await phone.clock.advanceBy(MINUTE_MS);
  const { state, waitReason } = phone.getDownload(id);
  assert.deepEqual([state, waitReason, phone.getUsageCount()], ['queued', 'wifi', 0]);
});

test('under Wi-Fi only, a transfer does not reconnect on mobile data not yet reported', async (t) => {
  const phone = await startWifiOnlyPhone(t);
  await transferHalfOfVideo(phone);
  phone.setNetwork(MOBILE_DATA);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(countChunks(phone), CHUNKS_PER_VIDEO / 2);
});

test('allowing mobile data applies to one download only', async (t) => {
  const phone = await startWifiOnlyPhone(t);
  phone.setNetwork(MOBILE_DATA);
  await startDownload(phone, 'Waiting');
  phone.engine.downloads.allowMobileData(await startDownload(phone, 'Allowed'));
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(
    phone.getHistoryEntries().map(({ title }) => title),
    ['Allowed'],
  );
});
