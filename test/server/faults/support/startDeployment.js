import assert from 'node:assert/strict';
import { execa } from 'execa';
import { runSweep } from '../../../../server/retention/runSweep.js';
import { waitUntil } from '../../../support/waitUntil.js';
import { H264, buildPictureInput, generateClip } from '../../media/support/generateClip.js';
import { sendBody, startSourceServer } from '../../media/support/startSourceServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/startTestServer.js';
import { isStorageEmpty } from '../../support/storedData.js';
import { TEST_LIMITS } from '../../support/testEnvironment.js';
import { createTestUser } from '../../support/testUser.js';

const PROCESS_LIMITS = { ...TEST_LIMITS, databasePoolSize: 2, recoveryIntervalMs: 250 };

/** For a worker that the test kills or freezes. */
export const SHORT_LEASE = { leaseDurationMs: 5000 };

/** Starts a video source and an API without workers. Tests add child processes to it. */
export async function startDeployment(environment) {
  const clipPath = await generateClip(`${buildPictureInput()} ${H264} clip.mkv`);
  const source = await startSourceServer();
  const api = await startTestServer({
    environment: { ROLE: 'api', FETCH_ALLOW: source.host, ...environment },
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
    return { user, job: await user.createJob({ link: source.mountFile(clipPath).url }) };
  }

  /** Creates jobs of one user, whose source sends nothing until `openSource` is called. */
  async function createBlockedJobs(jobCount) {
    let sourceOpening = null;
    let openSource;
    let blockedRequestCount = 0;
    const { url } = source.mountFile(clipPath, async (exchange) => {
      if (sourceOpening) blockedRequestCount += 1;
      await sourceOpening;
      sendBody(exchange, exchange.body);
    });
    const user = await createTestUser(api);
    const body = { jobToken: (await user.resolveLink(url)).jobToken, quality: 'best' };
    sourceOpening = new Promise((resolve) => {
      openSource = resolve;
    });

    const jobs = [];
    while (jobs.length < jobCount)
      jobs.push((await user.sendRequest('POST', '/jobs', { body })).body);
    return { user, jobs, openSource, hasBlockedRequest: () => blockedRequestCount > 0 };
  }

  /** Resolves once a worker is fetching the job's blocked source. */
  async function startBlockedJob() {
    const { user, jobs, openSource, hasBlockedRequest } = await createBlockedJobs(1);
    await waitUntil(hasBlockedRequest);
    return { user, job: jobs[0], openSource };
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
    source,
    clipPath,
    api,
    startProcess,
    createJob,
    createBlockedJobs,
    startBlockedJob,
    assertJobDelivered,
    assertNothingOutlivesUsers,
    close: () => Promise.all([api.close(), source.close()]),
  };
}
