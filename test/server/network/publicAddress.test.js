import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPublicAddress } from '../../../server/network/publicAddress.js';

const NON_PUBLIC_ADDRESSES = {
  loopback: ['127.0.0.1', '127.255.255.254', '::1'],
  unspecified: ['0.0.0.0', '0.1.2.3', '::'],
  private: ['10.0.0.1', '172.16.0.1', '172.31.255.255', '192.168.1.1', 'fc00::1', 'fd12::1'],
  'link-local': ['169.254.0.1', 'fe80::1', 'fe80::1%eth0', 'fec0::1'],
  'carrier-grade NAT': ['100.64.0.1', '100.127.255.255'],
  'multicast and broadcast': ['224.0.0.1', '255.255.255.255', 'ff02::1'],
  reserved: ['192.0.0.8', '192.0.2.1', '198.18.0.1', '203.0.113.1', '240.0.0.1', '2001:db8::1'],
  'embedded IPv4': ['::ffff:10.0.0.1', '::a00:1', '64:ff9b::a00:1', '2002:a00:1::', '2001::1'],
  malformed: ['', 'videos.test', '1', '0x08.1', '256.1.1.1'],
};

for (const [addressClass, addresses] of Object.entries(NON_PUBLIC_ADDRESSES)) {
  test(`rejects ${addressClass} addresses`, () => {
    assert.deepEqual(addresses.filter(isPublicAddress), []);
  });
}

test('accepts the unicast addresses next to the reserved ranges', () => {
  const addresses = ['11.0.0.0', '100.128.0.0', '172.15.255.255', '172.32.0.0', '2a00::1'];
  assert.deepEqual(addresses.filter(isPublicAddress), addresses);
});
