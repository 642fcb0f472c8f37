import { buildInputArguments, runFfmpeg } from '../tools/runFfmpeg.js';
import { isInputRejection } from '../tools/runTool.js';

const SAMPLE_SEC = 0.1;

function buildArguments(filePath) {
  // Deblocking changes only how frames look, and takes a third of the time.
  const inputArguments = ['-skip_loop_filter', 'all', ...buildInputArguments(filePath)];
  return [
    '-xerror',
    ...['-t', String(SAMPLE_SEC), ...inputArguments],
    // From the last keyframe to the end.
    ...['-sseof', String(-SAMPLE_SEC), '-noaccurate_seek', ...inputArguments],
    ...['-map', '0:v', '-map', '1:v', '-map', '0:a?', '-map', '1:a?'],
    // Renumbers the frames, because -xerror would also stop at a repeated timestamp.
    ...['-filter:v', 'setpts=N/TB', '-filter:a', 'asetpts=N/SR/TB'],
    ...['-fps_mode', 'passthrough', '-codec:v', 'wrapped_avframe'],
    // Prints `#dimensions STREAM: WxH`, then a line that starts with `STREAM,` for each frame.
    ...['-f', 'framecrc', 'pipe:1'],
  ];
}

/** Resolves to the frame sizes (`WxH`) at the start and the end, or null if decoding fails. */
export async function decodeBothEnds({ filePath, signal }) {
  try {
    const report = (await runFfmpeg(buildArguments(filePath), { signal })).stdout.toString();
    if (!/^0,/m.test(report) || !/^1,/m.test(report)) return null;
    return [...report.matchAll(/^#dimensions \d: (\S+)$/gm)].map(([, frameSize]) => frameSize);
  } catch (error) {
    if (isInputRejection(error)) return null;
    throw error;
  }
}
