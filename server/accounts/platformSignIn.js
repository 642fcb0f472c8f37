import { AppError } from '@stowreel/contract';
import { MINUTE_MS } from '../durations.js';
import { createAccountSession } from './guests.js';
import { generateToken, hashToken } from './hashing.js';
import { issueTokens } from './sessions.js';
import { limitClientFailures } from './signInThrottle.js';
import { upgradeGuest } from './upgradeGuest.js';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

/** Returns a nonce that replaces the session's previous one. */
export async function issueNonce({ database, clock }, sessionId) {
  const nonce = generateToken();
  const nonceColumns = {
    nonceHash: hashToken(nonce),
    expiresAt: new Date(clock.now() + NONCE_LIFETIME_MS),
  };
  await database
    .insertInto('signInNonces')
    .values({ sessionId, ...nonceColumns })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(nonceColumns))
    .execute();
  return nonce;
}

async function verifyIdentity(context, { provider, idToken, sessionId }) {
  const { database, identityProviders, clock } = context;
  if (!identityProviders[provider]) {
    throw new AppError('invalid_credentials', `provider ${provider} is not configured`);
  }
  const identity = await identityProviders[provider].verifyIdToken(idToken, clock.now());
  const { numDeletedRows } = await database
    .deleteFrom('signInNonces')
    .where('sessionId', '=', sessionId)
    .where('nonceHash', '=', hashToken(identity.nonce))
    .where('expiresAt', '>', new Date(clock.now()))
    .executeTakeFirst();
  if (numDeletedRows === 0n) {
    throw new AppError('invalid_credentials', 'The nonce is used, expired or of another session');
  }
  return identity;
}

/** Returns the identity's account, with the address that the provider reports now. */
function updateIdentityAccount(database, { issuer, subject, email }) {
  return database
    .updateTable('users')
    .set((expression) => ({ email: expression.fn.coalesce(expression.val(email), 'email') }))
    .where('identityIssuer', '=', issuer)
    .where('identitySubject', '=', subject)
    .returningAll()
    .executeTakeFirst();
}

/** A new identity upgrades the calling guest in place, and a known one signs in to its account. */
export async function signInWithPlatform(
  context,
  { provider, idToken, userId, sessionId, clientKey },
) {
  const { database, clock } = context;
  const identity = await limitClientFailures(context, clientKey, () =>
    verifyIdentity(context, { provider, idToken, sessionId }),
  );
  const accountColumns = {
    identityIssuer: identity.issuer,
    identitySubject: identity.subject,
    email: identity.email,
  };
  const session = await upgradeGuest(context, { userId, sessionId, accountColumns });
  if (session) return session;

  return database.transaction().execute(async (trx) => {
    const nowMs = clock.now();
    const account = await updateIdentityAccount(trx, identity);
    if (!account) throw new AppError('forbidden', 'Only a guest can be upgraded');
    // The app repeats the sign-in when the reply to an upgrade was lost.
    if (account.id === userId) return issueTokens(trx, { user: account, sessionId, nowMs });
    return createAccountSession(trx, { account, guestId: userId, nowMs });
  });
}
