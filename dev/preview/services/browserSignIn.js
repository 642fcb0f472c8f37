import { requestIdToken } from '../../signIn/requestIdToken.js';

/** Asks for an e-mail address, then signs in with it at the development OpenID server. */
export function createBrowserSignIn(issuerUrl) {
  return {
    getSupportedProviders: async () => (issuerUrl ? ['google', 'apple'] : []),

    async requestIdToken({ provider, nonce }) {
      const email = window.prompt(`Development sign-in (${provider}): enter any e-mail address`);
      return email ? requestIdToken({ issuerUrl, provider, nonce, email }) : null;
    },
  };
}
