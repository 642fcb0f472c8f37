import { issueTokens } from './sessions.js';

const UNIQUE_VIOLATION = '23505';

/**
 * Turns a guest into an account in place and returns its Session. Returns undefined when the user
 * is not a guest, or another account already has the address or identity in `accountColumns`.
 */
export async function upgradeGuest({ database, clock }, { userId, sessionId, accountColumns }) {
  try {
    return await database.transaction().execute(async (trx) => {
      const user = await trx
        .updateTable('users')
        .set({ ...accountColumns, isAnonymous: false })
        .where('id', '=', userId)
        .where('isAnonymous', '=', true)
        .returningAll()
        .executeTakeFirst();
      return user && issueTokens(trx, { user, sessionId, nowMs: clock.now() });
    });
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION) return undefined;
    throw error;
  }
}
