import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDestinationGuard } from '../../../server/network/destinationGuard.js';

const PUBLIC_ADDRESS = '11.0.0.0';

/** The guard only decides. Nothing here resolves a name or opens a connection. */
function checkHost(hostname, { addresses = [PUBLIC_ADDRESS], port = 443, ...settings } = {}) {
  const lookupHost = async () => addresses.map((address) => ({ address, family: 4 }));
  const options = { fetchAllow: [], denyHosts: [], lookupHost, ...settings };
  return createDestinationGuard(options)({ hostname, port });
}

test('permits a host whose addresses are all public', async () => {
  await assert.doesNotReject(checkHost('videos.test'));
});

test('refuses a host with one private address among public ones', async () => {
  const addresses = [PUBLIC_ADDRESS, '10.0.0.1'];
  await assert.rejects(checkHost('videos.test', { addresses }), { code: 'invalid_url' });
});

test('fetchAllow exempts only the exact host and port', async () => {
  const options = { addresses: ['10.0.0.1'], fetchAllow: ['Videos.test:8080'] };
  await assert.doesNotReject(checkHost('videos.test', { ...options, port: 8080 }));
  await assert.rejects(checkHost('videos.test', { ...options, port: 8081 }));
  await assert.rejects(checkHost('cdn.videos.test', { ...options, port: 8080 }));
});

test('fetchAllow accepts a bracketed IPv6 address', async () => {
  const options = { addresses: ['::1'], fetchAllow: ['[::1]:8080'], port: 8080 };
  await assert.doesNotReject(checkHost('::1', options));
});

for (const hostname of ['denied.test', 'cdn.denied.test', 'DENIED.test.']) {
  test(`denyHosts refuses ${hostname}`, async () => {
    await assert.rejects(checkHost(hostname, { denyHosts: ['denied.test'] }), {
      code: 'unsupported_site',
      reason: 'denied',
    });
  });
}

test('denyHosts does not match a longer label', async () => {
  await assert.doesNotReject(checkHost('undenied.test', { denyHosts: ['denied.test'] }));
});
