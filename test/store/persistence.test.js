import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSettingsStore } from '../../store/createSettingsStore.js';
import { createDownloadsStore } from '../../store/downloads/createDownloadsStore.js';
import { createMemoryStorage } from '../engine/support/createMemoryStorage.js';

async function loadStore(createStore, storage) {
  const store = createStore({ storage });
  await store.getState().load();
  return store;
}

async function storeDownloads(storage, ids) {
  const store = await loadStore(createDownloadsStore, storage);
  for (const id of ids) {
    store.getState().addDownload({
      id,
      createdAt: '2030-01-01T06:00:00.000Z',
      sourceUrl: `https://videos.test/${id}`,
      site: 'videos.test',
      item: null,
      title: id,
      thumbnailUrl: `https://api.test/thumbnails/${id}`,
      quality: 'best',
    });
  }
  await store.getState().flush();
  return store;
}

async function loadDownloadIds(storage) {
  const store = await loadStore(createDownloadsStore, storage);
  return store.getState().items.map(({ id }) => id);
}

const rejectStorageCall = () => Promise.reject(new Error('Storage is unavailable.'));

test('the queue keeps its order whatever the order of the storage keys', async (t) => {
  const storage = createMemoryStorage();
  await storeDownloads(storage, ['c', 'a', 'b']);
  const sortedKeys = (await storage.getAllKeys()).sort();
  t.mock.method(storage, 'getAllKeys', async () => sortedKeys);
  assert.deepEqual(await loadDownloadIds(storage), ['c', 'a', 'b']);
});

for (const damagedText of ['{"version":1,"rec', 'null', '{"version":1,"record":{"id":"b"}}']) {
  test(`the damaged record ${damagedText} takes no other download with it`, async () => {
    const storage = createMemoryStorage();
    await storeDownloads(storage, ['a', 'b', 'c']);
    await storage.setItem('downloads/b', damagedText);
    assert.deepEqual(await loadDownloadIds(storage), ['a', 'c']);
  });
}

test('a download of another format version is neither loaded nor deleted', async () => {
  const storage = createMemoryStorage();
  await storeDownloads(storage, ['a']);
  const newerText = (await storage.getItem('downloads/a')).replace('"version":1', '"version":2');
  await storage.setItem('downloads/a', newerText);
  await storeDownloads(storage, ['b']);
  assert.deepEqual(await loadDownloadIds(storage), ['b']);
  assert.equal(await storage.getItem('downloads/a'), newerText);
});

test('a change writes only the key of its download', async (t) => {
  const storage = createMemoryStorage();
  const { updateDownload, flush } = (await storeDownloads(storage, ['a', 'b'])).getState();
  const multiSet = t.mock.method(storage, 'multiSet');
  updateDownload('b', { isPaused: true });
  await flush();
  const writtenRows = multiSet.mock.calls.flatMap((call) => call.arguments[0]);
  assert.deepEqual(
    writtenRows.map(([key]) => key),
    ['downloads/b'],
  );
});

test('a cancelled download cannot change again', async () => {
  const store = await storeDownloads(createMemoryStorage(), ['a']);
  store.getState().updateDownload('a', { state: 'cancelled' });
  store.getState().updateDownload('a', { state: 'transferring' });
  assert.equal(store.getState().getDownload('a').state, 'cancelled');
});

test('a damaged setting takes its default and the others stay', async () => {
  const storage = createMemoryStorage();
  const record = { theme: 7, wifiOnly: true };
  await storage.setItem('settings/current', JSON.stringify({ version: 1, record }));
  const { theme, wifiOnly } = (await loadStore(createSettingsStore, storage)).getState();
  assert.deepEqual({ theme, wifiOnly }, { theme: 'system', wifiOnly: true });
});

test('nothing is written after a failed read', async (t) => {
  const storage = createMemoryStorage();
  t.mock.method(storage, 'multiGet', rejectStorageCall);
  const settings = createSettingsStore({ storage }).getState();
  await assert.rejects(settings.load(), /unavailable/);
  settings.updateSettings({ theme: 'dark' });
  await assert.rejects(settings.flush(), /before it has been read/);
  assert.deepEqual(await storage.getAllKeys(), []);
});

test('a failed write is repeated by the next flush', async (t) => {
  const storage = createMemoryStorage();
  const settings = (await loadStore(createSettingsStore, storage)).getState();
  t.mock.method(storage, 'multiSet', rejectStorageCall, { times: 1 });
  settings.updateSettings({ theme: 'dark' });
  await settings.flush();
  assert.equal((await loadStore(createSettingsStore, storage)).getState().theme, 'dark');
});
