import { AppError } from '@stowreel/contract';
import { sql } from 'kysely';
import { getJob } from '../jobs/readJob.js';

/** Counts `byteCount` against the job's transfer limit before it is sent, or throws. */
export async function reserveServedBytes(context, job, byteCount) {
  const { database, limits, clock } = context;
  const { numUpdatedRows } = await database
    .updateTable('jobs')
    .set({ servedBytes: sql`served_bytes + ${byteCount}` })
    .where('id', '=', job.id)
    .where('servedBytes', '<=', limits.servedSizeMultiple * job.sizeBytes - byteCount)
    .executeTakeFirst();
  if (numUpdatedRows > 0) return;

  const { expiresAt } = await getJob(context, job.id);
  throw new AppError('rate_limited', `A job serves ${limits.servedSizeMultiple} times its size`, {
    retryAfterSec: Math.ceil((expiresAt.getTime() - clock.now()) / 1000),
  });
}

/** Returns the unsent part of a reservation, so that resuming a transfer costs only its bytes. */
export async function releaseServedBytes({ database }, job, byteCount) {
  await database
    .updateTable('jobs')
    .set({ servedBytes: sql`served_bytes - ${byteCount}` })
    .where('id', '=', job.id)
    .execute();
}
