import assert from 'node:assert/strict';
import { execa } from 'execa';
import { startSampleSite } from '../../../../dev/site/startSampleSite.js';
import { runSweep } from '../../../../server/retention/runSweep.js';
import { waitUntil } from '../../../support/waitUntil.js';
import { sendRequest } from '../../support/sendRequest.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/startTestServer.js';
import { getJobRow, isStorageEmpty } from '../../support/storedData.js';
import { TEST_LIMITS } from '../../support/testEnvironment.js';
import { createTestUser } from '../../support/testUser.js';

const PROCESS_LIMITS = { ...TEST_LIMITS, databasePoolSize: 2, recoveryIntervalMs: 250 };

/** For a worker that the test kills or freezes. */
export const SHORT_LEASE = { leaseDurationMs: 3000 };

/** Starts the sample site and an API without workers. Tests add child processes to it. */
export async function startDeployment(environment) {
  const site = await startSampleSite();
  const api = await startTestServer({
    environment: { ROLE: 'api', FETCH_ALLOW: site.host, ...environment },
  });

  /** The process is a worker unless `variables` has another ROLE, and ends with the test `t`. */
  async function startProcess(t, { variables, limits, freezeAt } = {}) {
    const serverProcess = await startServerProcess(
      { ...api.variables, ROLE: 'worker', ...variables },
      { limits: { ...PROCESS_LIMITS, ...limits }, freezeAt },
    );
    t.after(() => serverProcess.stopProcess());
    return serverProcess;
  }

  async function createJob() {
    const user = await createTestUser(api);
    return { user, job: await user.createJob({ link: site.links.hls, quality: 'best' }) };
  }

  /** Creates jobs of one user, whose source sends nothing until `openSource` is called. */
  async function createBlockedJobs(jobCount) {
    const user = await createTestUser(api);
    const source = site.createGatedVideo();
    const body = { jobToken: (await user.resolveLink(source.link)).jobToken, quality: '480p' };
    source.close();
    const jobs = [];
    while (jobs.length < jobCount)
      jobs.push((await user.sendRequest('POST', '/jobs', { body })).body);
    return { user, jobs, openSource: source.open };
  }

  /** Resolves once a worker is fetching the job's blocked source. */
  async function startBlockedJob() {
    const {
      user,
      jobs: [job],
      openSource,
    } = await createBlockedJobs(1);
    await waitUntil(async () => (await getJobRow(api.context, job)).objectKey);
    return { user, job, openSource };
  }

  async function assertJobDelivered({ user, job }) {
    const { status, sizeBytes, quota } = await user.waitForJobEnd(job);
    assert.deepEqual([status, quota.remaining], ['ready', 9]);
    const { body } = await sendRequest('GET', job.tempFileUrl);
    assert.equal(body.length, sizeBytes);
    await execa('ffmpeg', ['-xerror', '-i', 'pipe:', '-f', 'null', '-'], { input: body });
  }

  async function assertNothingOutlivesUsers(...users) {
    for (const user of users) await user.sendRequest('DELETE', '/account');
    await runSweep(api.context);
    assert.ok(await isStorageEmpty(api.context));
  }

  return {
    site,
    api,
    startProcess,
    createJob,
    createBlockedJobs,
    startBlockedJob,
    assertJobDelivered,
    assertNothingOutlivesUsers,
    close: () => Promise.all([api.close(), site.close()]),
  };
}
