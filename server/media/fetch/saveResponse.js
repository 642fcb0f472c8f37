import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { AppError } from '@stowreel/contract';
import { convertTransportError, createSourceError } from '../../network/sourceErrors.js';
import { isTimeoutError, watchThroughput } from './watchThroughput.js';

const WRITE_BUFFER_BYTES = 512 * 1024;

function convertBodyError(error) {
  if (error instanceof AppError) return error;
  const transportError = convertTransportError(error);
  if (isTimeoutError(transportError)) return transportError;
  const { cause } = transportError;
  return createSourceError('damaged', 'The response body is truncated.', { cause });
}

/** Writes the response body to `filePath` through the pipeline `stages`. */
export async function saveResponse({ response, stages, filePath, limits, ...options }) {
  const { countBytes, expectedBytes, onProgress } = options;
  const totalBytes = Number(response.headers['content-length']) || expectedBytes;
  let byteCount = 0;
  const stopWatching = watchThroughput({
    limits,
    getByteCount: () => byteCount,
    onStall: (error) => response.body.destroy(error),
  });

  async function* readBody() {
    try {
      for await (const chunk of response.body) {
        byteCount += chunk.length;
        countBytes(chunk.length);
        if (totalBytes) onProgress?.(Math.min(byteCount / totalBytes, 1));
        yield chunk;
      }
    } catch (error) {
      throw convertBodyError(error);
    }
  }

  try {
    const file = createWriteStream(filePath, { highWaterMark: WRITE_BUFFER_BYTES });
    await pipeline(readBody, ...stages, file);
    onProgress?.(1);
  } finally {
    stopWatching();
  }
}
