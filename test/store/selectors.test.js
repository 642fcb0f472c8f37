import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countActiveDownloads,
  countUnfinishedDownloads,
  getAvailableQuota,
} from '../../store/selectors.js';

const QUOTA = { limit: 10, remaining: 3, resetsAt: '2030-01-02T00:00:00.000Z' };
const RESET_MS = Date.parse(QUOTA.resetsAt);
const STATES = ['queued', 'preparing', 'transferring', 'saving', 'done', 'failed', 'cancelled'];
const DOWNLOAD_IN_EACH_STATE = STATES.map((state) => ({ state }));

function getRemainingCount(downloads) {
  return getAvailableQuota({ quota: QUOTA, downloads, nowMs: RESET_MS - 1 }).remaining;
}

test('preparing, transferring and saving are active', () => {
  assert.equal(countActiveDownloads(DOWNLOAD_IN_EACH_STATE), 3);
});

test('queued and active downloads are unfinished', () => {
  assert.equal(countUnfinishedDownloads(DOWNLOAD_IN_EACH_STATE), 4);
});

test('the cached quota rolls over at its reset time', () => {
  assert.deepEqual(getAvailableQuota({ quota: QUOTA, downloads: [], nowMs: RESET_MS }), {
    limit: 10,
    remaining: 10,
    resetsAt: '2030-01-03T00:00:00.000Z',
  });
});

test('the whole quota is available before the first reply', () => {
  assert.equal(getAvailableQuota({ quota: null, downloads: [], nowMs: RESET_MS }).remaining, 10);
});

test('only unfinished downloads without a confirmed job reserve quota', () => {
  const downloads = [
    { state: 'queued', tempFileUrl: null },
    { state: 'preparing', tempFileUrl: null },
    { state: 'queued', tempFileUrl: 'https://api.test/files/1' },
    { state: 'failed', tempFileUrl: null },
  ];
  assert.equal(getRemainingCount(downloads), 1);
});

test('the available quota is never negative', () => {
  assert.equal(getRemainingCount(Array(5).fill({ state: 'queued', tempFileUrl: null })), 0);
});
