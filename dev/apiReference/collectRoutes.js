import { createHttpApp } from '../../server/http/createHttpApp.js';
import { registerHealthRoutes } from '../../server/http/healthRoutes.js';
import { registerApiRoutes } from '../../server/http/registerApiRoutes.js';
import { DEFAULT_LIMITS } from '../../server/limits.js';

/** Returns the Fastify options of each route that has a schema, which web pages do not. */
export async function collectRoutes() {
  // Registering a route does no I/O, so the context needs no other part.
  const context = { settings: {}, limits: DEFAULT_LIMITS };
  const app = await createHttpApp(context);
  const routes = [];
  app.addHook('onRoute', (route) => {
    if (route.schema && route.method !== 'HEAD') routes.push(route);
  });
  registerApiRoutes(app, context);
  await app.after();
  registerHealthRoutes(app, context);
  await app.close();
  return routes;
}
