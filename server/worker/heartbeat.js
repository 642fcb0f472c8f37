import { startPeriodicTask } from '../periodicTask.js';
import { renewLease } from './leases.js';

/**
 * Renews the lease of `job` and stores its progress. The returned `signal` aborts when the job is
 * deleted, when the lease is lost or cannot be renewed in time, and on `shutdownSignal`.
 */
export function startHeartbeat(context, job, shutdownSignal) {
  const { jobChanges, limits, logger } = context;
  const controller = new AbortController();
  const abortAttempt = () => controller.abort();
  const expiryTimer = setTimeout(abortAttempt, limits.leaseDurationMs);
  let progress = 0;

  const renewal = startPeriodicTask({
    name: 'lease renewal',
    intervalMs: limits.heartbeatIntervalMs,
    logger,
    async run() {
      const renewedJob = await renewLease(context, { objectKey: job.objectKey, progress });
      if (renewedJob) expiryTimer.refresh();
      else abortAttempt();
    },
  });
  const unsubscribe = jobChanges.subscribe(job.id, renewal.runNow);
  shutdownSignal.addEventListener('abort', abortAttempt);
  if (shutdownSignal.aborted) abortAttempt();

  return {
    signal: controller.signal,

    setProgress(fraction) {
      if (fraction > progress) progress = Math.min(fraction, 1);
    },

    async close() {
      unsubscribe();
      shutdownSignal.removeEventListener('abort', abortAttempt);
      await renewal.close();
      clearTimeout(expiryTimer);
    },
  };
}
