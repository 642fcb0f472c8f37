import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { acquireLease } from '../../../server/worker/leases.js';
import { startTestServer } from '../support/startTestServer.js';
import { createReadyJob, startStubJob } from '../support/stubJobs.js';
import { createStubMedia } from '../support/stubMedia.js';
import { createTestUser } from '../support/testUser.js';

const media = createStubMedia();
// Periodic recovery is off, so that it cannot hide a missing wake-up.
const server = await startTestServer({ media, limits: { recoveryIntervalMs: 3_600_000 } });
const { database } = server.context;
after(() => server.close());
afterEach(() => database.deleteFrom('users').execute());

async function startThreeJobs() {
  const { user, job: firstJob, production: firstProduction } = await startStubJob(server);
  await media.waitForProduction((await user.createJob()).link);
  return { user, firstJob, firstProduction, thirdJob: await user.createJob() };
}

test("no worker can start a user's third job while two are running", async () => {
  const { thirdJob } = await startThreeJobs();
  assert.equal(await acquireLease(server.context, thirdJob.id), undefined);
  await createReadyJob(server);
  assert.deepEqual(media.getProductions(thirdJob.link), []);
});

const JOB_ENDINGS = {
  finishes: ({ firstProduction }) => firstProduction.finish(),
  fails: ({ firstProduction }) => firstProduction.fail(new Error('Failure')),
  'is cancelled': ({ user, firstJob }) => user.sendRequest('DELETE', `/jobs/${firstJob.id}`),
};
for (const [ending, endFirstJob] of Object.entries(JOB_ENDINGS)) {
  test(`the third job starts when the first ${ending}`, async () => {
    const jobs = await startThreeJobs();
    await endFirstJob(jobs);
    assert.ok(await media.waitForProduction(jobs.thirdJob.link));
  });
}

test('a copy finishes while more conversions wait than the worker has slots', async () => {
  const { copyJobConcurrency, conversionJobConcurrency } = server.context.limits;
  for (let count = 0; count <= copyJobConcurrency + conversionJobConcurrency; count += 1) {
    await (await createTestUser(server)).createJob({ quality: 'best' });
  }
  assert.equal((await createReadyJob(server)).job.status, 'ready');
});
