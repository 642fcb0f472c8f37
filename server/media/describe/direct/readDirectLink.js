import { createFormat } from '../format.js';
import { fetchFileHead } from '../inspect/fileSample.js';
import { deriveFileTitle } from '../titles.js';
import { isMediaFile } from './detectContent.js';
import { readManifestFormats } from './readManifestFormats.js';

const FORMAT_ID = 'direct';

/** Like `fetchFileHead`, but resolves to null when the site fails or refuses the request. */
export async function fetchLinkHead({ network, stream, signal }) {
  try {
    return await fetchFileHead({ network, stream, signal });
  } catch (error) {
    if (signal.aborted || error.code === 'invalid_url' || error.reason === 'denied') throw error;
    // A site that refuses this request may still answer its yt-dlp extractor.
    return null;
  }
}

/** Returns the video if `head` begins a media file or a readable manifest, otherwise null. */
export async function readDirectVideo({ network, head, signal }) {
  const { url, cookies, requestHeaders } = head.response;
  const contentDisposition = head.response.headers['content-disposition'];
  const title = deriveFileTitle({ url, contentDisposition });
  const formats = await readManifestFormats({ network, formatId: FORMAT_ID, head, signal });
  if (formats) return { title, formats };
  if (!isMediaFile(head.bytes)) return null;
  const { range, ...headers } = requestHeaders;
  const stream = { formatId: FORMAT_ID, delivery: 'file', url, headers, cookies };
  return { title, formats: [createFormat({ stream, prefetchedHead: head })] };
}
