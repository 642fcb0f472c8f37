import { startMailCatcher } from '../../../dev/mail/startMailCatcher.js';
import { startSignInProvider } from '../../../dev/signIn/startSignInProvider.js';
import { startSampleSite } from '../../../dev/site/startSampleSite.js';
import { startTestServer } from '../../server/support/startTestServer.js';

/** Starts the real server with the sample site, the mail catcher and the OpenID server. */
export async function startBackend() {
  const [site, mailCatcher, signInProvider] = await Promise.all([
    startSampleSite(),
    startMailCatcher(),
    startSignInProvider(),
  ]);
  const server = await startTestServer({
    environment: {
      FETCH_ALLOW: site.host,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'stowreel@example.test',
      SUPPORT_EMAIL: 'support@example.test',
    },
    identityProviders: signInProvider.identityProviders,
  });

  return {
    server,
    site,
    mailCatcher,
    issuerUrl: signInProvider.issuerUrl,
    async close() {
      await server.close();
      await Promise.all([site.close(), mailCatcher.close(), signInProvider.close()]);
    },
  };
}
