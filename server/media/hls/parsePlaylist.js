import hlsParser from 'hls-parser';
import { createSourceError } from '../../network/sourceErrors.js';

export const MAX_SEGMENT_COUNT = 50_000;
const MAX_MEDIA_PLAYLIST_LINES = 6 * MAX_SEGMENT_COUNT;
// The parser's time is cubic in the line count of a master playlist.
const MAX_MASTER_PLAYLIST_LINES = 600;

const USED_TAGS = [
  'EXTM3U',
  'EXTINF:',
  'EXT-X-(?:BYTERANGE|KEY|MAP|MEDIA|MEDIA-SEQUENCE|PLAYLIST-TYPE|SESSION-KEY|STREAM-INF):',
  'EXT-X-(?:DISCONTINUITY|ENDLIST)(?!-)',
];
const URI_OR_USED_TAG = new RegExp(
  `^[^\\S\\r\\n]*((?:[^#\\s]|#(?:${USED_TAGS.join('|')})).*)`,
  'gm',
);
const TEXT_RENDITION = /^#EXT-X-MEDIA:.*TYPE=(SUBTITLES|CLOSED-CAPTIONS)/;

// Otherwise the parser prints each deviation from RFC 8216, which most real playlists have.
hlsParser.setOptions({ silent: true });

export function isPlaylistText(text) {
  return /^\s*#EXTM3U/.test(text);
}

function selectUsedLines(text) {
  const isMaster = text.includes('#EXT-X-STREAM-INF');
  const maxLineCount = isMaster ? MAX_MASTER_PLAYLIST_LINES : MAX_MEDIA_PLAYLIST_LINES;
  const lines = [];
  for (const [, line] of text.matchAll(URI_OR_USED_TAG)) {
    if (!TEXT_RENDITION.test(line)) lines.push(line);
    if (lines.length > maxLineCount) {
      throw createSourceError('too_large', `The playlist exceeds ${maxLineCount} lines.`);
    }
  }
  return lines;
}

/** Only whole-segment AES-128 with a plain key file is ordinary delivery. */
function isDrmKeyTag(line) {
  if (!/^#EXT-X-(SESSION-)?KEY:/.test(line) || /METHOD="?NONE/.test(line)) return false;
  const keyFormat = line.match(/KEYFORMAT="?([^",]*)/)?.[1] ?? 'identity';
  const scheme = line.match(/URI="([a-z][\w+.-]*):/i)?.[1] ?? 'https';
  const isPlainKey = keyFormat === 'identity' && /^(https?|data)$/i.test(scheme);
  return !(isPlainKey && /METHOD="?AES-128\b/.test(line));
}

/** Parses a master or media playlist and refuses DRM. `source` holds the lines that were parsed. */
export function parsePlaylist(text) {
  if (!isPlaylistText(text)) throw createSourceError('damaged', 'The playlist lacks #EXTM3U.');
  const lines = selectUsedLines(text);
  // Checked on the lines, because the parser keeps only the last key tag of a segment.
  if (lines.some(isDrmKeyTag)) throw createSourceError('drm', 'The playlist names a DRM key.');
  try {
    return hlsParser.parse(lines.filter((line) => !line.startsWith('#EXT-X-SESSION')).join('\n'));
  } catch {
    // The parser's messages can quote a URI, so the cause is dropped.
    throw createSourceError('damaged', 'The playlist has a malformed tag.');
  }
}

export function resolvePlaylistUri(uri, playlistUrl) {
  const url = typeof uri === 'string' ? URL.parse(uri, playlistUrl) : null;
  if (!url) throw createSourceError('damaged', 'The playlist has a missing or malformed URI.');
  return url.href;
}
