import { assertSuccessStatus, discardBody, readBodyPrefix } from '../../network/responseBody.js';
import { createSourceError } from '../../network/sourceErrors.js';

const KEY_BYTES = 16;

async function readKeyBytes({ network, url, headers, cookies, signal }) {
  if (url.startsWith('data:')) return Buffer.from(url.slice(url.indexOf(',') + 1), 'base64');
  const response = await network.request({ url, headers, cookies, signal });
  if (response.statusCode === 403) {
    discardBody(response);
    throw createSourceError('drm', 'The segment key is not served openly (HTTP 403).');
  }
  assertSuccessStatus(response);
  const { bytes } = await readBodyPrefix(response, { maxBytes: KEY_BYTES + 1, signal });
  return bytes;
}

/** Returns the AES-128 key at `url`. A key that is withheld or wrapped counts as protection. */
export async function fetchSegmentKey(options) {
  const key = await readKeyBytes(options);
  if (key.length !== KEY_BYTES) {
    throw createSourceError('drm', `The segment key is not ${KEY_BYTES} bytes long.`);
  }
  return key;
}
