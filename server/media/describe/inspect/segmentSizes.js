import pMap from 'p-map';
import { discardBody } from '../../../network/responseBody.js';
import { requestRange } from '../fetchRange.js';

// Audio has a nearly constant bit rate.
const MAX_MEASURED_SEGMENTS = { video: 64, audio: 8 };
const CONNECTION_COUNT = 32;
// A segment without a stated length has to be downloaded to be measured.
const MAX_DOWNLOADED_SEGMENTS = 16;
const MIN_MEASURED_SEGMENTS = 8;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

/**
 * Takes one segment from each of `count` equal intervals. The position within the interval varies,
 * so that a bit rate that rises and falls periodically does not bias the result.
 */
function selectEvenly(segments, count) {
  if (segments.length <= count) return segments;
  return Array.from({ length: count }, (_, index) => {
    const position = (index + ((index * GOLDEN_RATIO) % 1)) / count;
    return segments[Math.floor(position * segments.length)];
  });
}

async function measureSegment({ network, stream, segment, mayDownload, signal }) {
  if (segment.byteRange) return segment.byteRange.length;
  const { response, supportsRanges, totalBytes } = await requestRange({
    network,
    stream: { ...stream, url: segment.url },
    offset: 0,
    length: 1,
    signal,
  });
  if (totalBytes !== null || supportsRanges || !mayDownload) {
    await discardBody(response);
    return totalBytes;
  }
  let byteCount = 0;
  for await (const chunk of response.body) byteCount += chunk.length;
  return byteCount;
}

/** Estimates the total size of `segments`. Returns null if too few of them could be measured. */
export async function estimateSegmentBytes({ segments, trackType, ...source }) {
  const isListed = segments.every(({ byteRange }) => byteRange);
  const selection = isListed ? segments : selectEvenly(segments, MAX_MEASURED_SEGMENTS[trackType]);
  const downloadable = new Set(selectEvenly(selection, MAX_DOWNLOADED_SEGMENTS));
  const sizes = await pMap(
    selection,
    // A segment that fails here is retried, and reported, when the video is fetched.
    (segment) =>
      measureSegment({ ...source, segment, mayDownload: downloadable.has(segment) }).catch(
        () => null,
      ),
    { concurrency: CONNECTION_COUNT },
  );

  const measuredSegments = selection.filter((_, index) => sizes[index]);
  if (measuredSegments.length < Math.min(MIN_MEASURED_SEGMENTS, selection.length / 2)) return null;
  const getWeight = (segment) => segment.durationSec || 1;
  return (sum(sizes) * sum(segments.map(getWeight))) / sum(measuredSegments.map(getWeight));
}
