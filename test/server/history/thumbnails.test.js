import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_HISTORY_THUMBNAIL_BYTES } from '@stowreel/contract';
import { assertRefusal } from '../support/assertRefusal.js';
import { findTablesContaining } from '../support/storedData.js';
import { startAccountServer } from '../accounts/support/startAccountServer.js';
import {
  buildDeletion,
  buildEntry,
  buildJpeg,
  createHistoryClient,
} from './support/createHistoryClient.js';

const JPEG = buildJpeg('pixels');

const server = await startAccountServer();
after(server.close);

async function createClientWithEntry(entry = buildEntry()) {
  const client = createHistoryClient(server, await server.createAccount());
  await client.pushEntries([entry]);
  return { client, id: entry.id };
}

test('the owner reads back the uploaded bytes', async () => {
  const { client, id } = await createClientWithEntry();
  assert.equal(await client.uploadThumbnail(id, JPEG), 204);
  const { body, headers } = await client.readThumbnail(id);
  assert.deepEqual([body, headers['content-type']], [JPEG, 'image/jpeg']);
});

test('an upload reaches a phone that has already pulled the entry', async () => {
  const { client, id } = await createClientWithEntry();
  const { cursor } = await client.pullEntries();
  await client.uploadThumbnail(id, JPEG);
  const { entries } = await client.pullEntries(cursor);
  assert.equal(entries[0].thumbnailUrl, `${server.url}/history/${id}/thumbnail`);
});

test('nobody else can read a thumbnail', async () => {
  const { client, id } = await createClientWithEntry();
  await client.uploadThumbnail(id, JPEG);
  const { client: stranger } = await createClientWithEntry(buildEntry({ id }));
  const guest = createHistoryClient(server, await server.createGuest());
  assertRefusal(await stranger.readThumbnail(id), 404, 'not_found');
  assertRefusal(await guest.readThumbnail(id), 403, 'forbidden');
  assertRefusal(await createHistoryClient(server, {}).readThumbnail(id), 401, 'unauthorized');
});

test('nobody else can replace or delete a thumbnail', async () => {
  const { client, id } = await createClientWithEntry();
  await client.uploadThumbnail(id, JPEG);
  const { client: stranger } = await createClientWithEntry(buildEntry({ id }));
  await stranger.uploadThumbnail(id, buildJpeg('other pixels'));
  await stranger.pushEntries([buildDeletion({ id })]);
  assert.deepEqual((await client.readThumbnail(id)).body, JPEG);
});

test('a thumbnail is deleted with its entry, also when an upload races the deletion', async () => {
  const { client, id } = await createClientWithEntry();
  const jpeg = buildJpeg('deleted-picture-marker');
  await client.uploadThumbnail(id, jpeg);
  await Promise.all([
    client.pushEntries([buildDeletion({ id })]),
    client.uploadThumbnail(id, jpeg),
  ]);
  assert.deepEqual(await findTablesContaining(server.context, jpeg.toString('hex')), []);
});

test('an upload for an unknown entry is refused', async () => {
  const { client } = await createClientWithEntry();
  assert.equal(await client.uploadThumbnail(randomUUID(), JPEG), 404);
});

test('only a JPEG is accepted', async () => {
  const { client, id } = await createClientWithEntry();
  assert.equal(await client.uploadThumbnail(id, '<svg></svg>'), 400);
  assert.equal(await client.uploadThumbnail(id, ''), 400);
  assert.equal(await client.uploadThumbnail(id, JPEG, 'image/png'), 400);
});

test('a thumbnail can have up to 200 KiB', async () => {
  const { client, id } = await createClientWithEntry();
  const largestJpeg = Buffer.concat([JPEG], MAX_HISTORY_THUMBNAIL_BYTES);
  assert.equal(await client.uploadThumbnail(id, largestJpeg), 204);
  assert.equal(await client.uploadThumbnail(id, Buffer.concat([largestJpeg, JPEG])), 413);
});
