import { AppError, emailSchema } from '@stowreel/contract';

/** History sync starts by itself when one of these actions changes the session store's user. */
export function createAccountActions({ services, stores, session, queue, history, sync }) {
  const { api } = services;
  const getUser = () => stores.session.getState().user;

  async function enterAccount(request) {
    await session.replaceSession(request);
    stores.session.getState().dismissSessionExpired();
  }

  async function createAccount({ email, password }) {
    try {
      await enterAccount((token) => api.upgradeGuest({ token, email, password }));
    } catch (error) {
      if (!['email_taken', 'forbidden'].includes(error.code)) throw error;
      // After a lost reply, the account that has `email` is this user's own.
      const { user } = await session.refreshProfile();
      if (user.email !== emailSchema.parse(email)) throw error;
    }
  }

  function signIn({ email, password }) {
    return enterAccount((token) => api.logIn({ token, email, password }));
  }

  /** Resolves to false when the user closes the provider's sheet. */
  async function signInWithProvider(provider) {
    const { nonce } = await session.callApi((token) => api.createNonce({ token }));
    const idToken = await services.signIn.requestIdToken({ provider, nonce });
    if (!idToken) return false;
    await enterAccount((token) => api.logInWithIdToken({ token, provider, idToken }));
    return true;
  }

  function requestResetCode(email) {
    return session.callApi((token) => api.requestResetCode({ token, email }));
  }

  function resetPassword({ email, code, password }) {
    return enterAccount((token) => api.resetPassword({ token, email, code, password }));
  }

  /** An expired session becomes a guest's, and deleting that guest would not delete the account. */
  function assertSameAccount(expectedUser, userId) {
    if (expectedUser && !expectedUser.isAnonymous && expectedUser.id !== userId) {
      throw new AppError('unauthorized', 'The session of the account has ended.');
    }
  }

  /** Rejects, before anything is cancelled, when the server or the session is unavailable. */
  async function confirmCurrentUser() {
    const expectedUser = getUser();
    const { user } = await session.refreshProfile();
    assertSameAccount(expectedUser, user.id);
    return user;
  }

  async function leaveAccount(user, apiMethod) {
    await session.replaceSession((token, userId) => {
      assertSameAccount(user, userId);
      return apiMethod({ token });
    });
    await sync.resetCursor();
  }

  async function signOut({ clearLocalHistory }) {
    const user = await confirmCurrentUser();
    await queue.cancelAllDownloads();
    await history.commitPendingRemoval();
    await sync.pushPendingChanges();
    await leaveAccount(user, api.logOut);
    if (clearLocalHistory) await history.clearLocalHistory();
  }

  async function deleteAccount() {
    const user = await confirmCurrentUser();
    await queue.cancelAllDownloads();
    await leaveAccount(user, api.deleteAccount);
  }

  async function refreshServerConfig() {
    const serverConfig = await session.callApi((token) => api.getServerConfig({ token }));
    stores.session.getState().recordServerConfig(serverConfig);
  }

  return {
    createAccount,
    signIn,
    signInWithProvider,
    requestResetCode,
    resetPassword,
    signOut,
    deleteAccount,
    refreshServerConfig,
  };
}
