import { assertSuccessStatus, readBodyPrefix } from './responseBody.js';
import { createSourceError } from './sourceErrors.js';

const MAX_MANIFEST_BYTES = 32 * 1024 ** 2;

/** Fetches an HLS or DASH manifest. Returns its text with the final URL and the cookies. */
export async function fetchManifestText({ network, stream: { url, headers, cookies }, signal }) {
  const response = await network.request({ url, headers, cookies, signal });
  assertSuccessStatus(response);
  const body = await readBodyPrefix(response, { maxBytes: MAX_MANIFEST_BYTES, signal });
  if (!body.isComplete) {
    throw createSourceError('too_large', `The manifest exceeds ${MAX_MANIFEST_BYTES} bytes.`);
  }
  return { text: body.bytes.toString(), url: response.url, cookies: response.cookies };
}
