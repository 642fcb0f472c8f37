import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getClientKey } from '../../../server/http/clientKey.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/startTestServer.js';
import { createStubMedia } from '../support/stubMedia.js';
import { createStubLink, createTestUser } from '../support/testUser.js';

const server = await startTestServer({
  media: createStubMedia(),
  limits: { resolvesPerAddressPerMinute: 1 },
});
const user = await createTestUser(server);
after(() => server.close());

for (const path of ['/healthz', '/readyz']) {
  test(`${path} answers without a token`, async () => {
    assert.equal((await server.sendRequest('GET', path)).status, 200);
  });
}

for (const contentType of [undefined, 'application/json', 'application/x-www-form-urlencoded']) {
  test(`an empty POST with content type ${contentType} is accepted`, async () => {
    const headers = contentType && { 'content-type': contentType };
    assert.equal((await server.sendRequest('POST', '/auth/anonymous', { headers })).status, 200);
  });
}

for (const body of ['', '{', 'null', '[]', '{"url":5}', '{"url":"a","__proto__":{}}']) {
  test(`the body "${body}" is a bad request`, async () => {
    assertRefusal(await user.sendRequest('POST', '/resolve', { body }), 400, 'bad_request');
  });
}

test('a body of another content type is a bad request', async () => {
  const options = { body: '<url/>', headers: { 'content-type': 'text/xml' } };
  assertRefusal(await user.sendRequest('POST', '/resolve', options), 400, 'bad_request');
});

test('a body over 16 KiB is too large', async () => {
  const body = { url: 'a'.repeat(16 * 1024) };
  assertRefusal(await user.sendRequest('POST', '/resolve', { body }), 413, 'too_large');
});

test('an unknown route is not found', async () => {
  assertRefusal(await server.sendRequest('GET', '/missing'), 404, 'not_found');
});

test('a path with broken percent-encoding is a bad request', async () => {
  assertRefusal(await server.sendRequest('GET', '/jobs/%E0%A4%A'), 400, 'bad_request');
});

for (const route of [
  'POST /resolve',
  'POST /jobs',
  'GET /jobs/1',
  'POST /jobs/1/retry',
  'DELETE /jobs/1',
]) {
  test(`${route} needs a bearer token`, async () => {
    assertRefusal(await server.sendRequest(...route.split(' ')), 401, 'unauthorized');
  });
}

test('a preflight allows DELETE with a bearer token', async () => {
  const { headers } = await server.sendRequest('OPTIONS', '/jobs/1', {
    headers: {
      origin: 'http://preview.test',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  });
  assert.match(headers['access-control-allow-methods'], /DELETE/);
  assert.equal(headers['access-control-allow-headers'], 'authorization');
});

test('X-Forwarded-For is ignored by default', async () => {
  await user.resolveLink();
  const options = {
    body: { url: createStubLink() },
    headers: { 'x-forwarded-for': '203.0.113.9' },
  };
  assertRefusal(await user.sendRequest('POST', '/resolve', options), 429, 'rate_limited');
});

const CLIENT_KEYS = [
  ['203.0.113.9', '203.0.113.9'],
  ['::ffff:203.0.113.9', '203.0.113.9'],
  ['2001:db8:1:2ff:a:b:c:d', '2001:db8:1:200::/56'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
];
for (const [address, expected] of CLIENT_KEYS) {
  test(`the client key of ${address} is ${expected}`, () => {
    assert.equal(getClientKey(address), expected);
  });
}
