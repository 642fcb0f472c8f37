import { pMapIterable } from 'p-map';
import { MAX_CONNECTIONS, PIECE_WINDOW } from './createConnectionQueue.js';
import { createPieceProgress } from './createPieceProgress.js';
import { createSegmentFetcher } from './createSegmentFetcher.js';
import { GrowingFile } from './GrowingFile.js';
import { listSegments } from './listSegments.js';
import { assertSegmentFollows } from './segmentOrder.js';

const MIN_SPLIT_SEGMENT_BYTES = 1024 ** 2;

/** One listener for the init segment, if any, and one for the first media segment. */
function createHeadListeners(segments, onHead) {
  const heads = segments.slice(0, segments[0].durationSec ? 1 : 2).map(() => null);
  return heads.map((_, index) => (head) => {
    heads[index] = head;
    if (!heads.includes(null)) onHead(Buffer.concat(heads));
  });
}

/** Downloads an HLS or DASH stream: the first period into `file`, each other into its own file. */
export async function downloadSegments({
  session,
  stream,
  file,
  usesRanges,
  expectedBytes,
  onHead,
  onProgress,
}) {
  const { segments, cookies } = await listSegments({ session, stream });
  const fetchSegment = createSegmentFetcher({ session, headers: stream.headers, cookies });
  const trackPiece = createPieceProgress(onProgress);
  const isSinglePeriod = !segments.some((segment) => segment.startsNewPeriod);
  const headListeners = isSinglePeriod ? createHeadListeners(segments, onHead) : [];
  const segmentBytes = expectedBytes / segments.length;
  // One request for each of a few large segments would leave connections idle.
  const hasFewLargeSegments =
    segments.length < MAX_CONNECTIONS && segmentBytes >= MIN_SPLIT_SEGMENT_BYTES;

  async function fetchPiece(segment, index) {
    const options = {
      getPosition: (fraction) => (index + fraction) / segments.length,
      usesRanges: usesRanges && hasFewLargeSegments,
      onHead: headListeners[index],
      expectedBytes: segmentBytes,
      onProgress: trackPiece(1 / segments.length),
    };
    return { segment, piece: await fetchSegment(segment, options) };
  }

  const periodFiles = [file];
  const videoParameterSets = new Set();
  let previousPiece = null;
  for await (const { segment, piece } of pMapIterable(segments, fetchPiece, PIECE_WINDOW)) {
    if (segment.startsNewPeriod) periodFiles.push(new GrowingFile(session.createFilePath()));
    else if (previousPiece?.container && piece.container)
      assertSegmentFollows(previousPiece, piece);
    await periodFiles.at(-1).appendPiece(piece.filePath);
    if (piece.videoParameters) videoParameterSets.add(piece.videoParameters);
    previousPiece = piece;
  }

  return {
    periodPaths: periodFiles.map(({ filePath }) => filePath),
    hasMixedVideoParameters: videoParameterSets.size > 1,
    manifestDurationSec: segments.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0),
  };
}
