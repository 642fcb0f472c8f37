import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { Client } from 'undici';
import { createNetwork } from '../../../server/network/createNetwork.js';
import { PROXY_STATUS } from '../../../server/network/guardProxy.js';
import { fetchManifestText } from '../../../server/network/manifestText.js';
import { redirectTo, respondWith } from '../media/describe/support/routes.js';
import { sendBody, startSourceServer } from '../media/support/startSourceServer.js';

const source = await startSourceServer();
const privateSource = await startSourceServer();
const port = source.host.split(':')[1];
const lookedUpHosts = [];
const network = await createNetwork({
  fetchAllow: ['127.0.0.1', 'first.test', 'second.test', 'once.test'].map(
    (host) => `${host}:${port}`,
  ),
  denyHosts: ['denied.test'],
  async lookupHost(host) {
    lookedUpHosts.push(host);
    if (host !== 'unknown.test') return [{ address: '127.0.0.1', family: 4 }];
    throw Object.assign(new Error(`getaddrinfo ENOTFOUND ${host}`), { code: 'ENOTFOUND' });
  },
});
const proxyClient = new Client(network.proxyUrl);
after(() =>
  Promise.all([proxyClient.destroy(), network.close(), source.close(), privateSource.close()]),
);

const replaceHost = (url, host) => url.replace('127.0.0.1', host);

function mountRoute(route, server = source) {
  const { baseUrl, requests } = server.mount({ routes: { '*': route } });
  return { url: `${baseUrl}/resource`, requests };
}

async function fetchText(options) {
  return (await network.request(options)).body.text();
}

test('refuses a private IP literal without connecting', async () => {
  const { url, requests } = mountRoute('secret', privateSource);
  await assert.rejects(network.request({ url }), { code: 'invalid_url' });
  assert.equal(requests.length, 0);
});

test('refuses a redirect to a private address without connecting', async () => {
  const target = mountRoute('secret', privateSource);
  const { url } = mountRoute(redirectTo(target.url));
  await assert.rejects(network.request({ url }), { code: 'invalid_url' });
  assert.equal(target.requests.length, 0);
});

test('refuses a redirect to a denied host', async () => {
  const { url } = mountRoute(redirectTo(`http://denied.test:${port}/`));
  await assert.rejects(network.request({ url }), { reason: 'denied' });
});

test('refuses a redirect to another protocol', async () => {
  const { url } = mountRoute(redirectTo(`ftp://${source.host}/`));
  await assert.rejects(network.request({ url }), { code: 'invalid_url' });
});

test('connects to the checked address without a second lookup', async () => {
  const { url } = mountRoute('body');
  assert.equal(await fetchText({ url: replaceHost(url, 'once.test') }), 'body');
  assert.equal(lookedUpHosts.filter((host) => host === 'once.test').length, 1);
});

test('follows 20 redirects and no more', async () => {
  const countDown = (exchange) => redirectTo(String(exchange.name - 1))(exchange);
  const { baseUrl } = source.mount({ routes: { '*': countDown, 0: 'end' } });
  assert.equal(await fetchText({ url: `${baseUrl}/20` }), 'end');
  await assert.rejects(fetchText({ url: `${baseUrl}/21` }), { reason: 'source_unreachable' });
});

test('follows a Location header with unescaped UTF-8', async () => {
  const location = Buffer.from('فيديو').toString('latin1');
  const { baseUrl } = source.mount({ routes: { start: redirectTo(location), فيديو: 'end' } });
  assert.equal(await fetchText({ url: `${baseUrl}/start` }), 'end');
});

test('keeps the bytes of a Location header in a legacy encoding', async () => {
  const echoUrl = ({ request, response }) => response.end(request.url);
  const { baseUrl } = source.mount({ routes: { start: redirectTo('end?caf\xe9'), end: echoUrl } });
  assert.match(await fetchText({ url: `${baseUrl}/start` }), /caf%E9$/);
});

test('sends a cookie that a redirect sets', async () => {
  const target = mountRoute('body');
  const { url } = mountRoute(
    respondWith(302, { location: target.url, 'set-cookie': 'id=1; Path=/' }),
  );
  await fetchText({ url });
  assert.equal(target.requests[0].headers.cookie, 'id=1');
});

test('drops cookies and authorization on a redirect to another host', async () => {
  const target = mountRoute('body');
  const start = mountRoute(redirectTo(replaceHost(target.url, 'second.test')));
  const url = replaceHost(start.url, 'first.test');
  const cookies = [{ setCookie: 'id=1; Path=/', url }];
  await fetchText({ url, cookies, headers: { Authorization: 'Bearer token' } });

  const readCredentials = ({ headers }) => [headers.cookie, headers.authorization];
  assert.deepEqual(readCredentials(start.requests[0]), ['id=1', 'Bearer token']);
  assert.deepEqual(readCredentials(target.requests[0]), [undefined, undefined]);
});

test('a transport error does not name the host', async () => {
  const error = await network.request({ url: 'http://unknown.test/' }).catch((reason) => reason);
  assert.equal(error.reason, 'source_unreachable');
  assert.doesNotMatch(inspect(error), /unknown\.test/);
});

test('rejects with the abort reason', async () => {
  const controller = new AbortController();
  const reason = new Error('Cancelled');
  const { url } = mountRoute(() => controller.abort(reason));
  await assert.rejects(network.request({ url, signal: controller.signal }), reason);
});

for (const [encoding, compress] of Object.entries({
  gzip: gzipSync,
  deflate: deflateSync,
  br: brotliCompressSync,
})) {
  test(`answers a range request for ${encoding} content with the whole decoded body`, async () => {
    const headers = { 'content-encoding': encoding };
    const { url } = mountRoute((exchange) => sendBody(exchange, compress('#EXTM3U'), { headers }));
    const { statusCode, body } = await network.request({ url, headers: { range: 'bytes=0-3' } });
    assert.deepEqual([statusCode, await readText(body)], [200, '#EXTM3U']);
  });
}

test('refuses a manifest over 32 MiB, plain or compressed', async () => {
  const body = Buffer.alloc(32 * 1024 ** 2 + 1);
  const routes = [
    respondWith(200, {}, body),
    respondWith(200, { 'content-encoding': 'gzip' }, gzipSync(body)),
  ];
  for (const { url } of routes.map((route) => mountRoute(route))) {
    await assert.rejects(fetchManifestText({ network, stream: { url } }), { reason: 'too_large' });
  }
});

test('the proxy forwards to the checked address', async () => {
  const path = replaceHost(mountRoute('body').url, 'first.test');
  const { body } = await proxyClient.request({ method: 'GET', path });
  assert.equal(await body.text(), 'body');
});

test('the proxy refuses a request to a private address', async () => {
  const { url, requests } = mountRoute('secret', privateSource);
  const { statusCode, body } = await proxyClient.request({ method: 'GET', path: url });
  await body.dump();
  assert.equal(statusCode, PROXY_STATUS.privateAddress);
  assert.equal(requests.length, 0);
});

const TUNNEL_STATUSES = {
  'an allowed host': [source.host, 200],
  'a private address': [privateSource.host, PROXY_STATUS.privateAddress],
  'a denied host': [`denied.test:${port}`, PROXY_STATUS.deniedHost],
};

for (const [name, [path, expectedStatus]] of Object.entries(TUNNEL_STATUSES)) {
  test(`the proxy answers a tunnel to ${name} with ${expectedStatus}`, async () => {
    const { statusCode, socket } = await proxyClient.connect({ path });
    socket.destroy();
    assert.equal(statusCode, expectedStatus);
  });
}
