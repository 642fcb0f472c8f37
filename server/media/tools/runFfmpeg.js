import { runTool } from './runTool.js';

// No hls, dash, concat or image2: those demuxers open further files and URLs named by the input.
const ALLOWED_DEMUXERS = [
  ...['mov', 'matroska', 'mpegts', 'flv', 'live_flv', 'avi', 'asf', 'mpeg', 'ogg', 'gif'],
  ...['aac', 'mp3', 'ac3', 'eac3', 'flac', 'wav'],
  ...['jpeg_pipe', 'png_pipe', 'webp_pipe', 'gif_pipe'],
];

/** The ffmpeg or ffprobe arguments that open `location`, an absolute path or `pipe:N`. */
export function buildInputArguments(location) {
  return [
    ...['-protocol_whitelist', 'file,pipe'],
    ...['-format_whitelist', ALLOWED_DEMUXERS.join(',')],
    ...['-i', location],
  ];
}

/** Runs ffmpeg with the options of `runTool`. Open every input with `buildInputArguments`. */
export function runFfmpeg(args, options) {
  return runTool('ffmpeg', ['-nostdin', '-loglevel', 'error', '-y', ...args], options);
}
