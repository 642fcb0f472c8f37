import { JOB_LIFETIME_MS } from '@stowreel/contract';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countUnfinishedDownloads } from '../../store/selectors.js';
import { createTestPhone, WIFI } from './support/createTestPhone.js';
import { createVirtualClock } from './support/createVirtualClock.js';
import { actionSequenceArbitrary, runAction } from './support/model/actions.js';
import { createModel } from './support/model/createModel.js';
import {
  completeFirstRun,
  createBackend,
  MINUTE_MS,
  VIDEO_SIZE_BYTES,
} from './support/scenarios.js';

const SEQUENCES_PER_PLATFORM = 500;
const SEED_BY_PLATFORM = { android: 1, ios: 2 };

/** Opens the app on Wi-Fi, again after each kill that is still planned, and lets it work. */
async function runUntilIdle(model) {
  const { phone } = model;
  do {
    if (phone.appProcess.isKilled()) await model.launchApp();
    phone.setForeground(true);
    phone.getDownloads().forEach(({ id }) => phone.engine.downloads.resumeDownload(id));
    await phone.clock.advanceBy(10 * MINUTE_MS);
  } while (phone.appProcess.isKilled());
  assert.equal(countUnfinishedDownloads(phone.getDownloads()), 0, 'A download is stuck.');
}

async function finishAllDownloads(model) {
  const { phone } = model;
  phone.setNetwork(WIFI);
  await runUntilIdle(model);
  // A planned kill can discard a Retry tap before it is stored, and at most two are planned.
  for (let round = 0; round < 3 && phone.getDownloads().length > 0; round += 1) {
    for (const { id, errorCode } of phone.getDownloads()) {
      assert.ok(['gone', 'server_error', 'quota_exceeded'].includes(errorCode), errorCode);
      phone.backend.state.setUsageCount(phone.getSession().user.id, 0);
      phone.engine.downloads.retryDownload(id);
      await runUntilIdle(model);
    }
  }
}

function assertNothingLost({ phone, acceptedIds, storedDownloadsById }) {
  acceptedIds.forEach((id) => assert.ok(storedDownloadsById.has(id), 'A tap was never stored.'));
  const expectedIds = new Set(
    [...storedDownloadsById.values()]
      .filter(({ state }) => state !== 'cancelled')
      .map(({ id }) => id),
  );
  const { galleryAssets } = phone.device;
  const entries = phone.getHistoryEntries();
  assert.deepEqual(new Set(entries.map(({ id }) => id)), expectedIds);
  assert.deepEqual(new Set(galleryAssets.map(({ downloadId }) => downloadId)), expectedIds);
  for (const entry of entries) {
    const asset = galleryAssets.find(({ id }) => id === entry.galleryAssetId);
    assert.deepEqual(
      [asset.downloadId, asset.length, asset.isCorrupt],
      [entry.id, VIDEO_SIZE_BYTES, false],
    );
  }
}

function assertNothingSavedTwice({ phone }) {
  const entries = phone.getHistoryEntries();
  assert.equal(new Set(entries.map(({ videoKey }) => videoKey)).size, entries.length);
  // iOS cannot tell whether a save that a kill interrupted has reached the gallery.
  const unverifiedSaveCount =
    phone.device.platform === 'ios' ? phone.listCalls('gallery.findSavedVideo').length : 0;
  assert.ok(phone.device.galleryAssets.length <= entries.length + unverifiedSaveCount);
}

function assertNothingLeftOver({ phone }) {
  const { device, clock } = phone;
  const savedIds = phone.getHistoryEntries().map(({ id }) => id);
  const leftovers = {
    downloads: phone.getDownloads(),
    storageKeys: [...device.storage.keys()].filter((key) => key.startsWith('downloads/')),
    temporaryFiles: [...device.temporaryFiles.keys()],
    thumbnails: [...device.thumbnails.keys()].filter((id) => !savedIds.includes(id)),
    jobs: phone.listLiveJobs().filter(({ createdAt }) => clock.now() < createdAt + JOB_LIFETIME_MS),
    workNotifications: [device.workNotification].filter(Boolean),
    notices: [...device.notices.values()].filter(({ title }) => title !== 'Saved'),
  };
  assert.deepEqual(
    Object.entries(leftovers).filter(([, values]) => values.length > 0),
    [],
  );
}

async function runSequence(platform, actions) {
  const clock = createVirtualClock();
  try {
    const phone = createTestPhone({ platform, backend: createBackend(clock), clock });
    const model = createModel(await completeFirstRun(phone));
    for (const action of actions) await runAction(model, action);
    await finishAllDownloads(model);

    assert.deepEqual(model.violations, []);
    assertNothingLost(model);
    assertNothingSavedTwice(model);
    assertNothingLeftOver(model);
  } finally {
    clock.uninstall();
  }
}

for (const [platform, seed] of Object.entries(SEED_BY_PLATFORM)) {
  test(`the queue keeps its invariants through random taps, kills and faults on ${platform}`, () =>
    fc.assert(
      fc.asyncProperty(actionSequenceArbitrary, (actions) => runSequence(platform, actions)),
      { seed, numRuns: SEQUENCES_PER_PLATFORM, unbiased: true },
    ));
}
