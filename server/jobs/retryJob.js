import { AppError } from '@stowreel/contract';
import { sql } from 'kysely';
import { HOUR_MS } from '../durations.js';
import { isPermanentFailure, verifyJobObject } from './failures.js';
import { getOwnedJob } from './readJob.js';
import { enqueueRunnableJobs, lockUser } from './scheduling.js';

/** Restarts a failed job without counting it. A processing or ready job is returned unchanged. */
export async function retryJob(context, { jobId, userId }) {
  const { database, rateLimiter, limits, clock } = context;
  const job = await getOwnedJob(context, { jobId, userId });
  await rateLimiter.consume({
    name: 'retriesPerJob',
    key: job.id,
    max: limits.retriesPerJobPerHour,
    windowMs: HOUR_MS,
  });
  if (job.status === 'ready') await verifyJobObject(context, job);

  await database.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const { status, errorCode } = await getOwnedJob({ database: trx, clock }, { jobId, userId });
    if (status !== 'failed') return;
    if (isPermanentFailure(errorCode)) {
      throw new AppError('gone', `A job that failed with ${errorCode} cannot be retried`);
    }

    await trx
      .updateTable('jobs')
      .set({
        status: 'processing',
        errorCode: null,
        errorReason: null,
        attemptCount: 0,
        queuedAt: sql`now()`,
      })
      .where('id', '=', jobId)
      .execute();
    await enqueueRunnableJobs(trx, userId);
  });
  return getOwnedJob(context, { jobId, userId });
}
