import { setTimeout as sleep } from 'node:timers/promises';
import { findJobs } from './readJob.js';

const MIN_QUERY_INTERVAL_MS = 10;

/**
 * Returns a `findJob` whose calls share at most one query per interval, however many phones poll.
 * A query always starts after the calls that it answers, so no result is stale.
 */
export function createBatchedJobReader(context) {
  let openBatch = null;
  let intervalEnd = Promise.resolve();

  async function queryBatch(jobIds) {
    await intervalEnd;
    intervalEnd = sleep(MIN_QUERY_INTERVAL_MS);
    openBatch = null;
    const jobs = await findJobs(context, jobIds);
    return new Map(jobs.map((job) => [job.id, job]));
  }

  return async function findJobInBatch(jobId) {
    if (!openBatch) {
      const jobIds = [];
      openBatch = { jobIds, jobsById: queryBatch(jobIds) };
    }
    openBatch.jobIds.push(jobId);
    return (await openBatch.jobsById).get(jobId);
  };
}
