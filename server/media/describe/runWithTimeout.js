import { setMaxListeners } from 'node:events';
import { createSourceError } from '../../network/sourceErrors.js';

/**
 * Calls `task` with a signal that aborts with `signal`, after `timeoutMs` (as `source_unreachable`)
 * and when the task settles, which stops any request or process that it left running.
 */
export async function runWithTimeout({ timeoutMs, signal }, task) {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    const message = `The source did not respond within ${timeoutMs} ms.`;
    controller.abort(createSourceError('source_unreachable', message));
  }, timeoutMs);
  const taskSignal = AbortSignal.any([controller.signal, signal].filter(Boolean));
  setMaxListeners(0, taskSignal);
  try {
    return await task(taskSignal);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
