// An encoding is `{ videoBitrate, isLetterboxed, convertsAudio }`; a null `videoBitrate` means copy.
import {
  canCopyAudio,
  canCopyVideo,
  getConvertedAudioBitrate,
  getConvertedVideoBitrate,
  limitVideoBitrate,
} from './compatibility.js';

// The verification checks that a copied track can fail and a converted one pass.
const VIDEO_CHECKS = ['videoTrack', 'videoFormat', 'shape', 'constantFrameSize'];
const AUDIO_CHECKS = ['audioFormat', 'audioContinuity'];

const MAX_SIZE_ERROR = 0.08;
// A wrong estimate must not ruin the quality.
const MIN_BITRATE_FRACTION = 0.5;
// A picture that needs more than this is too still to use the bits.
const MAX_BITRATE_FACTOR = 8;
// Over longer videos x264 reaches its average bit rate in one pass.
const MAX_CORRECTED_DURATION_SEC = 60;

/** An unforeseen conversion gets the bit rate that results in the size shown for a copy. */
function chooseVideoBitrate({ source, describedVideoBitrate, shownSizeBytes, durationSec }) {
  if (describedVideoBitrate) return limitVideoBitrate(describedVideoBitrate);
  if (!shownSizeBytes || !durationSec) return getConvertedVideoBitrate(source.video);
  const totalBitrate = (shownSizeBytes * 8) / durationSec;
  const audioBitrate = source.audio ? getConvertedAudioBitrate(source.audio) : 0;
  return limitVideoBitrate(Math.max(totalBitrate - audioBitrate, totalBitrate / 4));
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
export function chooseSizeCorrection({ encoding, output, sizeBytes, ...options }) {
  const { shownSizeBytes } = options;
  if (!encoding.videoBitrate || !shownSizeBytes) return null;
  if (output.durationSec > MAX_CORRECTED_DURATION_SEC) return null;
  if (Math.abs(sizeBytes / shownSizeBytes - 1) <= MAX_SIZE_ERROR) return null;
  const videoBytes = (output.video.bitrate * output.video.durationSec) / 8;
  const factor = (videoBytes + shownSizeBytes - sizeBytes) / videoBytes;
  const neededBitrate = output.video.bitrate * factor;
  const keepsQuality = neededBitrate >= chooseVideoBitrate(options) * MIN_BITRATE_FRACTION;
  if (!keepsQuality || factor > MAX_BITRATE_FACTOR) return null;
  return { ...encoding, videoBitrate: limitVideoBitrate(encoding.videoBitrate * factor) };
}
