import { deleteJobObjects } from './deleteJobObjects.js';
import { enqueueRunnableJobs, lockUser } from './scheduling.js';

const OWNED_TABLES = ['jobs', 'usedJobIds', 'descriptions'];

/** Moves jobs and job tokens to `toUserId`. Running jobs continue and file URLs stay valid. */
export async function transferJobs(trx, { fromUserId, toUserId }) {
  await lockUser(trx, fromUserId);
  await lockUser(trx, toUserId);
  for (const table of OWNED_TABLES) {
    await trx
      .updateTable(table)
      .set({ userId: toUserId })
      .where('userId', '=', fromUserId)
      .execute();
  }
  await enqueueRunnableJobs(trx, toUserId);
}

/** Cancels the user's jobs and deletes their objects. Call it before deleting the user's row. */
export async function deleteUserMedia(context, userId) {
  const deletedJobs = await context.database.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    return trx.deleteFrom('jobs').where('userId', '=', userId).returning('objectKey').execute();
  });
  await deleteJobObjects(context, deletedJobs);
}
