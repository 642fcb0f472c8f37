import { runTool } from './runTool.js';

// No hls, dash, concat or image2: those demuxers open further files and URLs named by the input.
const ALLOWED_DEMUXERS = [
  ...['mov', 'matroska', 'mpegts', 'flv', 'live_flv', 'avi', 'asf', 'mpeg', 'ogg', 'gif'],
  ...['aac', 'mp3', 'ac3', 'eac3', 'flac', 'wav'],
  ...['jpeg_pipe', 'png_pipe', 'webp_pipe', 'gif_pipe'],
];

// A tiny file can ask for gigabytes, for example to fill a gap of hours with silence.
const MAX_ALLOCATION_BYTES = 512 * 1024 ** 2;

/** For each of several inputs. With the default queue of 8 packets, ffmpeg mostly sleeps. */
export const INPUT_QUEUE_ARGUMENTS = ['-thread_queue_size', '4096'];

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
  const commonArguments = ['-nostdin', '-y', '-loglevel', 'error'];
  const limitArguments = ['-max_alloc', String(MAX_ALLOCATION_BYTES)];
  return runTool('ffmpeg', [...commonArguments, ...limitArguments, ...args], options);
}
