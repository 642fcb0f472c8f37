import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { removePath } from '../../../server/storage/directories.js';
import { createDiskStore } from '../../../server/storage/diskStore.js';
import { createS3Client } from '../../../server/storage/s3Client.js';
import { createS3Store } from '../../../server/storage/s3Store.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { listObjectKeys, removeAllEntries } from '../support/storedData.js';
import { S3_TEST_OPTIONS, createTestBucket } from '../support/testBucket.js';

const MIB = 1024 ** 2;
const SMALL_FILE = randomBytes(1000);
const MULTIPART_FILE = randomBytes(17 * MIB + 1);

const directory = await fs.mkdtemp(path.join(tmpdir(), 'stowreel-store-'));
after(() => removePath(directory));

async function putBytes(objectStore, bytes, { key = randomUUID(), signal } = {}) {
  const filePath = path.join(directory, key);
  await fs.writeFile(filePath, bytes);
  await objectStore.putFile({ key, filePath, signal });
  return key;
}

function defineStoreTests(getStore) {
  for (const bytes of [SMALL_FILE, MULTIPART_FILE]) {
    test(`a file of ${bytes.length} bytes is read back unchanged`, async () => {
      const key = await putBytes(getStore(), bytes);
      assert.equal(await getStore().getObjectSize(key), bytes.length);
      const stream = await getStore().readObject({ key, start: 0, end: bytes.length - 1 });
      assert.ok(bytes.equals(await buffer(stream)));
    });
  }

  test('a range includes both of its offsets', async () => {
    const key = await putBytes(getStore(), SMALL_FILE);
    const stream = await getStore().readObject({ key, start: 10, end: 19 });
    assert.deepEqual(await buffer(stream), SMALL_FILE.subarray(10, 20));
  });

  test('a deleted object has no size, and can be deleted again', async () => {
    const key = await putBytes(getStore(), SMALL_FILE);
    await getStore().deleteObject(key);
    await getStore().deleteObject(key);
    assert.equal(await getStore().getObjectSize(key), null);
  });

  test('reading a missing object rejects before any byte', async () => {
    await assert.rejects(getStore().readObject({ key: randomUUID(), start: 0, end: 0 }));
  });

  test('every object is listed and can be removed through its entry', async () => {
    const objectStore = getStore();
    await removeAllEntries(objectStore);
    const keys = await Promise.all([1, 2, 3, 4, 5].map(() => putBytes(objectStore, SMALL_FILE)));
    assert.deepEqual((await listObjectKeys({ objectStore })).sort(), keys.sort());
    await removeAllEntries(objectStore);
    assert.deepEqual(await listObjectKeys({ objectStore }), []);
  });
}

describe('disk store', () => {
  const objectStore = createDiskStore(path.join(directory, 'videos'));
  before(() => objectStore.checkAvailability());
  defineStoreTests(() => objectStore);
});

describe('S3 store', S3_TEST_OPTIONS, () => {
  let bucket;
  let objectStore;
  before(async () => {
    bucket = await createTestBucket();
    objectStore = createS3Store(bucket.settings, { pageSize: 2 });
    await objectStore.checkAvailability();
  });
  after(() => bucket.remove());
  defineStoreTests(() => objectStore);

  async function startStalledUpload(t, signal) {
    const proxy = await startTcpProxy(bucket.settings.s3Endpoint);
    t.after(proxy.close);
    proxy.stallAfterBytes(9 * MIB);
    const key = randomUUID();
    const proxiedStore = createS3Store({ ...bucket.settings, s3Endpoint: proxy.url });
    const upload = putBytes(proxiedStore, MULTIPART_FILE, { key, signal });
    await waitUntil(proxy.hasStalled);
    return { proxy, key, upload };
  }

  for (const setting of [{ s3SecretAccessKey: 'wrong' }, { s3Bucket: 'stowreel-missing' }]) {
    test(`the store is unavailable with ${JSON.stringify(setting)}`, async () => {
      await assert.rejects(createS3Store({ ...bucket.settings, ...setting }).checkAvailability());
    });
  }

  test('an upload survives reset connections', async (t) => {
    const { proxy, key, upload } = await startStalledUpload(t);
    proxy.cutConnections();
    proxy.restoreService();
    await upload;
    assert.equal(await objectStore.getObjectSize(key), MULTIPART_FILE.length);
  });

  test('an aborted upload leaves nothing behind', async (t) => {
    const controller = new AbortController();
    const { proxy, key, upload } = await startStalledUpload(t, controller.signal);
    proxy.restoreService();
    controller.abort();
    await assert.rejects(upload, { name: 'AbortError' });
    assert.ok(!(await listObjectKeys({ objectStore })).includes(key));
  });

  test('incomplete uploads are listed and can be removed', async () => {
    await removeAllEntries(objectStore);
    const keys = [1, 2, 3, 4, 5].map(() => randomUUID());
    for (const key of keys) {
      await createS3Client(bucket.settings).sendRequest({
        method: 'POST',
        key,
        query: { uploads: '' },
      });
    }
    assert.deepEqual((await listObjectKeys({ objectStore })).sort(), keys.sort());
    await removeAllEntries(objectStore);
    assert.deepEqual(await listObjectKeys({ objectStore }), []);
  });
});
