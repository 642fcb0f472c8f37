import { Logger } from 'graphile-worker';

/** Forwards graphile-worker's problems without their text, which quotes errors and payloads. */
export function createQueueLogger(logger) {
  return new Logger(() => (level, _message, meta) => {
    if (level !== 'error' && level !== 'warning') return;
    logger.warn({ error: meta?.error ?? meta?.fatalError }, 'job queue error');
  });
}
