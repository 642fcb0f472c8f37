import { Readable } from 'node:stream';
import { buildInputArguments, INPUT_QUEUE_ARGUMENTS, runFfmpeg } from '../tools/runFfmpeg.js';
import { isInputRejection } from '../tools/runTool.js';

const SAMPLE_SEC = 0.1;

export const FIRST_FRAMES = ['-t', String(SAMPLE_SEC), '-threads', '1'];
/** From the last keyframe to the end. */
export const LAST_FRAMES = ['-sseof', String(-SAMPLE_SEC), '-noaccurate_seek'];
// With several threads, ffmpeg 5.1 does not report a frame whose errors it concealed.
const KEYFRAMES = ['-discard:v', 'nokey', '-skip_frame:v', 'nokey', '-threads', '1'];
// Deblocking changes only how frames look, not whether they decode.
const NO_DEBLOCKING = ['-skip_loop_filter', 'all'];

/**
 * Resolves to null if decoding fails, and otherwise to a report: `#dimensions STREAM: WxH`, then
 * a line that starts with `STREAM,` for each frame.
 */
async function runDecoder(inputArguments, { chunks, signal }) {
  const args = [
    ...['-xerror', '-filter_threads', '1', ...inputArguments],
    // Renumbers the frames, because -xerror would also stop at a repeated timestamp.
    ...['-filter:v', 'setpts=N/TB', '-filter:a', 'asetpts=N/SR/TB'],
    ...['-fps_mode', 'passthrough', '-codec:v', 'wrapped_avframe', '-f', 'framecrc', 'pipe:1'],
  ];
  const input = chunks && Readable.from(chunks, { objectMode: false });
  try {
    return (await runFfmpeg(args, { input, signal })).stdout.toString();
  } catch (error) {
    if (isInputRejection(error)) return null;
    throw error;
  }
}

async function* generateEmptyMetadata(fileWritten) {
  yield ';FFMETADATA1\n';
  await Promise.allSettled([fileWritten]);
}

/**
 * Decodes FIRST_FRAMES or LAST_FRAMES, and resolves to their size (`WxH`), or null on failure.
 * ffmpeg takes about 100 ms to load, so it starts now and opens the file once `fileWritten` settles.
 */
export async function decodeFrames(frameSelection, { filePath, fileWritten, signal }) {
  const inputArguments = [
    // ffmpeg opens its inputs in order, so it waits here until stdin closes.
    ...['-f', 'ffmetadata', '-i', 'pipe:0'],
    ...[...frameSelection, ...NO_DEBLOCKING, ...INPUT_QUEUE_ARGUMENTS],
    ...[...buildInputArguments(filePath), '-map', '1:v', '-map', '1:a?'],
  ];
  const chunks = generateEmptyMetadata(fileWritten);
  const report = await runDecoder(inputArguments, { chunks, signal });
  return report?.includes('\n0,') ? /^#dimensions 0: (\S+)$/m.exec(report)[1] : null;
}

/** Whether every keyframe of a source decodes. One that is still downloading is read as it grows. */
export async function canDecodeKeyframes({ video, videoInput }, signal) {
  const inputArguments = [
    ...[...KEYFRAMES, ...NO_DEBLOCKING],
    ...[...buildInputArguments(videoInput.filePath ?? 'pipe:0'), '-map', `0:${video.index}`],
  ];
  const chunks = videoInput.growingFile?.readChunks(signal);
  return (await runDecoder(inputArguments, { chunks, signal })) !== null;
}
