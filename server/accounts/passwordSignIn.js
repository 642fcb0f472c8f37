import { AppError } from '@stowreel/contract';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';
import { createAccountSession } from './guests.js';
import {
  assertPasswordLength,
  findPasswordAccount,
  hashPassword,
  verifyPassword,
} from './passwords.js';
import { issueTokens } from './sessions.js';
import { clearPasswordFailures, limitClientFailures } from './signInThrottle.js';
import { upgradeGuest } from './upgradeGuest.js';

export async function createPasswordAccount(context, { userId, sessionId, email, password }) {
  const { database, clock } = context;
  assertPasswordLength(password);
  const accountColumns = { email, passwordHash: await hashPassword(password) };
  const session = await upgradeGuest(context, { userId, sessionId, accountColumns });
  if (session) return session;

  const account = await findPasswordAccount(database, email);
  if (!account) throw new AppError('forbidden', 'Only a guest can be upgraded');
  if (account.id !== userId) throw new AppError('email_taken', 'email already has an account');
  // The app repeats the call when the first reply was lost.
  const user = await verifyPassword(context, { email, password });
  return issueTokens(database, { user, sessionId, nowMs: clock.now() });
}

export async function signInWithPassword(context, { email, password, guestId, clientKey }) {
  const { database, clock } = context;
  const account = await limitClientFailures(context, clientKey, () =>
    verifyPassword(context, { email, password }),
  );
  return database
    .transaction()
    .execute((trx) => createAccountSession(trx, { account, guestId, nowMs: clock.now() }));
}

/** Only password accounts get a reset code, so a code never opens a platform account. */
export async function requestPasswordReset(context, { email, clientKey }) {
  const hasAccount = Boolean(await findPasswordAccount(context.database, email));
  await sendEmailCode(context, { email, purpose: 'reset', hasAccount, clientKey });
}

export async function resetPassword(context, { email, code, password, guestId, clientKey }) {
  const { database, clock } = context;
  assertPasswordLength(password);
  await redeemEmailCode(context, { email, purpose: 'reset', code, clientKey });
  const passwordHash = await hashPassword(password);
  await clearPasswordFailures(context, email);
  return database.transaction().execute(async (trx) => {
    const account = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('email', '=', email)
      .where('passwordHash', 'is not', null)
      .returningAll()
      .executeTakeFirst();
    if (!account) throw new AppError('invalid_code', 'The account was deleted during the reset');
    await trx.deleteFrom('sessions').where('userId', '=', account.id).execute();
    return createAccountSession(trx, { account, guestId, nowMs: clock.now() });
  });
}
