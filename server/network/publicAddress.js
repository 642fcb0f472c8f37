import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

// ipaddr.js also reports unallocated IPv6 space, such as IPv4-compatible addresses, as unicast.
const IPV6_GLOBAL_UNICAST = ipaddr.parseCIDR('2000::/3');

/**
 * Returns whether `address` is a public unicast IP address. IPv6 forms that embed an IPv4 address
 * (mapped, NAT64, 6to4, Teredo) are never public.
 */
export function isPublicAddress(address) {
  if (isIP(address) === 0 || !ipaddr.isValid(address)) return false;
  const parsedAddress = ipaddr.parse(address);
  if (parsedAddress.range() !== 'unicast') return false;
  return parsedAddress.kind() === 'ipv4' || parsedAddress.match(IPV6_GLOBAL_UNICAST);
}
