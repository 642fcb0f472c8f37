import { fetchManifestText } from '../../../network/manifestText.js';
import { parsePlaylist } from '../../hls/parsePlaylist.js';
import { isHlsPlaylist, isMpd } from './detectContent.js';
import { listSingleFileMpdFormats } from './mpdFormats.js';
import { listPlaylistFormats } from './playlistFormats.js';

/**
 * Lists the formats of the manifest that begins with `head`, a result of `fetchFileHead`. Resolves
 * to null if it is no manifest, or one that needs yt-dlp.
 */
export async function readManifestFormats({ network, formatId, head, signal }) {
  const isHls = isHlsPlaylist(head.bytes);
  if (!isHls && !isMpd(head.bytes)) return null;

  const { url, requestHeaders, cookies } = head.response;
  const { range, ...headers } = requestHeaders;
  const stream = { formatId, url, headers, cookies };
  const isWhole = head.bytes.length === head.totalBytes;
  const text = isWhole
    ? head.bytes.toString()
    : (await fetchManifestText({ network, stream, signal })).text;
  return isHls
    ? listPlaylistFormats(parsePlaylist(text), stream)
    : listSingleFileMpdFormats(text, stream);
}
