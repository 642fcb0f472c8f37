import { EventEmitter } from 'node:events';
import { createPool } from '../db/connections.js';
import { startPeriodicTask } from '../periodicTask.js';

const CONNECTION_CHECK_INTERVAL_MS = 1000;

/**
 * Receives, on one connection, the notification that a trigger sends when any process changes a
 * job's status or deletes the job. A call to a listener means only "read the job again".
 */
export async function startJobChangeListener({ settings, limits, logger }) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const pool = createPool({ settings, limits, logger }, 1);
  let isNewConnection = false;

  pool.on('connect', (client) => {
    isNewConnection = true;
    client.on('notification', ({ payload: jobId }) => emitter.emit(jobId));
  });

  // LISTEN is idempotent, so repeating it both detects a dead connection and restores it.
  async function listenForChanges() {
    await pool.query('listen job_change');
    if (!isNewConnection) return;
    isNewConnection = false;
    // Notifications sent while there was no connection are lost.
    for (const jobId of emitter.eventNames()) emitter.emit(jobId);
  }

  await listenForChanges();
  const connectionCheck = startPeriodicTask({
    name: 'job change listener',
    intervalMs: CONNECTION_CHECK_INTERVAL_MS,
    logger,
    run: listenForChanges,
  });

  return {
    /** Returns the function that unsubscribes `listener`. */
    subscribe(jobId, listener) {
      emitter.on(jobId, listener);
      return () => emitter.off(jobId, listener);
    },

    async close() {
      await connectionCheck.close();
      await pool.end();
    },
  };
}
