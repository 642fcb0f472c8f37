import assert from 'node:assert/strict';
import { buffer, json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { AppError } from '@stowreel/contract';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { openDownload } from '../support/openDownload.js';
import { sendRequest } from '../support/sendRequest.js';
import { startTestServer } from '../support/startTestServer.js';
import { countOpenFileRequests, getJobRow } from '../support/storedData.js';
import { createReadyJob, startStubJob } from '../support/stubJobs.js';
import { createStubMedia } from '../support/stubMedia.js';

// Exceeds the socket buffers, so an unread transfer stays in progress.
const LARGE_FILE = Buffer.alloc(64 * 1024 ** 2);

const media = createStubMedia();
const server = await startTestServer({ media, limits: { copyJobConcurrency: 8 } });
after(() => server.close());

function waitForOpenRequests(job, expectedCount) {
  return waitUntil(
    async () => (await countOpenFileRequests(server.context, job)) === expectedCount,
  );
}

async function openHeldDownload(job) {
  const download = openDownload(job.tempFileUrl);
  await waitForOpenRequests(job, 1);
  return download;
}

test('the file is served with its exact length and a strong ETag', async () => {
  const { job, bytes } = await createReadyJob(server);
  const { status, headers, body } = await sendRequest('GET', job.tempFileUrl);
  assert.deepEqual([status, body], [200, bytes]);
  assert.equal(headers['content-type'], 'video/mp4');
  assert.equal(headers['content-length'], String(bytes.length));
  assert.match(headers.etag, /^"[\w-]+"$/);
});

test('a transfer resumes with Range and the ETag of a HEAD request', async () => {
  const { job, bytes } = await createReadyJob(server);
  const { etag } = (await sendRequest('HEAD', job.tempFileUrl)).headers;
  const { status, headers, body } = await sendRequest('GET', job.tempFileUrl, {
    headers: { range: 'bytes=400-', 'if-range': etag },
  });
  assert.deepEqual([status, headers['content-range']], [206, 'bytes 400-999/1000']);
  assert.deepEqual(body, bytes.subarray(400));
});

test('a range past the end is refused with the length of the file', async () => {
  const { job } = await createReadyJob(server);
  const { status, headers } = await sendRequest('GET', job.tempFileUrl, {
    headers: { range: 'bytes=1000-' },
  });
  assert.deepEqual([status, headers['content-range']], [416, 'bytes */1000']);
});

test('another origin can read the file and its range headers', async () => {
  const { job } = await createReadyJob(server);
  const { headers } = await sendRequest('GET', job.tempFileUrl, {
    headers: { origin: 'http://preview.test' },
  });
  assert.equal(headers['access-control-allow-origin'], '*');
  assert.match(headers['access-control-expose-headers'], /content-range, etag/);
});

const URL_ALTERATIONS = {
  'no query': (url) => url.split('?')[0],
  'another signature': (url) => url.replace(/signature=.*/, `signature=${'A'.repeat(43)}`),
  'a later expiry': (url) => url.replace('expires=', 'expires=9'),
  'another job id': (url) => url.replace(/files\/.{8}/, 'files/00000000'),
};
for (const [name, alterUrl] of Object.entries(URL_ALTERATIONS)) {
  test(`a URL with ${name} is forbidden`, async () => {
    const { job } = await createReadyJob(server);
    assertRefusal(await sendRequest('GET', alterUrl(job.tempFileUrl)), 403, 'forbidden');
  });
}

test('a held request receives no byte until the file is ready', async () => {
  const { job, production } = await startStubJob(server);
  const download = await openHeldDownload(job);
  assert.equal(download.getReceivedBytes(), 0);
  const bytes = await production.finish();
  assert.deepEqual(await buffer(await download.response), bytes);
});

test('a held request ends with 409 when the job fails', async () => {
  const { job, production } = await startStubJob(server);
  const download = await openHeldDownload(job);
  production.fail(new AppError('protected_content', 'Encrypted track', { reason: 'drm' }));
  const response = await download.response;
  const { error } = await json(response);
  assert.deepEqual([response.statusCode, error.code, error.reason], [409, 'job_failed', 'drm']);
});

test('a held request ends with 410 when the job is cancelled', async () => {
  const { user, job } = await startStubJob(server);
  const download = await openHeldDownload(job);
  await user.sendRequest('DELETE', `/jobs/${job.id}`);
  assert.equal((await download.response).statusCode, 410);
});

test('a transfer in progress is cut when its job is deleted', async () => {
  const { user, job } = await createReadyJob(server, LARGE_FILE);
  const response = await openDownload(job.tempFileUrl).response;
  await user.sendRequest('DELETE', `/jobs/${job.id}`);
  await waitUntil(() =>
    server.logLines.some((line) => line.includes(response.headers['x-request-id'])),
  );
  await assert.rejects(buffer(response), { code: 'ECONNRESET' });
});

test('a transfer whose client stops reading frees its request slot', async (t) => {
  const { limits } = server.context;
  const { transferIdleTimeoutMs } = limits;
  limits.transferIdleTimeoutMs = 500;
  t.after(() => Object.assign(limits, { transferIdleTimeoutMs }));
  const { job } = await createReadyJob(server, LARGE_FILE);
  const response = await openDownload(job.tempFileUrl).response;
  await waitForOpenRequests(job, 0);
  await assert.rejects(buffer(response), { code: 'ECONNRESET' });
});

test('the ninth open request of a job is refused until another closes', async () => {
  const { job, production } = await startStubJob(server);
  const downloads = Array.from({ length: 8 }, () => openDownload(job.tempFileUrl));
  await waitForOpenRequests(job, 8);
  assertRefusal(await sendRequest('GET', job.tempFileUrl), 429, 'rate_limited');

  for (const download of downloads) download.close();
  await waitForOpenRequests(job, 0);
  await production.finish();
  assert.equal((await sendRequest('GET', job.tempFileUrl)).status, 200);
});

test('a job serves twenty times its size', async () => {
  const { job } = await createReadyJob(server);
  for (let count = 0; count < 20; count += 1) {
    assert.equal((await sendRequest('GET', job.tempFileUrl)).status, 200);
  }
  assertRefusal(await sendRequest('GET', job.tempFileUrl), 429, 'rate_limited');
});

test('an interrupted transfer counts only the bytes that were sent', async () => {
  const { job } = await createReadyJob(server, LARGE_FILE);
  const download = openDownload(job.tempFileUrl);
  await download.response;
  download.close();
  await waitForOpenRequests(job, 0);
  const { servedBytes } = await getJobRow(server.context, job);
  assert.ok(servedBytes > 0 && servedBytes < LARGE_FILE.length, `servedBytes is ${servedBytes}`);
});

test('a ready job whose object has vanished fails, and its retry is free', async () => {
  const { user, job } = await createReadyJob(server);
  await server.context.objectStore.deleteObject((await getJobRow(server.context, job)).objectKey);
  assertRefusal(await sendRequest('GET', job.tempFileUrl), 409, 'job_failed');
  assert.equal((await user.getJob(job)).status, 'failed');

  await user.sendRequest('POST', `/jobs/${job.id}/retry`);
  const bytes = await (await media.waitForProduction(job.link, 1)).finish();
  assert.deepEqual((await sendRequest('GET', job.tempFileUrl)).body, bytes);
  assert.equal(await user.getRemainingQuota(), 9);
});

test('a file that is produced again has another ETag', async () => {
  const { user, job } = await createReadyJob(server);
  const { etag } = (await sendRequest('HEAD', job.tempFileUrl)).headers;
  await server.context.objectStore.deleteObject((await getJobRow(server.context, job)).objectKey);
  await user.sendRequest('POST', `/jobs/${job.id}/retry`);
  await (await media.waitForProduction(job.link, 1)).finish();
  assert.notEqual((await sendRequest('HEAD', job.tempFileUrl)).headers.etag, etag);
});

test('an object with another length is never served', async (t) => {
  const { job, bytes } = await createReadyJob(server);
  t.mock.method(server.context.objectStore, 'getObjectSize', async () => bytes.length - 1);
  assertRefusal(await sendRequest('GET', job.tempFileUrl), 409, 'job_failed');
});

test('a store outage gives 503 and leaves the job ready', async (t) => {
  const { user, job } = await createReadyJob(server);
  t.mock.method(server.context.objectStore, 'getObjectSize', () =>
    Promise.reject(new Error('EIO')),
  );
  assertRefusal(await sendRequest('GET', job.tempFileUrl), 503, 'server_error');
  assert.equal((await user.getJob(job)).status, 'ready');
});
