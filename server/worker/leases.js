// A worker holds a job through a lease that it must keep renewing. Each attempt has its own
// `objectKey`, and every write requires that key and an unexpired lease. A worker that was frozen
// or disconnected therefore changes nothing when it resumes. Lease times use the database's clock.
import { CONCURRENT_DOWNLOAD_LIMIT } from '@stowreel/contract';
import { sql } from 'kysely';
import { getLeaseExpiry } from '../db/leaseExpiry.js';
import { isPermanentFailure } from '../jobs/failures.js';
import { refundQuota } from '../jobs/quota.js';
import { lockUser } from '../jobs/scheduling.js';
import { NEW_OBJECT_KEY } from '../storage/objectKeys.js';

const NO_LEASE = sql`'-infinity'`;

/** Returns the updated job, or undefined when the lease is lost. */
function updateLeasedJob(executor, objectKey, changes) {
  return executor
    .updateTable('jobs')
    .set(changes)
    .where('objectKey', '=', objectKey)
    .where('leaseExpiresAt', '>', sql`now()`)
    .returning(['userId', 'usageDay'])
    .executeTakeFirst();
}

/** Starts an attempt. Returns undefined if the job has ended, is leased, or must wait its turn. */
export function acquireLease({ database, limits }, jobId) {
  return database.transaction().execute(async (trx) => {
    const ownerId = trx.selectFrom('jobs').select('userId').where('id', '=', jobId);
    await lockUser(trx, ownerId);
    const runningJobCount = trx
      .selectFrom('jobs')
      .select(trx.fn.countAll().as('count'))
      .where('userId', '=', ownerId)
      .where('leaseExpiresAt', '>', sql`now()`);

    return trx
      .updateTable('jobs')
      .set({
        objectKey: NEW_OBJECT_KEY,
        leaseExpiresAt: getLeaseExpiry(limits),
        attemptCount: sql`attempt_count + 1`,
        progress: 0,
      })
      .where('id', '=', jobId)
      .where('status', '=', 'processing')
      .where('leaseExpiresAt', '<=', sql`now()`)
      .where(runningJobCount, '<', CONCURRENT_DOWNLOAD_LIMIT)
      .returning(['id', 'objectKey', 'description', 'quality', 'sizeBytes', 'attemptCount'])
      .executeTakeFirst();
  });
}

export function renewLease({ database, limits }, { objectKey, progress }) {
  return updateLeasedJob(database, objectKey, { leaseExpiresAt: getLeaseExpiry(limits), progress });
}

export function publishJob({ database }, { objectKey, sizeBytes }) {
  return updateLeasedJob(database, objectKey, {
    status: 'ready',
    progress: 1,
    sizeBytes,
    leaseExpiresAt: NO_LEASE,
  });
}

export function failJob({ database }, { objectKey, errorCode, errorReason }) {
  return database.transaction().execute(async (trx) => {
    const job = await updateLeasedJob(trx, objectKey, {
      status: 'failed',
      progress: 0,
      errorCode,
      errorReason,
      objectKey: null,
      leaseExpiresAt: NO_LEASE,
    });
    if (job && isPermanentFailure(errorCode)) await refundQuota(trx, job);
    return job;
  });
}

/** Ends an interrupted attempt without counting it, which makes the job runnable again. */
export function releaseLease({ database }, { objectKey }) {
  return updateLeasedJob(database, objectKey, {
    attemptCount: sql`attempt_count - 1`,
    objectKey: null,
    leaseExpiresAt: NO_LEASE,
  });
}
