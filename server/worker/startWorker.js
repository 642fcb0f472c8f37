import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { createPool } from '../db/connections.js';
import { CONVERSION_TASK, COPY_TASK, enqueueRunnableJobs } from '../jobs/scheduling.js';
import { startPeriodicTask } from '../periodicTask.js';
import { getUsableBytes, reportWorkerDiskSpace } from '../storage/diskSpace.js';
import { runJob } from './runJob.js';
import { startTaskPool } from './taskPool.js';

// One LISTEN connection for each of the two task pools, and two for their queries.
const QUEUE_POOL_SIZE = 4;

export function startWorker(context) {
  const { database, limits, logger } = context;
  const pgPool = createPool(context, QUEUE_POOL_SIZE);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  let isDiskFull = false;

  const taskPools = [
    { taskName: COPY_TASK, concurrency: limits.copyJobConcurrency },
    { taskName: CONVERSION_TASK, concurrency: limits.conversionJobConcurrency },
  ].map((options) =>
    startTaskPool({
      ...options,
      runTask: ({ jobId }) => runJob(context, jobId, shutdown.signal),
      isPaused: () => isDiskFull,
      pgPool,
      logger,
    }),
  );
  const recovery = startPeriodicTask({
    name: 'job recovery',
    intervalMs: limits.recoveryIntervalMs,
    logger,
    run: () => enqueueRunnableJobs(database),
  });
  const workerId = randomUUID();
  const diskReport = startPeriodicTask({
    name: 'disk space report',
    intervalMs: limits.recoveryIntervalMs,
    logger,
    async run() {
      const usableBytes = await getUsableBytes(context);
      isDiskFull = usableBytes < 0;
      await reportWorkerDiskSpace(context, { workerId, usableBytes });
    },
  });

  return {
    /** Aborts the running jobs and returns them to the queue for another worker. */
    async close() {
      const closed = Promise.all(
        [recovery, diskReport, ...taskPools].map((resource) => resource.close()),
      );
      shutdown.abort();
      await closed;
      await pgPool.end();
    },
  };
}
