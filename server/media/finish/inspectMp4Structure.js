import { findBoxes, findSampleTables, iterateFileBoxes, readFileBox } from '../tools/mp4Boxes.js';

const STTS_HEADER_BYTES = 8;
const STTS_ENTRY_BYTES = 8;
const TKHD_DURATION_OFFSET = 20;
const MVHD_TIMESCALE_OFFSET = 12;
const LOCATION_BOXES = ['loci', '©xyz'];

function parseFrameDurations(stts) {
  const runs = [];
  for (let offset = STTS_HEADER_BYTES; offset < stts.length; offset += STTS_ENTRY_BYTES) {
    runs.push({ frameCount: stts.readUInt32BE(offset), ticks: stts.readUInt32BE(offset + 4) });
  }
  return runs;
}

/** ffprobe's track duration sums decode times, which understates reordered variable-rate video. */
function parseVideoEndSec(moov) {
  const [mvhd] = findBoxes(moov, ['mvhd']);
  const [tkhd] = findBoxes(moov, ['trak', 'tkhd']);
  if (!tkhd) return 0;
  return tkhd.readUInt32BE(TKHD_DURATION_OFFSET) / mvhd.readUInt32BE(MVHD_TIMESCALE_OFFSET);
}

/** Reads the facts that ffprobe omits from an MP4 that `writeMp4` wrote. */
export async function inspectMp4Structure({ filePath, signal }) {
  const boxes = [];
  for await (const box of iterateFileBoxes(filePath, signal)) boxes.push(box);
  const moov = await readFileBox(filePath, 'moov', signal);
  const [, audioStts] = findSampleTables(moov, 'stts');
  return {
    boxTypes: boxes.map(({ type }) => type).filter((type) => type !== 'free'),
    declaredSizeBytes: boxes.at(-1)?.end,
    videoEndSec: parseVideoEndSec(moov),
    trackCount: findBoxes(moov, ['trak']).length,
    hasLocation: LOCATION_BOXES.some((type) => findBoxes(moov, ['udta', type]).length > 0),
    audioFrameDurations: audioStts ? parseFrameDurations(audioStts) : [],
  };
}
