import { AppError } from '@stowreel/contract';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { hashEmail } from './hashing.js';

const FAILURES_BEFORE_DELAY = 10;
const FIRST_DELAY_MS = 15_000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

function getRemainingDelayMs({ failureCount, lastFailedAt }, nowMs) {
  if (failureCount < FAILURES_BEFORE_DELAY) return 0;
  const delayMs = FIRST_DELAY_MS * 2 ** (failureCount - FAILURES_BEFORE_DELAY);
  return lastFailedAt.getTime() + Math.min(delayMs, MAX_DELAY_MS) - nowMs;
}

/**
 * Counts a failure for `email` before the password is checked, so parallel guesses cannot exceed
 * the limit. Unknown addresses are counted too, so the delay does not reveal an account.
 */
export function recordPasswordAttempt({ database, settings, clock }, email) {
  const emailHash = hashEmail(settings, email);
  const nowMs = clock.now();
  return database.transaction().execute(async (trx) => {
    const failures = await trx
      .insertInto('signInFailures')
      .values({ emailHash, failureCount: 0, lastFailedAt: new Date(nowMs) })
      // The update changes nothing, but it locks and returns the existing row.
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ emailHash }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const retryAfterSec = Math.ceil(getRemainingDelayMs(failures, nowMs) / 1000);
    if (retryAfterSec > 0) {
      const message = `Sign-in is delayed after ${failures.failureCount} failures`;
      throw new AppError('rate_limited', message, { retryAfterSec });
    }
    await trx
      .updateTable('signInFailures')
      .set({ failureCount: failures.failureCount + 1, lastFailedAt: new Date(nowMs) })
      .where('emailHash', '=', emailHash)
      .execute();
  });
}

export async function clearPasswordFailures({ database, settings }, email) {
  await database
    .deleteFrom('signInFailures')
    .where('emailHash', '=', hashEmail(settings, email))
    .execute();
}

/** Runs `verifyCredentials`, and counts it against the client's address unless it succeeds. */
export async function limitClientFailures({ rateLimiter, limits }, clientKey, verifyCredentials) {
  const counter = { name: 'failedSignIns', key: clientKey };
  await rateLimiter.consume({ ...counter, max: limits.failedSignInsPerHour, windowMs: HOUR_MS });
  const result = await verifyCredentials();
  await rateLimiter.refund(counter);
  return result;
}
