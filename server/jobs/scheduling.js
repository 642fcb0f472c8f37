import { CONCURRENT_DOWNLOAD_LIMIT } from '@stowreel/contract';
import { sql } from 'kysely';

// Each task has its own worker pool, so waiting conversions never occupy the slots of copies.
export const COPY_TASK = 'copy_video';
export const CONVERSION_TASK = 'convert_video';

/**
 * Serialises changes to one user's jobs until `trx` ends, and returns whether the user exists.
 * To avoid deadlocks, take it before locking any job row.
 */
export async function lockUser(trx, userId) {
  const user = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user !== undefined;
}

/**
 * Adds a queue task for each job that may run and has neither a live lease nor a pending task.
 * Jobs beyond a user's concurrency limit get theirs from a later call. Without `userId` it covers
 * all users, which recovers the jobs of dead workers.
 */
export async function enqueueRunnableJobs(executor, userId) {
  await sql`
    with ranked_jobs as (
      select id, task_name, queued_at, lease_expires_at,
        row_number() over (
          partition by user_id order by lease_expires_at > now() desc, queued_at
        ) as position
      from jobs
      where status = 'processing' and ${userId ? sql`user_id = ${userId}` : sql`true`}
    )
    select graphile_worker.add_job(
      task_name, json_build_object('jobId', id),
      run_at => queued_at, job_key => id::text, max_attempts => 1
    ) is null
    from ranked_jobs
    where position <= ${CONCURRENT_DOWNLOAD_LIMIT}
      and lease_expires_at <= now()
      and not exists (
        select from graphile_worker.jobs as tasks
        where tasks.key = ranked_jobs.id::text and tasks.attempts = 0
      )
    order by queued_at
  `.execute(executor);
}

/** Starts the jobs that were held for `userId`. Call it after one of that user's jobs has ended. */
export function releaseHeldJobs(database, userId) {
  return database.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    await enqueueRunnableJobs(trx, userId);
  });
}
