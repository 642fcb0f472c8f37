import { MAX_VIDEO_DURATION_SEC } from '@stowreel/contract';
import { findFirstPacket, isBroadcastStream } from './sourceTimeline.js';

const HEADER_TOLERANCE = { seconds: 0.5, fraction: 0.005 };
// Manifests round each segment's duration, and extractors round the total.
const LISTED_TOLERANCE = { seconds: 1, fraction: 0.05 };

/** Muxers of fragmented MP4 write the largest integer for "unknown", which reads as days. */
function discardImplausible(durationSec) {
  return durationSec > 0 && durationSec <= MAX_VIDEO_DURATION_SEC ? durationSec : null;
}

/** What the file's header declares for `track`. Broadcast streams have no such header. */
function getTrackDurationSec(track, input) {
  if (!track || isBroadcastStream(input)) return null;
  // The declared duration can include the frames that an edit list trims from the start.
  const trimmedSec = track.startSec - (findFirstPacket(track, input)?.timeSec ?? track.startSec);
  return discardImplausible(track.durationSec - Math.max(trimmedSec, 0));
}

/** What the header declares for the whole file, where it says nothing about `track`. */
function getFileDurationSec(track, input) {
  if (!track || track.durationSec || isBroadcastStream(input)) return null;
  return discardImplausible(input.probe.durationSec - Math.max(input.probe.startSec, 0));
}

function getHeaderDurationSec({ video, videoInput }) {
  return getTrackDurationSec(video, videoInput) ?? getFileDurationSec(video, videoInput);
}

/** The best estimate of the duration of a complete source, or null. */
export function estimateDurationSec({ source, manifestDurationSec, describedDurationSec }) {
  const probedSec = discardImplausible(source.video.durationSec);
  return manifestDurationSec || getHeaderDurationSec(source) || describedDurationSec || probedSec;
}

/** Whether the probed `output` is shorter than any duration that the source is known to have. */
export function isShorterThanSource({ output, structure, source, ...listedDurations }) {
  const { manifestDurationSec, describedDurationSec } = listedDurations;
  const { video, videoInput, audio, audioInput } = source;
  // A page's own figure can belong to another cut of the video, so it counts only as a last resort.
  const isLengthDeclared =
    manifestDurationSec || (getHeaderDurationSec(source) && !videoInput.probe.isFragmented);
  const comparisons = [
    [structure.videoEndSec, getTrackDurationSec(video, videoInput), HEADER_TOLERANCE],
    [output.audio?.durationSec, getTrackDurationSec(audio, audioInput), HEADER_TOLERANCE],
    [output.durationSec, getFileDurationSec(video, videoInput), HEADER_TOLERANCE],
    [output.durationSec, getFileDurationSec(audio, audioInput), HEADER_TOLERANCE],
    [output.durationSec, manifestDurationSec, LISTED_TOLERANCE],
    [output.durationSec, isLengthDeclared ? null : describedDurationSec, LISTED_TOLERANCE],
  ];
  return comparisons.some(
    ([actualSec, expectedSec, { seconds, fraction }]) =>
      expectedSec && actualSec < expectedSec - Math.max(seconds, expectedSec * fraction),
  );
}
