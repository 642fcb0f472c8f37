import { lookup } from 'node:dns/promises';
import { createDestinationGuard } from './destinationGuard.js';
import { startGuardProxy } from './guardProxy.js';
import { createHttpClient } from './httpClient.js';

const DEFAULT_LIMITS = { connectTimeoutMs: 10_000, idleTimeoutMs: 60_000, maxRedirects: 20 };

/**
 * Creates the only routes to source sites: `request` for this process and `proxyUrl` for yt-dlp.
 * `lookupHost` has the signature of `dns.promises.lookup`.
 */
export async function createNetwork({
  fetchAllow = [],
  denyHosts = [],
  limits,
  lookupHost = lookup,
}) {
  const checkDestination = createDestinationGuard({ fetchAllow, denyHosts, lookupHost });
  const client = createHttpClient({ checkDestination, limits: { ...DEFAULT_LIMITS, ...limits } });
  const proxy = await startGuardProxy({ checkDestination });
  return {
    request: client.request,
    proxyUrl: proxy.url,
    async close() {
      await Promise.all([client.close(), proxy.close()]);
    },
  };
}
