import { AppError } from '@stowreel/contract';
import pMap from 'p-map';

const CONCURRENT_TRANSFER_COUNT = 4;
const FIRST_BATCH_SIZE = 16;
const PERMANENT_FAILURE_CODES = ['not_found', 'bad_request', 'too_large'];

/** Resolves to false without a file, which a slow thumbnail download can still create. */
async function uploadThumbnail(scope, id) {
  const { api, thumbnails } = scope.services;
  const bytes = await thumbnails.readThumbnail(id);
  if (!bytes) return false;
  await scope.callApi((token) => api.putHistoryThumbnail({ token, id, bytes }));
  return true;
}

async function downloadThumbnail(scope, id) {
  const { api, thumbnails } = scope.services;
  if (await thumbnails.hasThumbnail(id)) return true;
  // The bearer token goes only to the app's own API address, never to one taken from a reply.
  const url = api.getHistoryThumbnailUrl(id);
  await scope.callApi((token) =>
    thumbnails.downloadThumbnail({ id, url, headers: { Authorization: `Bearer ${token}` } }),
  );
  const wasRemovedMeanwhile = scope.getRecord(id)?.deletedAt !== null;
  if (wasRemovedMeanwhile) await thumbnails.deleteThumbnail(id);
  return true;
}

/** Returns the fields to change in the record, or null when its thumbnail stays pending. */
async function syncThumbnail(scope, { id, pendingThumbnail }) {
  const transferThumbnail = pendingThumbnail === 'upload' ? uploadThumbnail : downloadThumbnail;
  try {
    if (!(await transferThumbnail(scope, id))) return null;
    return { pendingThumbnail: null, thumbnailUrl: scope.services.api.getHistoryThumbnailUrl(id) };
  } catch (error) {
    // A file error concerns this thumbnail only, so the others continue.
    if (!(error instanceof AppError)) return null;
    if (!PERMANENT_FAILURE_CODES.includes(error.code)) throw error;
    return { pendingThumbnail: null, thumbnailUrl: null };
  }
}

async function syncBatch(scope, records) {
  const patchesById = new Map();

  async function collectPatch(record) {
    const patch = await syncThumbnail(scope, record);
    if (patch) patchesById.set(record.id, patch);
  }

  try {
    await pMap(records, collectPatch, { concurrency: CONCURRENT_TRANSFER_COUNT });
  } finally {
    await scope.updateRecords([...patchesById.keys()], (record, id) =>
      record?.pendingThumbnail ? { ...record, ...patchesById.get(id) } : record,
    );
  }
}

/**
 * `direction` is 'upload' or 'download'. The newest go first, in batches that double, so the first
 * rows fill early and storage writes stay few.
 */
export async function syncThumbnails(scope, direction) {
  const records = scope
    .listRecords()
    .filter((record) => record.pendingThumbnail === direction && !record.isPending)
    .filter((record) => record.accountId === scope.accountId)
    .sort((first, second) => (first.savedAt < second.savedAt ? 1 : -1));
  for (let batchSize = FIRST_BATCH_SIZE; records.length > 0; batchSize *= 2) {
    await syncBatch(scope, records.splice(0, batchSize));
  }
}
