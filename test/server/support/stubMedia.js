import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { mock } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';

export const ESTIMATED_SIZE_BYTES = 900;

// Best needs converting, 720p is copied, and 480p is missing.
const OPTIONS = [
  { quality: 'best', height: 1080, sizeBytes: 2000, available: true, needsConversion: true },
  {
    quality: '720p',
    height: 720,
    sizeBytes: ESTIMATED_SIZE_BYTES,
    available: true,
    needsConversion: false,
  },
  { quality: '480p', height: 0, sizeBytes: 0, available: false, needsConversion: false },
];

export function buildDescription({ url, item = null }) {
  return {
    sourceUrl: url,
    item,
    site: new URL(url).hostname,
    videoKey: url,
    title: 'Stub video',
    durationSec: 2.4,
    options: OPTIONS.map((option) => ({ ...option, plans: [{ http_headers: { cookie: 'a=b' } }] })),
  };
}

/** A media pipeline that opens no connection. A production runs until the test ends it. */
export function createStubMedia() {
  const productions = [];

  function produceVideo({ description, workDirectory, signal, onProgress }) {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const rejectOnAbort = () => reject(signal.reason);
      signal.addEventListener('abort', rejectOnAbort);
      productions.push({
        description,
        signal,
        reportProgress: onProgress,
        fail: reject,
        async finish(bytes = randomBytes(1000)) {
          signal.removeEventListener('abort', rejectOnAbort);
          const filePath = path.join(workDirectory, 'video.mp4');
          if (!signal.aborted) await fs.writeFile(filePath, bytes);
          resolve({ filePath, sizeBytes: bytes.length });
          return bytes;
        },
      });
    });
  }

  function getProductions(link) {
    return productions.filter(({ description }) => description.sourceUrl === link);
  }

  return {
    describeVideo: mock.fn(async (request) => buildDescription(request)),
    renderThumbnail: mock.fn(async ({ item = 'main' }) => Buffer.from(`JPEG of item ${item}`)),
    produceVideo,
    close() {},
    getProductions,
    waitForProduction: (link, attemptIndex = 0) =>
      waitUntil(() => getProductions(link)[attemptIndex]),
  };
}
