import { AppError } from '@stowreel/contract';
import { hashToken } from './hashing.js';

/** Returns undefined when the bearer token is missing or unknown, and throws when it has expired. */
async function findCaller({ database, clock }, request) {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) return undefined;
  const row = await database
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'isAnonymous', 'email', 'createdAt'])
    .select(['sessionId', 'accessTokens.expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!row) return undefined;
  const { sessionId, expiresAt, ...user } = row;
  if (expiresAt.getTime() <= clock.now()) {
    throw new AppError('unauthorized', 'The bearer token has expired');
  }
  return { user, sessionId };
}

/** Returns an onRequest hook that sets `request.user` and `request.sessionId`. */
export function createAuthenticator(context) {
  return async function authenticate(request) {
    const caller = await findCaller(context, request);
    if (!caller) throw new AppError('unauthorized', 'The bearer token is missing or unknown');
    request.user = caller.user;
    request.sessionId = caller.sessionId;
  };
}

/**
 * Returns the id of the guest behind an optional bearer token. An unknown token is ignored: after
 * a lost sign-in reply, the app repeats the call with the token of a guest that no longer exists.
 */
export async function findGuestId(context, request) {
  const caller = await findCaller(context, request);
  return caller?.user.isAnonymous ? caller.user.id : undefined;
}
