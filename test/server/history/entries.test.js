import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { findTablesContaining } from '../support/storedData.js';
import { startAccountServer } from '../accounts/support/startAccountServer.js';
import {
  buildDeletion,
  buildEntry,
  createHistoryClient,
  SAVED_AT,
} from './support/createHistoryClient.js';

const EARLIER = '2029-01-01T00:00:00.000Z';
const LATER = '2031-01-01T00:00:00.000Z';

const server = await startAccountServer({ limits: { maxHistoryEntries: 300 } });
after(server.close);

const createClient = async () => createHistoryClient(server, await server.createAccount());
const buildEntries = (length) => Array.from({ length }, () => buildEntry());
const listIds = (entries) => entries.map(({ id }) => id).sort();

describe('entries', () => {
  test('optional fields get defaults, and fields that are not the phone’s to set are ignored', async () => {
    const account = await server.createAccount();
    const client = createHistoryClient(server, account);
    const entry = buildEntry();
    const ignoredFields = {
      userId: randomUUID(),
      thumbnailUrl: 'file:///a.jpg',
      galleryAssetId: '7',
    };
    const defaults = { item: null, videoKey: null, height: 0, durationSec: 0, deletedAt: null };
    const expectedEntries = [{ ...entry, ...defaults, userId: account.userId, thumbnailUrl: null }];
    const reply = await client.pushEntries([{ ...entry, ...ignoredFields }]);
    assert.deepEqual(reply.body.entries, expectedEntries);
    assert.deepEqual((await client.pullEntries()).entries, expectedEntries);
  });

  test('a title comes back unchanged', async () => {
    const client = await createClient();
    const titles = [
      'غروب الشمس 🌅',
      "'); drop table users; --",
      'nul\0',
      'lone \uD83D',
      '\\u0000',
      '',
    ];
    await client.pushEntries(titles.map((title) => buildEntry({ title })));
    assert.deepEqual(
      (await client.pullEntries()).entries.map(({ title }) => title),
      titles,
    );
  });

  test('ids and times are normalised', async () => {
    const [id, localTime] = [randomUUID(), '2030-01-01T05:30:00+05:30'];
    const entry = buildEntry({ id: id.toUpperCase(), savedAt: localTime, updatedAt: localTime });
    const [storedEntry] = (await (await createClient()).pushEntries([entry])).body.entries;
    assert.deepEqual(
      [storedEntry.id, storedEntry.savedAt, storedEntry.updatedAt],
      [id, SAVED_AT, SAVED_AT],
    );
  });

  test('a deleted entry keeps only its id and times', async () => {
    const client = await createClient();
    const entry = buildEntry({ title: 'deleted-title-marker' });
    await client.pushEntries([entry]);
    await client.pushEntries([{ ...entry, ...buildDeletion(entry) }]);
    assert.deepEqual((await client.pullEntries()).entries, [buildDeletion(entry)]);
    assert.deepEqual(await findTablesContaining(server.context, entry.title), []);
  });

  test('an invalid entry refuses its batch and stores nothing', async () => {
    const client = await createClient();
    for (const fields of [
      { id: 'one' },
      { quality: '4k' },
      { sizeBytes: -1 },
      { title: 'x'.repeat(501) },
      { deletedAt: 'yesterday' },
      { updatedAt: '0000-01-01T00:00:00Z' },
      { savedAt: '9999-12-31T23:59:59-05:00' },
    ]) {
      assertRefusal(
        await client.pushEntries([buildEntry(), buildEntry(fields)]),
        400,
        'bad_request',
      );
    }
    assert.deepEqual((await client.pullEntries()).entries, []);
  });
});

describe('conflicts', () => {
  const entry = buildEntry();
  const CONFLICTS = {
    'a newer change beats an older one': [entry, { ...entry, title: 'Renamed', updatedAt: LATER }],
    'a newer entry beats an older deletion': [buildDeletion(entry, EARLIER), entry],
    'a deletion wins a tie': [entry, buildDeletion(entry, SAVED_AT)],
  };
  for (const [description, [loser, winner]] of Object.entries(CONFLICTS)) {
    test(`${description}, in any order`, async () => {
      const client = await createClient();
      for (const batches of [
        [[loser], [winner]],
        [[winner], [loser]],
        [[winner, loser]],
        [[loser, winner]],
      ]) {
        const id = randomUUID();
        let reply;
        for (const batch of batches)
          reply = await client.pushEntries(batch.map((change) => ({ ...change, id })));
        assert.deepEqual(
          reply.body.entries.map(({ title }) => title),
          [winner.title],
        );
      }
    });
  }
});

describe('cursor', () => {
  test('pages hold 200 entries', async () => {
    const client = await createClient();
    await client.pushEntries(buildEntries(200));
    assert.equal((await client.readPage()).body.hasMore, false);
    await client.pushEntries(buildEntries(1));
    const { entries, cursor, hasMore } = (await client.readPage()).body;
    assert.deepEqual([entries.length, hasMore], [200, true]);
    assert.equal((await client.pullEntries(cursor)).entries.length, 1);
  });

  test('a late upload with an old updatedAt comes after the cursor, and a repeat does not', async () => {
    const client = await createClient();
    const [entry, lateEntry] = [buildEntry(), buildEntry({ updatedAt: '1970-01-01T00:00:00Z' })];
    await client.pushEntries([entry]);
    const { cursor } = await client.pullEntries();
    await client.pushEntries([entry, lateEntry]);
    assert.deepEqual(listIds((await client.pullEntries(cursor)).entries), [lateEntry.id]);
  });

  test('a reader misses nothing while large and small batches commit in parallel', async () => {
    const client = await createClient();
    const batches = Array.from({ length: 40 }, (_, index) =>
      buildEntries(index % 8 === 0 ? 50 : 1),
    );
    let isWriting = true;
    const writes = Promise.all(batches.map(client.pushEntries)).finally(() => (isWriting = false));
    const receivedEntries = [];
    let cursor;
    let isLastPull = false;
    while (!isLastPull) {
      isLastPull = !isWriting;
      const pull = await client.pullEntries(cursor);
      receivedEntries.push(...pull.entries);
      cursor = pull.cursor;
    }
    await writes;
    assert.deepEqual(listIds(receivedEntries), listIds(batches.flat()));
  });

  test('a cursor that is ahead of the server reads from the start', async () => {
    const client = await createClient();
    await client.pushEntries(buildEntries(2));
    assert.deepEqual(await client.pullEntries('3'), await client.pullEntries());
  });

  test('a malformed cursor is refused', async () => {
    assertRefusal(await (await createClient()).readPage('-1'), 400, 'bad_request');
  });
});

describe('access', () => {
  test('a guest is refused', async () => {
    const client = createHistoryClient(server, await server.createGuest());
    assertRefusal(await client.readPage(), 403, 'forbidden');
    assertRefusal(await client.pushEntries([]), 403, 'forbidden');
  });

  test("an account can neither read nor change another's entry by its id", async () => {
    const [owner, stranger] = [await createClient(), await createClient()];
    const [entry] = (await owner.pushEntries([buildEntry({ title: 'Private' })])).body.entries;
    assert.deepEqual((await stranger.pullEntries()).entries, []);
    const reply = await stranger.pushEntries([{ ...entry, title: 'Probe', updatedAt: EARLIER }]);
    assert.equal(reply.body.entries[0].title, 'Probe');
    await stranger.pushEntries([buildDeletion(entry)]);
    assert.deepEqual((await owner.pullEntries()).entries, [entry]);
  });
});

describe('limits', () => {
  test('a batch of over 200 entries is refused', async () => {
    assertRefusal(await (await createClient()).pushEntries(buildEntries(201)), 413, 'too_large');
  });

  test('a full account refuses a new entry until one is deleted', async () => {
    const client = await createClient();
    const entries = buildEntries(300);
    await client.pushEntries(entries.slice(0, 200));
    await client.pushEntries(entries.slice(200));
    assertRefusal(await client.pushEntries([buildEntry()]), 413, 'too_large');
    await client.pushEntries([buildDeletion(entries[0])]);
    assert.equal((await client.pushEntries([buildEntry()])).status, 200);
  });
});

for (const [field, value] of Object.entries({ quality: '4k', sizeBytes: '1', deletedAt: 5 })) {
  test(`the refusal of an entry names its invalid ${field}`, async () => {
    const { body } = await (await createClient()).pushEntries([buildEntry({ [field]: value })]);
    assert.match(body.error.message, new RegExp(`entries/0.${field}`));
  });
}
