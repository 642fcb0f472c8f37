/** Calls `run` now, and again `intervalMs` after each call settles. Failures are logged. */
export function startPeriodicTask({ name, intervalMs, logger, run }) {
  let isClosed = false;
  let timer;
  let currentRun = null;

  /** Skips the rest of the interval. Does nothing while a call is in progress. */
  function runNow() {
    if (isClosed || currentRun) return;
    clearTimeout(timer);
    currentRun = run()
      .catch((error) => logger.warn({ error, task: name }, 'periodic task failed'))
      .then(() => {
        currentRun = null;
        if (!isClosed) timer = setTimeout(runNow, intervalMs);
      });
  }

  /** Waits for the call in progress. */
  async function close() {
    isClosed = true;
    clearTimeout(timer);
    await currentRun;
  }

  runNow();
  return { runNow, close };
}
