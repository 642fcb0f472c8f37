import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFLINE, WIFI } from '../support/createTestPhone.js';
import {
  advanceUntilState,
  analyseVideo,
  launchApp,
  MINUTE_MS,
  PREPARATION_MS,
  startDownload,
  startDownloadUntil,
  startPhone,
  transferHalfOfVideo,
  VIDEO_SIZE_BYTES,
} from '../support/scenarios.js';

const listStates = (phone) => phone.getDownloads().map(({ state }) => state);

async function startThreeDownloads(phone) {
  const ids = [];
  for (const title of ['First', 'Second', 'Third']) ids.push(await startDownload(phone, title));
  return ids;
}

test('a download passes through each state in order and then leaves the list', async (t) => {
  const phone = await startPhone(t);
  const states = new Set();
  phone.stores.downloads.subscribe(({ items }) => states.add(items[0]?.state));
  await startDownload(phone);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual([...states], ['preparing', 'transferring', 'saving', 'done', undefined]);
});

test('a saved video is in the gallery and in History, with its thumbnail', async (t) => {
  const phone = await startPhone(t);
  const id = await startDownloadUntil(phone, 'done', 'Holiday');
  const [asset] = phone.device.galleryAssets;
  const [entry] = phone.getHistoryEntries();
  assert.equal(asset.fileName, 'Holiday_720p.mp4');
  assert.deepEqual(
    [entry.id, entry.title, entry.sizeBytes, entry.galleryAssetId],
    [id, 'Holiday', VIDEO_SIZE_BYTES, asset.id],
  );
  assert.ok(phone.device.thumbnails.has(id));
});

test('the temporary file and the server copy are deleted right after the save', async (t) => {
  const phone = await startPhone(t);
  await startDownloadUntil(phone, 'done');
  await phone.clock.advanceBy(100);
  assert.equal(phone.device.temporaryFiles.size, 0);
  assert.deepEqual(phone.listLiveJobs(), []);
});

test('Acceptance 4: Two active downloads. A third is queued and starts when one finishes', async (t) => {
  const phone = await startPhone(t);
  const [firstId, , thirdId] = await startThreeDownloads(phone);
  assert.deepEqual(listStates(phone), ['preparing', 'preparing', 'queued']);
  await advanceUntilState(phone, firstId, 'done');
  assert.equal(phone.getDownload(thirdId).state, 'preparing');
});

test('the transfer starts as soon as the job is ready, between two poll intervals', async (t) => {
  const phone = await startPhone(t);
  await startDownloadUntil(phone, 'done');
  const [jobRequest] = phone.listCalls('POST /jobs');
  const [transferStart] = phone.listCalls('transfer.downloadFile');
  assert.ok(transferStart.timeMs - jobRequest.timeMs < PREPARATION_MS + 50);
});

test('preparing shows the progress that the server reports', async (t) => {
  const phone = await startPhone(t);
  const id = await startDownload(phone);
  await phone.clock.advanceBy(2500);
  assert.equal(phone.getProgress(id).fraction.toFixed(1), '0.7');
});

for (const state of ['preparing', 'transferring']) {
  test(`a progress tick while ${state} changes neither storage nor the saved stores`, async (t) => {
    const phone = await startPhone(t);
    const id = await startDownloadUntil(phone, state);
    await phone.clock.advanceBy(100);
    const writeCount = phone.listCalls('storage.multiSet').length;
    const listener = t.mock.fn();
    phone.stores.downloads.subscribe(listener);
    phone.stores.session.subscribe(listener);

    await phone.clock.advanceUntil(() => phone.getProgress(id).fraction > 0.6);
    await phone.clock.advanceBy(10);
    assert.equal(phone.listCalls('storage.multiSet').length, writeCount);
    assert.equal(listener.mock.callCount(), 0);
  });
}

test('a double tap makes one download', async (t) => {
  const phone = await startPhone(t);
  const videoInfo = await analyseVideo(phone);
  const taps = [1, 2].map(() => phone.engine.downloads.enqueueDownload(videoInfo, 'best'));
  const [firstId, secondId] = await phone.clock.advanceUntilSettled(Promise.all(taps));
  assert.equal(firstId, secondId);
  assert.equal(phone.getDownloads().length, 1);
});

test('queued downloads reserve quota, so an eleventh tap is refused on the phone', async (t) => {
  const phone = await startPhone(t);
  for (let index = 0; index < 10; index += 1) await startDownload(phone, `Clip ${index}`);
  assert.equal(phone.getUsageCount(), 2);
  await assert.rejects(startDownload(phone, 'Eleventh'), { code: 'quota_exceeded' });
});

test('a lost reply to POST /jobs is counted once', async (t) => {
  const phone = await startPhone(t);
  phone.device.lostReplyPatterns.push(/POST \/jobs/);
  await startDownloadUntil(phone, 'done');
  assert.equal(phone.listCalls('POST /jobs').length, 2);
  assert.equal(phone.getUsageCount(), 1);
});

test('cancelling a queued download is free', async (t) => {
  const phone = await startPhone(t);
  const [, , thirdId] = await startThreeDownloads(phone);
  phone.engine.downloads.cancelDownload(thirdId);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.getUsageCount(), 2);
});

test('cancelling a transfer leaves no row, file, thumbnail or job', async (t) => {
  const phone = await startPhone(t);
  phone.engine.downloads.cancelDownload(await transferHalfOfVideo(phone));
  await phone.clock.advanceBy(1000);
  assert.deepEqual(phone.getDownloads(), []);
  assert.equal(phone.device.temporaryFiles.size, 0);
  assert.equal(phone.device.thumbnails.size, 0);
  assert.deepEqual(phone.listLiveJobs(), []);
});

test('a job cancelled offline is freed after a relaunch, once the network returns', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.setNetwork(OFFLINE);
  phone.engine.downloads.cancelDownload(id);
  await phone.clock.advanceBy(MINUTE_MS);
  await launchApp(phone);
  assert.equal(phone.listLiveJobs().length, 1);

  phone.setNetwork(WIFI);
  await phone.clock.advanceBy(1000);
  assert.deepEqual(phone.listLiveJobs(), []);
});

test('a download that is saving cannot be cancelled', async (t) => {
  const phone = await startPhone(t);
  phone.engine.downloads.cancelDownload(await startDownloadUntil(phone, 'saving'));
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.getHistoryEntries().length, 1);
});

test('a stopped engine leaves no timer and keeps its queue in storage', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  await phone.clock.advanceUntilSettled(phone.engine.stop());
  await phone.clock.advanceBy(300);
  assert.equal(phone.clock.countTimers(), 0);
  assert.ok(phone.device.storage.has(`downloads/${id}`));
});
