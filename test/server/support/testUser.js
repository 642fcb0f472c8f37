import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../support/waitUntil.js';
import { getSuccessBody } from './getSuccessBody.js';
import { sendRequest } from './sendRequest.js';

/** A link for the stub media pipeline, which never opens it. */
export function createStubLink() {
  return `https://videos.test/${randomUUID()}`;
}

/** Creates a guest on the server at `url`. Only `sendRequest` accepts a refusal. */
export async function createTestUser({ url }) {
  const session = getSuccessBody(await sendRequest('POST', `${url}/auth/anonymous`));
  const user = {
    ...session,
    sendRequest: (method, path, options) =>
      sendRequest(method, url + path, { token: session.token, ...options }),

    resolveLink: async (link = createStubLink()) =>
      getSuccessBody(await user.sendRequest('POST', '/resolve', { body: { url: link } })),

    /** Returns the Job, with the `link` and `jobToken` that it was made from. */
    async createJob({ link = createStubLink(), quality = '720p' } = {}) {
      const { jobToken } = await user.resolveLink(link);
      const body = { jobToken, quality, id: randomUUID() };
      return {
        ...getSuccessBody(await user.sendRequest('POST', '/jobs', { body })),
        link,
        jobToken,
      };
    },

    getJob: async ({ id }, waitSec = 0) =>
      getSuccessBody(await user.sendRequest('GET', `/jobs/${id}?wait=${waitSec}`)),

    waitForJobEnd: (job) =>
      waitUntil(async () => {
        const currentJob = await user.getJob(job, 2);
        return currentJob.status !== 'processing' && currentJob;
      }),

    async getRemainingQuota() {
      const { quota } = getSuccessBody(await user.sendRequest('GET', '/me'));
      return quota.remaining;
    },
  };
  return user;
}
