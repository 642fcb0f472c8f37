import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { createApiClient } from '../../../services/api/createApiClient.js';

const TOKEN = 'secret-token';
const QUOTA = { limit: 10, remaining: 0, resetsAt: '2030-01-02T00:00:00.000Z' };

/** Resolves to a client for a loopback server, and the requests that the server has received. */
async function startClient(testContext, sendReply) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close());
  return {
    api: createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}` }),
    requests,
  };
}

function replyWithJson(status, body) {
  return (response) => response.writeHead(status).end(JSON.stringify(body));
}

test("a refusal becomes an AppError with the server's details", async (t) => {
  const error = { code: 'quota_exceeded', message: 'No downloads left.', retryAfterSec: 60 };
  const { api } = await startClient(t, replyWithJson(429, { error, quota: QUOTA }));
  await assert.rejects(api.createJob({}), {
    name: 'AppError',
    ...error,
    quota: QUOTA,
    status: 429,
  });
});

test("a proxy's 410 page is a server error, not an expired job", async (t) => {
  const { api } = await startClient(t, (response) => response.writeHead(410).end('<h1>Gone</h1>'));
  await assert.rejects(api.getJob({ id: '1' }), { code: 'server_error' });
});

test('a successful reply that fails its schema is a server error', async (t) => {
  const { api } = await startClient(t, replyWithJson(200, { quota: QUOTA }));
  await assert.rejects(api.getProfile({ token: TOKEN }), { code: 'server_error' });
});

test('a closed connection is a network error that does not contain the token', async (t) => {
  const { api } = await startClient(t, (response) => response.destroy());
  const error = await api.getProfile({ token: TOKEN }).catch((rejection) => rejection);
  assert.equal(error.code, 'network');
  assert.ok(!inspect(error, { depth: null }).includes(TOKEN));
});

test('a request without a body has the bearer token and no content type', async (t) => {
  const { api, requests } = await startClient(t, replyWithJson(204));
  await api.deleteJob({ token: TOKEN, id: '1' });
  assert.equal(requests[0].headers.authorization, `Bearer ${TOKEN}`);
  assert.equal(requests[0].headers['content-type'], undefined);
});

test('a first history pull sends no cursor', async (t) => {
  const page = { entries: [], cursor: '0', hasMore: false };
  const { api, requests } = await startClient(t, replyWithJson(200, page));
  await api.getHistory({ token: TOKEN, since: null });
  assert.equal(requests[0].url, '/history');
});

test('a thumbnail that is a view of a larger buffer is sent as exactly its own bytes', async (t) => {
  const { api, requests } = await startClient(t, replyWithJson(204));
  const bytes = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
  await api.putHistoryThumbnail({ token: TOKEN, id: '1', bytes });
  assert.equal(requests[0].headers['content-type'], 'image/jpeg');
  assert.deepEqual([...requests[0].body], [2, 3]);
});
