import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { assertSuccessStatus, readBodyPrefix } from './responseBody.js';
import { createSourceError } from './sourceErrors.js';

const MAX_MANIFEST_BYTES = 32 * 1024 ** 2;

function createTooLargeError() {
  return createSourceError('too_large', `The manifest exceeds ${MAX_MANIFEST_BYTES} bytes.`);
}

/** Object stores send a manifest that was uploaded compressed whatever Accept-Encoding says. */
async function decompress(bytes) {
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: MAX_MANIFEST_BYTES });
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') throw createTooLargeError();
    throw createSourceError('damaged', 'The manifest is not valid gzip data.', { cause: error });
  }
}

/** Fetches an HLS or DASH manifest. Returns its text with the final URL and the cookies. */
export async function fetchManifestText({ network, stream: { url, headers, cookies }, signal }) {
  const response = await network.request({ url, headers, cookies, signal });
  assertSuccessStatus(response);
  const body = await readBodyPrefix(response, { maxBytes: MAX_MANIFEST_BYTES, signal });
  if (!body.isComplete) throw createTooLargeError();
  const isCompressed = response.headers['content-encoding'] === 'gzip';
  const bytes = isCompressed ? await decompress(body.bytes) : body.bytes;
  return { text: bytes.toString(), url: response.url, cookies: response.cookies };
}
