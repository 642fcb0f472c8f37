import { resolveRequestSchema, videoInfoSchema } from '@stowreel/contract';
import { z } from 'zod';
import { createAuthenticator } from '../accounts/authenticate.js';
import { MINUTE_MS } from '../durations.js';
import { createDisconnectSignal } from '../http/disconnectSignal.js';
import { createSignatureVerifier } from '../http/signedUrls.js';
import { resolveVideo } from './resolveVideo.js';
import { createThumbnailLoader } from './thumbnails.js';

async function consumeResolveLimits({ rateLimiter, limits }, { user, clientKey }) {
  await rateLimiter.consume({
    name: 'resolvesPerUser',
    key: user.id,
    max: limits.resolvesPerUserPerMinute,
    windowMs: MINUTE_MS,
  });
  await rateLimiter.consume({
    name: 'resolvesPerAddress',
    key: clientKey,
    max: limits.resolvesPerAddressPerMinute,
    windowMs: MINUTE_MS,
  });
}

export function registerResolveRoutes(app, context) {
  const getThumbnail = createThumbnailLoader(context);

  app.post('/resolve', {
    onRequest: createAuthenticator(context),
    schema: {
      summary: 'Describe the video at a link, without using quota.',
      body: resolveRequestSchema,
      response: { 200: videoInfoSchema },
      refusals: [
        '400 invalid_url',
        '422 unsupported_site',
        '422 protected_content',
        '502 server_error',
      ],
    },
    async handler(request, reply) {
      await consumeResolveLimits(context, request);
      return resolveVideo(context, {
        userId: request.user.id,
        clientKey: request.clientKey,
        text: request.body.url,
        item: request.body.item ?? undefined,
        signal: createDisconnectSignal(reply),
      });
    },
  });

  app.get('/thumbnails/:id/:item', {
    onRequest: createSignatureVerifier(context),
    schema: {
      summary: 'Read the JPEG at a signed thumbnailUrl.',
      refusals: ['403 forbidden', '410 gone'],
      params: z.object({ id: z.string(), item: z.coerce.number() }),
    },
    async handler(request, reply) {
      const jpeg = await getThumbnail(request.params);
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=3600').send(jpeg);
    },
  });
}
