import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import { createParts } from '../../../server/createParts.js';
import { createDatabase } from '../../../server/db/connections.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../server/durations.js';
import { runSweep } from '../../../server/retention/runSweep.js';
import { startServer } from '../../../server/startServer.js';
import { getStorageDirectories } from '../../../server/storage/directories.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { sendRequest } from '../support/sendRequest.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  findTablesContaining,
  isStorageEmpty,
  listObjectKeys,
  listScratchNames,
} from '../support/storedData.js';
import { createReadyJob, startStubJob } from '../support/stubJobs.js';
import { createStubMedia } from '../support/stubMedia.js';
import { createTestClock } from '../support/testClock.js';

const RETENTION_MS = DAY_MS - 10 * MINUTE_MS;

const clock = createTestClock();
const server = await startTestServer({
  media: createStubMedia(),
  clock,
  limits: { sweepIntervalMs: HOUR_MS },
});
const { context } = server;
const directories = getStorageDirectories(context.settings);
after(() => server.close());
afterEach(() => advanceAndSweep(2 * DAY_MS));

function advanceAndSweep(durationMs) {
  clock.advance(durationMs);
  return runSweep(context);
}

async function createFile(directory, name, ageMs = 0) {
  const filePath = path.join(directory, name);
  await fs.writeFile(filePath, 'video');
  const modifiedAt = new Date(Date.now() - ageMs);
  await fs.utimes(filePath, modifiedAt, modifiedAt);
  return filePath;
}

test('a file is kept until 23 h 50 min', async () => {
  const { job, bytes } = await createReadyJob(server);
  await advanceAndSweep(RETENTION_MS - 1);
  assert.deepEqual((await sendRequest('GET', job.tempFileUrl)).body, bytes);
});

test('the file and every record of its link are gone at 23 h 50 min', async () => {
  const { job } = await createReadyJob(server);
  assert.deepEqual(await findTablesContaining(context, job.link), ['descriptions', 'jobs']);
  await advanceAndSweep(RETENTION_MS);
  assert.deepEqual(await listObjectKeys(context), []);
  assert.deepEqual(await findTablesContaining(context, job.link), []);
});

test('a thumbnail is gone at 23 h 50 min', async () => {
  const { user } = await createReadyJob(server);
  const { thumbnailUrl } = await user.resolveLink();
  assert.equal((await sendRequest('GET', thumbnailUrl)).status, 200);
  await advanceAndSweep(RETENTION_MS);
  assertRefusal(await sendRequest('GET', thumbnailUrl), 410, 'gone');
});

test('a job, its file URL and its token expire at 24 hours even without a sweep', async () => {
  const { user, job } = await createReadyJob(server);
  clock.advance(DAY_MS);
  const {
    body: { token },
  } = await server.sendRequest('POST', '/auth/refresh', {
    body: { refreshToken: user.refreshToken },
  });
  const body = { jobToken: job.jobToken, quality: '720p' };
  assertRefusal(await server.sendRequest('GET', `/jobs/${job.id}`, { token }), 410, 'gone');
  assertRefusal(await sendRequest('GET', job.tempFileUrl), 410, 'gone');
  assertRefusal(await server.sendRequest('POST', '/jobs', { token, body }), 410, 'gone');
});

test('a process that starts after downtime sweeps at once', async (t) => {
  await createReadyJob(server);
  clock.advance(3 * DAY_MS);
  const { settings, media, logger, limits } = context;
  const restartedServer = await startServer(
    await createParts({ ...settings, role: 'api' }, { media, clock, logger, limits }),
  );
  t.after(restartedServer.close);
  assert.ok(await waitUntil(() => isStorageEmpty(context)));
});

test("a dead worker's object and scratch go at once, and a running job's scratch stays", async () => {
  await startStubJob(server);
  const [runningKey] = await listScratchNames(context);
  const orphanKey = runningKey.replace(/_[^.]+/, `_${randomUUID()}`);
  await createFile(directories.videos, orphanKey);
  await createFile(directories.jobScratch, orphanKey);
  await runSweep(context);
  assert.deepEqual(await listObjectKeys(context), []);
  assert.deepEqual(await listScratchNames(context), [runningKey]);
});

test("another database's recent object is kept", async (t) => {
  const key = `00000000_${randomUUID()}.mp4`;
  const filePath = await createFile(directories.videos, key, RETENTION_MS - HOUR_MS);
  t.after(() => fs.rm(filePath));
  await runSweep(context);
  assert.deepEqual(await listObjectKeys(context), [key]);
});

test('an object of 23 h 50 min is deleted even while the database is unreachable', async (t) => {
  await createFile(directories.videos, `00000000_${randomUUID()}.mp4`, RETENTION_MS);
  const databaseUrl = context.settings.databaseUrl.replace('stowreel_test', 'stowreel_missing');
  const database = createDatabase({ ...context, settings: { databaseUrl } });
  t.after(() => database.destroy());
  await runSweep({ ...context, database });
  assert.deepEqual(await listObjectKeys(context), []);
});

test("the operator's own files in the store are never deleted", async (t) => {
  const filePath = await createFile(directories.videos, 'holiday.mp4', 30 * DAY_MS);
  t.after(() => fs.rm(filePath));
  await runSweep(context);
  assert.deepEqual(await listObjectKeys(context), ['holiday.mp4']);
});

test('a probe file left by a killed process is deleted after an hour', async () => {
  await createFile(directories.probeScratch, 'probe', HOUR_MS);
  await runSweep(context);
  assert.deepEqual(await listScratchNames(context), []);
});

test('past usage rows and rate-limit counters are deleted', async () => {
  await createReadyJob(server);
  await advanceAndSweep(2 * DAY_MS);
  for (const table of ['dailyUsage', 'rateLimits']) {
    assert.deepEqual(await context.database.selectFrom(table).selectAll().execute(), []);
  }
});

test('nothing remains of a guest that has been idle for over a year', async () => {
  const { user } = await createReadyJob(server);
  await advanceAndSweep(367 * DAY_MS);
  assert.deepEqual(await findTablesContaining(context, user.userId), []);
});

test('an object that could not be deleted with its owner goes at the next sweep', async (t) => {
  const { user } = await createReadyJob(server);
  t.mock.method(context.objectStore, 'deleteObject', () => Promise.reject(new Error('EIO')));
  assert.equal((await user.sendRequest('DELETE', '/account')).status, 200);
  await runSweep(context);
  assert.deepEqual(await listObjectKeys(context), []);
});
