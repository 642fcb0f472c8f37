import { nonceSchema, platformRequestSchema, sessionSchema } from '@stowreel/contract';
import { createAuthenticator } from './authenticate.js';
import { issueNonce, signInWithPlatform } from './platformSignIn.js';

export function registerPlatformRoutes(app, context) {
  const authenticate = createAuthenticator(context);

  app.post('/auth/nonce', {
    onRequest: authenticate,
    schema: {
      summary: "Issue the single-use nonce for this session's next platform sign-in.",
      response: { 200: nonceSchema },
    },
    handler: async ({ sessionId }) => ({ nonce: await issueNonce(context, sessionId) }),
  });

  app.post('/auth/platform', {
    onRequest: authenticate,
    schema: {
      summary:
        'Verify an ID token that carries the nonce. A new identity upgrades the guest, and a known one signs in as `/auth/login` does.',
      body: platformRequestSchema,
      response: { 200: sessionSchema },
      refusals: ['403 invalid_credentials', '403 forbidden'],
    },
    handler: ({ body, user, sessionId, clientKey }) =>
      signInWithPlatform(context, { ...body, userId: user.id, sessionId, clientKey }),
  });
}
