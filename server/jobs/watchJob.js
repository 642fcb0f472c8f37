/**
 * Watches `jobId` for the lifetime of `reply`. Call it before the first read of the job: a change
 * between a read and the following `waitForChange` is then remembered and not missed.
 */
export function watchJob({ jobChanges }, jobId, reply) {
  let hasChanged = false;
  let endWait = () => {};

  function signalChange() {
    hasChanged = true;
    endWait();
  }

  if (!reply.raw.destroyed) {
    const unsubscribe = jobChanges.subscribe(jobId, signalChange);
    reply.raw.once('close', () => {
      unsubscribe();
      signalChange();
    });
  }

  /** Resolves on a change, when the connection closes, or after `timeoutMs`. */
  async function waitForChange(timeoutMs) {
    if (!hasChanged) {
      let timer;
      await new Promise((resolve) => {
        endWait = resolve;
        timer = setTimeout(resolve, timeoutMs);
      });
      clearTimeout(timer);
    }
    const isTimeout = !hasChanged;
    hasChanged = false;
    return { isTimeout };
  }

  return { waitForChange, signalChange };
}
