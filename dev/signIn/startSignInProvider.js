import { createHash } from 'node:crypto';
import { SIGN_IN_PROVIDERS } from '@stowreel/contract';
import { OAuth2Server } from 'oauth2-mock-server';
import { createIdentityProvider } from '../../server/accounts/identityProviders.js';
import { getClientId } from './requestIdToken.js';

const HOST = '127.0.0.1';

function addUserClaims(token, { body }) {
  Object.assign(token.payload, {
    sub: createHash('sha256').update(`${body.client_id} ${body.username}`).digest('hex'),
    email: body.username,
    email_verified: true,
    nonce: body.nonce,
  });
}

/**
 * Starts an OpenID server that stands in for Google and Apple and signs in any address. The real
 * verifier checks its tokens. Tests sign malformed tokens with `issuer`.
 */
export async function startSignInProvider({ port = 0 } = {}) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  server.service.on('beforeTokenSigning', addUserClaims);
  // Accounts are keyed on `iss`, so it has no port and they survive a restart on another one.
  server.issuer.url = `http://${HOST}`;
  await server.start(port, HOST);
  const issuerUrl = `http://${HOST}:${server.address().port}`;

  const identityProviders = Object.fromEntries(
    SIGN_IN_PROVIDERS.map((provider) => [
      provider,
      createIdentityProvider({
        issuers: [server.issuer.url],
        jwksUrl: `${issuerUrl}/jwks`,
        clientIds: [getClientId(provider)],
      }),
    ]),
  );
  return { issuerUrl, identityProviders, issuer: server.issuer, close: () => server.stop() };
}
