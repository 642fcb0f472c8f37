import { domainToASCII } from 'node:url';
import { isPublicAddress } from './publicAddress.js';
import { createPrivateAddressError, createSourceError } from './sourceErrors.js';

function normalizeHostname(hostname) {
  const bareHostname = hostname.replace(/^\[|\]$|\.+$/g, '').toLowerCase();
  return domainToASCII(bareHostname) || bareHostname;
}

function normalizeHostAndPort(hostAndPort) {
  const colonIndex = hostAndPort.lastIndexOf(':');
  return normalizeHostname(hostAndPort.slice(0, colonIndex)) + hostAndPort.slice(colonIndex);
}

function createFixedLookup(addresses) {
  return (_hostname, options, callback) => {
    const result = options.all ? [addresses] : [addresses[0].address, addresses[0].family];
    // A synchronous callback could emit a socket error before its listener is attached.
    setImmediate(callback, null, ...result);
  };
}

/**
 * The rule for every outgoing connection. `fetchAllow` lists exact `host:port` pairs that may have
 * any address. `denyHosts` lists hosts that are refused together with their subdomains.
 */
export function createDestinationGuard({ fetchAllow, denyHosts, lookupHost }) {
  const allowedDestinations = new Set(fetchAllow.map(normalizeHostAndPort));
  const deniedSuffixes = denyHosts.map((host) => `.${normalizeHostname(host)}`);

  /**
   * Throws unless the destination is permitted. Returns a `lookup` option for `net.connect` that
   * yields the checked addresses, so that a second DNS answer cannot redirect the connection.
   */
  return async function checkDestination({ hostname, port }) {
    const host = normalizeHostname(hostname);
    if (deniedSuffixes.some((suffix) => `.${host}`.endsWith(suffix))) {
      throw createSourceError('denied', 'The host is listed in DENY_HOSTS.');
    }
    const addresses = await lookupHost(host, { all: true });
    const isPublic = addresses.every(({ address }) => isPublicAddress(address));
    if (addresses.length === 0 || !(isPublic || allowedDestinations.has(`${host}:${port}`))) {
      throw createPrivateAddressError();
    }
    return createFixedLookup(addresses);
  };
}
