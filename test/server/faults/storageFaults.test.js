import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COPY_TASK } from '../../../server/jobs/scheduling.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { sendRequest } from '../support/sendRequest.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { S3_TEST_OPTIONS, createTestBucket } from '../support/testBucket.js';
import { createTestUser } from '../support/testUser.js';
import { SHORT_LEASE, startDeployment } from './support/startDeployment.js';

const FULL_DISK = { minFreeDiskBytes: Number.MAX_SAFE_INTEGER };

async function assertJobRefusedUncounted({ source, clipPath }, apiProcess) {
  const user = await createTestUser(apiProcess);
  const { jobToken } = await user.resolveLink(source.mountFile(clipPath).url);
  const body = { jobToken, quality: 'best' };
  assertRefusal(await user.sendRequest('POST', '/jobs', { body }), 503, 'server_error');
  assert.equal(await user.getRemainingQuota(), 10);
}

async function assertNotReady({ url }) {
  assertRefusal(await sendRequest('GET', `${url}/readyz`), 503, 'server_error');
}

function waitForDiskReports({ api }, workerCount) {
  const reports = api.context.database.selectFrom('workerDisks').selectAll();
  return waitUntil(async () => (await reports.execute()).length === workerCount);
}

async function createProxiedBucket(t) {
  const bucket = await createTestBucket();
  const proxy = await startTcpProxy(bucket.variables.S3_ENDPOINT);
  t.after(() => Promise.all([proxy.close(), bucket.remove()]));
  return { variables: bucket.variables, proxy };
}

test('a job is refused before counting while the disk has too little space', async (t) => {
  const deployment = await startDeployment();
  const apiProcess = await deployment.startProcess(t, {
    variables: { ROLE: 'api' },
    limits: FULL_DISK,
  });
  t.after(deployment.close);
  await assertJobRefusedUncounted(deployment, apiProcess);
  await assertNotReady(apiProcess);
});

test('a job is refused before counting until some worker has disk space', async (t) => {
  const deployment = await startDeployment();
  t.after(deployment.close);
  const fullWorker = await deployment.startProcess(t, { limits: FULL_DISK });
  await fullWorker.waitForOutput(`"task":"${COPY_TASK}","isPaused":true`);
  await waitForDiskReports(deployment, 1);
  await assertJobRefusedUncounted(deployment, deployment.api);

  await deployment.startProcess(t);
  await waitForDiskReports(deployment, 2);
  await deployment.assertJobDelivered(await deployment.createJob());
});

test('a job is refused before counting while S3 is down', S3_TEST_OPTIONS, async (t) => {
  const { variables, proxy } = await createProxiedBucket(t);
  const deployment = await startDeployment(variables);
  const apiProcess = await deployment.startProcess(t, {
    variables: { ROLE: 'api', S3_ENDPOINT: proxy.url },
  });
  t.after(deployment.close);
  proxy.cutConnections();
  await assertJobRefusedUncounted(deployment, apiProcess);
  await assertNotReady(apiProcess);
});

test('the job of a worker killed during an S3 upload is finished', S3_TEST_OPTIONS, async (t) => {
  const { variables, proxy } = await createProxiedBucket(t);
  const deployment = await startDeployment(variables);
  t.after(deployment.close);
  const worker = await deployment.startProcess(t, {
    variables: { S3_ENDPOINT: proxy.url },
    limits: SHORT_LEASE,
  });
  proxy.stallAfterBytes(10_000);
  const { user, job } = await deployment.createJob();
  await waitUntil(proxy.hasStalled);

  await worker.stopProcess();
  await deployment.startProcess(t);

  await deployment.assertJobDelivered({ user, job });
  await deployment.assertNothingOutlivesUsers(user);
});
