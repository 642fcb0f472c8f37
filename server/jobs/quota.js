import { AppError, DAILY_DOWNLOAD_LIMIT, getQuotaDay, getQuotaResetTime } from '@stowreel/contract';
import { sql } from 'kysely';

export function buildQuota(usageCount, nowMs) {
  return {
    limit: DAILY_DOWNLOAD_LIMIT,
    remaining: Math.max(0, DAILY_DOWNLOAD_LIMIT - usageCount),
    resetsAt: getQuotaResetTime(nowMs),
  };
}

export async function getQuota(database, userId, nowMs) {
  const usage = await database
    .selectFrom('dailyUsage')
    .select('count')
    .where('userId', '=', userId)
    .where('day', '=', getQuotaDay(nowMs))
    .executeTakeFirst();
  return buildQuota(usage?.count ?? 0, nowMs);
}

/** Counts one download, or throws `quota_exceeded`. */
export async function consumeQuota(trx, userId, nowMs) {
  const usage = await trx
    .insertInto('dailyUsage')
    .values({ userId, day: getQuotaDay(nowMs), count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'day'])
        .doUpdateSet({ count: sql`daily_usage.count + 1` })
        .where('dailyUsage.count', '<', DAILY_DOWNLOAD_LIMIT),
    )
    .returning('count')
    .executeTakeFirst();
  if (!usage) {
    throw new AppError('quota_exceeded', `The limit is ${DAILY_DOWNLOAD_LIMIT} jobs per UTC day`, {
      quota: buildQuota(DAILY_DOWNLOAD_LIMIT, nowMs),
    });
  }
}

export async function refundQuota(trx, { userId, usageDay }) {
  await trx
    .updateTable('dailyUsage')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('userId', '=', userId)
    .where('day', '=', usageDay)
    .execute();
}

/** Sets today's count of `toUserId` to the larger of the two users' counts. */
export async function copyUsage(trx, { fromUserId, toUserId, nowMs }) {
  await sql`
    insert into daily_usage (user_id, day, count)
    select ${toUserId}, day, count from daily_usage
    where user_id = ${fromUserId} and day = ${getQuotaDay(nowMs)}
    on conflict (user_id, day) do update set count = greatest(daily_usage.count, excluded.count)
  `.execute(trx);
}
