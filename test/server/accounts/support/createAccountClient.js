import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '../../support/getSuccessBody.js';

export const PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `user-${randomUUID()}@example.test`;
}

export function createAccountClient(sendRequest) {
  const postJson = (path, body, token) => sendRequest('POST', path, { body, token });
  const createGuest = async () => getSuccessBody(await postJson('/auth/anonymous'));

  return {
    postJson,
    createGuest,
    readProfile: ({ token }) => sendRequest('GET', '/me', { token }),
    refreshSession: ({ refreshToken }) => postJson('/auth/refresh', { refreshToken }),
    logIn: (email, password, token) => postJson('/auth/login', { email, password }, token),

    /** Returns the Session, with `email`. */
    async createAccount({ email = generateEmail(), password = PASSWORD } = {}) {
      const { token } = await createGuest();
      return {
        ...getSuccessBody(await postJson('/auth/upgrade', { email, password }, token)),
        email,
      };
    },
  };
}
