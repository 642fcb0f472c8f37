import { createCredentialCache } from './createCredentialCache.js';

/** Obtains, renews and stores credentials. Calls must not overlap. */
export function createAuthenticator({ services, stores }) {
  const credentialCache = createCredentialCache(services.secrets);
  const { recordProfile, markSessionExpired } = stores.session.getState();

  async function adoptSession({ user, token, refreshToken, quota }) {
    const credentials = { user, token, refreshToken };
    await credentialCache.setCredentials(credentials);
    recordProfile({ user, quota });
    return credentials;
  }

  async function startGuestSession() {
    const { user } = stores.session.getState();
    if (user && !user.isAnonymous) markSessionExpired();
    return adoptSession(await services.api.createGuest());
  }

  async function obtainCredentials() {
    const credentials = await credentialCache.getCredentials();
    if (!credentials) return startGuestSession();
    // They differ when the app was killed between the keychain write and the store write.
    if (credentials.user.id !== stores.session.getState().user?.id) {
      recordProfile({ user: credentials.user, quota: null });
    }
    return credentials;
  }

  const discardCredentials = () => credentialCache.setCredentials(null);

  /** Only a 401 from the refresh route ends a session; any other failure leaves it as it is. */
  async function renewCredentials(rejectedCredentials) {
    if (!credentialCache.isCurrentToken(rejectedCredentials.token)) return obtainCredentials();
    try {
      return await adoptSession(await services.api.refreshSession(rejectedCredentials));
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      await discardCredentials();
      return startGuestSession();
    }
  }

  return {
    obtainCredentials,
    renewCredentials,
    discardCredentials,
    adoptSession,
    isCurrentToken: credentialCache.isCurrentToken,
  };
}
