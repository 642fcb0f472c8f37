import {
  canCopyAudio,
  canCopyVideo,
  getConvertedAudioBitrate,
  getConvertedFrameRate,
  getConvertedFrameSize,
  getConvertedVideoBitrate,
} from '../../finish/compatibility.js';
import { getHeight } from '../format.js';

/** What the MP4 index adds to a track: its boxes, and the table entries of each sample. */
export const INDEX_BYTES = { perTrack: 700, perVideoFrame: 16, perAudioFrame: 10 };
export const AAC_FRAMES_PER_SEC = 45;
const TYPICAL_AUDIO_BITRATE = 128_000;

/** Divides a format's bytes between its tracks. Both are 0 when its size is unknown. */
function splitMediaBytes({ video, audio, mediaBytes, bitrate }, durationSec) {
  const totalBytes = mediaBytes ?? (bitrate * durationSec) / 8;
  if (!video) return { videoBytes: 0, audioBytes: totalBytes };
  if (!audio) return { videoBytes: totalBytes, audioBytes: 0 };
  const audioBytes = audio.bitrate
    ? Math.min((audio.bitrate * durationSec) / 8, totalBytes * 0.99)
    : Math.min((TYPICAL_AUDIO_BITRATE * durationSec) / 8, totalBytes / 2);
  return { videoBytes: totalBytes - audioBytes, audioBytes };
}

function estimateEncodedBytes({ bitrate, indexBytesPerSec, durationSec }) {
  if (durationSec === 0) return 0;
  return (bitrate / 8 + indexBytesPerSec) * durationSec + INDEX_BYTES.perTrack;
}

function estimateVideo(format, durationSec) {
  const { video } = format;
  const { videoBytes } = splitMediaBytes(format, durationSec);
  // A track that could not be inspected is most likely H.264.
  if (video.codec === null || canCopyVideo(video)) {
    return { height: getHeight(format), bytes: videoBytes, needsConversion: false, bitrate: null };
  }
  if (!video.displayWidth || !video.displayHeight) {
    return { height: getHeight(format), bytes: 0, needsConversion: true, bitrate: null };
  }
  const sourceBitrate = durationSec > 0 ? (videoBytes * 8) / durationSec : null;
  const bitrate = getConvertedVideoBitrate({ ...video, bitrate: sourceBitrate });
  const indexBytesPerSec = getConvertedFrameRate(video) * INDEX_BYTES.perVideoFrame;
  const { width, height } = getConvertedFrameSize(video);
  return {
    height: Math.min(width, height),
    bytes: estimateEncodedBytes({ bitrate, indexBytesPerSec, durationSec }),
    needsConversion: true,
    bitrate,
  };
}

function estimateAudioBytes(format, durationSec) {
  const { audio } = format;
  const { audioBytes } = splitMediaBytes(format, durationSec);
  if (audioBytes > 0 && (audio.codec === null || canCopyAudio(audio))) return audioBytes;
  const indexBytesPerSec = AAC_FRAMES_PER_SEC * INDEX_BYTES.perAudioFrame;
  const bitrate = getConvertedAudioBitrate(audio);
  return estimateEncodedBytes({ bitrate, indexBytesPerSec, durationSec });
}

/** Predicts the file that a pair of formats produces. Unknown numbers are 0. */
export function estimateOutput({ videoFormat, audioFormat }) {
  const durationSec = videoFormat.durationSec ?? audioFormat?.durationSec ?? 0;
  const video = estimateVideo(videoFormat, durationSec);
  const audioBytes = audioFormat ? estimateAudioBytes(audioFormat, durationSec) : 0;
  return {
    durationSec,
    height: video.height,
    sizeBytes: video.bytes > 0 ? Math.round(video.bytes + audioBytes) : 0,
    needsConversion: video.needsConversion,
    videoBitrate: video.bitrate,
  };
}
