import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { AppError } from '@stowreel/contract';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { sendRequest } from '../support/sendRequest.js';
import { startTestServer } from '../support/startTestServer.js';
import { buildDescription, createStubMedia } from '../support/stubMedia.js';
import { createStubLink, createTestUser } from '../support/testUser.js';

const media = createStubMedia();
const server = await startTestServer({ media });
after(() => server.close());

async function postResolve(body = { url: createStubLink() }, options) {
  const user = await createTestUser(server);
  return user.sendRequest('POST', '/resolve', { body, ...options });
}

function extendNextDescription(fields) {
  media.describeVideo.mock.mockImplementationOnce(async (request) => ({
    ...buildDescription(request),
    ...fields,
  }));
}

test('a resolve returns three options and uses no quota', async () => {
  const { body } = await postResolve();
  assert.deepEqual(
    body.options.map((option) => option.quality),
    ['best', '720p', '480p'],
  );
  assert.deepEqual([body.title, body.durationSec, body.quota.remaining], ['Stub video', 2, 10]);
});

test("the description's plans stay on the server", async () => {
  assert.doesNotMatch(JSON.stringify((await postResolve()).body), /plans|cookie/);
});

test('the link is taken from pasted text and loses its tracking parameters', async () => {
  const { body } = await postResolve({
    url: 'Look: https://videos.test/v?id=1&utm_source=chat, wow',
  });
  assert.equal(body.sourceUrl, 'https://videos.test/v?id=1');
});

for (const url of [
  '',
  'no link',
  'ftp://videos.test/a',
  `https://videos.test/${'a'.repeat(2048)}`,
]) {
  test(`"${url.slice(0, 24)}" is an invalid URL`, async () => {
    assertRefusal(await postResolve({ url }), 400, 'invalid_url');
  });
}

const REFUSALS = [
  [422, 'protected_content', 'drm'],
  [422, 'unsupported_site', 'live'],
  [502, 'server_error', 'source_blocked'],
  [503, 'server_error', 'busy'],
];
for (const [status, code, reason] of REFUSALS) {
  test(`${code} with reason ${reason} has status ${status}`, async () => {
    const error = new AppError(code, 'Refused', { reason });
    media.describeVideo.mock.mockImplementationOnce(() => Promise.reject(error));
    const response = await postResolve();
    assertRefusal(response, status, code);
    assert.equal(response.body.error.reason, reason);
  });
}

test('a description with NUL and a lone surrogate is stored intact', async () => {
  const title = 'a\0b\uD83D';
  extendNextDescription({ title });
  const job = await (await createTestUser(server)).createJob();
  assert.equal((await media.waitForProduction(job.link)).description.title, title);
});

test('a client that disconnects aborts its resolve', async () => {
  const client = new AbortController();
  let serverSignal;
  media.describeVideo.mock.mockImplementationOnce(async ({ signal }) => {
    serverSignal = signal;
    client.abort();
    await once(signal, 'abort');
    throw signal.reason;
  });
  await assert.rejects(postResolve(undefined, { signal: client.signal }));
  assert.ok(await waitUntil(() => serverSignal.aborted));
});

test('a user deleted during a resolve is unauthorized', async () => {
  const user = await createTestUser(server);
  media.describeVideo.mock.mockImplementationOnce(async (request) => {
    await user.sendRequest('DELETE', '/account');
    return buildDescription(request);
  });
  const response = await user.sendRequest('POST', '/resolve', { body: { url: createStubLink() } });
  assertRefusal(response, 401, 'unauthorized');
});

test('a thumbnail is a JPEG that another origin may embed', async () => {
  const { headers } = await sendRequest('GET', (await postResolve()).body.thumbnailUrl);
  assert.equal(headers['content-type'], 'image/jpeg');
  assert.equal(headers['cross-origin-resource-policy'], 'cross-origin');
});

test('a thumbnail is rendered once, on first use', async () => {
  media.renderThumbnail.mock.resetCalls();
  const { thumbnailUrl } = (await postResolve()).body;
  assert.equal(media.renderThumbnail.mock.callCount(), 0);
  await Promise.all([1, 2, 3].map(() => sendRequest('GET', thumbnailUrl)));
  assert.equal(String((await sendRequest('GET', thumbnailUrl)).body), 'JPEG of item main');
  assert.equal(media.renderThumbnail.mock.callCount(), 1);
});

test('each item of a page has its own thumbnail', async () => {
  extendNextDescription({ items: [1, 2].map((item) => ({ item, title: 'Part', durationSec: 1 })) });
  const { items } = (await postResolve()).body;
  assert.equal(String((await sendRequest('GET', items[1].thumbnailUrl)).body), 'JPEG of item 2');
});

test('a thumbnail URL with another item is forbidden', async () => {
  const { thumbnailUrl } = (await postResolve()).body;
  assertRefusal(await sendRequest('GET', thumbnailUrl.replace('/0?', '/1?')), 403, 'forbidden');
});
