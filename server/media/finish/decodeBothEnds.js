import { Readable } from 'node:stream';
import { buildInputArguments, INPUT_QUEUE_ARGUMENTS, runFfmpeg } from '../tools/runFfmpeg.js';
import { isInputRejection } from '../tools/runTool.js';

const SAMPLE_SEC = 0.1;

function buildArguments(filePath) {
  const inputArguments = [
    // Deblocking changes only how frames look, not whether they decode.
    ...['-skip_loop_filter', 'all'],
    ...INPUT_QUEUE_ARGUMENTS,
    ...buildInputArguments(filePath),
  ];
  return [
    ...['-xerror', '-filter_threads', '1'],
    // ffmpeg opens its inputs in order, so it waits here until stdin closes.
    ...['-f', 'ffmetadata', '-i', 'pipe:0'],
    ...['-t', String(SAMPLE_SEC), '-threads', '1', ...inputArguments],
    // From the last keyframe to the end.
    ...['-sseof', String(-SAMPLE_SEC), '-noaccurate_seek', ...inputArguments],
    ...['-map', '1:v', '-map', '2:v', '-map', '1:a?', '-map', '2:a?'],
    // Renumbers the frames, because -xerror would also stop at a repeated timestamp.
    ...['-filter:v', 'setpts=N/TB', '-filter:a', 'asetpts=N/SR/TB'],
    ...['-fps_mode', 'passthrough', '-codec:v', 'wrapped_avframe'],
    // Prints `#dimensions STREAM: WxH`, then a line that starts with `STREAM,` for each frame.
    ...['-f', 'framecrc', 'pipe:1'],
  ];
}

async function* generateEmptyMetadata(fileWritten) {
  yield ';FFMETADATA1\n';
  await Promise.allSettled([fileWritten]);
}

/**
 * Resolves to the frame sizes (`WxH`) at the start and the end, or null if decoding fails.
 * ffmpeg takes about 100 ms to load, so it starts now and opens the file once `fileWritten` settles.
 */
export async function decodeBothEnds({ filePath, fileWritten, signal }) {
  const input = Readable.from(generateEmptyMetadata(fileWritten), { objectMode: false });
  try {
    const report = (await runFfmpeg(buildArguments(filePath), { input, signal })).stdout.toString();
    if (!/^0,/m.test(report) || !/^1,/m.test(report)) return null;
    return [...report.matchAll(/^#dimensions \d: (\S+)$/gm)].map(([, frameSize]) => frameSize);
  } catch (error) {
    if (isInputRejection(error)) return null;
    throw error;
  }
}
