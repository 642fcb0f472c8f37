import { AppError } from '@stowreel/contract';
import { deleteUserMedia } from '../jobs/ownership.js';
import { deleteEmailCodes, redeemEmailCode, sendEmailCode } from './emailCodes.js';
import { createGuestSession } from './guests.js';
import { clearPasswordFailures } from './signInThrottle.js';

function findAccounts(database, email) {
  return database.selectFrom('users').select(['id', 'email']).where('email', '=', email).execute();
}

/** Removes what does not cascade from the user's row. It runs first, so it can be retried. */
async function deleteUnlinkedData(context, user) {
  await deleteUserMedia(context, user.id);
  // Another account with the same address keeps the limits that protect it.
  if (!user.email || (await findAccounts(context.database, user.email)).length > 1) return;
  await deleteEmailCodes(context, user.email);
  await clearPasswordFailures(context, user.email);
}

/** Deletes the row `id` of `table` and returns a new guest's Session, or does neither. */
function replaceWithGuest({ database, clock }, { table, id, previousUserId }) {
  return database.transaction().execute(async (trx) => {
    const session = await createGuestSession(trx, { previousUserId, nowMs: clock.now() });
    const { numDeletedRows } = await trx.deleteFrom(table).where('id', '=', id).executeTakeFirst();
    // Otherwise parallel calls with one token would each create a guest, past the guest limit.
    if (numDeletedRows === 0n) throw new AppError('unauthorized', 'The session has already ended');
    return session;
  });
}

/** Deletes an account or a guest, and returns a new guest's Session. */
export async function deleteUser(context, user) {
  await deleteUnlinkedData(context, user);
  return replaceWithGuest(context, { table: 'users', id: user.id, previousUserId: user.id });
}

/** Ends one session, and returns a new guest's Session. */
export function deleteSession(context, { user, sessionId }) {
  // A guest cannot be reached without its only session.
  if (user.isAnonymous) return deleteUser(context, user);
  return replaceWithGuest(context, { table: 'sessions', id: sessionId, previousUserId: user.id });
}

export async function requestDeletionCode(context, { email, clientKey }) {
  const hasAccount = (await findAccounts(context.database, email)).length > 0;
  await sendEmailCode(context, { email, purpose: 'deletion', hasAccount, clientKey });
}

/** Deletes every account that has `email`, whether it uses a password or platform sign-in. */
export async function deleteAccountsWithCode(context, { email, code, clientKey }) {
  await redeemEmailCode(context, { email, purpose: 'deletion', code, clientKey });
  for (const account of await findAccounts(context.database, email)) {
    await deleteUnlinkedData(context, account);
    await context.database.deleteFrom('users').where('id', '=', account.id).execute();
  }
}
