import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  analyseVideo,
  MINUTE_MS,
  retryUntilSaved,
  startDownload,
  startDownloadUntil,
  startPhone,
  VIDEO_SIZE_BYTES,
} from '../support/scenarios.js';

// 1.1 times the size for the transfer, and the size again for the gallery's copy.
const REQUIRED_BYTES = 2.1 * VIDEO_SIZE_BYTES;

async function startDeniedDownload(phone) {
  phone.device.answerGalleryPrompt = () => 'denied';
  return startDownloadUntil(phone, 'failed');
}

test('Acceptance 7: Android 8 phone, permission denied. The download fails and costs no quota', async (t) => {
  const phone = await startPhone(t);
  const id = await startDeniedDownload(phone);
  assert.equal(phone.getDownload(id).errorCode, 'permission_denied');
  assert.equal(phone.getSession().galleryPermission, 'denied');
  assert.equal(phone.getUsageCount(), 0);
});

test('a permission granted in Settings is noticed on return, and Retry then works', async (t) => {
  const phone = await startPhone(t);
  const id = await startDeniedDownload(phone);
  phone.device.galleryPermission = 'granted';
  phone.setForeground(true);
  await phone.clock.advanceBy(100);
  assert.equal(phone.getSession().galleryPermission, 'granted');

  await retryUntilSaved(phone, id);
  assert.equal(phone.listCalls('gallery.requestPermission').length, 1);
});

test('neither the job nor the service starts while the gallery prompt shows', async (t) => {
  const phone = await startPhone(t);
  phone.device.answerGalleryPrompt = () => new Promise(() => {});
  await startDownload(phone);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.getUsageCount(), 0);
  assert.equal(phone.device.workNotification, null);
});

test('one byte too little gives insufficient_space before quota is spent', async (t) => {
  const phone = await startPhone(t);
  phone.device.freeBytes = REQUIRED_BYTES - 1;
  const id = await startDownloadUntil(phone, 'failed');
  assert.equal(phone.getDownload(id).errorCode, 'insufficient_space');
  assert.equal(phone.getUsageCount(), 0);
});

test('with room for one of two downloads that start together, the older one is saved', async (t) => {
  const phone = await startPhone(t);
  phone.device.freeBytes = REQUIRED_BYTES;
  const videos = [await analyseVideo(phone, 'Older'), await analyseVideo(phone, 'Newer')];
  videos.forEach((videoInfo) => phone.engine.downloads.enqueueDownload(videoInfo, 'best'));
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(
    phone.getHistoryEntries().map(({ title }) => title),
    ['Older'],
  );
  assert.equal(phone.getDownloads()[0].errorCode, 'insufficient_space');
});

test('a video of unknown size is checked before its transfer, once the size is known', async (t) => {
  const phone = await startPhone(t);
  phone.device.freeBytes = VIDEO_SIZE_BYTES;
  const videoInfo = await analyseVideo(phone);
  videoInfo.options[0].sizeBytes = 0;
  phone.engine.downloads.enqueueDownload(videoInfo, 'best');
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.getDownloads()[0].errorCode, 'insufficient_space');
  assert.deepEqual(phone.listCalls('chunk'), []);
});
