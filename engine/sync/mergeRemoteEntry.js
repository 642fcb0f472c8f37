import { shouldReplaceEntry } from '@stowreel/contract';
import { shallow } from 'zustand/vanilla/shallow';
import { isForeignRecord } from '../../store/accountSelectors.js';

function mergeThumbnailState({ thumbnailUrl = null, pendingThumbnail = null } = {}, entry) {
  const isAlreadySynced = thumbnailUrl && !pendingThumbnail;
  if (!entry.thumbnailUrl || isAlreadySynced) return { thumbnailUrl, pendingThumbnail };
  return { thumbnailUrl: entry.thumbnailUrl, pendingThumbnail: 'download' };
}

function buildMergedRecord(record, entry, accountId) {
  // A change made under another account never overrides this account's entry.
  if (record && !isForeignRecord(record, accountId) && shouldReplaceEntry(entry, record)) {
    return { ...record, accountId, isPending: true };
  }
  const syncedRecord = { ...entry, accountId, isPending: false };
  if (entry.deletedAt) return syncedRecord;
  const galleryAssetId = record?.galleryAssetId ?? null;
  return { ...syncedRecord, galleryAssetId, ...mergeThumbnailState(record, entry) };
}

/** Returns the record that results from the server's `entry`: `record` itself if nothing changes. */
export function mergeRemoteEntry(record, entry, accountId) {
  const mergedRecord = buildMergedRecord(record, entry, accountId);
  return shallow(mergedRecord, record) ? record : mergedRecord;
}
