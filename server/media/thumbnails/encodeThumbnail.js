import { MAX_HISTORY_THUMBNAIL_BYTES } from '@stowreel/contract';
import { buildToneMappingFilters } from '../finish/toneMapping.js';
import { probeMedia } from '../tools/probeMedia.js';
import { buildInputArguments, runFfmpeg } from '../tools/runFfmpeg.js';
import { isInputRejection } from '../tools/runTool.js';

const MAX_INPUT_PIXELS = 40_000_000;
const MAX_OUTPUT_SIDE = 640;
// JPEG quantiser scales, best first. Only very noisy pictures need more than the first.
const QUANTISER_SCALES = [4, 12, 31];

const SCALE_FACTOR = `min(1,${MAX_OUTPUT_SIDE}/max(iw*sar,ih))`;
const scaleToEven = (side) => `'max(2,2*round(${side}*${SCALE_FACTOR}/2))'`;
const SHRINK_FILTERS = [`scale=${scaleToEven('iw*sar')}:${scaleToEven('ih')}`, 'setsar=1'];
const SKIP_BLACK_FILTERS = [
  'blackframe=amount=0:threshold=64',
  'metadata=select:key=lavfi.blackframe.pblack:function=less:value=90',
];
const SELECT_TYPICAL_FILTER = 'thumbnail=24';

async function runEncoder({ filePath, filters, quantiserScale, signal }) {
  const args = [
    ...['-max_pixels', String(MAX_INPUT_PIXELS), '-threads', '1'],
    // A sample of a video ends in missing data, so decoding errors are expected.
    ...['-max_error_rate', '1', '-t', '10'],
    ...buildInputArguments(filePath),
    ...['-map', '0:V:0', '-filter:v', [...filters, 'format=yuvj420p'].join(',')],
    ...['-frames:v', '1', '-q:v', String(quantiserScale), '-f', 'mjpeg', 'pipe:1'],
  ];
  try {
    const { stdout } = await runFfmpeg(args, { signal });
    return stdout.length > 0 ? stdout : null;
  } catch (error) {
    if (isInputRejection(error)) return null;
    throw error;
  }
}

async function encodeJpeg(options) {
  for (const quantiserScale of QUANTISER_SCALES) {
    const jpeg = await runEncoder({ ...options, quantiserScale });
    if (!jpeg || jpeg.length <= MAX_HISTORY_THUMBNAIL_BYTES) return jpeg;
  }
  return null;
}

/** Shrinks an image to a small JPEG. Resolves to null if it cannot be decoded. */
export function encodeImage({ filePath, signal }) {
  return encodeJpeg({ filePath, filters: SHRINK_FILTERS, signal });
}

/** Like `encodeImage` for an early frame of a video, if possible one that is not black. */
export async function encodeFrame({ filePath, signal }) {
  const video = (await probeMedia({ filePath, signal }))?.video;
  if (!video) return null;
  const colorFilters = video.isHdr ? buildToneMappingFilters(video) : [];
  const encodeSelection = (selectionFilters) => {
    const filters = [...SHRINK_FILTERS, ...colorFilters, ...selectionFilters];
    return encodeJpeg({ filePath, filters, signal });
  };
  const jpeg = await encodeSelection([...SKIP_BLACK_FILTERS, SELECT_TYPICAL_FILTER]);
  return jpeg ?? encodeSelection([SELECT_TYPICAL_FILTER]);
}
