import { createParts } from '../server/createParts.js';
import { createLogger } from '../server/logger.js';
import { checkMediaTools } from '../server/media/tools/checkMediaTools.js';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/startServer.js';
import { getChromiumLaunchOptions } from './chromium.js';
import { ensureDatabase } from './database.js';
import { startMailCatcher } from './mail/startMailCatcher.js';
import { openPhoneWindow } from './openPhoneWindow.js';
import { assertPortsAreFree, PORTS } from './ports.js';
import { startSignInProvider } from './signIn/startSignInProvider.js';
import { startSampleSite } from './site/startSampleSite.js';
import { startPreview } from './startPreview.js';

const resources = [];

function registerResource(resource) {
  resources.push(resource);
  return resource;
}

let isStopping = false;
async function stopProcess(exitCode) {
  // npm forwards a signal that the process group has already received.
  if (isStopping) return;
  isStopping = true;
  await Promise.allSettled(resources.map((resource) => resource.close()));
  process.exit(exitCode);
}

function printAddresses(heading, urlByLabel) {
  console.log(`\n${heading}`);
  for (const [label, url] of Object.entries(urlByLabel)) console.log(`  ${label.padEnd(13)}${url}`);
}

async function startBackend({ databaseUrl, site, mailCatcher, identityProviders }) {
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    // Constant, so that a download's signed file URL stays valid across a restart.
    SIGNING_SECRET: 'loopback-development-only',
    PUBLIC_URL: `http://127.0.0.1:${PORTS.server}`,
    PORT: String(PORTS.server),
    STORAGE_DIR: '.data/dev-storage',
    FETCH_ALLOW: `${site.host},${process.env.FETCH_ALLOW ?? ''}`,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Stowreel <stowreel@example.test>',
    SUPPORT_EMAIL: 'support@example.test',
  });
  const logger = createLogger().child({}, { level: 'warn' });
  return startServer(await createParts(settings, { identityProviders, logger }));
}

async function startDevelopment() {
  const chromium = getChromiumLaunchOptions();
  await checkMediaTools();
  await assertPortsAreFree();
  const databaseUrl = await ensureDatabase('stowreel_dev');

  console.log('Starting Stowreel. The first start generates the sample videos.');
  const site = registerResource(await startSampleSite({ port: PORTS.site }));
  const mailCatcher = registerResource(await startMailCatcher({ port: PORTS.inbox }));
  const { issuerUrl, identityProviders } = registerResource(await startSignInProvider());
  const server = registerResource(
    await startBackend({ databaseUrl, site, mailCatcher, identityProviders }),
  );
  const preview = registerResource(
    startPreview({ port: PORTS.preview, apiUrl: server.url, issuerUrl }),
  );
  await preview.waitUntilReady();
  registerResource(openPhoneWindow(chromium, preview.url));

  printAddresses('Stowreel is running. Press Ctrl-C to stop.', {
    App: preview.url,
    Server: server.url,
    'Sample site': site.origin,
    'Mail inbox': mailCatcher.inboxUrl,
  });
  printAddresses('Links to paste into the app', site.links);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcess(0));

try {
  await startDevelopment();
} catch (error) {
  if (!isStopping) console.error(`Stowreel cannot start: ${error.message}`);
  await stopProcess(1);
}
