import { DAY_MS } from '../durations.js';

const SIGN_IN_FAILURE_RETENTION_MS = DAY_MS;

export async function sweepAccounts({ database, clock }) {
  const now = new Date(clock.now());
  const idleUserIds = database
    .selectFrom('sessions')
    .select('userId')
    .where('expiresAt', '<=', now);
  // A guest has exactly one session, and cannot be reached after it expires.
  await database
    .deleteFrom('users')
    .where('isAnonymous', '=', true)
    .where('id', 'in', idleUserIds)
    .execute();
  for (const table of ['sessions', 'signInNonces', 'emailCodes']) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await database
    .deleteFrom('signInFailures')
    .where('lastFailedAt', '<=', new Date(now.getTime() - SIGN_IN_FAILURE_RETENTION_MS))
    .execute();
}
