import { fetchManifestText } from '../../network/manifestText.js';
import { createSourceError } from '../../network/sourceErrors.js';
import { MAX_SEGMENT_COUNT, parsePlaylist, resolvePlaylistUri } from './parsePlaylist.js';

const IV_HEX_LENGTH = 32;

function convertKey(segment, playlistUrl) {
  const key = segment?.key;
  if (key?.method !== 'AES-128') return null;
  const ivHex = key.iv
    ? Buffer.from(key.iv).toString('hex')
    : segment.mediaSequenceNumber.toString(16);
  return {
    url: resolvePlaylistUri(key.uri, playlistUrl),
    iv: Buffer.from(ivHex.padStart(IV_HEX_LENGTH, '0').slice(-IV_HEX_LENGTH), 'hex'),
  };
}

function convertByteRange({ offset, length }) {
  if (![offset, length].every(Number.isSafeInteger) || length <= 0) {
    throw createSourceError('damaged', 'The playlist has a malformed byte range.');
  }
  // The parser leaves -1 where a first range has no offset.
  return { offset: Math.max(offset, 0), length };
}

function convertResource({ uri, byterange }, playlistUrl) {
  const byteRange = byterange ? convertByteRange(byterange) : null;
  return { url: resolvePlaylistUri(uri, playlistUrl), byteRange };
}

/** Maps each parsed EXT-X-MAP to its init segment, which only a key tag above it encrypts. */
function convertInitSegments({ segments, source }, playlistUrl) {
  const tagsBySegment = source.split(/^[^#\n].*$/m);
  const initSegments = new Map();
  segments.forEach((segment, index) => {
    if (!segment.map || initSegments.has(segment.map)) return;
    const isKeyBelowMap = /#EXT-X-MAP[^]*#EXT-X-KEY/.test(tagsBySegment[index]);
    const key = convertKey(isKeyBelowMap ? segments[index - 1] : segment, playlistUrl);
    initSegments.set(segment.map, { ...convertResource(segment.map, playlistUrl), key });
  });
  return initSegments;
}

/** Converts a result of `parsePlaylist` to `{durationSec, segments}` and refuses live streams. */
export function convertMediaPlaylist(playlist, playlistUrl) {
  if (playlist.isMasterPlaylist) {
    throw createSourceError('damaged', 'Expected a media playlist, received a master playlist.');
  }
  if (!playlist.endlist && playlist.playlistType !== 'VOD') {
    throw createSourceError('live', 'The playlist has no #EXT-X-ENDLIST.');
  }
  // Tags after the last URI are parsed as one more segment.
  const parsedSegments = playlist.segments.filter(({ uri }) => uri);
  if (parsedSegments.length === 0) throw createSourceError('no_video', 'The playlist is empty.');
  if (parsedSegments.length > MAX_SEGMENT_COUNT) {
    throw createSourceError('too_large', `The playlist exceeds ${MAX_SEGMENT_COUNT} segments.`);
  }

  const initSegments = convertInitSegments(
    { segments: parsedSegments, source: playlist.source },
    playlistUrl,
  );
  const segments = parsedSegments.map((segment) => ({
    ...convertResource(segment, playlistUrl),
    durationSec: segment.duration > 0 ? segment.duration : 0,
    key: convertKey(segment, playlistUrl),
    initSegment: initSegments.get(segment.map) ?? null,
    isDiscontinuity: Boolean(segment.discontinuity),
  }));
  return { durationSec: segments.reduce((sum, { durationSec }) => sum + durationSec, 0), segments };
}

/**
 * Fetches the media playlist at `stream.url`. Returns `{durationSec, segments, cookies}`, where
 * `cookies` are those to send with its segments. Segments that share an init segment share the
 * object.
 */
export async function loadMediaPlaylist({ network, stream, signal }) {
  const { text, url, cookies } = await fetchManifestText({ network, stream, signal });
  return { ...convertMediaPlaylist(parsePlaylist(text), url), cookies };
}
