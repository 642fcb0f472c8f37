import { registerPasswordRoutes } from './passwordRoutes.js';
import { registerPlatformRoutes } from './platformRoutes.js';
import { registerSessionRoutes } from './sessionRoutes.js';

export function registerAccountRoutes(app, context) {
  registerSessionRoutes(app, context);
  registerPasswordRoutes(app, context);
  registerPlatformRoutes(app, context);
}
