import { createParts } from './createParts.js';
import { DAY_MS } from './durations.js';
import { checkMediaTools } from './media/tools/checkMediaTools.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

const MAX_YT_DLP_AGE_DAYS = 90;
const SHUTDOWN_TIMEOUT_MS = 9000;

/** A yt-dlp version is its release date, as YYYY.MM.DD with an optional suffix. */
function warnIfYtDlpIsOld({ logger, clock }, ytDlpVersion) {
  const [year, month, day] = ytDlpVersion.split('.').map(Number);
  const ageDays = Math.floor((clock.now() - Date.UTC(year, month - 1, day)) / DAY_MS);
  if (ageDays > MAX_YT_DLP_AGE_DAYS) {
    logger.warn(
      { ytDlpVersion, ageDays },
      `yt-dlp is over ${MAX_YT_DLP_AGE_DAYS} days old; most sites need a current release`,
    );
  }
}

function installExitHandlers(server, logger) {
  let isStopping = false;

  async function stopServer(signal) {
    // npm forwards a signal that the process group has already received.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'server stopping');
    setTimeout(() => {
      logger.error('shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.close();
    process.exit(0);
  }

  process.on('SIGTERM', stopServer);
  process.on('SIGINT', stopServer);
  // Node's own report would print the error's message and properties, which can hold a link.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
}

/** Runs the server as this process, until a signal. `overrides` goes to `createParts`. */
export async function runProcess(overrides) {
  try {
    const settings = readSettings(process.env);
    const { ytDlpVersion } = await checkMediaTools();
    const parts = await createParts(settings, overrides);
    installExitHandlers(await startServer(parts), parts.logger);
    warnIfYtDlpIsOld(parts, ytDlpVersion);
  } catch (error) {
    process.stderr.write(`Stowreel cannot start: ${error.message}\n`);
    process.exit(1);
  }
}
