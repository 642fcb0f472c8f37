import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `predicate` and returns its first truthy result. */
export async function waitUntil(predicate, { timeoutMs = 60_000, description } = {}) {
  const deadline = performance.now() + timeoutMs;
  do {
    const result = await predicate();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${description ?? predicate}`);
}
