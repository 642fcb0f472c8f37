import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPhone } from '../support/createTestPhone.js';
import {
  advanceUntilState,
  analyseVideo,
  completeFirstRun,
  createBackend,
  createFreshPhone,
  launchApp,
  MINUTE_MS,
  startDownload,
  startDownloadUntil,
  startPhone,
  transferHalfOfVideo,
} from '../support/scenarios.js';

/** Resolves to null when the download finished before the kill. */
async function killAndRelaunch({ clock, afterBoundaryCount }) {
  const phone = createTestPhone({ platform: 'android', backend: createBackend(clock), clock });
  await startDownload(await completeFirstRun(phone));
  phone.appProcess.killProcess({ afterBoundaryCount });
  await clock.advanceBy(MINUTE_MS);
  if (!phone.appProcess.isKilled()) return null;
  await launchApp(phone);
  await clock.advanceBy(MINUTE_MS);
  return phone;
}

test('a kill before or after any service call ends in one save, counted once', async (t) => {
  const { clock } = createFreshPhone(t);
  let afterBoundaryCount = 0;
  while (true) {
    const phone = await killAndRelaunch({ clock, afterBoundaryCount });
    if (!phone) break;
    const { galleryAssets, thumbnails, temporaryFiles } = phone.device;
    const counts = {
      assets: galleryAssets.length,
      entries: phone.getHistoryEntries().length,
      thumbnails: thumbnails.size,
      usage: phone.getUsageCount(),
      files: temporaryFiles.size,
      jobs: phone.listLiveJobs().length,
    };
    const expectedCounts = { assets: 1, entries: 1, thumbnails: 1, usage: 1, files: 0, jobs: 0 };
    assert.deepEqual({ afterBoundaryCount, ...counts }, { afterBoundaryCount, ...expectedCounts });
    afterBoundaryCount += 1;
  }
  assert.ok(afterBoundaryCount > 50, `Only ${afterBoundaryCount} kills were tested.`);
});

test('a relaunch resumes from the bytes on disk', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  await launchApp(phone);
  await advanceUntilState(phone, id, 'done');
  assert.equal(phone.listCalls('chunk').filter(({ argument }) => argument.offset === 0).length, 1);
});

test('a complete file that the system deleted is fetched again from the same job', async (t) => {
  const phone = await startPhone(t, { platform: 'ios' });
  const id = await startDownloadUntil(phone, 'saving');
  await phone.clock.advanceUntil(() =>
    phone.device.storage.get(`downloads/${id}`).includes('saving'),
  );
  phone.device.temporaryFiles.clear();
  await launchApp(phone);
  await advanceUntilState(phone, id, 'done');
  assert.equal(phone.listCalls('transfer.downloadFile').length, 2);
  assert.equal(phone.getUsageCount(), 1);
});

test('a temporary file without a download is deleted at launch', async (t) => {
  const phone = await startPhone(t);
  phone.device.temporaryFiles.set('orphan', { length: 1 });
  await launchApp(phone);
  await phone.clock.advanceBy(100);
  assert.equal(phone.device.temporaryFiles.size, 0);
});

test('unreadable storage stops the launch, deletes nothing, and start() can be repeated', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.device.serviceErrors.set('storage.multiGet', new Error('Storage is locked.'));
  await assert.rejects(launchApp(phone), /Storage is locked/);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.ok(phone.device.temporaryFiles.has(id));
  assert.notEqual(phone.device.credentials, null);

  phone.device.serviceErrors.clear();
  await phone.clock.advanceUntilSettled(phone.engine.start());
  await advanceUntilState(phone, id, 'done');
});

test("an interrupted save does not adopt another download's asset of the same name", async (t) => {
  const phone = await startPhone(t);
  const videoInfo = await analyseVideo(phone);
  for (const videoKey of ['first', 'second']) {
    phone.engine.downloads.enqueueDownload({ ...videoInfo, videoKey }, 'best');
  }
  const countStoredSaveAttempts = () =>
    [...phone.device.storage.values()].filter((text) => text.includes('startedAtMs')).length;
  await phone.clock.advanceUntil(() => countStoredSaveAttempts() === 2);
  // MediaStore keeps whole seconds, so the first asset can seem as recent as the second attempt.
  phone.device.galleryAssets[0].savedAtMs = phone.clock.now();

  await launchApp(phone);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.device.galleryAssets.length, 2);
});
