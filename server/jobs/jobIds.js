/** Records `jobId` as used by `userId`. Returns false when anyone has used it before. */
export async function reserveJobId(trx, { jobId, userId }) {
  const insertedRow = await trx
    .insertInto('usedJobIds')
    .values({ id: jobId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
