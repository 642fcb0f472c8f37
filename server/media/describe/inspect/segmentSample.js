import { createDecipheriv } from 'node:crypto';
import { measureImagePrefix } from '../../hls/imagePrefix.js';
import { convertMediaPlaylist, loadMediaPlaylist } from '../../hls/mediaPlaylist.js';
import { MAX_SEGMENT_COUNT } from '../../hls/parsePlaylist.js';
import { fetchSegmentKey } from '../../hls/segmentKey.js';
import { createSourceError } from '../../../network/sourceErrors.js';
import { fetchRange } from '../fetchRange.js';

const MAX_INIT_SEGMENT_BYTES = 256 * 1024;

function convertFragments({ fragments, cookies }) {
  if (fragments.length > MAX_SEGMENT_COUNT + 1) {
    throw createSourceError('too_large', `The manifest exceeds ${MAX_SEGMENT_COUNT} segments.`);
  }
  // yt-dlp lists the init segment first, without a duration.
  const initSegment = fragments.length > 1 && !fragments[0].durationSec ? fragments[0] : null;
  const segments = fragments.slice(initSegment ? 1 : 0).map((entry) => ({ ...entry, initSegment }));
  const durationSec = segments.reduce((sum, segment) => sum + (segment.durationSec ?? 0), 0);
  return { segments, durationSec, cookies };
}

/** Returns `{segments, durationSec, cookies}` of a DASH or HLS stream. */
export async function loadSegmentListing({ network, stream, prefetchedPlaylist, signal }) {
  if (stream.fragments) return convertFragments(stream);
  if (!prefetchedPlaylist) return loadMediaPlaylist({ network, stream, signal });
  return { ...convertMediaPlaylist(prefetchedPlaylist, stream.url), cookies: stream.cookies };
}

function decrypt({ bytes, key, iv, isWhole }) {
  const plainBytes = createDecipheriv('aes-128-cbc', key, iv).setAutoPadding(false).update(bytes);
  // The last byte of a whole segment is the length of its PKCS#7 padding.
  return isWhole ? plainBytes.subarray(0, plainBytes.length - plainBytes.at(-1)) : plainBytes;
}

/** Fetches and decrypts up to `maxBytes` from the start of a segment. */
export async function fetchSegmentHead({ network, stream, segment, maxBytes, signal }) {
  const { offset = 0, length = maxBytes } = segment.byteRange ?? {};
  const segmentStream = { ...stream, url: segment.url };
  const [{ bytes }, key] = await Promise.all([
    fetchRange({
      network,
      stream: segmentStream,
      offset,
      length: Math.min(length, maxBytes),
      signal,
    }),
    segment.key && fetchSegmentKey({ ...stream, url: segment.key.url, network, signal }),
  ]);
  return key
    ? decrypt({ bytes, key, iv: segment.key.iv, isWhole: bytes.length < maxBytes })
    : bytes.subarray(measureImagePrefix(bytes));
}

/** The bytes of the init segment of `segment`; empty if it has none. */
export async function fetchInitSegment({ segment: { initSegment }, ...source }) {
  if (!initSegment) return Buffer.alloc(0);
  return fetchSegmentHead({ ...source, segment: initSegment, maxBytes: MAX_INIT_SEGMENT_BYTES });
}
