import { EventEmitter } from 'node:events';
import { runTaskList } from 'graphile-worker';
import PQueue from 'p-queue';
import { startPeriodicTask } from '../periodicTask.js';
import { createQueueLogger } from './queueLogger.js';

// New tasks arrive by NOTIFY; polling covers only a lost notification.
const POLL_INTERVAL_MS = 5000;
const RESTART_INTERVAL_MS = 1000;
const FAILURE_EVENTS = ['pool:fatalError', 'pool:listen:error', 'worker:getJob:error'];

function startGraphilePool({ taskList, concurrency, pgPool, logger }) {
  const events = new EventEmitter();
  const state = { hasFailed: false, stop };
  const failure = new Promise((resolve) => {
    for (const eventName of FAILURE_EVENTS) events.on(eventName, resolve);
  }).then(() => {
    state.hasFailed = true;
  });

  const options = {
    concurrency,
    events,
    logger: createQueueLogger(logger),
    noHandleSignals: true,
    pollInterval: POLL_INTERVAL_MS,
    // Without batching, a failure to record a task's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  const pool = runTaskList(options, taskList, pgPool);

  /** Running tasks continue. The shutdown of a failed pool may never settle. */
  function stop() {
    return Promise.race([Promise.allSettled([pool.gracefulShutdown()]), failure]);
  }

  return state;
}

/**
 * Calls `runTask(payload)` for the queue's tasks named `taskName`, `concurrency` at a time.
 * While `isPaused()` it takes no task, which leaves them to other workers.
 * graphile-worker 0.17 does not recover from every database error, so a failed pool is replaced.
 */
export function startTaskPool({ taskName, concurrency, runTask, isPaused, pgPool, logger }) {
  // Keeps the limit while the tasks of a replaced pool are still running.
  const runningTasks = new PQueue({ concurrency });
  const taskList = {
    // Errors are not rethrown, because the queue would store their text in the database.
    [taskName]: (payload) =>
      runningTasks
        .add(() => runTask(payload))
        .catch((error) => logger.error({ error, task: taskName }, 'task failed')),
  };
  const poolOptions = { taskList, concurrency, pgPool, logger };
  const poolStops = [];
  let pool = startGraphilePool(poolOptions);

  const supervisor = startPeriodicTask({
    name: 'task pool restart',
    intervalMs: RESTART_INTERVAL_MS,
    logger,
    async run() {
      if (pool && (pool.hasFailed || isPaused())) {
        await pgPool.query('select 1');
        // Not awaited: it settles only after the running tasks, and a pause can end sooner.
        poolStops.push(pool.stop());
        pool = null;
        logger.warn({ task: taskName, isPaused: isPaused() }, 'task pool stopped');
      }
      if (!pool && !isPaused()) pool = startGraphilePool(poolOptions);
    },
  });

  return {
    /** Stops taking tasks and waits for the running ones. */
    async close() {
      await supervisor.close();
      await Promise.all([pool?.stop(), ...poolStops, runningTasks.onIdle()]);
    },
  };
}
