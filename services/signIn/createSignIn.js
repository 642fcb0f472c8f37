import { isAvailableAsync as isAppleSignInAvailable } from 'expo-apple-authentication';
import { requestAppleIdToken } from './requestAppleIdToken.js';
import { requestGoogleIdToken } from './requestGoogleIdToken.js';

/** `googleClientId` is this platform's OAuth client. A build without one has no Google sign-in. */
export function createSignIn({ applicationId, googleClientId }) {
  return {
    async getSupportedProviders() {
      const providers = googleClientId ? ['google'] : [];
      return (await isAppleSignInAvailable()) ? ['apple', ...providers] : providers;
    },

    requestIdToken({ provider, nonce }) {
      return provider === 'apple'
        ? requestAppleIdToken({ nonce })
        : requestGoogleIdToken({ applicationId, clientId: googleClientId, nonce });
    },
  };
}
