import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStores } from '../../store/createStores.js';
import { createMemoryStorage } from '../engine/support/createMemoryStorage.js';

// Installed apps hold these keys and values. Never edit them: a new format needs a migration.
const USER_ID = '11111111-1111-4111-8111-111111111111';
const SETTINGS = {
  responsibleUseAcceptedAt: '2027-01-08T10:00:00.000Z',
  theme: 'dark',
  accent: 'teal',
  defaultQuality: '480p',
  wifiOnly: true,
};
const SESSION = {
  user: {
    id: USER_ID,
    isAnonymous: false,
    email: 'amira@mail.test',
    createdAt: '2027-01-08T10:00:00.000Z',
  },
  quota: { limit: 10, remaining: 7, resetsAt: '2027-01-09T00:00:00.000Z' },
  lastQuotaSync: '2027-01-08T12:00:00.000Z',
  serverConfig: { providers: ['apple'], mailAvailable: true },
  sessionExpired: true,
  hasDeclinedForeignEntries: true,
};
const JOB_RELEASES = { jobIds: ['22222222-2222-4222-8222-222222222222'] };
const DOWNLOAD = {
  id: '33333333-3333-4333-8333-333333333333',
  userId: USER_ID,
  createdAt: '2027-01-08T12:00:00.000Z',
  sequenceNumber: 4,
  sourceUrl: 'https://videos.test/playlist',
  site: 'videos.test',
  item: 2,
  title: 'درس',
  thumbnailUrl: 'https://api.test/thumbnails/1',
  durationSec: 65,
  quality: '720p',
  jobToken: 'job-token',
  videoKey: 'videos.test:2',
  height: 720,
  sizeBytes: 5000,
  state: 'failed',
  bytesDone: 5000,
  isPaused: true,
  allowsMobileData: true,
  waitReason: 'wifi',
  errorCode: 'server_error',
  errorReason: 'damaged',
  isRetryPending: true,
  serverJobId: '44444444-4444-4444-8444-444444444444',
  tempFileUrl: 'https://api.test/files/1',
  isFileComplete: true,
  saveAttempt: { fileName: 'درس_720p.mp4', startedAtMs: 1799409600000 },
  galleryAssetId: 'content://media/external/video/media/8',
};
const HISTORY_ENTRY = {
  id: '55555555-5555-4555-8555-5555555555a7',
  userId: USER_ID,
  accountId: USER_ID,
  sourceUrl: 'https://videos.test/watch/1',
  site: 'videos.test',
  item: null,
  videoKey: 'videos.test:1',
  title: 'पाठ',
  thumbnailUrl: null,
  quality: 'best',
  height: 1080,
  durationSec: 65,
  sizeBytes: 9000,
  galleryAssetId: 'content://media/external/video/media/7',
  savedAt: '2027-01-08T11:00:00.000Z',
  updatedAt: '2027-01-08T11:00:00.000Z',
  deletedAt: null,
  isPending: true,
  pendingThumbnail: 'upload',
};
const TOMBSTONE = {
  id: '66666666-6666-4666-8666-6666666666a7',
  accountId: USER_ID,
  updatedAt: '2027-01-08T11:30:00.000Z',
  deletedAt: '2027-01-08T11:30:00.000Z',
  isPending: true,
};
const SYNC_CURSOR = { accountId: USER_ID, cursor: '42' };

const STORED_TEXT_BY_KEY = {
  'settings/current': JSON.stringify({ version: 1, record: SETTINGS }),
  'session/current': JSON.stringify({ version: 1, record: SESSION }),
  'jobReleases/current': JSON.stringify({ version: 1, record: JOB_RELEASES }),
  'downloads/33333333-3333-4333-8333-333333333333': JSON.stringify({
    version: 1,
    record: DOWNLOAD,
  }),
  'history.v1.a7': `${JSON.stringify(HISTORY_ENTRY)}\n${JSON.stringify(TOMBSTONE)}`,
  'history.v1.cursor': JSON.stringify({ syncCursor: SYNC_CURSOR, damagedLineCount: 0 }),
};

async function loadState(storeName) {
  const storage = createMemoryStorage(new Map(Object.entries(STORED_TEXT_BY_KEY)));
  const store = createStores({ storage, clock: Date })[storeName];
  await store.getState().load();
  return store.getState();
}

const RECORDS_BY_STORE = { settings: SETTINGS, session: SESSION, jobReleases: JOB_RELEASES };

for (const [storeName, record] of Object.entries(RECORDS_BY_STORE)) {
  test(`a version 1 ${storeName} record loads with every field`, async () => {
    const state = await loadState(storeName);
    assert.deepEqual(state, { ...state, ...record });
  });
}

test('a version 1 download loads with every field', async () => {
  const [download] = (await loadState('downloads')).items;
  assert.deepEqual(download, { ...download, ...DOWNLOAD });
});

test('a version 1 history shard loads with its entry and tombstone', async () => {
  assert.deepEqual((await loadState('history')).listRecords(), [HISTORY_ENTRY, TOMBSTONE]);
});

test('a version 1 sync cursor loads', async () => {
  assert.deepEqual((await loadState('history')).syncCursor, SYNC_CURSOR);
});
