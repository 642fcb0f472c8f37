import { createHttpApp } from './createHttpApp.js';
import { registerHealthRoutes } from './healthRoutes.js';
import { registerApiRoutes } from './registerApiRoutes.js';

const DEFAULT_PORT = 8080;
const DRAIN_TIMEOUT_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 20;

export async function startHttpServer(context) {
  const { host, port = DEFAULT_PORT, role } = context.settings;
  const app = await createHttpApp(context);
  registerHealthRoutes(app, context);
  if (role !== 'worker') registerApiRoutes(app, context);
  await app.ready();

  const url = await app.listen({ host, port }).catch((error) => {
    throw new Error(`cannot listen on HOST ${host} and PORT ${port}: ${error.code}`);
  });

  async function close() {
    // Node closes only the connections that are idle at first; others become idle as they reply.
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await app.close();
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }

  return { url, port: app.server.address().port, close };
}
