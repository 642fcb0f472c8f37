import { readFile, rm } from 'node:fs/promises';
import { pMapIterable } from 'p-map';
import { AbortError as StopRetryingError } from 'p-retry';
import { createSourceError } from '../../network/sourceErrors.js';
import { readFileRange } from '../tools/readFileRange.js';
import { assertContentRange, createRangeFilter, parseContentRange } from './byteRanges.js';
import { MAX_CONNECTIONS, PIECE_WINDOW } from './createConnectionQueue.js';
import { createHeadTap } from './createHeadTap.js';
import { createPieceProgress } from './createPieceProgress.js';

const FIRST_PIECE_BYTES = 256 * 1024;
// A smaller piece is not split further, because its request's latency would outweigh the gain.
const SMALL_PIECE_BYTES = 512 * 1024;
const MAX_PIECE_BYTES = 2 * 1024 ** 2;

/** Splits the bytes from `start` so that every connection gets the same number of pieces. */
function splitIntoRanges({ start, totalBytes, maxPieceBytes }) {
  const byteCount = totalBytes - start;
  const roundCount = Math.ceil(byteCount / (MAX_CONNECTIONS * maxPieceBytes));
  const smallPieceCount = Math.ceil(byteCount / Math.min(SMALL_PIECE_BYTES, maxPieceBytes));
  const pieceBytes = Math.ceil(byteCount / Math.min(roundCount * MAX_CONNECTIONS, smallPieceCount));
  const byteRanges = [];
  for (let offset = start; offset < totalBytes; offset += pieceBytes) {
    byteRanges.push({ offset, length: Math.min(pieceBytes, totalBytes - offset) });
  }
  return byteRanges;
}

function getValidator({ headers }) {
  return headers.etag ?? headers['last-modified'];
}

function createChangedError() {
  return createSourceError('damaged', 'The source file changed during the download.');
}

function assertSameVersion(response, firstResponse) {
  const [version, firstVersion] = [response, firstResponse].map(
    (candidate) => `${getValidator(candidate)} ${parseContentRange(candidate)?.totalBytes}`,
  );
  if (version !== firstVersion) throw new StopRetryingError(createChangedError());
}

/** The stages for the response to the first request, which is a range or else the whole file. */
function createFirstPieceStages({ session, byteRange, response }) {
  const totalBytes = parseContentRange(response)?.totalBytes;
  const contentLength = Number(response.headers['content-length']);
  session.assertWithinByteLimit(totalBytes ?? contentLength);
  if (response.statusCode !== 206) return [];
  const expectedRange = { offset: 0, length: Math.min(byteRange?.length ?? Infinity, totalBytes) };
  assertContentRange(response, expectedRange);
  return [createRangeFilter(expectedRange)];
}

/** Resolves as soon as the response headers arrive, so that the other ranges can start. */
function startFirstPiece({ session, stream, byteRange, expectedBytes, onHead, trackPiece }) {
  return new Promise((resolve, reject) => {
    let firstResponse;
    let onProgress;
    const pendingPiece = session.fetchPiece({
      resource: stream,
      byteRange,
      position: 0,
      expectedBytes,
      onProgress: (fraction) => onProgress(fraction),
      handleResponse(response) {
        const stages = createFirstPieceStages({ session, byteRange, response });
        firstResponse ??= response;
        assertSameVersion(response, firstResponse);
        const range = parseContentRange(response);
        onProgress ??= trackPiece(range ? range.length / range.totalBytes : 1);
        resolve({ firstResponse, pendingPiece });
        return [...stages, createHeadTap(onHead)];
      },
    });
    pendingPiece.catch(reject);
  });
}

function fetchLaterRange({ session, firstResponse, byteRange, position = 0, onProgress }) {
  const { url, requestHeaders, cookies } = firstResponse;
  return session.fetchPiece({
    resource: { url, headers: requestHeaders, cookies },
    byteRange,
    position,
    expectedBytes: byteRange.length,
    onProgress,
    handleResponse(response) {
      assertSameVersion(response, firstResponse);
      assertContentRange(response, byteRange);
      return [createRangeFilter({ offset: 0, length: byteRange.length })];
    },
  });
}

/** Stands in for a validator: the first range must have the same bytes after the download. */
async function assertFirstRangeUnchanged({ session, firstResponse, file }) {
  const byteRange = parseContentRange(firstResponse);
  const { filePath } = await fetchLaterRange({ session, firstResponse, byteRange });
  const currentBytes = await readFile(filePath);
  await rm(filePath);
  const savedBytes = await readFileRange(file.filePath, 0, byteRange.length);
  if (!currentBytes.equals(savedBytes)) throw createChangedError();
}

/**
 * Downloads a single file into `file`: in parallel ranges, or in one request if it has to.
 * `getPosition` maps a fraction of the file to a fraction of the whole video.
 */
export async function downloadFile(options) {
  const { session, stream, file, usesRanges, getPosition = (fraction) => fraction } = options;
  const trackPiece = createPieceProgress(options.onProgress);
  const maxPieceBytes = Math.min(stream.chunkSizeBytes || Infinity, MAX_PIECE_BYTES);
  const { firstResponse, pendingPiece } = await startFirstPiece({
    ...options,
    trackPiece,
    byteRange: usesRanges
      ? { offset: 0, length: Math.min(FIRST_PIECE_BYTES, maxPieceBytes) }
      : null,
  });
  const firstRange = parseContentRange(firstResponse);
  if (!firstRange) {
    await file.appendPiece((await pendingPiece).filePath);
    return;
  }

  const { length: start, totalBytes } = firstRange;
  const byteRanges = [firstRange, ...splitIntoRanges({ start, totalBytes, maxPieceBytes })];
  function getPiece(byteRange) {
    if (byteRange === firstRange) return pendingPiece;
    const onProgress = trackPiece(byteRange.length / totalBytes);
    const position = getPosition(byteRange.offset / totalBytes);
    return fetchLaterRange({ session, firstResponse, byteRange, position, onProgress });
  }
  for await (const piece of pMapIterable(byteRanges, getPiece, PIECE_WINDOW)) {
    await file.appendPiece(piece.filePath);
  }
  if (byteRanges.length > 1 && !getValidator(firstResponse)) {
    await assertFirstRangeUnchanged({ session, firstResponse, file });
  }
}
