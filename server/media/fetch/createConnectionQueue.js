import PQueue from 'p-queue';

export const MAX_CONNECTIONS = 16;
/** Options for `pMapIterable`: how far downloads may run ahead of the piece that is needed next. */
export const PIECE_WINDOW = { concurrency: 2 * MAX_CONNECTIONS, backpressure: 4 * MAX_CONNECTIONS };

const THROTTLE_STATUSES = [429, 503];
const SUCCESSES_PER_ADDED_CONNECTION = 20;

export function isThrottleError(error) {
  // Some sites enforce their connection limit with 403.
  const mayBeConnectionLimit = error.sourceStatus === 403 && error.wasParallelRequest;
  return mayBeConnectionLimit || THROTTLE_STATUSES.includes(error.sourceStatus);
}

/** Limits one job's parallel requests. Throttling halves the limit, and successes restore it. */
export function createConnectionQueue() {
  const queue = new PQueue({ concurrency: MAX_CONNECTIONS });
  let successCount = 0;

  async function sendAndAdjustLimit(sendRequest) {
    const limitAtStart = queue.concurrency;
    const wasParallelRequest = queue.pending > 1;
    try {
      await sendRequest();
    } catch (error) {
      if (error.sourceStatus) error.wasParallelRequest = wasParallelRequest;
      if (isThrottleError(error)) {
        // Relative to `limitAtStart`, so that one burst of refusals halves the limit only once.
        queue.concurrency = Math.min(queue.concurrency, Math.ceil(limitAtStart / 2));
        successCount = 0;
      }
      throw error;
    }
    successCount += 1;
    if (successCount % SUCCESSES_PER_ADDED_CONNECTION === 0) {
      queue.concurrency = Math.min(queue.concurrency + 1, MAX_CONNECTIONS);
    }
  }

  return {
    /** Waiting requests start in order of `position`, lowest first. */
    runRequest: (sendRequest, position) =>
      queue.add(() => sendAndAdjustLimit(sendRequest), { priority: -position }),
    waitUntilIdle: () => queue.onIdle(),
  };
}
