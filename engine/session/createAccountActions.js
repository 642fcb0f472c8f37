import { AppError, emailSchema } from '@stowreel/contract';
import { getAccountId } from '../../store/accountSelectors.js';

/** History sync starts by itself when one of these actions changes the session store's user. */
export function createAccountActions({ services, stores, session, queue, history, sync }) {
  const { api } = services;

  async function switchToAccount(request) {
    await session.replaceSession(request);
    stores.session.getState().dismissSessionExpired();
  }

  async function createAccount({ email, password }) {
    try {
      await switchToAccount((token) => api.upgradeGuest({ token, email, password }));
    } catch (error) {
      if (!['email_taken', 'forbidden'].includes(error.code)) throw error;
      // After a lost reply, the account that has `email` is this user's own.
      const { user } = await session.refreshProfile();
      if (user.email !== emailSchema.parse(email)) throw error;
    }
  }

  function signIn({ email, password }) {
    return switchToAccount((token) => api.logIn({ token, email, password }));
  }

  /** Resolves to false when the user closes the provider's sheet. */
  async function signInWithProvider(provider) {
    const { nonce } = await session.callApi((token) => api.createNonce({ token }));
    const idToken = await services.signIn.requestIdToken({ provider, nonce });
    if (!idToken) return false;
    await switchToAccount((token) => api.logInWithIdToken({ token, provider, idToken }));
    return true;
  }

  function requestResetCode(email) {
    return session.callApi((token) => api.requestResetCode({ token, email }));
  }

  function resetPassword({ email, code, password }) {
    return switchToAccount((token) => api.resetPassword({ token, email, code, password }));
  }

  /** A session can expire, or a sign-in finish, after the user has confirmed an action. */
  function assertSameAccount(expectedAccountId) {
    if (getAccountId(stores.session.getState()) !== expectedAccountId) {
      throw new AppError('unauthorized', 'The session no longer belongs to expectedAccountId.');
    }
  }

  /** Rejects, before anything is cancelled, when the server or the session is unavailable. */
  async function confirmAccountId() {
    const accountId = getAccountId(stores.session.getState());
    await session.refreshProfile();
    assertSameAccount(accountId);
    return accountId;
  }

  async function switchToGuest(accountId, apiMethod) {
    await session.replaceSession((token) => {
      assertSameAccount(accountId);
      return apiMethod({ token });
    });
    await sync.resetCursor();
  }

  async function signOut({ clearLocalHistory }) {
    const accountId = await confirmAccountId();
    await queue.cancelAllDownloads();
    await history.commitPendingRemoval();
    await sync.pushPendingChanges();
    await switchToGuest(accountId, api.logOut);
    if (clearLocalHistory) await history.clearLocalHistory();
  }

  async function deleteAccount() {
    const accountId = await confirmAccountId();
    await queue.cancelAllDownloads();
    await switchToGuest(accountId, api.deleteAccount);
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
