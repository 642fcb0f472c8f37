import { randomUUID } from 'node:crypto';
import { AppError } from '@stowreel/contract';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { getQuota } from '../jobs/quota.js';
import { generateToken, hashToken } from './hashing.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;
const MAX_ACCESS_TOKENS_PER_SESSION = 20;

export async function buildProfile(database, { user, nowMs }) {
  const { id, isAnonymous, email, createdAt } = user;
  return {
    user: { id, isAnonymous, email, createdAt: createdAt.toISOString() },
    quota: await getQuota(database, id, nowMs),
  };
}

async function issueAccessToken(trx, { user, sessionId, refreshToken, nowMs }) {
  const token = generateToken();
  const expiresAt = new Date(nowMs + ACCESS_TOKEN_LIFETIME_MS);
  await trx
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(token), sessionId, expiresAt })
    .execute();
  return { userId: user.id, token, refreshToken, ...(await buildProfile(trx, { user, nowMs })) };
}

/** Adds a token pair to a session. Its earlier tokens stay valid, in case the reply is lost. */
export async function issueTokens(trx, { user, sessionId, nowMs }) {
  const refreshToken = generateToken();
  await trx
    .insertInto('refreshTokens')
    .values({ tokenHash: hashToken(refreshToken), sessionId })
    .execute();
  return issueAccessToken(trx, { user, sessionId, refreshToken, nowMs });
}

export async function createSession(trx, { user, nowMs }) {
  const sessionId = randomUUID();
  const expiresAt = new Date(nowMs + SESSION_IDLE_TIMEOUT_MS);
  await trx.insertInto('sessions').values({ id: sessionId, userId: user.id, expiresAt }).execute();
  return issueTokens(trx, { user, sessionId, nowMs });
}

async function pruneAccessTokens(trx, sessionId) {
  const oldestTokens = trx
    .selectFrom('accessTokens')
    .select('tokenHash')
    .where('sessionId', '=', sessionId)
    .orderBy('expiresAt', 'desc')
    .offset(MAX_ACCESS_TOKENS_PER_SESSION - 1);
  await trx.deleteFrom('accessTokens').where('tokenHash', 'in', oldestTokens).execute();
}

/** The refresh token is not rotated, so a lost reply cannot end the session. */
export function refreshSession({ database, clock }, refreshToken) {
  const nowMs = clock.now();
  return database.transaction().execute(async (trx) => {
    const session = await trx
      .updateTable('sessions')
      .from('refreshTokens')
      .set({ expiresAt: new Date(nowMs + SESSION_IDLE_TIMEOUT_MS) })
      .whereRef('sessions.id', '=', 'refreshTokens.sessionId')
      .where('tokenHash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', new Date(nowMs))
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (!session) throw new AppError('unauthorized', 'refreshToken is unknown or has expired');
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', session.userId)
      .executeTakeFirstOrThrow();
    await pruneAccessTokens(trx, session.id);
    return issueAccessToken(trx, { user, sessionId: session.id, refreshToken, nowMs });
  });
}
