import { RequestError, Server } from 'proxy-chain';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Unassigned HTTP statuses. yt-dlp reports only the status of a refusal, so it carries the cause. */
export const PROXY_STATUS = { privateAddress: 470, deniedHost: 471, lookupFailed: 472 };

function getRefusalStatus(error) {
  if (error.code === 'invalid_url') return PROXY_STATUS.privateAddress;
  return error.reason === 'denied' ? PROXY_STATUS.deniedHost : PROXY_STATUS.lookupFailed;
}

/** Starts the HTTP proxy that applies `checkDestination` to the connections of yt-dlp. */
export async function startGuardProxy({ checkDestination }) {
  const server = new Server({
    host: LOOPBACK_ADDRESS,
    port: 0,
    async prepareRequestFunction({ hostname, port }) {
      try {
        return { dnsLookup: await checkDestination({ hostname, port }) };
      } catch (error) {
        throw new RequestError('The destination was refused.', getRefusalStatus(error));
      }
    },
  });
  await server.listen();
  return { url: `http://${LOOPBACK_ADDRESS}:${server.port}`, close: () => server.close(true) };
}
