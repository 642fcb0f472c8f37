import { getJob, getOwnedJob } from './readJob.js';
import { watchJob } from './watchJob.js';

/** Holds `GET /jobs/:id?wait=` requests. A held request uses no database connection. */
export function createLongPolling(context) {
  const watchers = new Set();
  let isClosing = false;

  /** Returns the job as soon as it has ended, or its current state after `waitSec`. */
  async function pollJob({ jobId, userId, waitSec, reply }) {
    const deadline = performance.now() + Math.min(waitSec, context.limits.maxPollWaitSec) * 1000;
    const watcher = watchJob(context, jobId, reply);
    watchers.add(watcher);
    try {
      let job = await getOwnedJob(context, { jobId, userId });
      let isTimeout = waitSec === 0;
      while (job.status === 'processing' && !isTimeout && !isClosing && !reply.raw.destroyed) {
        ({ isTimeout } = await watcher.waitForChange(Math.max(0, deadline - performance.now())));
        // The owner is not checked again: a sign-in can move the job while the request is held.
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
