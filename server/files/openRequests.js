import { randomUUID } from 'node:crypto';
import { AppError } from '@stowreel/contract';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import { getLeaseExpiry } from '../db/leaseExpiry.js';
import { createJobGoneError } from '../jobs/readJob.js';
import { startPeriodicTask } from '../periodicTask.js';

const RENEWALS_PER_LEASE = 4;
const RETRY_AFTER_SEC = 5;
// A slot is freed just after its last byte is sent, and the client's next request can come first.
const SLOT_RETRY_OPTIONS = {
  retries: 1,
  minTimeout: 150,
  shouldRetry: ({ error }) => error.code === 'rate_limited',
};

function insertOpenRequest({ database, limits }, { id, jobId }) {
  return database.transaction().execute(async (trx) => {
    const job = await trx
      .selectFrom('jobs')
      .select('id')
      .where('id', '=', jobId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!job) throw createJobGoneError();

    const { openCount } = await trx
      .selectFrom('openFileRequests')
      .select(trx.fn.countAll().as('openCount'))
      .where('jobId', '=', jobId)
      .where('leaseExpiresAt', '>', sql`now()`)
      .executeTakeFirstOrThrow();
    if (openCount >= limits.openFileRequestsPerJob) {
      const message = `A job allows ${limits.openFileRequestsPerJob} open file requests`;
      throw new AppError('rate_limited', message, { retryAfterSec: RETRY_AFTER_SEC });
    }

    await trx
      .insertInto('openFileRequests')
      .values({ id, jobId, leaseExpiresAt: getLeaseExpiry(limits) })
      .execute();
  });
}

/**
 * Calls `serveRequest` while holding one of the job's request slots, or throws `rate_limited`.
 * A slot is a row with a lease: the limit holds across processes, and a dead process frees its own.
 */
export async function runWithRequestSlot(context, jobId, serveRequest) {
  const { database, limits, logger } = context;
  const id = randomUUID();
  await pRetry(() => insertOpenRequest(context, { id, jobId }), SLOT_RETRY_OPTIONS);
  const renewal = startPeriodicTask({
    name: 'file request renewal',
    intervalMs: limits.leaseDurationMs / RENEWALS_PER_LEASE,
    logger,
    run: () =>
      database
        .updateTable('openFileRequests')
        .set({ leaseExpiresAt: getLeaseExpiry(limits) })
        .where('id', '=', id)
        .execute(),
  });

  try {
    await serveRequest();
  } finally {
    await renewal.close();
    await database.deleteFrom('openFileRequests').where('id', '=', id).execute();
  }
}
