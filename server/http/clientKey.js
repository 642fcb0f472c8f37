import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 56;

/** Returns the rate-limit identity of `address`: an IPv4 address, or the /56 of an IPv6 address. */
export function getClientKey(address) {
  if (!ipaddr.isValid(address ?? '')) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  const prefixBytes = parsedAddress.toByteArray().fill(0, IPV6_PREFIX_LENGTH / 8);
  return `${ipaddr.fromByteArray(prefixBytes)}/${IPV6_PREFIX_LENGTH}`;
}
