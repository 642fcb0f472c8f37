import { getQuotaDay } from '@stowreel/contract';
import { sql } from 'kysely';
import { SWEEP_MARGIN_MS } from './sweepMargin.js';

// Keeps each statement within the query timeout after a long downtime.
const BATCH_ROW_COUNT = 1000;

async function deleteExpiringRows({ database, clock }, table) {
  const batchIds = database
    .selectFrom(table)
    .select('id')
    .where('expiresAt', '<=', new Date(clock.now() + SWEEP_MARGIN_MS))
    .limit(BATCH_ROW_COUNT)
    .forUpdate()
    .skipLocked();
  const deletion = database.deleteFrom(table).where('id', '=', sql`any(array(${batchIds}))`);

  let deletedRowCount;
  do {
    ({ numDeletedRows: deletedRowCount } = await deletion.executeTakeFirst());
  } while (deletedRowCount >= BATCH_ROW_COUNT);
}

export function sweepJobs(context) {
  return deleteExpiringRows(context, 'jobs');
}

/** Thumbnails are deleted with their description. */
export function sweepDescriptions(context) {
  return deleteExpiringRows(context, 'descriptions');
}

export async function sweepBookkeeping({ database, clock }) {
  const nowMs = clock.now();
  // The margin keeps a process whose clock is slightly ahead from deleting today's counts.
  const oldestDay = getQuotaDay(nowMs - SWEEP_MARGIN_MS);
  await database.deleteFrom('dailyUsage').where('day', '<', oldestDay).execute();
  await database.deleteFrom('rateLimits').where('resetsAt', '<=', new Date(nowMs)).execute();
  await database
    .deleteFrom('workerDisks')
    .where('leaseExpiresAt', '<=', sql`now()`)
    .execute();
  // Removes the tasks of dead workers. The queue skips those locked in the last four hours.
  await sql`
    select count(*) from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )
  `.execute(database);
}
