import {
  getShardKey,
  parseJsonOrNull,
  parseShard,
  serializeShard,
  SHARD_KEYS,
  SYNC_CURSOR_KEY,
} from './shardFormat.js';

/**
 * History records in AsyncStorage, with a copy in memory. The copy changes only after a write
 * succeeds, and a shard is written only after it has been read. The caller serialises writes.
 */
export function createRecordStorage(storage) {
  const shardsByKey = new Map();

  /** Reads the shard under `key` once and returns its records. */
  async function loadShard(key) {
    if (!shardsByKey.has(key)) {
      const text = await storage.getItem(key);
      // A parallel call can have loaded and changed this shard during the read.
      if (!shardsByKey.has(key)) shardsByKey.set(key, parseShard(key, text));
    }
    return [...shardsByKey.get(key).recordsById.values()];
  }

  function getRecord(id) {
    return shardsByKey.get(getShardKey(id))?.recordsById.get(id);
  }

  function listRecords() {
    return [...shardsByKey.values()].flatMap((shard) => [...shard.recordsById.values()]);
  }

  async function writeRecords(records) {
    const changedShards = new Map();
    for (const record of records) {
      const key = getShardKey(record.id);
      if (!changedShards.has(key)) {
        const shard = shardsByKey.get(key);
        changedShards.set(key, { ...shard, recordsById: new Map(shard.recordsById) });
      }
      changedShards.get(key).recordsById.set(record.id, record);
    }
    await storage.multiSet(
      Array.from(changedShards, ([key, shard]) => [key, serializeShard(shard)]),
    );
    changedShards.forEach((shard, key) => shardsByKey.set(key, shard));
  }

  /** Stores `getNextRecord(storedRecord, id)` for each of `ids`; returns the changed records. */
  async function updateRecords(ids, getNextRecord) {
    await Promise.all(Array.from(new Set(ids.map(getShardKey)), loadShard));
    const changedRecords = Array.from(new Set(ids), (id) =>
      getNextRecord(getRecord(id), id),
    ).filter((record) => record && record !== getRecord(record.id));
    if (changedRecords.length > 0) await writeRecords(changedRecords);
    return changedRecords;
  }

  function countDamagedLines() {
    return [...shardsByKey.values()].reduce((count, shard) => count + shard.damagedLines.length, 0);
  }

  /** Returns null after new damage, so that the next pull restores the account's lost records. */
  async function readSyncCursor() {
    const storedValue = parseJsonOrNull(await storage.getItem(SYNC_CURSOR_KEY));
    return storedValue?.damagedLineCount === countDamagedLines() ? storedValue.syncCursor : null;
  }

  function writeSyncCursor(syncCursor) {
    const storedValue = { syncCursor, damagedLineCount: countDamagedLines() };
    return storage.setItem(SYNC_CURSOR_KEY, JSON.stringify(storedValue));
  }

  async function clearRecords() {
    // A cursor that outlived the records would make the next pull skip them.
    await storage.removeItem(SYNC_CURSOR_KEY);
    await storage.multiRemove(SHARD_KEYS);
    SHARD_KEYS.forEach((key) => shardsByKey.set(key, parseShard(key, null)));
  }

  return {
    loadShard,
    getRecord,
    listRecords,
    updateRecords,
    readSyncCursor,
    writeSyncCursor,
    clearRecords,
  };
}
