import { availableParallelism } from 'node:os';
import { ACCOUNT_LIMITS } from './accounts/limits.js';
import { MINUTE_MS, SECOND_MS } from './durations.js';

/** Limits of the API and the workers. The media pipeline defines its own. */
export const DEFAULT_LIMITS = {
  ...ACCOUNT_LIMITS,
  requestBodyBytes: 16 * 1024,
  resolvesPerUserPerMinute: 30,
  resolvesPerAddressPerMinute: 600,
  descriptionKibPerAddressPerDay: 4 * 1024 ** 2,
  jobsPerAddressPerDay: 1000,
  retriesPerJobPerHour: 10,
  unknownJobCancelsPerUserPerHour: 100,
  thumbnailRendersPerVideoPerMinute: 60,
  openFileRequestsPerJob: 8,
  servedSizeMultiple: 20,
  maxPollWaitSec: 30,
  transferIdleTimeoutMs: MINUTE_MS,
  maxProcessingJobs: 5000,
  minFreeDiskBytes: 256 * 1024 ** 2,

  databasePoolSize: 10,
  databaseQueryTimeoutMs: 12 * SECOND_MS,
  // More would only slow each job down, and so lose more work when the worker dies.
  copyJobConcurrency: Math.max(8, 2 * availableParallelism()),
  conversionJobConcurrency: Math.max(2, Math.floor(availableParallelism() / 2)),
  leaseDurationMs: 20 * SECOND_MS,
  heartbeatIntervalMs: SECOND_MS / 2,
  recoveryIntervalMs: 5 * SECOND_MS,
  maxJobAttempts: 12,
  sweepIntervalMs: MINUTE_MS,
};
