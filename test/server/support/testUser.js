import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../support/waitUntil.js';
import { sendRequest } from './sendRequest.js';

/** A link for the stub media pipeline, which never opens it. */
export function createStubLink() {
  return `https://videos.test/${randomUUID()}`;
}

async function getSuccessBody(pendingResponse) {
  const { status, body } = await pendingResponse;
  assert.ok(status < 300, `Expected success, received ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Creates a guest on the server at `url`. Only `sendRequest` accepts a refusal. */
export async function createTestUser({ url }) {
  const session = await getSuccessBody(sendRequest('POST', `${url}/auth/anonymous`));
  const user = {
    ...session,
    sendRequest: (method, path, options) =>
      sendRequest(method, url + path, { token: session.token, ...options }),

    resolveLink: (link = createStubLink()) =>
      getSuccessBody(user.sendRequest('POST', '/resolve', { body: { url: link } })),

    /** Returns the Job, with the `link` and `jobToken` that it was made from. */
    async createJob({ link = createStubLink(), quality = '720p' } = {}) {
      const { jobToken } = await user.resolveLink(link);
      const body = { jobToken, quality, id: randomUUID() };
      return {
        ...(await getSuccessBody(user.sendRequest('POST', '/jobs', { body }))),
        link,
        jobToken,
      };
    },

    getJob: ({ id }, waitSec = 0) =>
      getSuccessBody(user.sendRequest('GET', `/jobs/${id}?wait=${waitSec}`)),

    waitForJobEnd: (job) =>
      waitUntil(async () => {
        const currentJob = await user.getJob(job, 2);
        return currentJob.status !== 'processing' && currentJob;
      }),

    async getRemainingQuota() {
      const { quota } = await getSuccessBody(user.sendRequest('GET', '/me'));
      return quota.remaining;
    },
  };
  return user;
}
