import { createDecipheriv } from 'node:crypto';
import { createSourceError } from '../../network/sourceErrors.js';
import { fetchSegmentKey } from '../hls/segmentKey.js';
import { assertContentRange, createRangeFilter } from './byteRanges.js';
import { createHeadTap } from './createHeadTap.js';
import { downloadFile } from './downloadFile.js';
import { GrowingFile } from './GrowingFile.js';
import { inspectSegment } from './inspectSegment.js';

function createRangeStage(response, byteRange) {
  // A site that ignores Range sends the whole file.
  if (response.statusCode !== 206) return createRangeFilter(byteRange);
  assertContentRange(response, byteRange);
  return createRangeFilter({ offset: 0, length: byteRange.length });
}

function createDecryptionStage(keyBytes, iv) {
  return async function* decryptChunks(chunks) {
    const decipher = createDecipheriv('aes-128-cbc', keyBytes, iv);
    for await (const chunk of chunks) yield decipher.update(chunk);
    try {
      yield decipher.final();
    } catch (cause) {
      throw createSourceError('damaged', 'A segment does not decrypt with its key.', { cause });
    }
  };
}

/** Returns the function that downloads, decrypts and inspects one segment of a stream. */
export function createSegmentFetcher({ session, headers, cookies }) {
  const { network, signal } = session;
  const keysByUrl = new Map();

  function getKey(url) {
    if (!keysByUrl.has(url)) {
      const fetchKey = () => fetchSegmentKey({ network, url, headers, cookies, signal });
      keysByUrl.set(url, session.retryRequest(fetchKey));
    }
    return keysByUrl.get(url);
  }

  async function fetchInOneRequest({ url, byteRange, key, durationSec }, { onHead, ...options }) {
    const keyBytes = key && (await getKey(key.url));
    return session.fetchPiece({
      ...options,
      position: options.getPosition(0),
      resource: { url, headers, cookies },
      byteRange,
      handleResponse: (response) => [
        ...(byteRange ? [createRangeStage(response, byteRange)] : []),
        ...(key ? [createDecryptionStage(keyBytes, key.iv)] : []),
        ...(onHead ? [createHeadTap(onHead)] : []),
      ],
      // Without a duration it is an init segment or an arbitrary slice of a file.
      inspectFile: durationSec
        ? (filePath) => inspectSegment({ filePath, durationSec, signal })
        : undefined,
    });
  }

  async function fetchInRanges({ url, durationSec }, { onHead = () => {}, ...options }) {
    const filePath = session.createFilePath();
    const file = new GrowingFile(filePath);
    await downloadFile({ ...options, session, stream: { url, headers, cookies }, file, onHead });
    return { filePath, ...(await inspectSegment({ filePath, durationSec, signal })) };
  }

  return async function fetchSegment(segment, options) {
    const isPlainFile = segment.durationSec && !segment.byteRange && !segment.key;
    const fetchBytes = options.usesRanges && isPlainFile ? fetchInRanges : fetchInOneRequest;
    try {
      return await fetchBytes(segment, options);
    } catch (cause) {
      if (cause.reason !== 'not_found') throw cause;
      throw createSourceError('damaged', 'A segment or its key is missing.', { cause });
    }
  };
}
