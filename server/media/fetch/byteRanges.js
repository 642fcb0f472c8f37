import { createSourceError } from '../../network/sourceErrors.js';

export function buildRangeHeader(byteRange) {
  if (!byteRange) return {};
  return { range: `bytes=${byteRange.offset}-${byteRange.offset + byteRange.length - 1}` };
}

/** The range in a 206 response, or null for any other response. `totalBytes` can be null. */
export function parseContentRange({ statusCode, headers }) {
  const match = /^bytes[ =](\d+)-(\d+)\/(\d+|\*)$/.exec(headers['content-range']);
  if (statusCode !== 206 || !match) return null;
  const [first, last, total] = match.slice(1).map(Number);
  return { offset: first, length: last - first + 1, totalBytes: total || null };
}

/** Throws unless `response` is a 206 with exactly `byteRange`. */
export function assertContentRange(response, { offset, length }) {
  const contentRange = parseContentRange(response);
  if (contentRange?.offset !== offset || contentRange.length !== length) {
    throw createSourceError('damaged', `The response is not the ${length} bytes at ${offset}.`);
  }
}

/** A pipeline stage that passes on only `byteRange`, and throws if its input ends too early. */
export function createRangeFilter({ offset, length }) {
  return async function* filterRange(chunks) {
    const end = offset + length;
    let position = 0;
    for await (const chunk of chunks) {
      if (position + chunk.length > offset) {
        yield chunk.subarray(Math.max(offset - position, 0), end - position);
      }
      position += chunk.length;
      if (position > end) return;
    }
    if (position < end) {
      throw createSourceError('damaged', `The response ended at byte ${position} of ${end}.`);
    }
  };
}
