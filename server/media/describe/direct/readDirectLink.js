import { createFormat } from '../format.js';
import { fetchFileHead } from '../inspect/fileSample.js';
import { deriveFileTitle } from '../titles.js';
import { isMediaFile } from './detectContent.js';
import { readManifestFormats } from './readManifestFormats.js';

async function fetchLinkHead({ network, stream, signal }) {
  try {
    return await fetchFileHead({ network, stream, signal });
  } catch (error) {
    if (signal.aborted || error.code === 'invalid_url' || error.reason === 'denied') throw error;
    // A site that refuses this request may still answer its yt-dlp extractor.
    return null;
  }
}

/** Returns the video of a link that is itself a media file or a readable manifest, otherwise null. */
export async function readDirectLink({ network, url, signal }) {
  const stream = { formatId: 'direct', delivery: 'file', url, headers: {}, cookies: [] };
  const head = await fetchLinkHead({ network, stream, signal });
  if (!head) return null;

  const { url: finalUrl, cookies, headers } = head.response;
  const contentDisposition = headers['content-disposition'];
  const title = deriveFileTitle({ url: finalUrl, contentDisposition });
  const formats = await readManifestFormats({ network, formatId: stream.formatId, head, signal });
  if (formats) return { title, formats };
  if (!isMediaFile(head.bytes)) return null;
  const fileStream = { ...stream, url: finalUrl, cookies };
  return { title, formats: [createFormat({ stream: fileStream, prefetchedHead: head })] };
}
