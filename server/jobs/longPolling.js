import { createBatchedJobReader } from './batchedJobReader.js';
import { getJob, getOwnedJob, requireJob, requireOwnedJob } from './readJob.js';
import { watchJob } from './watchJob.js';

/** Holds `GET /jobs/:id?wait=` requests. A held request uses no database connection. */
export function createLongPolling(context) {
  const findJobInBatch = createBatchedJobReader(context);
  const watchers = new Set();
  let isClosing = false;

  /** Returns the job as soon as it has ended, or its current state after `waitSec`. */
  async function pollJob({ jobId, userId, waitSec, reply }) {
    if (waitSec === 0) return getOwnedJob(context, { jobId, userId });

    const deadline = performance.now() + Math.min(waitSec, context.limits.maxPollWaitSec) * 1000;
    const watcher = watchJob(context, jobId, reply);
    watchers.add(watcher);
    try {
      // The owner is checked only once: a sign-in can move the job while the request is held.
      let job = requireOwnedJob(await findJobInBatch(jobId), userId);
      while (job.status === 'processing' && !isClosing && !reply.raw.destroyed) {
        const { isTimeout } = await watcher.waitForChange(
          Math.max(0, deadline - performance.now()),
        );
        if (isTimeout) return requireJob(await findJobInBatch(jobId));
        job = await getJob(context, jobId);
      }
      return job;
    } finally {
      watchers.delete(watcher);
    }
  }

  function releaseAllPolls() {
    isClosing = true;
    for (const watcher of watchers) watcher.signalChange();
  }

  return { pollJob, releaseAllPolls };
}
