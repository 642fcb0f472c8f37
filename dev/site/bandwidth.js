import { setTimeout as sleep } from 'node:timers/promises';

// Credit for timers that fire late; without it the achieved rate falls below the limit.
const BURST_MS = 10;

/** Returns a function that books `byteCount` on a link and returns when they will have passed. */
export function createBandwidthLimit(bytesPerSecond) {
  let idleAt = 0;
  return function reserveBytes(byteCount) {
    idleAt = Math.max(idleAt, performance.now() - BURST_MS) + (byteCount / bytesPerSecond) * 1000;
    return idleAt;
  };
}

/** Yields the chunks of `source` no faster than the tightest of `bandwidthLimits` allows. */
export async function* throttleChunks(source, bandwidthLimits) {
  for await (const chunk of source) {
    const sendAt = Math.max(...bandwidthLimits.map((reserveBytes) => reserveBytes(chunk.length)));
    const delayMs = sendAt - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    yield chunk;
  }
}
