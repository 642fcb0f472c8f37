import { MAX_HISTORY_THUMBNAIL_BYTES } from '@stowreel/contract';
import { buildInputArguments, runFfmpeg } from '../tools/runFfmpeg.js';
import { ToolError } from '../tools/runTool.js';

const MAX_INPUT_PIXELS = 40_000_000;
const MAX_OUTPUT_SIDE = 640;
// JPEG quantiser scales, best first. Only very noisy pictures need more than the first.
const QUANTISER_SCALES = [4, 12, 31];
// The most typical of these frames is taken, because the very first is often black.
const CANDIDATE_FRAME_COUNT = 24;

const SCALE_FACTOR = `min(1,${MAX_OUTPUT_SIDE}/max(iw*sar,ih))`;
const FILTERS = [
  `scale=w='max(1,round(iw*sar*${SCALE_FACTOR}))':h='max(1,round(ih*${SCALE_FACTOR}))'`,
  'setsar=1',
  `thumbnail=${CANDIDATE_FRAME_COUNT}`,
  'format=yuvj420p',
];

async function encodeJpeg({ filePath, quantiserScale, signal }) {
  const args = [
    ...['-max_pixels', String(MAX_INPUT_PIXELS), '-threads', '1'],
    // A sample ends in missing data, so decoding errors are expected.
    ...['-max_error_rate', '1', '-t', '5'],
    ...buildInputArguments(filePath),
    ...['-map', '0:V:0', '-vf', FILTERS.join(','), '-frames:v', '1', '-map_metadata', '-1'],
    ...['-q:v', String(quantiserScale), '-f', 'mjpeg', 'pipe:1'],
  ];
  try {
    const { stdout } = await runFfmpeg(args, { signal });
    return stdout.length > 0 ? stdout : null;
  } catch (error) {
    if (error instanceof ToolError && error.exitCode > 0) return null;
    throw error;
  }
}

/** Shrinks an image, or a frame of a video, to a small JPEG. Null if it cannot be decoded. */
export async function encodeThumbnail({ filePath, signal }) {
  for (const quantiserScale of QUANTISER_SCALES) {
    const jpeg = await encodeJpeg({ filePath, quantiserScale, signal });
    if (!jpeg || jpeg.length <= MAX_HISTORY_THUMBNAIL_BYTES) return jpeg;
  }
  return null;
}
