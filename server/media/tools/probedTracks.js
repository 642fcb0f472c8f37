// Selects one video and one audio track from ffprobe's streams, and normalises their fields.

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const ISO_PCM_TAGS = ['ipcm', 'fpcm'];
const MAX_PLAUSIBLE_FRAME_RATE = 240;

function parseRatio(text = '') {
  const [numerator, denominator] = text.split(/[:/]/).map(Number);
  return numerator > 0 && denominator > 0 ? numerator / denominator : null;
}

function parseDuration(stream, startSec) {
  if (stream.duration) return Number(stream.duration) || null;
  // Matroska has no track duration, but muxers tag the track's end time as HH:MM:SS.fraction.
  const [hours, minutes, seconds] = (stream.tags?.DURATION ?? '').split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds - startSec || null;
}

function parseCommonFields(stream, container) {
  const startSec = Number(stream.start_time ?? 0);
  return {
    index: stream.index,
    codec: stream.codec_name ?? null,
    profile: stream.profile ?? null,
    bitrate: Number(stream.bit_rate) || null,
    tickSec: parseRatio(stream.time_base),
    lacksPresentationTimes: container === 'avi',
    startSec,
    durationSec: parseDuration(stream, startSec),
  };
}

function parseOrientation(stream) {
  const sideData = stream.side_data_list?.find((entry) => entry.displaymatrix);
  if (!sideData) return { rotation: 0, isMirrored: false };
  const [[a, b], [c, d]] = sideData.displaymatrix
    .trim()
    .split('\n')
    .map((row) => row.split(/\s+/).slice(1).map(Number));
  return { rotation: sideData.rotation, isMirrored: a * d - b * c < 0 };
}

function parseVideoTrack(stream, container) {
  const { width = 0, height = 0 } = stream;
  const orientation = parseOrientation(stream);
  const sampleAspectRatio = parseRatio(stream.sample_aspect_ratio) ?? 1;
  const squarePixelWidth = Math.round(width * sampleAspectRatio);
  const isTransposed = Math.abs(orientation.rotation) % 180 === 90;
  const frameRates = [stream.avg_frame_rate, stream.r_frame_rate].map(parseRatio);
  return {
    ...parseCommonFields(stream, container),
    ...orientation,
    width,
    height,
    sampleAspectRatio,
    displayWidth: isTransposed ? height : squarePixelWidth,
    displayHeight: isTransposed ? squarePixelWidth : height,
    frameRate: frameRates.find((rate) => rate && rate <= MAX_PLAUSIBLE_FRAME_RATE) ?? null,
    level: stream.level,
    parameterHash: stream.extradata_hash ?? null,
    pixelFormat: stream.pix_fmt ?? null,
    colorSpace: stream.color_space ?? null,
    colorPrimaries: stream.color_primaries ?? null,
    colorTransfer: stream.color_transfer ?? null,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer),
    isInterlaced: INTERLACED_FIELD_ORDERS.includes(stream.field_order),
  };
}

function countPixels({ width = 0, height = 0, nb_frames: frameCount }) {
  return width * height * (Number(frameCount) || 1);
}

/** The main video track, or null. Cover art and a motion photo's stills are tracks too. */
export function selectVideoTrack(streams, container) {
  const [stream] = streams
    .filter(({ codec_type: type, disposition }) => type === 'video' && !disposition.attached_pic)
    .sort((a, b) => countPixels(b) - countPixels(a));
  return stream ? parseVideoTrack(stream, container) : null;
}

function rankAudioStream({ channels, disposition, tags = {} }) {
  if (!channels) return 0;
  if (disposition.dub || disposition.comment || disposition.visual_impaired) return 1;
  if (disposition.original || /\boriginal\b/i.test(`${tags.title} ${tags.handler_name}`)) return 4;
  return disposition.default ? 3 : 2;
}

/** The original-language audio track, or null. `channels` is 0 if no packet of it was found. */
export function selectAudioTrack(streams, container) {
  const [stream] = streams
    .filter((candidate) => candidate.codec_type === 'audio')
    .sort((a, b) => rankAudioStream(b) - rankAudioStream(a));
  if (!stream) return null;
  const isIsoPcm = ISO_PCM_TAGS.includes(stream.codec_tag_string);
  return {
    ...parseCommonFields(stream, container),
    ...(isIsoPcm && { codec: 'iso_pcm' }),
    channels: stream.channels,
    sampleRate: Number(stream.sample_rate),
    language: stream.tags?.language ?? null,
  };
}
