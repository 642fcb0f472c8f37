import { randomUUID } from 'node:crypto';
import { AppError } from '@stowreel/contract';
import { transferJobs } from '../jobs/ownership.js';
import { copyUsage } from '../jobs/quota.js';
import { createSession } from './sessions.js';

/** A guest that replaces `previousUserId` starts at that user's count, and has no link to it. */
export async function createGuestSession(trx, { previousUserId, nowMs }) {
  const user = { id: randomUUID(), isAnonymous: true, email: null, createdAt: new Date(nowMs) };
  await trx.insertInto('users').values(user).execute();
  if (previousUserId) {
    await copyUsage(trx, { fromUserId: previousUserId, toUserId: user.id, nowMs });
  }
  return createSession(trx, { user, nowMs });
}

async function mergeGuest(trx, { guestId, accountId, nowMs }) {
  const guest = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', guestId)
    .where('isAnonymous', '=', true)
    .forUpdate()
    .executeTakeFirst();
  // A parallel request has already merged or upgraded the guest.
  if (!guest) return;
  await transferJobs(trx, { fromUserId: guestId, toUserId: accountId });
  await copyUsage(trx, { fromUserId: guestId, toUserId: accountId, nowMs });
  await trx.deleteFrom('users').where('id', '=', guestId).execute();
}

/** Starts a session for a verified `account`, which takes over the optional guest's jobs. */
export async function createAccountSession(trx, { account, guestId, nowMs }) {
  const user = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', account.id)
    .where('passwordHash', 'is not distinct from', account.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) {
    throw new AppError('invalid_credentials', 'The account was reset or deleted during sign-in');
  }
  if (guestId) await mergeGuest(trx, { guestId, accountId: user.id, nowMs });
  return createSession(trx, { user, nowMs });
}
