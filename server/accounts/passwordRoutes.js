import {
  codeRequestSchema,
  credentialsRequestSchema,
  resetRequestSchema,
  sessionSchema,
} from '@stowreel/contract';
import { z } from 'zod';
import { HOUR_MS } from '../durations.js';
import { createAuthenticator, findGuestId } from './authenticate.js';
import {
  createPasswordAccount,
  requestPasswordReset,
  resetPassword,
  signInWithPassword,
} from './passwordSignIn.js';

export function registerPasswordRoutes(app, context) {
  const { rateLimiter, limits } = context;

  app.post('/auth/upgrade', {
    onRequest: createAuthenticator(context),
    schema: {
      summary: 'Turn the guest into an account with the same user id.',
      body: credentialsRequestSchema,
      response: { 200: sessionSchema },
      refusals: ['400 weak_password', '403 forbidden', '409 email_taken'],
    },
    async handler({ body, user, sessionId, clientKey }) {
      const max = limits.signUpsPerHour;
      await rateLimiter.consume({ name: 'signUps', key: clientKey, max, windowMs: HOUR_MS });
      return createPasswordAccount(context, { ...body, userId: user.id, sessionId });
    },
  });

  app.post('/auth/login', {
    schema: {
      summary:
        "Sign in. With a guest's bearer token, the account takes the guest's jobs and the larger download count, and the guest is deleted.",
      body: credentialsRequestSchema,
      response: { 200: sessionSchema },
      refusals: ['403 invalid_credentials'],
    },
    async handler(request) {
      const { body, clientKey } = request;
      const guestId = await findGuestId(context, request);
      return signInWithPassword(context, { ...body, guestId, clientKey });
    },
  });

  app.post('/auth/code', {
    schema: {
      summary: 'Mail a password reset code. The reply is the same for an unknown address.',
      body: codeRequestSchema,
      response: { 202: z.object({}) },
      refusals: ['503 mail_unavailable'],
    },
    async handler({ body, clientKey }, reply) {
      await requestPasswordReset(context, { ...body, clientKey });
      return reply.code(202).send({});
    },
  });

  app.post('/auth/reset', {
    schema: {
      summary: 'Set a new password, end every other session and sign in as `/auth/login` does.',
      body: resetRequestSchema,
      response: { 200: sessionSchema },
      refusals: ['400 weak_password', '403 invalid_code'],
    },
    async handler(request) {
      const { body, clientKey } = request;
      const guestId = await findGuestId(context, request);
      return resetPassword(context, { ...body, guestId, clientKey });
    },
  });
}
