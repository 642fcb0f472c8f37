// An encoding is `{ videoBitrate, isLetterboxed, convertsAudio }`; a null `videoBitrate` means copy.
import {
  canCopyAudio,
  canCopyVideo,
  getConvertedAudioBitrate,
  getConvertedVideoBitrate,
} from './compatibility.js';

// The verification checks that a copied track can fail and a converted one pass.
const VIDEO_CHECKS = ['videoTrack', 'videoFormat', 'shape', 'constantFrameSize'];
const AUDIO_CHECKS = ['audioFormat', 'audioContinuity'];

const MAX_SIZE_ERROR = 0.08;
// A wrong estimate must not ruin the quality, and a still picture cannot use more bits.
const BITRATE_CORRECTION = { min: 0.5, max: 8 };
// Over longer videos x264 reaches its average bit rate in one pass.
const MAX_CORRECTED_DURATION_SEC = 60;

/** An unforeseen conversion gets the bit rate that results in the size shown for a copy. */
function chooseVideoBitrate({ source, describedVideoBitrate, shownSizeBytes, durationSec }) {
  if (describedVideoBitrate) return Math.round(describedVideoBitrate);
  if (!shownSizeBytes || !durationSec) return getConvertedVideoBitrate(source.video);
  const totalBitrate = (shownSizeBytes * 8) / durationSec;
  const audioBitrate = source.audio ? getConvertedAudioBitrate(source.audio) : 0;
  return Math.round(Math.max(totalBitrate - audioBitrate, totalBitrate / 4));
}

export function chooseEncoding(options) {
  const { video, audio, hasMixedVideoParameters } = options.source;
  const convertsVideo = hasMixedVideoParameters || !canCopyVideo(video);
  return {
    videoBitrate: convertsVideo ? chooseVideoBitrate(options) : null,
    isLetterboxed: Boolean(hasMixedVideoParameters),
    convertsAudio: audio !== null && !canCopyAudio(audio),
  };
}

/** The encoding that converts the copied tracks behind `failedChecks`, or null if there are none. */
export function chooseRepairEncoding({ encoding, failedChecks, ...options }) {
  const hasFailed = (checks) => checks.some((name) => failedChecks.includes(name));
  if (!encoding.videoBitrate && hasFailed(VIDEO_CHECKS)) {
    return { ...encoding, videoBitrate: chooseVideoBitrate(options), isLetterboxed: true };
  }
  if (!encoding.convertsAudio && hasFailed(AUDIO_CHECKS)) {
    return { ...encoding, convertsAudio: true };
  }
  return null;
}

/** The encoding that brings a short conversion closer to the size shown, or null if none is due. */
export function chooseSizeCorrection({ encoding, output, sizeBytes, shownSizeBytes }) {
  if (!encoding.videoBitrate || !shownSizeBytes) return null;
  if (output.durationSec > MAX_CORRECTED_DURATION_SEC) return null;
  if (Math.abs(sizeBytes / shownSizeBytes - 1) <= MAX_SIZE_ERROR) return null;
  const videoBytes = (output.video.bitrate * output.video.durationSec) / 8;
  const factor = (videoBytes + shownSizeBytes - sizeBytes) / videoBytes;
  const isAttainable = factor >= BITRATE_CORRECTION.min && factor <= BITRATE_CORRECTION.max;
  if (!isAttainable) return null;
  return { ...encoding, videoBitrate: Math.round(encoding.videoBitrate * factor) };
}
