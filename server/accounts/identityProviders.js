import { AppError, emailSchema } from '@stowreel/contract';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

const CLOCK_TOLERANCE_SEC = 30;

function createKeyResolver(jwksUrl) {
  const resolveRemoteKey = createRemoteJWKSet(new URL(jwksUrl));
  return async function resolveKey(header) {
    try {
      return await resolveRemoteKey(header);
    } catch (cause) {
      const isTokenError =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw cause;
      const message = 'The signing keys of the identity provider could not be fetched';
      throw new AppError('server_error', message, { status: 503, cause });
    }
  };
}

function getVerifiedEmail(claims) {
  // Apple sends `email_verified` as a boolean or as a string.
  if (String(claims.email_verified) !== 'true') return null;
  return emailSchema.safeParse(claims.email).data ?? null;
}

/** `issuers` lists the accepted spellings of `iss`. Identities are keyed on the first. */
export function createIdentityProvider({ issuers, jwksUrl, clientIds }) {
  const resolveKey = createKeyResolver(jwksUrl);
  return {
    async verifyIdToken(idToken, nowMs) {
      try {
        const { payload } = await jwtVerify(idToken, resolveKey, {
          algorithms: ['RS256', 'ES256'],
          issuer: issuers,
          audience: clientIds,
          requiredClaims: ['sub', 'exp', 'nonce'],
          currentDate: new Date(nowMs),
          clockTolerance: CLOCK_TOLERANCE_SEC,
        });
        const { sub: subject, nonce } = payload;
        return { issuer: issuers[0], subject, nonce, email: getVerifiedEmail(payload) };
      } catch (cause) {
        if (!(cause instanceof errors.JOSEError)) throw cause;
        throw new AppError('invalid_credentials', `idToken was rejected: ${cause.code}`, { cause });
      }
    },
  };
}

/** Returns the providers that have client ids in `settings`, by name. */
export function createIdentityProviders({ googleClientIds, appleClientIds }) {
  const providers = {};
  if (googleClientIds.length > 0) {
    providers.google = createIdentityProvider({
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      clientIds: googleClientIds,
    });
  }
  if (appleClientIds.length > 0) {
    providers.apple = createIdentityProvider({
      issuers: ['https://appleid.apple.com'],
      jwksUrl: 'https://appleid.apple.com/auth/keys',
      clientIds: appleClientIds,
    });
  }
  return providers;
}
