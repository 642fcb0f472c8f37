import { AppError } from '@stowreel/contract';
import { HOUR_MS } from '../durations.js';
import { deleteJobObjects } from './deleteJobObjects.js';
import { reserveJobId } from './jobIds.js';
import { enqueueRunnableJobs, lockUser } from './scheduling.js';

/** Deletes the job and its object. The worker stops when it is notified of the deleted row. */
export async function cancelJob(context, { jobId, userId }) {
  const { database, rateLimiter, limits } = context;
  const deletedJobs = await database.transaction().execute(async (trx) => {
    // After a concurrent sign-in the job runs on under the account, so this is not a success.
    const userExists = await lockUser(trx, userId);
    if (!userExists) throw new AppError('unauthorized', 'The user has been deleted');

    // A cancel can overtake its POST /jobs. Reserving the id makes that request fail uncounted.
    const isUnknownId = await reserveJobId(trx, { jobId, userId });
    if (isUnknownId) {
      const max = limits.unknownJobCancelsPerUserPerHour;
      await rateLimiter.consume(
        { name: 'unknownJobCancels', key: userId, max, windowMs: HOUR_MS },
        trx,
      );
    }

    const rows = await trx
      .deleteFrom('jobs')
      .where('id', '=', jobId)
      .where('userId', '=', userId)
      .returning('objectKey')
      .execute();
    await enqueueRunnableJobs(trx, userId);
    return rows;
  });
  await deleteJobObjects(context, deletedJobs);
}
