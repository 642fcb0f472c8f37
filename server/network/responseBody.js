import { convertTransportError, createStatusError } from './sourceErrors.js';

// Reading a body of up to this size costs less than opening another connection.
const MAX_DRAINED_BYTES = 16 * 1024;

/** Never rejects. Awaiting it lets the next request reuse the connection. */
export function discardBody({ body }) {
  return body.dump({ limit: MAX_DRAINED_BYTES });
}

/** Discards the body and throws the matching AppError unless the status is 2xx. */
export function assertSuccessStatus(response) {
  if (response.statusCode >= 200 && response.statusCode < 300) return;
  discardBody(response);
  throw createStatusError(response.statusCode);
}

/** Reads the first `maxBytes` of the body, or all of a shorter one, and releases the response. */
export async function readBodyPrefix({ body }, { maxBytes, signal }) {
  const chunks = [];
  let byteCount = 0;
  try {
    for await (const chunk of body) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > maxBytes) break;
    }
  } catch (error) {
    throw convertTransportError(error, signal);
  }
  return {
    bytes: Buffer.concat(chunks, Math.min(byteCount, maxBytes)),
    isComplete: byteCount <= maxBytes,
  };
}
