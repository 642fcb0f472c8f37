import { createFormat } from '../format.js';
import { fetchFileHead } from '../inspect/fileSample.js';
import { deriveFileTitle } from '../titles.js';
import { isHlsPlaylist, isMediaFile } from './detectContent.js';
import { readPlaylistFormats } from './playlistFormats.js';

async function fetchLinkHead({ network, stream, signal }) {
  try {
    return await fetchFileHead({ network, stream, signal });
  } catch (error) {
    if (signal.aborted || error.code === 'invalid_url' || error.reason === 'denied') throw error;
    // A site that refuses this request may still answer its yt-dlp extractor.
    return null;
  }
}

/** Returns the video of a link that is itself a media file or an HLS playlist, otherwise null. */
export async function readDirectLink({ network, url, signal }) {
  const stream = { formatId: 'direct', delivery: 'file', url, headers: {}, cookies: [] };
  const head = await fetchLinkHead({ network, stream, signal });
  if (!head) return null;

  const { url: finalUrl, cookies, headers } = head.response;
  const contentDisposition = headers['content-disposition'];
  const title = deriveFileTitle({ url: finalUrl, contentDisposition });
  if (isHlsPlaylist(head.bytes)) {
    return { title, formats: await readPlaylistFormats({ network, stream, head, signal }) };
  }
  if (!isMediaFile(head.bytes)) return null;
  const fileStream = { ...stream, url: finalUrl, cookies };
  return { title, formats: [createFormat({ stream: fileStream, prefetchedHead: head })] };
}
