import { declareAudioTrack, declareVideoTrack } from './declaredTracks.js';

const MAX_TYPICAL_STEREO_BITRATE = 200_000;

/**
 * A format is one rendition that a source offers. It starts with what the source declares, and
 * inspection replaces that with what the bytes show.
 *
 * - `stream`: how to fetch it.
 * - `video`, `audio`: tracks shaped like those of `probeMedia`, or null when known to be absent.
 *   A track whose `codec` is null is undeclared and may not exist.
 * - `bitrate`: the declared total in bit/s, often a peak rate.
 * - `mediaBytes`: the size of `video` and `audio` when copied into an MP4.
 * - `languagePreference`: highest for the original language.
 * - `preference`: below 0 for formats that the extractor knows to be watermarked or damaged.
 * - `rejection`: the AppError that makes it unusable.
 * - `isInspected`, `isProbed`: whether its source was contacted, and whether ffprobe read it.
 * - `prefetchedHead`, `prefetchedPlaylist`: what reading a direct link has already fetched.
 */
export function createFormat(fields) {
  return {
    video: declareVideoTrack({}),
    audio: declareAudioTrack({}),
    bitrate: null,
    mediaBytes: null,
    durationSec: null,
    manifestUrl: null,
    language: null,
    languagePreference: -1,
    preference: 0,
    rejection: null,
    isInspected: false,
    isProbed: false,
    ...fields,
  };
}

/** The shorter side as shown. Falls back to a declared height, and is 0 when unknown. */
export function getHeight({ video }) {
  if (!video) return 0;
  return Math.min(video.displayWidth || Infinity, video.displayHeight);
}

/** Whether the declared tracks leave open what the format holds or whether it can be copied. */
export function needsProbe({ video, audio }) {
  if (video && !(video.codec && video.width && video.height)) return true;
  if (!audio) return false;
  const mayBeSurround = audio.channels === 0 && audio.bitrate > MAX_TYPICAL_STEREO_BITRATE;
  return audio.codec === null || mayBeSurround;
}
