import {
  AppError,
  entryIdSchema,
  historyBatchSchema,
  historyPageSchema,
  historyPushRequestSchema,
  historyQuerySchema,
  MAX_HISTORY_BATCH_BYTES,
  MAX_HISTORY_BATCH_ENTRIES,
  MAX_HISTORY_THUMBNAIL_BYTES,
} from '@stowreel/contract';
import { z } from 'zod';
import { createAuthenticator } from '../accounts/authenticate.js';
import { DAY_MS } from '../durations.js';
import { mergeChanges } from './mergeChanges.js';
import { readHistoryPage } from './readHistoryPage.js';
import { readThumbnail, writeThumbnail } from './thumbnails.js';

const entryParamsSchema = z.object({ id: entryIdSchema });

async function refuseGuest({ user }) {
  if (user.isAnonymous) throw new AppError('forbidden', 'History is synced only for accounts');
}

async function refuseOversizedBatch({ body }) {
  if (Array.isArray(body?.entries) && body.entries.length > MAX_HISTORY_BATCH_ENTRIES) {
    throw new AppError('too_large', `entries holds at most ${MAX_HISTORY_BATCH_ENTRIES} items`);
  }
}

function registerEntryRoutes(app, context, onRequest) {
  app.get('/history', {
    onRequest,
    schema: {
      summary:
        'Read the entries that changed after `since`, the `cursor` of an earlier reply. Repeat while `hasMore`. A cursor that is ahead of the server reads from the start.',
      querystring: historyQuerySchema,
      response: { 200: historyPageSchema },
      refusals: ['403 forbidden'],
    },
    handler: ({ user, query }) => readHistoryPage(context, { userId: user.id, since: query.since }),
  });

  app.put('/history', {
    onRequest,
    bodyLimit: MAX_HISTORY_BATCH_BYTES,
    preValidation: refuseOversizedBatch,
    schema: {
      summary:
        'Merge entries and return the winner of each id: the newer `updatedAt`, or on a tie the deletion.',
      body: historyPushRequestSchema,
      response: { 200: historyBatchSchema },
      refusals: ['403 forbidden'],
    },
    handler: async ({ user, body }) => ({
      entries: await mergeChanges(context, { userId: user.id, changes: body.entries }),
    }),
  });
}

function registerThumbnailRoutes(app, context, onRequest) {
  const { rateLimiter, limits } = context;
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, async (_request, body) => body);

  app.put('/history/:id/thumbnail', {
    onRequest,
    bodyLimit: MAX_HISTORY_THUMBNAIL_BYTES,
    schema: {
      summary: "Store an entry's picture, sent as `image/jpeg`. Replies 204.",
      params: entryParamsSchema,
      refusals: ['403 forbidden', '404 not_found'],
    },
    async handler({ user, params, body, clientKey }, reply) {
      const max = limits.thumbnailUploadsPerDay;
      await rateLimiter.consume({
        name: 'thumbnailUploads',
        key: clientKey,
        max,
        windowMs: DAY_MS,
      });
      await writeThumbnail(context, { userId: user.id, entryId: params.id, jpeg: body });
      return reply.code(204).send();
    },
  });

  app.get('/history/:id/thumbnail', {
    onRequest,
    schema: {
      summary: "Read the JPEG of one of the account's entries.",
      params: entryParamsSchema,
      refusals: ['403 forbidden', '404 not_found'],
    },
    async handler({ user, params }, reply) {
      const jpeg = await readThumbnail(context, { userId: user.id, entryId: params.id });
      return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(jpeg);
    },
  });
}

export function registerHistoryRoutes(app, context) {
  const onRequest = [createAuthenticator(context), refuseGuest];
  registerEntryRoutes(app, context, onRequest);
  registerThumbnailRoutes(app, context, onRequest);
}
