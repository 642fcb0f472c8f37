import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { AppError } from '@stowreel/contract';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/startTestServer.js';
import { findTablesContaining, getJobRow, listObjectKeys } from '../support/storedData.js';
import { createFailedJob, createReadyJob, startStubJob } from '../support/stubJobs.js';
import { createStubMedia } from '../support/stubMedia.js';
import { createTestUser } from '../support/testUser.js';

// Longer than any test timeout, so only a notification can end such a poll in time.
const ENDLESS_WAIT_SEC = 3600;
const DAMAGED_ERROR = new AppError('server_error', 'Segment missing', { reason: 'damaged' });
const DRM_ERROR = new AppError('protected_content', 'Encrypted track', { reason: 'drm' });

const media = createStubMedia();
const limits = { copyJobConcurrency: 32, maxPollWaitSec: ENDLESS_WAIT_SEC };
const server = await startTestServer({ media, limits });
after(() => server.close());

/** Resolves once the server holds the poll. */
async function startHeldPoll(t, { user, job }) {
  const subscribe = t.mock.method(server.context.jobChanges, 'subscribe');
  const response = user.sendRequest('GET', `/jobs/${job.id}?wait=${ENDLESS_WAIT_SEC}`, {
    signal: AbortSignal.timeout(60_000),
  });
  await waitUntil(() => subscribe.mock.calls.some((call) => call.arguments[0] === job.id));
  return { response };
}

test('a ready job has the exact size of its file', async () => {
  const { job, bytes } = await createReadyJob(server);
  assert.deepEqual([job.status, job.progress, job.sizeBytes], ['ready', 1, bytes.length]);
});

test('a poll reports the progress of the worker', async () => {
  const { user, job, production } = await startStubJob(server);
  production.reportProgress(0.4);
  assert.equal(await waitUntil(async () => (await user.getJob(job)).progress), 0.4);
});

test('a held poll is answered when the job ends', async (t) => {
  const started = await startStubJob(server);
  const { response } = await startHeldPoll(t, started);
  await started.production.finish();
  assert.equal((await response).body.status, 'ready');
});

test('a held poll is answered when the job is cancelled', async (t) => {
  const { user, job } = await startStubJob(server);
  const { response } = await startHeldPoll(t, { user, job });
  await user.sendRequest('DELETE', `/jobs/${job.id}`);
  assertRefusal(await response, 410, 'gone');
});

test('a held poll returns the processing job when its wait is over', async () => {
  const { user, job } = await startStubJob(server);
  assert.equal((await user.getJob(job, 0.1)).status, 'processing');
});

test('simultaneous held polls see only their own jobs', async () => {
  const [first, second] = await Promise.all([createReadyJob(server), createReadyJob(server)]);
  const pollJob = async ({ user }, { job }) => {
    const { body } = await user.sendRequest('GET', `/jobs/${job.id}?wait=2`);
    return body.id ?? body.error.code;
  };
  assert.deepEqual(
    await Promise.all([pollJob(first, first), pollJob(second, second), pollJob(first, second)]),
    [first.job.id, second.job.id, 'gone'],
  );
});

for (const id of ['00000000-0000-4000-8000-000000000000', 'not-a-uuid', '%00', 'x'.repeat(500)]) {
  test(`the unknown job id ${id.slice(0, 10)} is gone`, async () => {
    const user = await createTestUser(server);
    assertRefusal(await user.sendRequest('GET', `/jobs/${id}`), 410, 'gone');
  });
}

test('another user cannot read, retry or cancel a job', async () => {
  const { user, job } = await createFailedJob(server, DAMAGED_ERROR);
  const otherUser = await createTestUser(server);
  assertRefusal(await otherUser.sendRequest('GET', `/jobs/${job.id}`), 410, 'gone');
  assertRefusal(await otherUser.sendRequest('POST', `/jobs/${job.id}/retry`), 410, 'gone');
  await otherUser.sendRequest('DELETE', `/jobs/${job.id}`);
  assert.equal((await user.getJob(job)).status, 'failed');
});

test('a cancel aborts the production and is not refunded', async () => {
  const { user, job, production } = await startStubJob(server);
  assert.equal((await user.sendRequest('DELETE', `/jobs/${job.id}`)).status, 204);
  await waitUntil(() => production.signal.aborted);
  assert.equal(await user.getRemainingQuota(), 9);
});

test('deleting a ready job deletes its object', async () => {
  const { user, job } = await createReadyJob(server);
  const { objectKey } = await getJobRow(server.context, job);
  await user.sendRequest('DELETE', `/jobs/${job.id}`);
  assert.ok(!(await listObjectKeys(server.context)).includes(objectKey));
});

test('a failed job has the code and reason of its error', async () => {
  const { job } = await createFailedJob(server, DAMAGED_ERROR);
  assert.deepEqual([job.status, job.errorCode, job.reason], ['failed', 'server_error', 'damaged']);
});

test("an unexpected error's text is neither stored nor logged", async () => {
  const { job } = await createFailedJob(server, new Error('planted-marker'));
  assert.equal(job.errorCode, 'server_error');
  assert.deepEqual(await findTablesContaining(server.context, 'planted-marker'), []);
  assert.doesNotMatch(server.logLines.join(''), /planted-marker/);
});

test('parallel retries run a failed job once more, uncounted', async () => {
  const { user, job } = await createFailedJob(server, DAMAGED_ERROR);
  await Promise.all([1, 2, 3].map(() => user.sendRequest('POST', `/jobs/${job.id}/retry`)));
  await (await media.waitForProduction(job.link, 1)).finish();
  const { status, errorCode, quota } = await user.waitForJobEnd(job);
  assert.deepEqual([status, errorCode, quota.remaining], ['ready', null, 9]);
  assert.equal(media.getProductions(job.link).length, 2);
});

test('a retry leaves a ready job unchanged', async () => {
  const { user, job } = await createReadyJob(server);
  assert.equal((await user.sendRequest('POST', `/jobs/${job.id}/retry`)).body.status, 'ready');
});

test('a protected video is refunded once and cannot be retried', async () => {
  const { user, job, production } = await startStubJob(server);
  await user.createJob();
  production.fail(DRM_ERROR);
  assert.equal((await user.waitForJobEnd(job)).quota.remaining, 9);
  assertRefusal(await user.sendRequest('POST', `/jobs/${job.id}/retry`), 410, 'gone');
  await user.sendRequest('DELETE', `/jobs/${job.id}`);
  assert.equal(await user.getRemainingQuota(), 9);
});

test('a running job continues under the account that its guest signs in to', async () => {
  const account = await createTestUser(server);
  const body = { email: `${randomUUID()}@example.test`, password: 'correct horse' };
  const { body: session } = await account.sendRequest('POST', '/auth/upgrade', { body });
  const { user: guest, job, production } = await startStubJob(server);
  await guest.sendRequest('POST', '/auth/login', { body });
  await production.finish();
  const poll = await server.sendRequest('GET', `/jobs/${job.id}?wait=60`, { token: session.token });
  assert.deepEqual([poll.body.status, poll.body.quota.remaining], ['ready', 9]);
});
