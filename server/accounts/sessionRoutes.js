import {
  profileSchema,
  refreshRequestSchema,
  serverConfigSchema,
  sessionSchema,
} from '@stowreel/contract';
import { HOUR_MS } from '../durations.js';
import { createAuthenticator } from './authenticate.js';
import { deleteSession, deleteUser } from './deletion.js';
import { createGuestSession } from './guests.js';
import { buildProfile, refreshSession } from './sessions.js';

export function registerSessionRoutes(app, context) {
  const { database, clock, rateLimiter, limits, identityProviders, mailer } = context;
  const authenticate = createAuthenticator(context);

  app.post('/auth/anonymous', {
    schema: { summary: 'Create a guest.', response: { 200: sessionSchema } },
    async handler({ clientKey }) {
      const max = limits.guestsPerHour;
      await rateLimiter.consume({ name: 'guests', key: clientKey, max, windowMs: HOUR_MS });
      return database
        .transaction()
        .execute((trx) => createGuestSession(trx, { nowMs: clock.now() }));
    },
  });

  app.post('/auth/refresh', {
    schema: {
      summary: 'Issue a new `token`. The `refreshToken` stays the same.',
      body: refreshRequestSchema,
      response: { 200: sessionSchema },
      refusals: ['401 unauthorized'],
    },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/logout', {
    onRequest: authenticate,
    schema: {
      summary: "End this session and create a guest that starts at today's download count.",
      response: { 200: sessionSchema },
    },
    handler: ({ user, sessionId }) => deleteSession(context, { user, sessionId }),
  });

  app.delete('/account', {
    onRequest: authenticate,
    schema: {
      summary:
        "Delete the account or guest with all its data, and create a guest that starts at today's download count.",
      response: { 200: sessionSchema },
    },
    handler: ({ user }) => deleteUser(context, user),
  });

  app.get('/me', {
    onRequest: authenticate,
    schema: { summary: 'Read the user and the quota.', response: { 200: profileSchema } },
    handler: ({ user }) => buildProfile(database, { user, nowMs: clock.now() }),
  });

  app.get('/config', {
    schema: {
      summary: 'Read which sign-in providers are set up, and whether mail is.',
      response: { 200: serverConfigSchema },
    },
    handler: async () => ({
      providers: Object.keys(identityProviders),
      mailAvailable: Boolean(mailer),
    }),
  });
}
