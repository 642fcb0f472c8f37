import { AppError, getQuotaDay } from '@stowreel/contract';
import { sql } from 'kysely';

export function createJobGoneError() {
  return new AppError('gone', 'The job is expired, cancelled or unknown');
}

/** Returns the unexpired job with its owner's `usageCount` for today, or undefined. */
export async function findJob({ database, clock }, jobId) {
  const nowMs = clock.now();
  const { rows } = await sql`
    select id, user_id, status, quality, progress, size_bytes, error_code, error_reason,
      object_key, expires_at,
      coalesce(
        (select count from daily_usage where user_id = jobs.user_id and day = ${getQuotaDay(nowMs)}),
        0
      ) as usage_count
    from jobs
    where id = ${jobId} and expires_at > ${new Date(nowMs)}
  `.execute(database);
  return rows[0];
}

export async function getJob(context, jobId) {
  const job = await findJob(context, jobId);
  if (!job) throw createJobGoneError();
  return job;
}

/** Another user's job is reported like an unknown one. */
export async function getOwnedJob(context, { jobId, userId }) {
  const job = await getJob(context, jobId);
  if (job.userId !== userId) throw createJobGoneError();
  return job;
}
