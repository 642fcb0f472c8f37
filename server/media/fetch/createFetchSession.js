import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { discardBody } from '../../network/responseBody.js';
import { createSourceError, createStatusError } from '../../network/sourceErrors.js';
import { buildRangeHeader } from './byteRanges.js';
import { saveResponse } from './saveResponse.js';
import { isTimeoutError } from './watchThroughput.js';

export const MAX_CONNECTIONS = 16;
/** Options for `pMapIterable`: how far downloads may run ahead of the piece that is needed next. */
export const PIECE_WINDOW = { concurrency: MAX_CONNECTIONS, backpressure: 4 * MAX_CONNECTIONS };

// Enough for throttled requests to halve the connection count down to one.
const MAX_RETRIES = 5;
const MAX_RETRY_AFTER_SEC = 60;
const THROTTLE_STATUSES = [429, 503];
const RETRIED_REASONS = ['damaged', 'source_unreachable'];

function shouldRetryPiece({ error, attemptNumber }) {
  if (isTimeoutError(error) || error.reason === 'not_found') return attemptNumber === 1;
  return RETRIED_REASONS.includes(error.reason) || error.sourceStatus === 429;
}

function createResponseError({ statusCode, headers }) {
  return Object.assign(createStatusError(statusCode), {
    sourceStatus: statusCode,
    sourceRetryAfterSec: Math.min(Number(headers['retry-after']) || 0, MAX_RETRY_AFTER_SEC),
  });
}

/** The connections, byte limit and scratch directory that the streams of one plan share. */
export function createFetchSession({ network, limits, directory, signal }) {
  const connections = new PQueue({ concurrency: MAX_CONNECTIONS });
  let receivedBytes = 0;
  let fileCount = 0;

  function createFilePath() {
    fileCount += 1;
    return path.join(directory, `download-${fileCount}`);
  }

  function countBytes(byteCount) {
    receivedBytes += byteCount;
    assertWithinByteLimit(receivedBytes);
  }

  function assertWithinByteLimit(byteCount) {
    if (byteCount > limits.maxReceivedBytes) {
      throw createSourceError('too_large', `The source exceeds ${limits.maxReceivedBytes} bytes.`);
    }
  }

  async function requestPiece({ resource, byteRange, handleResponse }, filePath) {
    const connectionLimit = connections.concurrency;
    const headers = { ...resource.headers, ...buildRangeHeader(byteRange) };
    const response = await network.request({ ...resource, headers, signal });
    if (THROTTLE_STATUSES.includes(response.statusCode)) {
      // Relative to the limit when the request started, so that one burst halves it only once.
      connections.concurrency = Math.min(connections.concurrency, Math.ceil(connectionLimit / 2));
    }
    try {
      if (response.statusCode >= 300) throw createResponseError(response);
      const stages = handleResponse(response);
      await saveResponse({ response, stages, filePath, limits, countBytes });
    } catch (error) {
      discardBody(response);
      throw error;
    }
  }

  function retryRequest(sendRequest) {
    return pRetry(sendRequest, {
      retries: MAX_RETRIES,
      minTimeout: limits.retryDelayMs,
      randomize: true,
      shouldRetry: shouldRetryPiece,
      onFailedAttempt: ({ error, retriesLeft }) =>
        retriesLeft > 0 && sleep((error.sourceRetryAfterSec ?? 0) * 1000, null, { signal }),
      signal,
    });
  }

  /**
   * Downloads `resource` (`{ url, headers, cookies }`) or its `byteRange` to a new file, with
   * retries. Resolves to `{ filePath }` plus the result of `inspectFile(filePath)`.
   *
   * `handleResponse(response)` validates the headers and returns pipeline stages for the body.
   * `position` (0 to 1) is where the piece plays; earlier pieces get a connection first.
   */
  function fetchPiece({ position, inspectFile, ...request }) {
    const filePath = createFilePath();
    return retryRequest(async () => {
      await connections.add(() => requestPiece(request, filePath), { priority: -position });
      return { filePath, ...(await inspectFile?.(filePath)) };
    });
  }

  return {
    network,
    limits,
    signal,
    createFilePath,
    countBytes,
    assertWithinByteLimit,
    retryRequest,
    fetchPiece,
    waitUntilIdle: () => connections.onIdle(),
  };
}
