import { MAX_HISTORY_BATCH_ENTRIES, shouldReplaceEntry } from '@stowreel/contract';
import { createEmptyReply, createJpegReply, createJsonReply, createRefusal } from './replies.js';
import { authenticateUser } from './sessions.js';

const ENTRY_DEFAULTS = { item: null, videoKey: null, height: 0, durationSec: 0, deletedAt: null };

export function createHistoryRoutes(context) {
  function authenticateAccount(request) {
    const user = authenticateUser(context, request);
    if (user.email === null) throw createRefusal(403, 'forbidden');
    return user;
  }

  function serializeRecord(user, { entry, thumbnail }) {
    const { galleryAssetId, ...fields } = entry;
    const { id, updatedAt, deletedAt } = fields;
    if (deletedAt) return { id, updatedAt, deletedAt };
    const thumbnailUrl = thumbnail ? `${context.baseUrl}/history/${id}/thumbnail` : null;
    return { ...ENTRY_DEFAULTS, ...fields, userId: user.id, thumbnailUrl };
  }

  function storeRecord(user, { entry, thumbnail }) {
    user.revision += 1;
    // Deleting first keeps the map's iteration order equal to revision order.
    user.history.delete(entry.id);
    user.history.set(entry.id, {
      entry,
      thumbnail: entry.deletedAt ? undefined : thumbnail,
      revision: user.revision,
    });
  }

  return {
    'GET /history': (request) => {
      const user = authenticateAccount(request);
      const cursor = Number(request.query.get('since'));
      const since = cursor <= user.revision ? cursor : 0;
      const changedRecords = [...user.history.values()].filter(({ revision }) => revision > since);
      const page = changedRecords.slice(0, MAX_HISTORY_BATCH_ENTRIES);
      return createJsonReply({
        entries: page.map((record) => serializeRecord(user, record)),
        cursor: String(page.at(-1)?.revision ?? since),
        hasMore: changedRecords.length > page.length,
      });
    },

    'PUT /history': (request) => {
      const user = authenticateAccount(request);
      const { entries } = request.body;
      if (entries.length > MAX_HISTORY_BATCH_ENTRIES) throw createRefusal(413, 'too_large');
      for (const entry of entries) {
        const record = user.history.get(entry.id);
        if (shouldReplaceEntry(record?.entry, entry)) storeRecord(user, { ...record, entry });
      }
      return createJsonReply({
        entries: entries.map(({ id }) => serializeRecord(user, user.history.get(id))),
      });
    },

    'PUT /history/:id/thumbnail': (request) => {
      const user = authenticateAccount(request);
      const record = user.history.get(request.id);
      if (!record || record.entry.deletedAt) throw createRefusal(404, 'not_found');
      storeRecord(user, { ...record, thumbnail: new Uint8Array(request.body) });
      return createEmptyReply();
    },

    'GET /history/:id/thumbnail': (request) => {
      const thumbnail = authenticateAccount(request).history.get(request.id)?.thumbnail;
      if (!thumbnail) throw createRefusal(404, 'not_found');
      return createJpegReply(thumbnail);
    },
  };
}
