import { JOB_LIFETIME_MS } from '@stowreel/contract';
import assert from 'node:assert/strict';
import { VIDEO_SIZE_BYTES } from '../scenarios.js';

export function assertNothingLost({ phone, acceptedIds, storedDownloadsById }) {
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

export function assertNothingSavedTwice({ phone }) {
  const entries = phone.getHistoryEntries();
  assert.equal(new Set(entries.map(({ videoKey }) => videoKey)).size, entries.length);
  // iOS cannot tell whether a save that a kill interrupted has reached the gallery.
  const unverifiedSaveCount =
    phone.device.platform === 'ios' ? phone.listCalls('gallery.findSavedVideo').length : 0;
  assert.ok(phone.device.galleryAssets.length <= entries.length + unverifiedSaveCount);
}

export function assertNothingLeftOver({ phone }) {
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
