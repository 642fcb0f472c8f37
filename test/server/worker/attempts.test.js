import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { JOB_LIFETIME_MS } from '@stowreel/contract';
import { sql } from 'kysely';
import { COPY_TASK } from '../../../server/jobs/scheduling.js';
import { runSweep } from '../../../server/retention/runSweep.js';
import { sweepJobs } from '../../../server/retention/sweepRows.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { sendRequest } from '../support/sendRequest.js';
import { startTestServer } from '../support/startTestServer.js';
import { isStorageEmpty } from '../support/storedData.js';
import { startStubJob } from '../support/stubJobs.js';
import { createStubMedia } from '../support/stubMedia.js';
import { createTestClock } from '../support/testClock.js';

const media = createStubMedia();
const clock = createTestClock();
// The periodic sweep is off, so the worker must leave no orphan by itself.
const limits = { recoveryIntervalMs: 100, maxJobAttempts: 2, sweepIntervalMs: 3_600_000 };
const server = await startTestServer({ media, clock, limits });
const { context } = server;
after(() => server.close());
afterEach(async () => {
  await context.database.deleteFrom('users').execute();
  await runSweep(context);
});

function expireLeases() {
  return context.database
    .updateTable('jobs')
    .set({ leaseExpiresAt: sql`'-infinity'` })
    .execute();
}

const JOB_DELETIONS = {
  'a cancel': ({ user, job }) => user.sendRequest('DELETE', `/jobs/${job.id}`),
  'an account deletion': ({ user }) => user.sendRequest('DELETE', '/account'),
  'an expiry'() {
    clock.advance(JOB_LIFETIME_MS);
    return sweepJobs(context);
  },
};

for (const [name, deleteJob] of Object.entries(JOB_DELETIONS)) {
  for (const moment of ['before', 'after']) {
    test(`${name} just ${moment} the upload leaves no job and no object`, async (t) => {
      const started = await startStubJob(server);
      const { putFile } = context.objectStore;
      let isUploaded = false;
      t.mock.method(context.objectStore, 'putFile', async (upload) => {
        if (moment === 'before') await deleteJob(started);
        await putFile(upload);
        if (moment === 'after') await deleteJob(started);
        isUploaded = true;
      });

      await started.production.finish();
      await waitUntil(() => isUploaded && isStorageEmpty(context));
      assertRefusal(await sendRequest('GET', started.job.tempFileUrl), 410, 'gone');
    });
  }
}

test('an attempt that has lost its lease is aborted and replaced', async () => {
  const { job, production } = await startStubJob(server);
  await expireLeases();
  await waitUntil(() => production.signal.aborted);
  const bytes = await (await media.waitForProduction(job.link, 1)).finish();
  assert.deepEqual((await sendRequest('GET', job.tempFileUrl)).body, bytes);
});

test('a job that loses its worker repeatedly fails instead of looping', async () => {
  const { user, job } = await startStubJob(server);
  await expireLeases();
  await media.waitForProduction(job.link, 1);
  await expireLeases();
  assert.equal((await user.waitForJobEnd(job)).errorCode, 'server_error');
  assert.equal(media.getProductions(job.link).length, 2);
});

test('a failed upload fails the job and leaves no file', async (t) => {
  t.mock.method(context.objectStore, 'putFile', () => Promise.reject(new Error('ENOSPC')));
  const { user, job, production } = await startStubJob(server);
  await production.finish();
  assert.equal((await user.waitForJobEnd(job)).status, 'failed');
  await waitUntil(() => isStorageEmpty(context));
});

test('a job waits while the disk is full, and runs once there is space', async () => {
  const { user, job: firstJob } = await startStubJob(server);
  await media.waitForProduction((await user.createJob()).link);
  const heldJob = await user.createJob();
  const { minFreeDiskBytes } = context.limits;
  context.limits.minFreeDiskBytes = Number.MAX_SAFE_INTEGER;
  await waitUntil(() =>
    server.logLines.some((line) => line.includes(`"task":"${COPY_TASK}","isPaused":true`)),
  );
  await user.sendRequest('DELETE', `/jobs/${firstJob.id}`);

  context.limits.minFreeDiskBytes = minFreeDiskBytes;
  await (await media.waitForProduction(heldJob.link)).finish();
  assert.equal((await user.waitForJobEnd(heldJob)).status, 'ready');
});
