import { isDeepStrictEqual } from 'node:util';
import { loadMediaPlaylist } from '../hls/mediaPlaylist.js';

function isSameResource(a, b) {
  return a?.url === b?.url && isDeepStrictEqual(a?.byteRange, b?.byteRange);
}

/** Inserts each period's init segment, and marks the entries that start a further period. */
function markPeriods(segments) {
  return segments.flatMap((segment, index) => {
    const { initSegment, isDiscontinuity } = segment;
    const previous = segments[index - 1];
    if (previous && !isDiscontinuity && isSameResource(initSegment, previous.initSegment)) {
      return [segment];
    }
    const [first, ...others] = initSegment ? [initSegment, segment] : [segment];
    return [{ ...first, startsNewPeriod: index > 0 }, ...others];
  });
}

/** Resolves to everything that an HLS or DASH stream downloads, in order, and the cookies to send. */
export async function listSegments({ session, stream }) {
  if (stream.delivery === 'fragments') {
    return { segments: stream.fragments, cookies: stream.cookies };
  }
  const { network, signal } = session;
  const playlist = await session.retryRequest(() => loadMediaPlaylist({ network, stream, signal }));
  return { segments: markPeriods(playlist.segments), cookies: playlist.cookies };
}
