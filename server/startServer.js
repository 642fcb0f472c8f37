import { migrateDatabase } from './db/migrateDatabase.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { startHttpServer } from './http/startHttpServer.js';
import { startJobChangeListener } from './jobs/jobChanges.js';
import { startPeriodicTask } from './periodicTask.js';
import { runSweep } from './retention/runSweep.js';
import { startWorker } from './worker/startWorker.js';

function closeAll(resources) {
  return Promise.all(resources.splice(0).map((resource) => resource.close()));
}

/**
 * Migrates the database and starts what `settings.role` calls for. `parts` is a result of
 * `createParts`. The server takes ownership: `close` also closes the database and media parts.
 */
export async function startServer(parts) {
  const { settings, database, media, limits, logger } = parts;
  const dependencies = [{ close: () => database.destroy() }, media];
  const services = [];

  async function close() {
    await closeAll(services);
    await closeAll(dependencies);
  }

  try {
    await migrateDatabase(parts);
    const jobChanges = await startJobChangeListener(parts);
    dependencies.push(jobChanges);
    const context = { ...parts, jobChanges, rateLimiter: createRateLimiter(parts) };

    // A worker has only the health routes, and serves them only when it is given a port.
    const hasHttpServer = settings.role !== 'worker' || settings.port !== undefined;
    const httpServer = hasHttpServer ? await startHttpServer(context) : null;
    if (httpServer) services.push(httpServer);
    if (settings.role !== 'api') services.push(startWorker(context));

    // Every role sweeps: scratch files are local, and retention must hold while workers are down.
    services.push(
      startPeriodicTask({
        name: 'sweep',
        intervalMs: limits.sweepIntervalMs,
        logger,
        run: () => runSweep(context),
      }),
    );

    logger.info({ role: settings.role, port: httpServer?.port }, 'server started');
    return { url: httpServer?.url, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
