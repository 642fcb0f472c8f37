import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, afterEach, test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { openDownload } from '../support/openDownload.js';
import { sendRequest } from '../support/sendRequest.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { countOpenFileRequests, listObjectKeys } from '../support/storedData.js';
import { startDeployment } from './support/startDeployment.js';

const deployment = await startDeployment();
const { api, createJob, startBlockedJob, assertJobDelivered } = deployment;
const proxy = await startTcpProxy(api.variables.DATABASE_URL);
// Only this process loses its database; the deployment's own API stays connected.
const server = await deployment.startProcess(
  { after },
  { variables: { ROLE: 'all', DATABASE_URL: proxy.url }, limits: { databaseQueryTimeoutMs: 2000 } },
);
after(() => Promise.all([proxy.close(), deployment.close()]));

afterEach(async () => {
  proxy.restoreService();
  await waitUntil(async () => (await sendRequest('GET', `${server.url}/readyz`)).status === 200);
});

test('without a database every route answers 503, never 401 or 410', async () => {
  const { user, job } = await createJob();
  await user.waitForJobEnd(job);
  const requests = [
    ['GET', '/readyz'],
    ['GET', '/me'],
    ['POST', '/auth/anonymous'],
    ['POST', '/auth/refresh', { refreshToken: user.refreshToken }],
    ['POST', '/jobs', { jobToken: job.jobToken, quality: 'best' }],
    ['GET', `/jobs/${job.id}`],
    ['DELETE', `/jobs/${job.id}`],
    ['GET', job.tempFileUrl.replace(api.url, '')],
  ];

  proxy.cutConnections();

  for (const [method, path, body] of requests) {
    const response = await sendRequest(method, server.url + path, { token: user.token, body });
    assertRefusal(response, 503, 'server_error');
  }
  await deployment.assertNothingOutlivesUsers(user);
});

test('a video finished during a brief outage reaches its held file request', async () => {
  const { user, job, openSource } = await startBlockedJob();
  const download = openDownload(job.tempFileUrl.replace(api.url, server.url));
  await waitUntil(() => countOpenFileRequests(api.context, job));

  proxy.cutConnections();
  openSource();
  await waitUntil(async () => (await listObjectKeys(api.context)).length === 1);
  proxy.restoreService();

  const bytes = await buffer(await download.response);
  assert.equal(bytes.length, (await user.waitForJobEnd(job)).sizeBytes);
});

test('a job abandoned during a long outage runs again afterwards', async () => {
  const { user, job, openSource } = await startBlockedJob();
  server.outputLines.length = 0;

  proxy.cutConnections();
  openSource();
  await server.waitForOutput('"msg":"task failed"');
  await api.context.database
    .updateTable('jobs')
    .set({ leaseExpiresAt: new Date(0) })
    .execute();
  proxy.restoreService();

  await assertJobDelivered({ user, job });
});

test('connections that stop answering are replaced', async () => {
  proxy.stallAfterBytes(0);
  assertRefusal(await sendRequest('GET', `${server.url}/readyz`), 503, 'server_error');
  proxy.restoreService();

  await assertJobDelivered(await createJob());
});
