import PQueue from 'p-queue';
import { createSourceError } from '../../network/sourceErrors.js';

/** A queue that refuses a task with `busy` when `maxWaiting` others wait, or after `maxWaitMs`. */
export function createBoundedQueue({ name, concurrency, maxWaiting, maxWaitMs }) {
  const queue = new PQueue({ concurrency });
  const createBusyError = () => createSourceError('busy', `${name} is overloaded.`);

  /** `onStart` receives the milliseconds that the task has waited. */
  async function runTask(task, signal, onStart) {
    if (queue.pending + queue.size >= concurrency + maxWaiting) throw createBusyError();
    const waitController = new AbortController();
    const waitTimer = setTimeout(() => waitController.abort(createBusyError()), maxWaitMs);
    const queuedAt = performance.now();
    const startTask = () => {
      clearTimeout(waitTimer);
      onStart?.(performance.now() - queuedAt);
      return task();
    };
    try {
      return await queue.add(startTask, {
        signal: AbortSignal.any([signal, waitController.signal]),
      });
    } finally {
      clearTimeout(waitTimer);
    }
  }

  return { runTask };
}
