import { open } from 'node:fs/promises';
import { findFileBox, findSampleTables, readFileBox } from '../tools/mp4Boxes.js';

// Offsets within the payload of `stsd`, and from the type field of `pcmC`.
const ENTRY_TYPE_OFFSET = 12;
const ENDIANNESS_OFFSET = 8;
const BIT_DEPTH_OFFSET = 9;

const QUICKTIME_TYPES = { ipcm24: 'in24', ipcm32: 'in32', fpcm32: 'fl32', fpcm64: 'fl64' };

export function hasIsoPcm(probe) {
  return probe?.audio?.codec === 'iso_pcm';
}

function relabelSampleEntry(stsd) {
  const configOffset = stsd.indexOf('pcmC');
  if (configOffset < 0) return;
  const isoType = stsd.toString('latin1', ENTRY_TYPE_OFFSET, ENTRY_TYPE_OFFSET + 4);
  const isLittleEndian = (stsd[configOffset + ENDIANNESS_OFFSET] & 1) === 1;
  const bitDepth = stsd[configOffset + BIT_DEPTH_OFFSET];
  const sixteenBitType = isLittleEndian ? 'sowt' : 'twos';
  stsd.write(QUICKTIME_TYPES[`${isoType}${bitDepth}`] ?? sixteenBitType, ENTRY_TYPE_OFFSET);
  // QuickTime's `enda` box holds the byte order as a 16-bit flag.
  stsd.write(isLittleEndian ? 'enda\0\x01' : 'enda\0\0', configOffset);
}

/**
 * ffmpeg before 6.1 ignores the bit depth and byte order of ISO PCM (`ipcm`, `fpcm`) and decodes
 * it as noise. Rewrites the file's sample entries to the QuickTime types for the same data.
 */
export async function relabelIsoPcm(filePath, signal) {
  const moov = await readFileBox(filePath, 'moov', signal);
  findSampleTables(moov, 'stsd').forEach(relabelSampleEntry);
  const { payloadStart } = await findFileBox(filePath, 'moov', signal);
  const file = await open(filePath, 'r+');
  try {
    await file.write(moov, 0, moov.length, payloadStart);
  } finally {
    await file.close();
  }
}
