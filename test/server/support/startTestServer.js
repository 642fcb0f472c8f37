import { createParts } from '../../../server/createParts.js';
import { createLogger } from '../../../server/logger.js';
import { readSettings } from '../../../server/settings.js';
import { startServer } from '../../../server/startServer.js';
import { sendRequest } from './sendRequest.js';
import { TEST_LIMITS, createTestEnvironment } from './testEnvironment.js';

/**
 * Starts the real server in this process, on a new database and a free port. `environment` adds
 * environment variables, such as FETCH_ALLOW. The other keys are overrides for `createParts`.
 */
export async function startTestServer({ environment, limits, ...overrides } = {}) {
  const { variables, remove } = await createTestEnvironment(environment);
  const settings = readSettings(variables);
  const logLines = [];
  const parts = await createParts(settings, {
    logger: createLogger({ write: (line) => logLines.push(line) }),
    limits: { ...TEST_LIMITS, ...limits },
    ...overrides,
  });
  const server = await startServer(parts);
  // The port is known only after listening.
  if (!environment?.PUBLIC_URL) settings.publicUrl = server.url;

  return {
    url: server.url,
    context: server.context,
    variables: { ...variables, PUBLIC_URL: settings.publicUrl },
    logLines,
    sendRequest: (method, path, options) => sendRequest(method, server.url + path, options),
    async close() {
      await server.close();
      await remove();
    },
  };
}
