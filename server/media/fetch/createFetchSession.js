import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { discardBody } from '../../network/responseBody.js';
import { createSourceError, createStatusError } from '../../network/sourceErrors.js';
import { buildRangeHeader } from './byteRanges.js';
import { createConnectionQueue, isThrottleError } from './createConnectionQueue.js';
import { saveResponse } from './saveResponse.js';
import { isTimeoutError } from './watchThroughput.js';

// Enough for throttled requests to halve the connection count down to one.
const MAX_RETRIES = 5;
const MAX_RETRY_AFTER_SEC = 60;
const RETRIED_REASONS = ['damaged', 'source_unreachable'];

function shouldRetryPiece({ error, attemptNumber }) {
  if (isTimeoutError(error) || error.reason === 'not_found') return attemptNumber === 1;
  return RETRIED_REASONS.includes(error.reason) || isThrottleError(error);
}

function createResponseError({ statusCode, headers }) {
  return Object.assign(createStatusError(statusCode), {
    sourceRetryAfterSec: Math.min(Number(headers['retry-after']) || 0, MAX_RETRY_AFTER_SEC),
  });
}

/** The connections, byte limit and scratch directory that the streams of one plan share. */
export function createFetchSession({ network, limits, directory, signal }) {
  const connections = createConnectionQueue();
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

  async function requestPiece({ resource, byteRange, handleResponse, ...options }, filePath) {
    const headers = { ...resource.headers, ...buildRangeHeader(byteRange) };
    const response = await network.request({ ...resource, headers, signal });
    try {
      if (response.statusCode >= 300) throw createResponseError(response);
      const stages = handleResponse(response);
      await saveResponse({ ...options, response, stages, filePath, limits, countBytes });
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
      async onFailedAttempt({ error, retriesLeft }) {
        if (retriesLeft === 0 || !isThrottleError(error) || !error.sourceRetryAfterSec) return;
        await sleep(error.sourceRetryAfterSec * 1000, null, { signal });
      },
      signal,
    });
  }

  /**
   * Downloads `resource` (`{ url, headers, cookies }`) or its `byteRange` to a new file, with
   * retries. Resolves to `{ filePath }` plus the result of `inspectFile(filePath)`.
   *
   * `handleResponse(response)` validates the headers and returns pipeline stages for the body.
   * `position` (0 to 1) is where the piece plays. `onProgress` receives the fraction received of
   * the response's length, or else of `expectedBytes`.
   */
  function fetchPiece({ position, inspectFile, ...request }) {
    const filePath = createFilePath();
    return retryRequest(async () => {
      await connections.runRequest(() => requestPiece(request, filePath), position);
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
    waitUntilIdle: connections.waitUntilIdle,
  };
}
