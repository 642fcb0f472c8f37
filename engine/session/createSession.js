import { Mutex } from 'async-mutex';
import { createAuthenticator } from './createAuthenticator.js';

/** In this module a `request` is `(token, userId) => Promise`, called once more after a 401. */
export function createSession({ services, stores, networkMonitor }) {
  const authenticator = createAuthenticator({ services, stores });
  // Parallel 401s share one refresh, and a 401 during a sign-in cannot replace its session.
  const mutex = new Mutex();
  const lockedAuthenticator = {
    obtainCredentials: () => mutex.runExclusive(authenticator.obtainCredentials),
    renewCredentials: (credentials) =>
      mutex.runExclusive(() => authenticator.renewCredentials(credentials)),
  };

  function recordReplyQuota({ quota, token, quotaAtRequest }) {
    if (!quota || !authenticator.isCurrentToken(token)) return;
    const { quota: currentQuota, recordQuota } = stores.session.getState();
    // Replies can arrive out of order, and an older one must not give back a counted download.
    const isStale = currentQuota !== quotaAtRequest && quota.remaining > currentQuota?.remaining;
    if (!isStale) recordQuota(quota);
  }

  async function sendRequest(request, { token, user }) {
    const quotaAtRequest = stores.session.getState().quota;
    try {
      const reply = await request(token, user.id);
      recordReplyQuota({ quota: reply?.quota, token, quotaAtRequest });
      return reply;
    } catch (error) {
      recordReplyQuota({ quota: error.quota, token, quotaAtRequest });
      throw error;
    }
  }

  async function sendWithRenewal(request, { obtainCredentials, renewCredentials }) {
    const credentials = await obtainCredentials();
    try {
      return await sendRequest(request, credentials);
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      return sendRequest(request, await renewCredentials(credentials));
    }
  }

  function throwClassifiedError(error) {
    throw networkMonitor.classifyError(error);
  }

  /** Sends `request` as the current user, creating a guest when there is none. */
  function callApi(request) {
    return sendWithRenewal(request, lockedAuthenticator).catch(throwClassifiedError);
  }

  /** Sends a `request` that replies with a Session, which becomes the current one. */
  function replaceSession(request) {
    return mutex
      .runExclusive(async () => {
        await authenticator.adoptSession(await sendWithRenewal(request, authenticator));
      })
      .catch(throwClassifiedError);
  }

  function refreshProfile() {
    return callApi(async (token) => {
      const profile = await services.api.getProfile({ token });
      if (authenticator.isCurrentToken(token)) stores.session.getState().recordUser(profile.user);
      return profile;
    });
  }

  const discardCredentials = () => mutex.runExclusive(authenticator.discardCredentials);

  return { callApi, replaceSession, refreshProfile, discardCredentials };
}
