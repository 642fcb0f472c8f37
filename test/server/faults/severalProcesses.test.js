import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { openDownload } from '../support/openDownload.js';
import { sendRequest } from '../support/sendRequest.js';
import { countOpenFileRequests, getJobRow } from '../support/storedData.js';
import { createTestUser } from '../support/testUser.js';
import { startDeployment } from './support/startDeployment.js';

const deployment = await startDeployment();
const { api, source, clipPath } = deployment;
const [worker, server] = await Promise.all([
  deployment.startProcess({ after }, { variables: { PORT: '' } }),
  deployment.startProcess({ after }, { variables: { ROLE: 'all', TRUST_PROXY: 'loopback' } }),
]);
after(deployment.close);

test('a rate limit counts the requests of all processes', async () => {
  const { token } = await createTestUser(api);
  const urls = [api.url, server.url].flatMap((url) => Array(20).fill(`${url}/resolve`));
  const responses = await Promise.all(
    urls.map((url) => sendRequest('POST', url, { token, body: { url: 'no link' } })),
  );
  assert.equal(responses.filter(({ status }) => status === 429).length, 10);
});

test("two worker processes run only two of a user's jobs at once", async () => {
  const { user, jobs, openSource } = await deployment.createBlockedJobs(4);
  // A later job finishing shows that the workers had the time and the slots to start all four.
  await deployment.assertJobDelivered(await deployment.createJob());
  const rows = await Promise.all(jobs.map((job) => getJobRow(api.context, job)));
  assert.deepEqual(
    rows.map((row) => row.attemptCount),
    [1, 1, 0, 0],
  );

  openSource();
  for (const job of jobs) assert.equal((await user.waitForJobEnd(job)).status, 'ready');
});

test('the output of the processes holds no link, title, e-mail, address or token', async () => {
  const user = await createTestUser(server);
  const headers = {
    'x-forwarded-for': '203.0.113.77',
    'user-agent': 'planted',
    'x-request-id': 'planted',
  };
  const page = `<html><title>planted</title><video src="${source.mountFile(clipPath).url}"></video>`;
  const { baseUrl } = source.mount({ routes: { 'planted.html': page } });
  const link = `${baseUrl}/planted.html`;
  const videoInfo = await user.resolveLink(link);
  const job = await user.createJob({ link, quality: '480p' });
  for (const url of [videoInfo.thumbnailUrl, job.tempFileUrl]) {
    assert.equal(
      (await sendRequest('GET', url.replace(api.url, server.url), { headers })).status,
      200,
    );
  }
  const requests = [
    ['POST', '/resolve', { url: `${baseUrl}/planted-missing` }],
    ['POST', '/resolve', '{"url": planted'],
    ['GET', '/planted?planted'],
    ['GET', '/planted%E0%A4%A'],
    ['POST', '/auth/login', { email: 'planted@example.test', password: 'planted password' }],
    ['POST', '/auth/upgrade', { email: 'planted@example.test', password: 'planted password' }],
  ];
  for (const [method, path, body] of requests)
    await user.sendRequest(method, path, { body, headers });
  await server.waitForOutput('/auth/upgrade');

  const output = [...server.outputLines, ...worker.outputLines].join('\n');
  const signature = new URL(job.tempFileUrl).searchParams.get('signature');
  const identifiers = [user.token, user.refreshToken, user.userId, job.id, job.jobToken, signature];
  for (const marker of ['planted', '203.0.113.77', '127.0.0.1', ...identifiers]) {
    assert.ok(!output.includes(marker), `The output contains ${marker}`);
  }
});

test('a request is logged with its id, route pattern, status, duration and error code', async () => {
  const user = await createTestUser(server);
  const { headers } = await user.sendRequest('GET', '/jobs/unknown');
  const { route, status, durationMs, errorCode } = JSON.parse(
    await server.waitForOutput(headers['x-request-id']),
  );
  assert.deepEqual(
    [route, status, typeof durationMs, errorCode],
    ['/jobs/:id', 410, 'number', 'gone'],
  );
});

// Last, because it stops the shared process.
test('SIGTERM closes a held file request without a reply', async () => {
  const { job } = await deployment.startBlockedJob();
  const download = openDownload(job.tempFileUrl.replace(api.url, server.url));
  await waitUntil(() => countOpenFileRequests(api.context, job));

  assert.equal(await server.stopProcess('SIGTERM'), 0);

  await assert.rejects(download.response, { code: 'ECONNRESET' });
});
