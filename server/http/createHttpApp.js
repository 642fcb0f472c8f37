import { randomUUID } from 'node:crypto';
import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import { AppError } from '@stowreel/contract';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { getClientKey } from './clientKey.js';
import { sendErrorReply } from './errorReplies.js';

const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;

// Any origin may call the API: requests are authorised by bearer token or signature, not cookies.
const CORS_OPTIONS = {
  origin: '*',
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
  exposedHeaders: 'accept-ranges, content-range, etag, retry-after, x-request-id',
  maxAge: 7200,
};
const setSecurityHeaders = helmet({
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

/** HTTP clients label an absent body with various content types, so an empty body is always valid. */
function acceptEmptyBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length === 0 ? null : new AppError('bad_request', 'Content-Type is not supported')),
  );
}

/** Logs the route pattern, never the URL: paths and queries contain ids and signatures. */
function logRequests(app, logger) {
  app.decorateRequest('failure', null);
  app.addHook('onRequest', (request, reply, done) => {
    const startedAt = performance.now();
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    reply.raw.once('close', () => {
      const status = reply.raw.headersSent ? reply.statusCode : undefined;
      logger[status >= 500 ? 'error' : 'info'](
        {
          requestId: request.id,
          method: request.method,
          route: request.routeOptions.url,
          status,
          durationMs: Math.round(performance.now() - startedAt),
          ...request.failure,
        },
        reply.raw.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    done();
  });
}

/** Returns a Fastify instance with the behaviour that all routes share, and no routes. */
export async function createHttpApp({ settings: { trustProxy }, limits, logger }) {
  // Fastify's own logger stays off, because several of its messages quote the request URL.
  const app = Fastify({
    bodyLimit: limits.requestBodyBytes,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    http: { keepAlive: true, keepAliveInitialDelay: TCP_KEEP_ALIVE_DELAY_MS },
    trustProxy: Array.isArray(trustProxy) ? trustProxy : (_address, hop) => hop < trustProxy,
    routerOptions: { maxParamLength: maxHeaderSize },
    genReqId: () => randomUUID(),
    frameworkErrors: sendErrorReply,
    return503OnClosing: false,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorReply);
  app.setNotFoundHandler(() => {
    throw new AppError('not_found', 'No route matches the method and path');
  });
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('clientKey', {
    getter() {
      return getClientKey(this.ip);
    },
  });
  acceptEmptyBodies(app);
  logRequests(app, logger);
  await app.register(cors, CORS_OPTIONS);
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  return app;
}
