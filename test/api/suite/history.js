import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { historyBatchSchema, historyPageSchema } from '@stowreel/contract';
import { assertRefusal } from '../../server/support/assertRefusal.js';
import { createTestUser } from '../../server/support/testUser.js';
import { createAccount } from '../support/createAccount.js';

const EARLIER = '2026-05-01T10:00:00.000Z';
const LATER = '2026-05-02T10:00:00.000Z';

function buildEntry(overrides) {
  return {
    id: randomUUID(),
    sourceUrl: 'https://clips.test/video',
    site: 'clips.test',
    title: 'Harbour at dawn',
    quality: '720p',
    sizeBytes: 1000,
    savedAt: EARLIER,
    updatedAt: EARLIER,
    ...overrides,
  };
}

async function pushEntries(account, entries) {
  const { body } = await account.sendRequest('PUT', '/history', { body: { entries } });
  return historyBatchSchema.parse(body).entries;
}

async function pullPage(account, since = '') {
  const { body } = await account.sendRequest('GET', `/history?since=${since}`);
  return historyPageSchema.parse(body);
}

export function defineHistoryTests(target) {
  test('a guest has no server history', async () => {
    const guest = await createTestUser(target);
    assertRefusal(await guest.sendRequest('GET', '/history'), 403, 'forbidden');
  });

  test('a cursor returns only later uploads, whatever their timestamps', async () => {
    const account = await createAccount(target);
    await pushEntries(account, [buildEntry({ updatedAt: LATER })]);
    const { cursor } = await pullPage(account);
    const lateEntries = await pushEntries(account, [buildEntry({ updatedAt: EARLIER })]);
    assert.deepEqual((await pullPage(account, cursor)).entries, lateEntries);
  });

  test('an older change receives the stored winner', async () => {
    const account = await createAccount(target);
    const [stored] = await pushEntries(account, [buildEntry({ updatedAt: LATER })]);
    const winners = await pushEntries(account, [buildEntry({ id: stored.id, title: 'Older' })]);
    assert.deepEqual(winners, [stored]);
  });

  test('a deletion wins a tie', async () => {
    const account = await createAccount(target);
    const [{ id }] = await pushEntries(account, [buildEntry()]);
    const deletion = { id, updatedAt: EARLIER, deletedAt: EARLIER };
    await pushEntries(account, [deletion]);
    assert.deepEqual((await pullPage(account)).entries, [deletion]);
  });

  test('a batch of 201 entries is refused', async () => {
    const account = await createAccount(target);
    const body = { entries: Array.from({ length: 201 }, () => buildEntry()) };
    assertRefusal(await account.sendRequest('PUT', '/history', { body }), 413, 'too_large');
  });
}
