import { assertSuccessStatus, discardBody, readBodyPrefix } from '../../network/responseBody.js';
import { createSourceError } from '../../network/sourceErrors.js';
import { buildRangeHeader, parseContentRange } from '../fetch/byteRanges.js';

const MAX_SKIPPED_BYTES = 1024 ** 2;

/** Requests a byte range. `totalBytes` is the length of the whole resource, or null. */
export async function requestRange({ network, stream, offset, length, signal }) {
  const headers = { ...stream.headers, ...buildRangeHeader({ offset, length }) };
  const response = await network.request({ ...stream, headers, signal });
  assertSuccessStatus(response);
  const supportsRanges = response.statusCode === 206;
  const statedBytes = supportsRanges
    ? parseContentRange(response)?.totalBytes
    : response.headers['content-length'];
  return {
    response,
    supportsRanges,
    totalBytes: /^\d+$/.test(statedBytes) ? Number(statedBytes) : null,
  };
}

/** Like `requestRange`, and reads the range into `bytes`, also from a site that ignores Range. */
export async function fetchRange({ network, stream, offset, length, signal }) {
  const range = await requestRange({ network, stream, offset, length, signal });
  const skippedBytes = range.supportsRanges ? 0 : offset;
  if (skippedBytes > MAX_SKIPPED_BYTES) {
    discardBody(range.response);
    throw createSourceError('source_unreachable', 'The source ignored the Range header.');
  }
  const body = await readBodyPrefix(range.response, { maxBytes: skippedBytes + length, signal });
  const isWhole = range.supportsRanges
    ? offset === 0 && body.bytes.length < length
    : body.isComplete;
  return {
    ...range,
    bytes: body.bytes.subarray(skippedBytes),
    totalBytes: range.totalBytes ?? (isWhole ? body.bytes.length : null),
  };
}
