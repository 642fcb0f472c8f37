import { createEndedSessionHandler } from '../accounts/endedSessions.js';
import { registerAccountRoutes } from '../accounts/routes.js';
import { registerFileRoutes } from '../files/routes.js';
import { registerHistoryRoutes } from '../history/routes.js';
import { registerJobRoutes } from '../jobs/routes.js';
import { registerPageRoutes } from '../pages/routes.js';
import { registerResolveRoutes } from '../resolve/routes.js';

const ROUTE_GROUPS = [
  registerAccountRoutes,
  registerResolveRoutes,
  registerJobRoutes,
  registerFileRoutes,
  registerHistoryRoutes,
  registerPageRoutes,
];

/** Each group gets its own Fastify scope, so its hooks and body parsers affect no other group. */
export function registerApiRoutes(app, context) {
  for (const registerRoutes of ROUTE_GROUPS) {
    app.register(async (scope) => {
      scope.setErrorHandler(createEndedSessionHandler(context));
      await registerRoutes(scope, context);
    });
  }
}
