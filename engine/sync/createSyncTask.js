const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;

/** Runs `execute` one call at a time. After a failure it runs again, with a growing delay. */
export function createSyncTask(execute) {
  let lastRun = Promise.resolve();
  let queuedRun = null;
  let retryTimer;
  let failureCount = 0;
  let isClosed = false;

  function scheduleRetry(error) {
    if (isClosed) return;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(requestRun, Math.max(backoffMs, (error.retryAfterSec ?? 0) * 1000));
  }

  async function startQueuedRun() {
    queuedRun = null;
    clearTimeout(retryTimer);
    await execute();
    failureCount = 0;
  }

  /** Settles with a run that starts after this call. A caller may ignore its rejection. */
  function requestRun() {
    if (!queuedRun) {
      queuedRun = lastRun.then(startQueuedRun);
      lastRun = queuedRun.catch(scheduleRetry);
    }
    return queuedRun;
  }

  function close() {
    isClosed = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, close };
}
