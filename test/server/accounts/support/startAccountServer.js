import { startMailCatcher } from '../../../../dev/mail/startMailCatcher.js';
import { waitUntil } from '../../../support/waitUntil.js';
import { startTestServer } from '../../support/startTestServer.js';
import { createStubMedia } from '../../support/stubMedia.js';
import { createTestClock } from '../../support/testClock.js';
import { createAccountClient } from './createAccountClient.js';

export const SUPPORT_EMAIL = 'support@stowreel.test';

/** Starts a test server with a test clock that sends its mail by SMTP to a mail catcher. */
export async function startAccountServer({ environment, ...overrides } = {}) {
  const mailCatcher = await startMailCatcher();
  const clock = createTestClock(Date.now());
  const server = await startTestServer({
    environment: {
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Stowreel <mail@stowreel.test>',
      SUPPORT_EMAIL,
      ...environment,
    },
    clock,
    media: createStubMedia(),
    ...overrides,
  });

  const listMessages = (email) =>
    mailCatcher.messages.filter(({ recipients }) => recipients.includes(email));

  /** Calls `requestCode` and returns the code that is then mailed to `email`. */
  async function receiveCode(email, requestCode) {
    const messageCount = listMessages(email).length;
    await requestCode();
    const message = await waitUntil(() => listMessages(email)[messageCount]);
    return message.text.match(/\d{8}/)[0];
  }

  return {
    ...server,
    ...createAccountClient(server.sendRequest),
    clock,
    mailCatcher,
    listMessages,
    receiveCode,
    async close() {
      await server.close();
      await mailCatcher.close();
    },
  };
}
