import pMap from 'p-map';
import { discardBody } from '../../../network/responseBody.js';
import { requestRange } from '../fetchRange.js';
import { listEvenPositions } from './evenPositions.js';

// Audio has a nearly constant bit rate.
const MAX_MEASURED_SEGMENTS = { video: 64, audio: 8 };
const CONNECTION_COUNT = 32;
// A segment without a stated length has to be downloaded to be measured.
const MAX_DOWNLOADED_SEGMENTS = 16;
const MIN_MEASURED_SEGMENTS = 8;
const MAX_RETRIED_SEGMENTS = 16;

function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

function selectEvenly(segments, count) {
  if (segments.length <= count) return segments;
  return listEvenPositions(count).map(
    (position) => segments[Math.floor(position * segments.length)],
  );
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
  const sizes = new Map();
  const recordSize = (segment) =>
    measureSegment({ ...source, segment, mayDownload: downloadable.has(segment) })
      .then((sizeBytes) => sizes.set(segment, sizeBytes))
      // A segment that fails here is retried, and reported, when the video is fetched.
      .catch(() => {});
  await pMap(selection, recordSize, { concurrency: CONNECTION_COUNT });
  // A site that allows few connections has refused most of those requests.
  const failedSegments = selection.filter((segment) => !sizes.has(segment));
  await pMap(selectEvenly(failedSegments, MAX_RETRIED_SEGMENTS), recordSize, { concurrency: 1 });

  const measuredSegments = selection.filter((segment) => sizes.get(segment));
  if (measuredSegments.length < Math.min(MIN_MEASURED_SEGMENTS, selection.length / 2)) return null;
  const getWeight = (segment) => segment.durationSec || 1;
  const measuredBytes = sum([...sizes.values()]);
  return (measuredBytes * sum(segments.map(getWeight))) / sum(measuredSegments.map(getWeight));
}
