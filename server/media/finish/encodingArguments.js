import {
  getConvertedAudioBitrate,
  getConvertedChannelCount,
  getConvertedFrameRate,
  getConvertedFrameSize,
} from './compatibility.js';
import { buildToneMappingFilters } from './toneMapping.js';

const BT709_TAGS = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];
// Fills gaps with silence and trims overlaps.
const FOLLOW_TIMESTAMPS_FILTER = 'aresample=async=1:min_hard_comp=0.02';
// At x264's default of 1, a clip whose detail increases comes out up to 9% too large.
const RATE_TOLERANCE = 0.3;
const VARIABLE_RATE_INTERVAL_RATIO = 3;

function isRgb({ pixelFormat }) {
  return /rgb|bgr|gbr|pal8/.test(pixelFormat);
}

function buildScaleFilters(video, isLetterboxed) {
  const { width, height } = getConvertedFrameSize(video);
  const colorOptions = `out_range=tv${isRgb(video) ? ':out_color_matrix=bt709' : ''}`;
  if (!isLetterboxed) return [`scale=${width}:${height}:${colorOptions}`, 'setsar=1'];
  const fittedWidth = `'min(${width},2*round(${height}*dar/2))'`;
  const fittedHeight = `'min(${height},2*round(${width}/dar/2))'`;
  return [
    `scale=${fittedWidth}:${fittedHeight}:${colorOptions}`,
    'setsar=1',
    `pad=${width}:${height}:-1:-1`,
  ];
}

function buildVideoFilters(video, isLetterboxed) {
  const frameRate = getConvertedFrameRate(video);
  return [
    // Such frames get their decode times, which are late by the reordering delay.
    ...(video.lacksPresentationTimes ? ['setpts=PTS-STARTPTS'] : []),
    ...(video.isInterlaced ? ['bwdif=mode=send_frame'] : []),
    ...(video.frameRate > frameRate ? [`fps=${frameRate}`] : []),
    ...buildScaleFilters(video, isLetterboxed),
    ...(video.isHdr ? buildToneMappingFilters(video) : ['format=yuv420p']),
  ];
}

function hasVariableFrameRate({ video, videoInput }) {
  const times = videoInput.probe.packets
    .filter(({ trackIndex }) => trackIndex === video.index)
    .flatMap(({ decodeTimeSec }) => decodeTimeSec ?? []);
  const intervals = times.slice(1).map((time, index) => time - times[index]);
  return Math.max(...intervals) > VARIABLE_RATE_INTERVAL_RATIO * Math.min(...intervals);
}

/** `isLetterboxed` fits frames of another shape into the first frame's size. */
export function buildVideoConversionArguments(source, { videoBitrate, isLetterboxed }) {
  const { video } = source;
  return [
    ...['-filter:v', buildVideoFilters(video, isLetterboxed).join(',')],
    ...['-codec:v', 'libx264', '-preset', 'veryfast'],
    ...['-b:v', String(videoBitrate)],
    ...['-maxrate', String(Math.round(1.5 * videoBitrate)), '-bufsize', String(2 * videoBitrate)],
    // Every frame keeps its timestamp. The nominal rate only decides the H.264 level, which
    // ffmpeg's own guess for variable-rate video would push past what phones accept.
    ...['-fps_mode', 'vfr', '-enc_time_base:v', '1:90000'],
    ...['-x264-params', `fps=${Math.ceil(getConvertedFrameRate(video))}:ratetol=${RATE_TOLERANCE}`],
    // B-frames delay decode times by whole intervals, which would shorten the track's duration.
    ...(hasVariableFrameRate(source) ? ['-bf', '0'] : []),
    ...(video.isHdr || isRgb(video) ? BT709_TAGS : []),
  ];
}

export function buildAudioConversionArguments(audio) {
  return [
    ...['-filter:a', audio.lacksPresentationTimes ? 'asetpts=N/SR/TB' : FOLLOW_TIMESTAMPS_FILTER],
    ...['-codec:a', 'aac', '-aac_coder', 'fast', '-b:a', String(getConvertedAudioBitrate(audio))],
    ...['-ac', String(getConvertedChannelCount(audio))],
    ...['-ar', audio.sampleRate === 44_100 ? '44100' : '48000'],
  ];
}
