import PQueue from 'p-queue';
import { createSourceError } from '../../network/sourceErrors.js';

/** A queue that refuses with `busy` instead of holding more than `maxWaiting` tasks. */
export function createBoundedQueue({ name, concurrency, maxWaiting }) {
  const queue = new PQueue({ concurrency });
  const createBusyError = () => createSourceError('busy', `The ${name} queue is overloaded.`);

  async function runTask(task, signal) {
    if (queue.pending + queue.size >= concurrency + maxWaiting) throw createBusyError();
    let hasStarted = false;
    const startTask = () => {
      hasStarted = true;
      return task();
    };
    try {
      return await queue.add(startTask, { signal });
    } catch (error) {
      const timedOutWaiting = !hasStarted && error.reason === 'source_unreachable';
      throw timedOutWaiting ? createBusyError() : error;
    }
  }

  return { runTask };
}
