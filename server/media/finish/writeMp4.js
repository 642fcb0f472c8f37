import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { MAX_VIDEO_DURATION_SEC } from '@stowreel/contract';
import { createSourceError } from '../../network/sourceErrors.js';
import { runFfmpeg } from '../tools/runFfmpeg.js';
import {
  buildAudioConversionArguments,
  buildVideoConversionArguments,
} from './encodingArguments.js';
import { convertFfmpegError } from './convertFfmpegError.js';
import {
  buildSourceArguments,
  FIRST_PIPE_DESCRIPTOR,
  getOutputStartTimes,
  isBroadcastStream,
  listInputs,
} from './sourceTimeline.js';

// A broadcast stream can start between keyframes, so its first frames may not decode.
const MAX_BROADCAST_ERROR_RATE = 0.2;

// Demuxer messages about lost data, after which ffmpeg still exits with code 0.
const DATA_LOSS_MESSAGES = [
  // MPEG-TS also says this wherever a segment restarts its continuity counter. Its prefix is
  // `[mpegts @`, or `[in#0/mpegts @` in later releases.
  /^\[(?!\S*mpegts).*\] Packet corrupt/m,
  /partial file|ended prematurely|invalid as first byte|exceeds containing/,
];

function buildMetadataArguments({ tags, audio }) {
  return [
    // Drops every tag of the source, its location included.
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-metadata', `title=${tags.title}`],
    ...['-metadata', `creation_time=${tags.createdAt.toISOString()}`],
    ...(audio?.language ? ['-metadata:s:a', `language=${audio.language}`] : []),
  ];
}

function buildArguments({ source, encoding, tags, outputPath }) {
  const { audio } = source;
  const isBroadcast = listInputs(source).some(isBroadcastStream);
  return [
    ...['-loglevel', 'warning', '-progress', 'pipe:1'],
    ...['-max_error_rate', isBroadcast ? String(MAX_BROADCAST_ERROR_RATE) : '0'],
    ...buildSourceArguments(source, getOutputStartTimes(source).videoStartSec),
    ...(encoding.videoBitrate
      ? buildVideoConversionArguments(source, encoding)
      : ['-codec:v', 'copy', '-tag:v', 'avc1']),
    ...(encoding.convertsAudio ? buildAudioConversionArguments(audio) : ['-codec:a', 'copy']),
    ...buildMetadataArguments({ tags, audio }),
    // One second over the limit, so that verification can tell that the source exceeds it.
    ...['-t', String(MAX_VIDEO_DURATION_SEC + 1)],
    ...['-movflags', '+faststart', '-f', 'mp4', outputPath],
  ];
}

function readProgress(stdout, onOutputTime) {
  createInterface({ input: stdout }).on('line', (line) => {
    const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
    if (microseconds) onOutputTime(microseconds / 1e6);
  });
}

/**
 * Runs the one ffmpeg process that turns `source` into the MP4 at `outputPath`. Inputs that are
 * still downloading are piped in. `onOutputTime` receives the seconds written so far.
 */
export async function writeMp4({ source, encoding, tags, outputPath, signal, onOutputTime }) {
  const growingFiles = listInputs(source).flatMap((input) => input.growingFile ?? []);
  let pipeResults;

  function connectPipes(subprocess) {
    readProgress(subprocess.stdout, onOutputTime);
    const pipes = growingFiles.map((file, index) =>
      pipeline(file.readChunks(signal), subprocess.stdio[FIRST_PIPE_DESCRIPTOR + index]),
    );
    pipeResults = Promise.allSettled(pipes);
  }

  const { stderr } = await runFfmpeg(buildArguments({ source, encoding, tags, outputPath }), {
    signal,
    inputPipeCount: growingFiles.length,
    isLowPriority: Boolean(encoding.videoBitrate),
    onSpawn: connectPipes,
  }).catch((error) => {
    throw convertFfmpegError(error);
  });

  const hasBrokenPipe = (await pipeResults).some(({ status }) => status === 'rejected');
  if (hasBrokenPipe || DATA_LOSS_MESSAGES.some((pattern) => pattern.test(stderr))) {
    throw createSourceError('damaged', 'ffmpeg could not read all of the source.');
  }
}
