import { createHmac } from 'node:crypto';
import { AppError } from '@stowreel/contract';
import { sql } from 'kysely';

/** Fixed-window counters in PostgreSQL, shared by all processes. A window opens at first use. */
export function createRateLimiter({ settings, database, clock }) {
  // A keyed hash: an unkeyed hash of an IPv4 address can be reversed by enumeration.
  function hashKey({ name, key }) {
    return createHmac('sha256', settings.signingSecret).update(`rate:${name}:${key}`).digest();
  }

  /** Counts `cost` or throws `rate_limited`. With a transaction as `executor`, it can roll back. */
  async function consume({ name, key, max, windowMs, cost = 1 }, executor = database) {
    const nowMs = clock.now();
    const keyHash = hashKey({ name, key });
    const isOpen = sql`rate_limits.resets_at > ${new Date(nowMs)}`;
    const { numInsertedOrUpdatedRows } = await executor
      .insertInto('rateLimits')
      .values({ keyHash, count: cost, resetsAt: new Date(nowMs + windowMs) })
      .onConflict((conflict) =>
        conflict
          .column('keyHash')
          .doUpdateSet({
            count: sql`case when ${isOpen} then rate_limits.count else 0 end + ${cost}`,
            resetsAt: sql`case when ${isOpen} then rate_limits.resets_at else excluded.resets_at end`,
          })
          .where(sql`not ${isOpen} or rate_limits.count + ${cost} <= ${max}`),
      )
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows > 0) return;

    const counter = await executor
      .selectFrom('rateLimits')
      .select('resetsAt')
      .where('keyHash', '=', keyHash)
      .executeTakeFirst();
    const remainingMs = counter ? counter.resetsAt.getTime() - nowMs : 0;
    throw new AppError('rate_limited', `Rate limit ${name} is ${max} per ${windowMs / 1000} s`, {
      retryAfterSec: Math.max(1, Math.ceil(remainingMs / 1000)),
    });
  }

  /** Gives back one use that `consume` accepted. */
  async function refund({ name, key }) {
    await database
      .updateTable('rateLimits')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('keyHash', '=', hashKey({ name, key }))
      .execute();
  }

  return { consume, refund };
}
