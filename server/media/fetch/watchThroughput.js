import { createSourceError } from '../../network/sourceErrors.js';

/**
 * Calls `onStall(error)` when `getByteCount()` grows too little within one window. An idle timeout
 * alone would never end a source that sends a byte now and then. Returns the stop function.
 */
export function watchThroughput({ limits, getByteCount, onStall }) {
  const { throughputWindowMs, minBytesPerWindow } = limits;
  let previousByteCount = 0;
  const timer = setInterval(() => {
    const byteCount = getByteCount();
    if (byteCount - previousByteCount < minBytesPerWindow) {
      const message = `The source sent under ${minBytesPerWindow} bytes in ${throughputWindowMs} ms.`;
      const cause = Object.assign(new Error(message), { code: 'THROUGHPUT_TIMEOUT' });
      onStall(createSourceError('source_unreachable', message, { cause }));
    }
    previousByteCount = byteCount;
  }, throughputWindowMs);
  return () => clearInterval(timer);
}

/** Whether `error` comes from `watchThroughput` or from a connect, headers or body timeout. */
export function isTimeoutError(error) {
  return /_TIMEOUT$/.test(error.cause?.code);
}
