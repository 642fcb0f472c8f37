import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { startTestServer } from '../support/startTestServer.js';
import { createStubMedia } from '../support/stubMedia.js';
import { S3_TEST_OPTIONS, createTestBucket } from '../support/testBucket.js';
import { createTestUser } from '../support/testUser.js';
import { SHORT_LEASE, startDeployment } from './support/startDeployment.js';

async function assertJobRefusedUncounted(server) {
  const user = await createTestUser(server);
  const body = { jobToken: (await user.resolveLink()).jobToken, quality: '720p' };
  assertRefusal(await user.sendRequest('POST', '/jobs', { body }), 503, 'server_error');
  assertRefusal(await server.sendRequest('GET', '/readyz'), 503, 'server_error');
  assert.equal(await user.getRemainingQuota(), 10);
}

async function createProxiedBucket(t) {
  const bucket = await createTestBucket();
  const proxy = await startTcpProxy(bucket.variables.S3_ENDPOINT);
  t.after(() => Promise.all([proxy.close(), bucket.remove()]));
  return { variables: bucket.variables, proxy };
}

test('a job is refused before counting while the disk is full', async (t) => {
  const server = await startTestServer({ media: createStubMedia() });
  t.after(server.close);
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1, bsize: 4096 }));
  await assertJobRefusedUncounted(server);
});

test('a job is refused before counting while S3 is down', S3_TEST_OPTIONS, async (t) => {
  const { variables, proxy } = await createProxiedBucket(t);
  const environment = { ...variables, S3_ENDPOINT: proxy.url };
  const server = await startTestServer({ media: createStubMedia(), environment });
  t.after(server.close);
  proxy.cutConnections();
  await assertJobRefusedUncounted(server);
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
