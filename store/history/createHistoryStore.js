import { createStore } from 'zustand/vanilla';
import { createRecordStorage } from './createRecordStorage.js';
import { insertEntries } from './entryOrder.js';
import { getSearchText } from './entrySearch.js';
import { buildSavedRecord, buildTombstone } from './recordBuilders.js';
import { SHARD_KEYS } from './shardFormat.js';

function isLiveRecord(record) {
  return record?.deletedAt === null;
}

/**
 * A record is a history entry or the tombstone of a deleted one, with fields that never leave the
 * phone: `galleryAssetId`, `accountId`, `isPending` (not pushed yet) and `pendingThumbnail`.
 * `entries` holds the live records, newest first, without the one whose removal can be undone.
 */
export function createHistoryStore({ storage, clock }) {
  const recordStorage = createRecordStorage(storage);
  const idsBeingDeleted = new Set();
  let loadPromise = null;
  let lastWrite = Promise.resolve();

  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return createStore((set, get) => {
    function isVisibleRecord(record) {
      return (
        isLiveRecord(record) &&
        record.id !== get().pendingRemovalId &&
        !idsBeingDeleted.has(record.id)
      );
    }

    function refreshEntries(ids) {
      const changedIds = new Set(ids);
      const unchangedEntries = get().entries.filter((entry) => !changedIds.has(entry.id));
      const changedEntries = [...changedIds].map(recordStorage.getRecord).filter(isVisibleRecord);
      set({ entries: insertEntries(unchangedEntries, changedEntries) });
    }

    async function loadAndIndexShard(key) {
      const records = await recordStorage.loadShard(key);
      // Indexing a shard at a time keeps that work out of the first search keystroke.
      records.filter(isLiveRecord).forEach(getSearchText);
    }

    async function loadAllShards() {
      const results = await Promise.allSettled(SHARD_KEYS.map(loadAndIndexShard));
      set({ entries: insertEntries([], recordStorage.listRecords().filter(isVisibleRecord)) });
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      set({ syncCursor: await recordStorage.readSyncCursor(), isLoaded: true, loadError: null });
    }

    return {
      entries: [],
      isLoaded: false,
      loadError: null,
      pendingRemovalId: null,
      removalError: null,
      syncCursor: null,

      /** Rejects when a key is unreadable, after listing the others. A later call tries again. */
      load() {
        loadPromise ??= loadAllShards().catch((error) => {
          loadPromise = null;
          set({ loadError: error });
          throw error;
        });
        return loadPromise;
      },

      getRecord: recordStorage.getRecord,
      listRecords: recordStorage.listRecords,

      getEntry(id) {
        const record = recordStorage.getRecord(id);
        return isLiveRecord(record) ? record : null;
      },

      /** Returns the newest entry of `videoKey`, preferring one that was saved on this phone. */
      findByVideoKey(videoKey) {
        const matches = get().entries.filter((entry) => entry.videoKey === videoKey);
        return matches.find((entry) => entry.galleryAssetId) ?? matches[0] ?? null;
      },

      /** Atomically stores `getNextRecord(storedRecord, id)` for each of `ids`. */
      updateRecords(ids, getNextRecord) {
        return enqueueWrite(async () => {
          const changedRecords = await recordStorage.updateRecords(ids, getNextRecord);
          changedRecords.filter(isLiveRecord).forEach(getSearchText);
          if (changedRecords.length > 0) refreshEntries(changedRecords.map(({ id }) => id));
        });
      },

      /** Resolves once `entry` is stored. Repeating it changes nothing, also after a deletion. */
      recordSave(entry) {
        return get().updateRecords(
          [entry.id],
          (record) => record ?? buildSavedRecord(entry, clock.now()),
        );
      },

      deleteEntry(id) {
        return get().updateRecords([id], (record) =>
          isLiveRecord(record) ? buildTombstone(record, clock.now()) : record,
        );
      },

      /** Hides the entry `id` without writing anything; null shows the hidden entry again. */
      setPendingRemoval(id) {
        const affectedIds = [get().pendingRemovalId, id].filter(Boolean);
        set({ pendingRemovalId: id, removalError: null });
        refreshEntries(affectedIds);
      },

      /** Deletes the entry that `setPendingRemoval` hid. Resolves to whether that was stored. */
      async commitRemoval() {
        const id = get().pendingRemovalId;
        idsBeingDeleted.add(id);
        set({ pendingRemovalId: null });
        try {
          await get().deleteEntry(id);
          return true;
        } catch (error) {
          set({ removalError: error });
          return false;
        } finally {
          idsBeingDeleted.delete(id);
          refreshEntries([id]);
        }
      },

      saveSyncCursor(syncCursor) {
        return enqueueWrite(async () => {
          await recordStorage.writeSyncCursor(syncCursor);
          set({ syncCursor });
        });
      },

      /** Removes every record from this phone without writing tombstones. */
      clearRecords() {
        return enqueueWrite(async () => {
          set({ syncCursor: null });
          await recordStorage.clearRecords();
          set({ entries: [], pendingRemovalId: null, isLoaded: true, loadError: null });
        });
      },
    };
  });
}
