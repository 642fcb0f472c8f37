/**
 * Locks and returns a user's counters. Every history write holds this lock until it commits, so
 * versions become visible in order and a cursor never passes an uncommitted one.
 */
export async function lockCounters(trx, userId) {
  // The user's row is locked first, as account deletion does, so the two cannot deadlock.
  await trx.selectFrom('users').select('id').where('id', '=', userId).forKeyShare().execute();
  return trx
    .insertInto('historyCounters')
    .values({ userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateCounters(trx, userId, counters) {
  await trx.updateTable('historyCounters').set(counters).where('userId', '=', userId).execute();
}
