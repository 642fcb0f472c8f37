import { throwIfAborted, waitForState, waitForTimeout } from '../../waiting.js';

// One minute in all, which outlasts a server restart or a short tunnel.
const RETRY_DELAYS_SEC = [1, 2, 4, 8, 15, 30];
const MAX_RETRY_AFTER_SEC = 60;
// `unauthorized` remains after a renewal only when the session changed again during the request.
const TRANSIENT_CODES = ['network', 'rate_limited', 'unauthorized'];
// Any other reason describes the source, which the server has already retried.
const TRANSIENT_SERVER_REASONS = [undefined, 'server_unreachable', 'busy'];

function isTransientError({ code, reason, retryAfterSec = 0 }) {
  if (retryAfterSec > MAX_RETRY_AFTER_SEC) return false;
  if (code === 'server_error') return TRANSIENT_SERVER_REASONS.includes(reason);
  return TRANSIENT_CODES.includes(code);
}

/** Repeats `operation` after transient errors. Going offline restarts the count of attempts. */
export async function runWithRetries(task, operation) {
  const { signal, stores, networkMonitor } = task;
  let failureCount = 0;

  async function waitBeforeRetry(error) {
    if (!stores.session.getState().isOnline) {
      failureCount = 0;
      return waitForState(stores.session, ({ isOnline }) => isOnline, signal);
    }
    if (failureCount === RETRY_DELAYS_SEC.length) throw networkMonitor.classifyError(error);
    const delaySec = Math.max(RETRY_DELAYS_SEC[failureCount], error.retryAfterSec ?? 0);
    failureCount += 1;
    task.updateProgress({ isReconnecting: true });
    await waitForTimeout(delaySec * 1000, signal);
    task.updateProgress({ isReconnecting: false });
  }

  while (true) {
    throwIfAborted(signal);
    try {
      return await operation();
    } catch (error) {
      if (signal.aborted || !isTransientError(error)) throw error;
      await waitBeforeRetry(error);
    }
  }
}

export function callApiWithRetries(task, apiMethod, parameters) {
  return runWithRetries(task, () =>
    task.session.callApi((token) => apiMethod({ ...parameters, token })),
  );
}
