import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/startTestServer.js';
import { startStubJob } from '../support/stubJobs.js';
import { ESTIMATED_SIZE_BYTES, buildDescription, createStubMedia } from '../support/stubMedia.js';
import { createTestClock } from '../support/testClock.js';
import { createTestUser } from '../support/testUser.js';

const clock = createTestClock('2030-05-01T23:59:00.000Z');
const server = await startTestServer({
  media: createStubMedia(),
  clock,
  limits: { copyJobConcurrency: 32 },
});
after(() => server.close());

function postJob(user, body) {
  return user.sendRequest('POST', '/jobs', { body: { quality: '720p', ...body } });
}

async function postParallelJobs(user, jobCount, body) {
  const { jobToken } = await user.resolveLink();
  return Promise.all(Array.from({ length: jobCount }, () => postJob(user, { jobToken, ...body })));
}

test('a new job is processing, counted, and expires in 24 hours', async () => {
  const user = await createTestUser(server);
  const id = randomUUID();
  const [{ body }] = await postParallelJobs(user, 1, { id });
  const { tempFileUrl, ...job } = body;
  assert.ok(tempFileUrl.startsWith(`${server.url}/files/`));
  assert.deepEqual(job, {
    id,
    status: 'processing',
    quality: '720p',
    progress: 0,
    sizeBytes: ESTIMATED_SIZE_BYTES,
    expiresAt: '2030-05-02T23:59:00.000Z',
    errorCode: null,
    quota: { limit: 10, remaining: 9, resetsAt: '2030-05-02T00:00:00.000Z' },
  });
});

test('the worker receives the description unchanged', async () => {
  const { job, production } = await startStubJob(server);
  assert.deepEqual(production.description, buildDescription({ url: job.link }));
});

test('thirty parallel requests create exactly ten jobs', async () => {
  const user = await createTestUser(server);
  const responses = await postParallelJobs(user, 30);
  const refusals = responses.filter(({ status }) => status !== 200);
  assert.equal(refusals.length, 20);
  for (const refusal of refusals) {
    assertRefusal(refusal, 429, 'quota_exceeded');
    assert.equal(refusal.body.quota.remaining, 0);
  }
});

test('parallel requests with one id return the same job and count once', async () => {
  const user = await createTestUser(server);
  const id = randomUUID();
  const responses = await postParallelJobs(user, 15, { id });
  assert.deepEqual(new Set(responses.map(({ body }) => body.id)), new Set([id]));
  assert.equal(await user.getRemainingQuota(), 9);
});

test('an upper-case id is the same id', async () => {
  const { user, job } = await startStubJob(server);
  const { body } = await postJob(user, { jobToken: job.jobToken, id: job.id.toUpperCase() });
  assert.deepEqual([body.id, body.quota.remaining], [job.id, 9]);
});

test('a repeated request succeeds after the quota has run out', async () => {
  const { user, job } = await startStubJob(server);
  await postParallelJobs(user, 9);
  const { body } = await postJob(user, { jobToken: job.jobToken, id: job.id });
  assert.deepEqual([body.id, body.quota.remaining], [job.id, 0]);
});

test('the id of a cancelled job is not accepted again', async () => {
  const { user, job } = await startStubJob(server);
  await user.sendRequest('DELETE', `/jobs/${job.id}`);
  assertRefusal(await postJob(user, { jobToken: job.jobToken, id: job.id }), 410, 'gone');
  assert.equal(await user.getRemainingQuota(), 9);
});

test('a request that its own cancel has overtaken creates nothing', async () => {
  const user = await createTestUser(server);
  const id = randomUUID();
  await user.sendRequest('DELETE', `/jobs/${id}`);
  const [response] = await postParallelJobs(user, 1, { id });
  assertRefusal(response, 410, 'gone');
  assert.equal(await user.getRemainingQuota(), 10);
});

test("another user's job id is refused", async () => {
  const { job } = await startStubJob(server);
  const [response] = await postParallelJobs(await createTestUser(server), 1, { id: job.id });
  assertRefusal(response, 410, 'gone');
});

test("another user's job token is refused", async () => {
  const { job } = await startStubJob(server);
  assertRefusal(
    await postJob(await createTestUser(server), { jobToken: job.jobToken }),
    410,
    'gone',
  );
});

test('a job token that is swept during the request is gone, uncounted', async (t) => {
  const { database, objectStore } = server.context;
  const user = await createTestUser(server);
  t.mock.method(objectStore, 'checkAvailability', () =>
    database.deleteFrom('descriptions').where('userId', '=', user.userId).execute(),
  );
  const [response] = await postParallelJobs(user, 1);
  assertRefusal(response, 410, 'gone');
  assert.equal(await user.getRemainingQuota(), 10);
});

test('an unavailable quality is refused without being counted', async () => {
  const user = await createTestUser(server);
  const [response] = await postParallelJobs(user, 1, { quality: '480p' });
  assertRefusal(response, 422, 'unsupported_site');
  assert.equal(await user.getRemainingQuota(), 10);
});

for (const body of [{ quality: '4k' }, { id: '1' }, { jobToken: 'a\0b' }, { jobToken: 7 }]) {
  test(`${JSON.stringify(body)} is a bad request`, async () => {
    const [response] = await postParallelJobs(await createTestUser(server), 1, body);
    assertRefusal(response, 400, 'bad_request');
  });
}

test('an id refused for quota can be used after UTC midnight', async () => {
  const user = await createTestUser(server);
  const id = randomUUID();
  await postParallelJobs(user, 10);
  await postParallelJobs(user, 1, { id });
  clock.advance(60_000);
  const [{ body }] = await postParallelJobs(user, 1, { id });
  assert.deepEqual(body.quota, { limit: 10, remaining: 9, resetsAt: '2030-05-03T00:00:00.000Z' });
});
