import { AppError, JOB_LIFETIME_MS } from '@stowreel/contract';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFLINE } from '../support/createTestPhone.js';
import {
  advanceUntilState,
  interceptRequests,
  launchApp,
  retryUntilSaved,
  startDownload,
  startDownloadUntil,
  startPhone,
  transferHalfOfVideo,
} from '../support/scenarios.js';

async function startFailingJob(phone, failure) {
  const id = await startDownload(phone);
  await phone.clock.advanceBy(500);
  phone.getJob(id).failure = failure;
  await advanceUntilState(phone, id, 'failed');
  return id;
}

for (const platform of ['android', 'ios']) {
  test(`a failed job gives the download its code and reason on ${platform}`, async (t) => {
    const phone = await startPhone(t, { platform });
    const id = await startFailingJob(phone, {
      errorCode: 'server_error',
      reason: 'source_blocked',
    });
    const { errorCode, errorReason } = phone.getDownload(id);
    assert.deepEqual([errorCode, errorReason], ['server_error', 'source_blocked']);
  });
}

test('Retry is free while the job exists', async (t) => {
  const phone = await startPhone(t);
  await retryUntilSaved(phone, await startFailingJob(phone, { errorCode: 'server_error' }));
  assert.equal(phone.getUsageCount(), 1);
});

test('protected content cannot be retried', async (t) => {
  const phone = await startPhone(t);
  const id = await startFailingJob(phone, { errorCode: 'protected_content', reason: 'drm' });
  phone.engine.downloads.retryDownload(id);
  assert.equal(phone.getDownload(id).state, 'failed');
});

test('choosing a failed video again retries its download instead of counting another', async (t) => {
  const phone = await startPhone(t);
  const id = await startFailingJob(phone, { errorCode: 'server_error' });
  assert.equal(await startDownloadUntil(phone, 'done'), id);
  assert.equal(phone.getUsageCount(), 1);
});

test('the bytes of a restarted job are not appended to those of its first run', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.getJob(id).failure = { errorCode: 'server_error' };
  await launchApp(phone);
  await advanceUntilState(phone, id, 'failed');
  await retryUntilSaved(phone, id);
  assert.equal(phone.device.galleryAssets[0].isCorrupt, false);
});

test('an expired job fails, and one Retry resolves again and makes a counted job', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.clock.skipTime(JOB_LIFETIME_MS);
  await launchApp(phone);
  await advanceUntilState(phone, id, 'failed');
  assert.deepEqual([phone.getDownload(id).errorCode, phone.getUsageCount()], ['gone', 0]);

  await retryUntilSaved(phone, id);
  assert.equal(phone.getUsageCount(), 1);
});

test('an expired job token is renewed without a tap', async (t) => {
  const phone = await startPhone(t);
  const id = await startDownload(phone);
  phone.backend.state.descriptions.clear();
  await advanceUntilState(phone, id, 'done');
  assert.equal(phone.listCalls('POST /resolve').length, 2);
  assert.equal(phone.getUsageCount(), 1);
});

test('quota used up on another phone fails the download and updates the count', async (t) => {
  const phone = await startPhone(t);
  const id = await startDownload(phone);
  phone.backend.state.setUsageCount(phone.getSession().user.id, 10);
  await advanceUntilState(phone, id, 'failed');
  assert.equal(phone.getDownload(id).errorCode, 'quota_exceeded');
  assert.equal(phone.getSession().quota.remaining, 0);
});

for (const receivedLength of [999, 1001]) {
  test(`a file of ${receivedLength} bytes for a job of 1000 is not saved`, async (t) => {
    const phone = await startPhone(t);
    interceptRequests(phone, /files/, () => ({
      status: 200,
      body: new Uint8Array(receivedLength),
    }));
    const id = await startDownloadUntil(phone, 'failed');
    assert.equal(phone.getDownload(id).errorReason, 'damaged');
    assert.deepEqual(phone.device.galleryAssets, []);
    assert.equal(phone.device.temporaryFiles.size, 0);
  });
}

test('Retry of a failed save uses the kept file and needs no network', async (t) => {
  const phone = await startPhone(t);
  phone.device.serviceErrors.set('gallery.saveVideo', new AppError('insufficient_space', 'ENOSPC'));
  const id = await startDownloadUntil(phone, 'failed');
  assert.equal(phone.getDownload(id).errorCode, 'insufficient_space');

  phone.device.serviceErrors.clear();
  phone.setNetwork(OFFLINE);
  await phone.clock.advanceBy(1000);
  await retryUntilSaved(phone, id);
  assert.equal(phone.listCalls('transfer.downloadFile').length, 1);
});

test('no job is requested while its id cannot be stored', async (t) => {
  const phone = await startPhone(t);
  phone.device.serviceErrors.set('storage.multiSet', new Error('SQLITE_FULL'));
  const id = await startDownloadUntil(phone, 'failed');
  assert.equal(phone.getDownload(id).errorCode, 'save_failed');
  assert.equal(phone.getUsageCount(), 0);
});

test('a rejected file name falls back to video_<timestamp>.mp4', async (t) => {
  const phone = await startPhone(t);
  phone.device.acceptsFileName = (fileName) => /^[\w.]+$/.test(fileName);
  await startDownloadUntil(phone, 'done', 'رحلة');
  assert.match(phone.device.galleryAssets[0].fileName, /^video_\d{13}\.mp4$/);
});

test('a title without a usable character uses the fallback name', async (t) => {
  const phone = await startPhone(t);
  await startDownloadUntil(phone, 'done', '???');
  assert.match(phone.device.galleryAssets[0].fileName, /^video_\d{13}\.mp4$/);
});

test('a video is saved although its thumbnail request never ends', async (t) => {
  const phone = await startPhone(t);
  interceptRequests(phone, /thumbnails/, () => new Promise(() => {}));
  await startDownloadUntil(phone, 'done');
  assert.equal(phone.getHistoryEntries().length, 1);
});
