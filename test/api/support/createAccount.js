import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@stowreel/contract';
import { sendRequest } from '../../server/support/sendRequest.js';
import { createTestUser } from '../../server/support/testUser.js';

export async function createAccount(target) {
  const guest = await createTestUser(target);
  const credentials = { email: `${randomUUID()}@example.test`, password: randomUUID() };
  const { body } = await guest.sendRequest('POST', '/auth/upgrade', { body: credentials });
  const session = sessionSchema.parse(body);
  return {
    ...session,
    guestId: guest.userId,
    credentials,
    sendRequest: (method, path, options) =>
      sendRequest(method, target.url + path, { token: session.token, ...options }),
  };
}
