import assert from 'node:assert/strict';
import { beforeEach, describe, it, mock } from 'node:test';
import { createHistoryStore } from '../../../store/history/createHistoryStore.js';
import { buildSavedRecord } from '../../../store/history/recordBuilders.js';
import { getShardKey, SHARD_KEYS } from '../../../store/history/shardFormat.js';
import { createMemoryStorage } from '../../engine/support/createMemoryStorage.js';
import { buildEntry, buildEntryId } from './support/buildEntry.js';

const NOW_MS = Date.parse('2026-06-01T00:00:00.000Z');
const FIRST_KEY = getShardKey(buildEntryId(1));

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

function openStore() {
  return createHistoryStore({ storage, clock: { now: () => NOW_MS } });
}

async function loadStore() {
  const store = openStore();
  await store.getState().load();
  return store;
}

async function saveEntries(...indexes) {
  const store = await loadStore();
  await Promise.all(indexes.map((index) => store.getState().recordSave(buildEntry(index))));
  return store;
}

function listTitles(store) {
  return store.getState().entries.map((entry) => entry.title);
}

function failReads(failingKey) {
  const getItem = storage.getItem.bind(storage);
  return mock.method(storage, 'getItem', (key) =>
    key === failingKey ? Promise.reject(new Error('read failed')) : getItem(key),
  );
}

async function editStoredValue(key, editText) {
  await storage.setItem(key, editText(await storage.getItem(key)));
}

describe('recording saves', () => {
  it('lists entries newest first after a restart', async () => {
    await saveEntries(2, 3, 1);
    assert.deepEqual(listTitles(await loadStore()), ['Video 3', 'Video 2', 'Video 1']);
  });

  it('keeps parallel saves that share a key', async () => {
    await saveEntries(1, 257, 513);
    assert.equal(listTitles(await loadStore()).length, 3);
  });

  it('keeps stored entries when a save arrives during the load', async () => {
    await saveEntries(1);
    const store = openStore();
    await Promise.all([store.getState().recordSave(buildEntry(257)), store.getState().load()]);
    assert.deepEqual(listTitles(store), ['Video 257', 'Video 1']);
    assert.deepEqual(listTitles(await loadStore()), ['Video 257', 'Video 1']);
  });

  it('ignores a repeated save', async () => {
    assert.deepEqual(listTitles(await saveEntries(1, 1)), ['Video 1']);
  });

  it('does not restore a deleted entry when its save is repeated', async () => {
    const store = await saveEntries(1);
    await store.getState().deleteEntry(buildEntryId(1));
    assert.deepEqual(listTitles(await saveEntries(1)), []);
  });

  it('stores a save that is repeated after a failed write', async () => {
    const store = await loadStore();
    mock.method(storage, 'multiSet', () => Promise.reject(new Error('disk full')), { times: 1 });
    await assert.rejects(store.getState().recordSave(buildEntry(1)), /disk full/);
    await store.getState().recordSave(buildEntry(1));
    assert.deepEqual(listTitles(await loadStore()), ['Video 1']);
  });

  it('prefers the copy on this phone when looking up a video key', async () => {
    const store = await saveEntries(1);
    const { videoKey } = buildEntry(1);
    await store.getState().recordSave(buildEntry(2, { videoKey, galleryAssetId: null }));
    assert.equal(store.getState().findByVideoKey(videoKey).id, buildEntryId(1));
  });
});

describe('deleting', () => {
  it('keeps only the id, the times and the sync state', async () => {
    const store = await saveEntries(1);
    await store.getState().deleteEntry(buildEntryId(1));
    assert.deepEqual(JSON.parse(await storage.getItem(FIRST_KEY)), {
      id: buildEntryId(1),
      accountId: null,
      updatedAt: '2026-06-01T00:00:00.000Z',
      deletedAt: '2026-06-01T00:00:00.000Z',
      isPending: true,
    });
  });

  it('stamps the deletion after an entry that is ahead of the clock', async () => {
    const history = (await loadStore()).getState();
    await history.recordSave(buildEntry(1, { savedAt: '2030-01-01T00:00:00.000Z' }));
    await history.deleteEntry(buildEntryId(1));
    assert.equal(history.getRecord(buildEntryId(1)).updatedAt, '2030-01-01T00:00:00.001Z');
  });

  it('leaves no record and no sync cursor after clearing', async () => {
    const store = await saveEntries(1, 2);
    await store.getState().saveSyncCursor('7');
    await store.getState().clearRecords();
    const { listRecords, syncCursor } = (await loadStore()).getState();
    assert.deepEqual([listRecords(), syncCursor], [[], null]);
  });
});

describe('damaged records', () => {
  const DAMAGES = {
    'invalid JSON': (text) => text.replace('"Video 257"', '"Video 257'),
    'a field of the wrong type': (text) => text.replace('"Video 257"', '257'),
    'an invalid date': (text) => text.replace(buildEntry(257).savedAt, 'yesterday'),
  };

  for (const [name, damageText] of Object.entries(DAMAGES)) {
    it(`keeps the other records of a key with ${name}`, async () => {
      await saveEntries(1, 257, 513);
      await editStoredValue(FIRST_KEY, damageText);
      assert.deepEqual(listTitles(await loadStore()), ['Video 513', 'Video 1']);
    });
  }

  it('writes a damaged line back unchanged', async () => {
    await storage.setItem(FIRST_KEY, '{"title":"truncated');
    await saveEntries(1);
    assert.match(await storage.getItem(FIRST_KEY), /^{"title":"truncated\n/);
  });

  it('resets the sync cursor after new damage', async () => {
    await (await saveEntries(1)).getState().saveSyncCursor('7');
    await editStoredValue(FIRST_KEY, (text) => text.slice(0, 40));
    assert.equal((await loadStore()).getState().syncCursor, null);
  });

  it('keeps a sync cursor that was saved after the damage', async () => {
    await storage.setItem(FIRST_KEY, 'damaged');
    await (await loadStore()).getState().saveSyncCursor('7');
    assert.equal((await loadStore()).getState().syncCursor, '7');
  });

  it('stores line breaks, NUL and lone surrogates in a title', async () => {
    const title = 'one\ntwo\u0000three\uD800';
    await openStore().getState().recordSave(buildEntry(1, { title }));
    assert.deepEqual(listTitles(await loadStore()), [title]);
  });
});

describe('failed reads', () => {
  it('reports the failure and lists the readable keys', async () => {
    await saveEntries(1, 2);
    failReads(FIRST_KEY);
    const store = openStore();
    await assert.rejects(store.getState().load(), /read failed/);
    assert.equal(store.getState().isLoaded, false);
    assert.equal(store.getState().loadError.message, 'read failed');
    assert.deepEqual(listTitles(store), ['Video 2']);
  });

  it('refuses to overwrite an unreadable key', async () => {
    await saveEntries(1);
    const failingRead = failReads(FIRST_KEY);
    await assert.rejects(openStore().getState().recordSave(buildEntry(257)), /read failed/);
    failingRead.mock.restore();
    assert.deepEqual(listTitles(await loadStore()), ['Video 1']);
  });

  it('loads the remaining keys on a retry', async () => {
    await saveEntries(1, 2);
    const failingRead = failReads(FIRST_KEY);
    const store = openStore();
    await assert.rejects(store.getState().load());
    failingRead.mock.restore();
    await store.getState().load();
    assert.equal(store.getState().loadError, null);
    assert.deepEqual(listTitles(store), ['Video 2', 'Video 1']);
  });
});

describe('10,000 entries', () => {
  async function fillStore(overrides) {
    const store = await loadStore();
    const ids = Array.from({ length: 10_000 }, (_, index) => buildEntryId(index));
    const record = buildSavedRecord(buildEntry(0, overrides), NOW_MS);
    await store.getState().updateRecords(ids, (_, id) => ({ ...record, id }));
    return store;
  }

  it('keeps every value far below the 2 MB Android limit with the longest fields', async () => {
    await fillStore({ title: 'क'.repeat(500), sourceUrl: 'x'.repeat(2048) });
    const values = await Promise.all(SHARD_KEYS.map((key) => storage.getItem(key)));
    assert.ok(Math.max(...values.map((value) => Buffer.byteLength(value))) < 200_000);
  });

  it('writes one key for a save', async () => {
    const store = await fillStore();
    const multiSet = mock.method(storage, 'multiSet');
    await store.getState().recordSave(buildEntry(10_000));
    assert.equal(multiSet.mock.calls.flatMap((call) => call.arguments[0]).length, 1);
  });
});
