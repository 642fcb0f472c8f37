import { createSourceError } from '../../../network/sourceErrors.js';
import { listBoxes } from '../../tools/mp4Boxes.js';
import { BLOCK_BYTES } from './sparseCopy.js';

const BOX_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 32;
const MAX_INDEX_BYTES = 64 * 1024 ** 2;
// The index of a 15-minute video fits, so one that follows the media data takes one round trip.
const READ_AHEAD_BYTES = 8 * BLOCK_BYTES;
const LAST_FRAGMENT_SEARCH_BYTES = 32 * BLOCK_BYTES;
// The payload of a `sidx` box with one reference, which describes one fragment and not the file.
const SINGLE_REFERENCE_SIDX_BYTES = 44;

async function readBytes({ file }, offset, length) {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}

/** Loads the top-level boxes until both the index and the start of the media data are present. */
async function loadLeadingBoxes(copy, frameBytes) {
  const boxesByType = new Map();
  let offset = 0;
  for (let boxCount = 0; boxCount < MAX_BOX_COUNT && offset < copy.totalBytes; boxCount += 1) {
    const readAheadBytes = boxesByType.has('mdat') ? READ_AHEAD_BYTES : BOX_HEADER_BYTES;
    await copy.loadRange(offset, offset + readAheadBytes);
    const [box] = listBoxes(await readBytes(copy, offset, BOX_HEADER_BYTES));
    if (!box) break;
    if (box.type === 'moov' && box.end > MAX_INDEX_BYTES) {
      throw createSourceError('too_large', `The MP4 index exceeds ${MAX_INDEX_BYTES} bytes.`);
    }
    const end = offset + box.end;
    if (box.type === 'mdat') await copy.loadRange(offset, offset + frameBytes);
    if (['moov', 'sidx', 'moof'].includes(box.type)) {
      await copy.loadRange(offset, end + frameBytes);
    }
    boxesByType.set(box.type, { end, payloadBytes: box.end - box.payloadStart });
    if (boxesByType.has('moov') && boxesByType.has('mdat')) break;
    offset = end;
  }
  return boxesByType;
}

/** Loads the last fragment, and turns the gap from `gapStart` up to it into one `free` box. */
async function loadLastFragment(copy, gapStart) {
  const searchStart = Math.max(copy.totalBytes - LAST_FRAGMENT_SEARCH_BYTES, gapStart);
  await copy.loadRange(searchStart, copy.totalBytes);
  if (searchStart === gapStart) return true;

  const tail = await readBytes(copy, searchStart, LAST_FRAGMENT_SEARCH_BYTES);
  const typeIndex = tail.lastIndexOf('moof\0\0\0\x10mfhd');
  if (typeIndex < BOX_HEADER_BYTES + 4) return false;
  const header = Buffer.from('\0\0\0\x01free'.padEnd(BOX_HEADER_BYTES));
  header.writeBigUInt64BE(BigInt(searchStart + typeIndex - 4 - gapStart), 8);
  await copy.file.write(header, 0, header.length, gapStart);
  return true;
}

/**
 * Loads the index of an MP4 and the first `frameBytes` of its media data into `copy`. Returns the
 * coverage of `writeFileSample`.
 */
export async function loadMp4Sample(copy, frameBytes) {
  const boxesByType = await loadLeadingBoxes(copy, frameBytes);
  await copy.file.truncate(copy.totalBytes);
  if (!boxesByType.has('moof')) return 'index';
  if (boxesByType.get('sidx')?.payloadBytes > SINGLE_REFERENCE_SIDX_BYTES) return 'segmentIndex';
  const firstFragmentEnd = boxesByType.get('mdat')?.end ?? copy.totalBytes;
  return (await loadLastFragment(copy, firstFragmentEnd)) ? 'ends' : 'head';
}
