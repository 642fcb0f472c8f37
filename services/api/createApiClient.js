import {
  historyBatchSchema,
  historyPageSchema,
  jobSchema,
  nonceSchema,
  profileSchema,
  serverConfigSchema,
  sessionSchema,
  videoInfoSchema,
} from '@stowreel/contract';
import { createRequestSender } from './createRequestSender.js';

function createAccountMethods(sendRequest) {
  function requestSession(path, token, body = {}) {
    return sendRequest('POST', path, { token, body, replySchema: sessionSchema });
  }

  return {
    createGuest: () => requestSession('/auth/anonymous'),
    refreshSession: ({ refreshToken }) => requestSession('/auth/refresh', null, { refreshToken }),
    upgradeGuest: ({ token, email, password }) =>
      requestSession('/auth/upgrade', token, { email, password }),
    logIn: ({ token, email, password }) =>
      requestSession('/auth/login', token, { email, password }),
    logInWithIdToken: ({ token, provider, idToken }) =>
      requestSession('/auth/platform', token, { provider, idToken }),
    resetPassword: ({ token, email, code, password }) =>
      requestSession('/auth/reset', token, { email, code, password }),
    logOut: ({ token }) => requestSession('/auth/logout', token),
    deleteAccount: ({ token }) =>
      sendRequest('DELETE', '/account', { token, replySchema: sessionSchema }),
    createNonce: ({ token }) =>
      sendRequest('POST', '/auth/nonce', { token, body: {}, replySchema: nonceSchema }),
    requestResetCode: ({ token, email }) =>
      sendRequest('POST', '/auth/code', { token, body: { email } }),
    getProfile: ({ token }) => sendRequest('GET', '/me', { token, replySchema: profileSchema }),
    getServerConfig: ({ token }) =>
      sendRequest('GET', '/config', { token, replySchema: serverConfigSchema }),
  };
}

function createVideoMethods(sendRequest) {
  function requestJob(method, path, options) {
    return sendRequest(method, path, { ...options, replySchema: jobSchema });
  }

  return {
    resolveLink: ({ token, url, item, signal }) =>
      sendRequest('POST', '/resolve', {
        token,
        body: { url, item },
        signal,
        replySchema: videoInfoSchema,
      }),
    createJob: ({ token, id, jobToken, quality }) =>
      requestJob('POST', '/jobs', { token, body: { id, jobToken, quality } }),
    getJob: ({ token, id, waitSec, signal }) =>
      requestJob('GET', `/jobs/${id}`, { token, query: { wait: waitSec }, signal }),
    retryJob: ({ token, id }) => requestJob('POST', `/jobs/${id}/retry`, { token, body: {} }),
    deleteJob: ({ token, id }) => sendRequest('DELETE', `/jobs/${id}`, { token }),
  };
}

function createHistoryMethods(sendRequest, baseUrl) {
  const getThumbnailPath = (id) => `/history/${id}/thumbnail`;

  return {
    getHistory: ({ token, since }) =>
      sendRequest('GET', '/history', { token, query: { since }, replySchema: historyPageSchema }),
    putHistory: ({ token, entries }) =>
      sendRequest('PUT', '/history', { token, body: { entries }, replySchema: historyBatchSchema }),
    putHistoryThumbnail: ({ token, id, bytes }) =>
      sendRequest('PUT', getThumbnailPath(id), {
        token,
        // axios sends the whole buffer behind a typed array, so `bytes` is copied to its own.
        body: new Uint8Array(bytes).buffer,
        contentType: 'image/jpeg',
      }),
    getHistoryThumbnailUrl: (id) => baseUrl.replace(/\/$/, '') + getThumbnailPath(id),
  };
}

/** One stateless method per route. `adapter` replaces axios's transport. */
export function createApiClient({ baseUrl, adapter }) {
  const sendRequest = createRequestSender({ baseUrl, adapter });
  return {
    ...createAccountMethods(sendRequest),
    ...createVideoMethods(sendRequest),
    ...createHistoryMethods(sendRequest, baseUrl),
  };
}
