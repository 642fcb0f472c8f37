import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '../../support/getSuccessBody.js';

export const SAVED_AT = '2030-01-01T00:00:00.000Z';

export function buildEntry(overrides) {
  return {
    id: randomUUID(),
    sourceUrl: 'https://videos.test/watch/1',
    site: 'videos.test',
    title: 'Harbour at dawn',
    quality: '720p',
    sizeBytes: 5_000_000_000,
    savedAt: SAVED_AT,
    updatedAt: SAVED_AT,
    ...overrides,
  };
}

export function buildDeletion({ id }, deletedAt = '2030-06-01T00:00:00.000Z') {
  return { id, updatedAt: deletedAt, deletedAt };
}

/** Returns `content` between the start and end markers of a JPEG. */
export function buildJpeg(content) {
  return Buffer.concat([Buffer.of(0xff, 0xd8, 0xff), Buffer.from(content), Buffer.of(0xff, 0xd9)]);
}

export function createHistoryClient({ url, sendRequest }, { token }) {
  const readPage = (since = '') => sendRequest('GET', `/history?since=${since}`, { token });

  return {
    readPage,
    pushEntries: (entries) => sendRequest('PUT', '/history', { token, body: { entries } }),
    readThumbnail: (id) => sendRequest('GET', `/history/${id}/thumbnail`, { token }),

    /** Reads every page after `since`. */
    async pullEntries(since) {
      const entries = [];
      let page = { cursor: since, hasMore: true };
      while (page.hasMore) {
        page = getSuccessBody(await readPage(page.cursor));
        entries.push(...page.entries);
      }
      return { entries, cursor: page.cursor };
    },

    /** Returns the HTTP status. */
    async uploadThumbnail(id, body, contentType = 'image/jpeg') {
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
      const response = await fetch(`${url}/history/${id}/thumbnail`, {
        method: 'PUT',
        headers,
        body,
      });
      await response.arrayBuffer();
      return response.status;
    },
  };
}
