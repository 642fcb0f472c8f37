import { AppError, getQuotaDay } from '@stowreel/contract';
import { sql } from 'kysely';

export function createJobGoneError() {
  return new AppError('gone', 'The job is expired, cancelled or unknown');
}

/** Returns the unexpired jobs among `jobIds`, each with its owner's `usageCount` for today. */
export async function findJobs({ database, clock }, jobIds) {
  const nowMs = clock.now();
  const { rows } = await sql`
    select id, user_id, status, quality, progress, size_bytes, error_code, error_reason,
      object_key, expires_at,
      coalesce(
        (select count from daily_usage where user_id = jobs.user_id and day = ${getQuotaDay(nowMs)}),
        0
      ) as usage_count
    from jobs
    where id = any(${jobIds}) and expires_at > ${new Date(nowMs)}
  `.execute(database);
  return rows;
}

export async function findJob(context, jobId) {
  const [job] = await findJobs(context, [jobId]);
  return job;
}

export function requireJob(job) {
  if (!job) throw createJobGoneError();
  return job;
}

/** Another user's job is reported like an unknown one. */
export function requireOwnedJob(job, userId) {
  if (job?.userId !== userId) throw createJobGoneError();
  return job;
}

export async function getJob(context, jobId) {
  return requireJob(await findJob(context, jobId));
}

export async function getOwnedJob(context, { jobId, userId }) {
  return requireOwnedJob(await findJob(context, jobId), userId);
}
