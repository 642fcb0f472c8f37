import { AppError } from '@stowreel/contract';

/** Keeps `isOnline` and `isMetered` of the session store current. */
export function createNetworkMonitor({ services, stores }) {
  const { recordNetworkState } = stores.session.getState();
  let eventCount = 0;

  function watchNetwork() {
    return services.network.subscribe((networkState) => {
      eventCount += 1;
      recordNetworkState(networkState);
    });
  }

  async function refreshNetworkState() {
    const initialEventCount = eventCount;
    const networkState = await services.network.getState();
    // An event that arrived during the read is newer than its result.
    if (eventCount === initialEventCount) recordNetworkState(networkState);
  }

  /** `network` means the phone's own connection. While online, no reply is the server's fault. */
  function classifyError(error) {
    if (error.code !== 'network' || !stores.session.getState().isOnline) return error;
    return new AppError('server_error', 'The server is unreachable while the phone is online.', {
      reason: 'server_unreachable',
      cause: error,
    });
  }

  return { watchNetwork, refreshNetworkState, classifyError };
}
