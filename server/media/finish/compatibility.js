// What phones play as it is, and what a conversion produces. `video` and `audio` are tracks from
// `probeMedia`.

const H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const MAX_H264_LEVEL = 52;
const MAX_LONG_SIDE = 4096;
const MAX_SHORT_SIDE = 2160;
// Scalers leave ratios such as 1280:1281, which look square even where a player ignores them.
const SQUARE_PIXEL_TOLERANCE = 0.01;

const AAC_PROFILES = ['LC', 'HE-AAC', 'HE-AACv2'];
const MAX_SAMPLE_RATE = 48_000;
const AUDIO_BITRATE_PER_CHANNEL = 64_000;

// The bit rate that x264's `veryfast` preset needs for like quality, relative to the source's.
const BITRATE_FACTORS = { av1: 2.4, vp9: 2, hevc: 2, vp8: 1.3, h264: 1.3 };
const BITS_PER_PIXEL = { min: 0.005, typical: 0.1, max: 0.3 };
const MIN_VIDEO_BITRATE = 8000;
export const TYPICAL_FRAME_RATE = 30;
const FRAME_RATE_AT_MAX_SIZE = 60;
const MAX_PIXELS_PER_SEC = MAX_LONG_SIDE * MAX_SHORT_SIDE * FRAME_RATE_AT_MAX_SIZE;

function getDownscaleFactor(width, height) {
  const longSideFactor = MAX_LONG_SIDE / Math.max(width, height);
  const shortSideFactor = MAX_SHORT_SIDE / Math.min(width, height);
  return Math.min(1, longSideFactor, shortSideFactor);
}

const VIDEO_REQUIREMENTS = {
  codec: (video) => video.codec === 'h264',
  profile: (video) => H264_PROFILES.includes(video.profile),
  level: (video) => video.level <= MAX_H264_LEVEL,
  pixelFormat: (video) => PIXEL_FORMATS.includes(video.pixelFormat),
  evenSides: (video) => video.width % 2 === 0 && video.height % 2 === 0,
  frameSize: (video) => getDownscaleFactor(video.width, video.height) === 1,
  squarePixels: (video) => Math.abs(video.sampleAspectRatio - 1) <= SQUARE_PIXEL_TOLERANCE,
  // Galleries apply quarter turns, which phone cameras write, and no other transformation.
  orientation: (video) => video.rotation % 90 === 0 && !video.isMirrored,
  presentationTimes: (video) => !video.lacksPresentationTimes,
  progressive: (video) => !video.isInterlaced,
  sdr: (video) => !video.isHdr,
};

/** The names of the requirements that `video` fails. */
export function listVideoIncompatibilities(video) {
  return Object.keys(VIDEO_REQUIREMENTS).filter((name) => !VIDEO_REQUIREMENTS[name](video));
}

export function canCopyVideo(video) {
  return listVideoIncompatibilities(video).length === 0;
}

export function canCopyAudio({ codec, profile, channels, sampleRate }) {
  const isSupportedAac = codec === 'aac' && AAC_PROFILES.includes(profile);
  return isSupportedAac && channels <= 2 && sampleRate <= MAX_SAMPLE_RATE;
}

/** The frame size after conversion: upright, with square pixels and even sides. */
export function getConvertedFrameSize({ displayWidth, displayHeight }) {
  const factor = getDownscaleFactor(displayWidth, displayHeight);
  const scaleSide = (side) => Math.max(2, 2 * Math.floor(Math.round(side * factor) / 2));
  return { width: scaleSide(displayWidth), height: scaleSide(displayHeight) };
}

/** The source's frame rate, unless that would exceed H.264 level 5.2. */
export function getConvertedFrameRate(video) {
  const { width, height } = getConvertedFrameSize(video);
  const frameRate = video.frameRate || TYPICAL_FRAME_RATE;
  return width * height * frameRate <= MAX_PIXELS_PER_SEC ? frameRate : FRAME_RATE_AT_MAX_SIZE;
}

/** The nearest bit rate that x264 accepts. */
export function limitVideoBitrate(bitrate) {
  return Math.max(Math.round(bitrate), MIN_VIDEO_BITRATE);
}

/** The H.264 bit rate of a conversion, in bit/s. `frameRate` and `bitrate` may be unknown. */
export function getConvertedVideoBitrate(video) {
  const { codec, bitrate } = video;
  const { width, height } = getConvertedFrameSize(video);
  const pixelsPerSec = width * height * getConvertedFrameRate(video);
  const { min, typical, max } = BITS_PER_PIXEL;
  const bitsPerPixel = bitrate ? (bitrate * (BITRATE_FACTORS[codec] ?? 1)) / pixelsPerSec : typical;
  const limitedBitsPerPixel = Math.min(Math.max(bitsPerPixel, min), max);
  return limitVideoBitrate(pixelsPerSec * limitedBitsPerPixel);
}

export function getConvertedChannelCount({ channels }) {
  return channels === 1 ? 1 : 2;
}

/** The AAC bit rate of a conversion, in bit/s. */
export function getConvertedAudioBitrate({ channels }) {
  return getConvertedChannelCount({ channels }) * AUDIO_BITRATE_PER_CHANNEL;
}
