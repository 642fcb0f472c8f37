import { AppError } from '@stowreel/contract';
import { createAccountRoutes } from './memory/accountRoutes.js';
import { createState } from './memory/createState.js';
import { createHistoryRoutes } from './memory/historyRoutes.js';
import { createJobRoutes } from './memory/jobRoutes.js';
import { createErrorReply, createRefusal } from './memory/replies.js';
import { createResolveRoutes } from './memory/resolveRoutes.js';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/**
 * The backend's routes in memory, without sockets. Request and reply bodies are parsed JSON or
 * bytes. The contract suite in test/api keeps it consistent with the real server.
 */
export function createMemoryBackend({
  clock = { now: () => Date.now() },
  baseUrl = 'https://api.test',
  preparationMs = 50,
  videoBytes = new Uint8Array(1000),
  thumbnailBytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
} = {}) {
  const state = createState(clock);
  const context = { state, clock, baseUrl, preparationMs, videoBytes, thumbnailBytes };
  const routes = {
    ...createAccountRoutes(context),
    ...createResolveRoutes(context),
    ...createJobRoutes(context),
    ...createHistoryRoutes(context),
  };

  async function handleRequest({ method, url, headers = {}, body }) {
    const { pathname, searchParams } = new URL(url, baseUrl);
    const handleRoute = routes[`${method.toUpperCase()} ${pathname.replace(UUID, ':id')}`];
    const lowerCaseHeaders = Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
    );
    try {
      if (!handleRoute) throw createRefusal(404, 'not_found');
      const id = pathname.match(UUID)?.[0];
      return await handleRoute({ id, query: searchParams, headers: lowerCaseHeaders, body });
    } catch (error) {
      if (error instanceof AppError) return createErrorReply(error);
      throw error;
    }
  }

  return { handleRequest, state, baseUrl, videoBytes };
}
