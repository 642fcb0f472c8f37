import PQueue from 'p-queue';
import { createSourceError } from '../../network/sourceErrors.js';

/** A queue that refuses a task with `busy` when `maxWaiting` others wait, or after `maxWaitMs`. */
export function createBoundedQueue({ name, concurrency, maxWaiting, maxWaitMs }) {
  const queue = new PQueue({ concurrency });
  const createBusyError = () => createSourceError('busy', `${name} is overloaded.`);

  async function runTask(task, signal) {
    if (queue.pending + queue.size >= concurrency + maxWaiting) throw createBusyError();
    const waitController = new AbortController();
    const waitTimer = setTimeout(() => waitController.abort(createBusyError()), maxWaitMs);
    const startTask = () => {
      clearTimeout(waitTimer);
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
