import { stat } from 'node:fs/promises';
import { probeMedia } from '../tools/probeMedia.js';
import { canCopyAudio, canCopyVideo } from './compatibility.js';
import { canDecodeKeyframes, decodeFrames, FIRST_FRAMES, LAST_FRAMES } from './decodeFrames.js';
import { inspectMp4Structure } from './inspectMp4Structure.js';
import { isShorterThanSource } from './sourceDuration.js';
import { findFirstPacket, getOutputStartTimes } from './sourceTimeline.js';

const MAX_SYNC_ERROR_SEC = 0.05;
const MAX_AUDIO_DRIFT_SEC = 0.03;
const MP4_DATE_RESOLUTION_MS = 1000;

function hasSourceShape({ output: { video }, source }) {
  const { displayWidth, displayHeight } = source.video;
  const relativeAspect = video.displayWidth / video.displayHeight / (displayWidth / displayHeight);
  // Making a side even removes up to one pixel, and scaling rounds by half of one.
  return Math.abs(relativeAspect - 1) <= 2 / Math.min(video.width, video.height);
}

function hasSourceAudioDelay({ output, source }) {
  if (!output.audio) return true;
  const { videoStartSec, audioStartSec } = getOutputStartTimes(source);
  const errorSec = output.audio.startSec - output.video.startSec - (audioStartSec - videoStartSec);
  // Frames before the first keyframe are dropped, so such a picture rightly starts later.
  const firstPacket = findFirstPacket(source.video, source.videoInput);
  return (firstPacket?.isKeyframe ? Math.abs(errorSec) : errorSec) <= MAX_SYNC_ERROR_SEC;
}

/** Phones play AAC frames back to back, so timestamp gaps and overlaps put the sound out of sync. */
function hasContinuousAudio({ output: { audio }, structure }) {
  if (!audio) return true;
  const samplesPerFrame = audio.profile === 'LC' ? 1024 : 2048;
  const frameSec = samplesPerFrame / audio.sampleRate;
  const runs = structure.audioFrameDurations;
  // The duration of the final frame affects nothing after it.
  const timedRuns = runs.at(-1)?.frameCount === 1 ? runs.slice(0, -1) : runs;
  let driftSec = 0;
  return timedRuns.every(({ frameCount, ticks }) => {
    driftSec += frameCount * (ticks * audio.tickSec - frameSec);
    return Math.abs(driftSec) <= MAX_AUDIO_DRIFT_SEC;
  });
}

const CHECKS = {
  layout: ({ structure }) => structure.boxTypes.join() === 'ftyp,moov,mdat',
  fileSize: ({ structure, sizeBytes }) => structure.declaredSizeBytes === sizeBytes,
  trackCount: ({ structure, source }) => structure.trackCount === (source.audio ? 2 : 1),
  videoFormat: ({ output }) => canCopyVideo(output.video),
  shape: hasSourceShape,
  audioFormat: ({ output }) => !output.audio || canCopyAudio(output.audio),
  audioDelay: hasSourceAudioDelay,
  audioContinuity: hasContinuousAudio,
  duration: (facts) => !isShorterThanSource(facts),
  decoding: ({ frameSizes }) => !frameSizes.includes(null),
  segments: ({ areSegmentsMatching }) => areSegmentsMatching,
  constantFrameSize: ({ frameSizes }) => new Set(frameSizes.filter(Boolean)).size <= 1,
  title: ({ output, tags }) => (output.title ?? '') === tags.title,
  date: ({ output, tags }) => Math.abs(tags.createdAt - output.createdAt) < MP4_DATE_RESOLUTION_MS,
  location: ({ structure }) => !structure.hasLocation,
};

async function inspectFile({ filePath, fileWritten, signal }) {
  const listedDurations = await fileWritten;
  const [{ size: sizeBytes }, output, structure] = await Promise.all([
    stat(filePath),
    probeMedia({ filePath, signal }),
    inspectMp4Structure({ filePath, signal }),
  ]);
  return { ...listedDurations, sizeBytes, output, structure };
}

/** An fMP4 segment has no H.264 parameters, so only decoding reveals one of another rendition. */
function hasMatchingSegments(source, signal) {
  const isFragmentedH264 = source.videoInput.probe.isFragmented && source.video.codec === 'h264';
  return !isFragmentedH264 || canDecodeKeyframes(source, signal);
}

/**
 * Checks that the file is gallery-safe and matches its `source` and `tags`. `fileWritten` resolves
 * when the file is complete, to any `manifestDurationSec` and `describedDurationSec`.
 * Resolves to the names of the `failedChecks`, the file's `sizeBytes` and its probe, `output`.
 */
export async function verifyMp4({ source, tags, isSegmented, ...options }) {
  const tasks = [
    inspectFile(options),
    !isSegmented || hasMatchingSegments(source, options.signal),
    decodeFrames(FIRST_FRAMES, options),
    decodeFrames(LAST_FRAMES, options),
  ];
  // A failure of one task must not return while another's process is running.
  await Promise.allSettled(tasks);
  const [fileFacts, areSegmentsMatching, ...frameSizes] = await Promise.all(tasks);

  const { sizeBytes, output } = fileFacts;
  if (!output?.video) return { failedChecks: ['videoTrack'], sizeBytes, output };
  const facts = { ...fileFacts, source, tags, areSegmentsMatching, frameSizes };
  const failedChecks = Object.keys(CHECKS).filter((name) => !CHECKS[name](facts));
  return { failedChecks, sizeBytes, output };
}
