// Builds tracks from codec strings (RFC 6381, or yt-dlp's names). Whatever a source does not
// declare gets its most common value.

const VIDEO_CODECS = {
  h264: /^(avc[13]?|h\.?264)\b/i,
  hevc: /^(hev[1c]|hvc1|h\.?265|dvh[1e]|bytevc1)\b/i,
  vp9: /^vp0?9\b/i,
  vp8: /^vp0?8\b/i,
  av1: /^av0?1\b/i,
  mpeg4: /^mp4v\b/i,
};
const AUDIO_CODECS = {
  mp3: /^(mp3|mp4a\.(40\.34|69|6b))\b/i,
  ac3: /^(ac-?3|mp4a\.a5)\b/i,
  eac3: /^(ec-3|eac3|mp4a\.a6)\b/i,
  aac: /^(mp4a|aac)/i,
  opus: /^opus\b/i,
  vorbis: /^vorbis\b/i,
  flac: /^flac\b/i,
};
// VVC, EVC, Dolby Vision without a base layer, xHE-AAC, AC-4, MPEG-H, DTS:X and IAMF.
const UNDECODABLE_CODEC =
  /^(vv[ci]1|vvc|h\.?266|bytevc2|evc1|dvh[1e]\.05|mp4a\.40\.42|ac-?4|mh[am]1|dtsx|iamf)\b/i;
const AVC_PARAMETERS = /^avc[13]\.(?<profile>[\da-f]{2})[\da-f]{2}(?<level>[\da-f]{2})$/;
const AVC_PROFILES = { 42: 'Baseline', '4d': 'Main', 64: 'High' };
const TYPICAL_AVC_PARAMETERS = { profile: '64', level: '28' };

function findCodec(patterns, codecString) {
  return Object.keys(patterns).find((codec) => patterns[codec].test(codecString ?? '')) ?? null;
}

export function isUndecodableCodec(codecString) {
  return UNDECODABLE_CODEC.test(codecString ?? '');
}

export function declareVideoTrack({ codecString, width, height, frameRate, isHdr = false }) {
  const { profile, level } =
    codecString?.toLowerCase().match(AVC_PARAMETERS)?.groups ?? TYPICAL_AVC_PARAMETERS;
  const frameSize = { width: Math.round(width) || 0, height: Math.round(height) || 0 };
  return {
    codec: findCodec(VIDEO_CODECS, codecString),
    profile: AVC_PROFILES[profile] ?? null,
    level: parseInt(level, 16),
    pixelFormat: 'yuv420p',
    ...frameSize,
    displayWidth: frameSize.width,
    displayHeight: frameSize.height,
    sampleAspectRatio: 1,
    rotation: 0,
    frameRate: frameRate || null,
    isHdr,
  };
}

export function declareAudioTrack({ codecString, channels, sampleRate, bitrate }) {
  return {
    codec: findCodec(AUDIO_CODECS, codecString),
    profile: 'LC',
    channels: channels || 0,
    sampleRate: sampleRate || 0,
    bitrate: bitrate || null,
  };
}

/** Splits an HLS CODECS attribute. */
export function splitCodecList(codecList = '') {
  const codecStrings = codecList.split(',').map((codecString) => codecString.trim());
  const videoCodec = codecStrings.find((codecString) => findCodec(VIDEO_CODECS, codecString));
  const audioCodec = codecStrings.find((codecString) => findCodec(AUDIO_CODECS, codecString));
  return {
    videoCodec,
    audioCodec,
    isAudioOnly: codecStrings.every((codecString) => findCodec(AUDIO_CODECS, codecString)),
    isDecodable: !codecStrings.some(isUndecodableCodec),
  };
}
