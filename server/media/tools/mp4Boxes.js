// Reads the MP4 structure (ISO/IEC 14496-12) that ffprobe does not report.
import { open } from 'node:fs/promises';
import { readFileRange } from './readFileRange.js';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_PAYLOAD_BYTES = 128 * 1024 ** 2;

function parseBoxHeader(header, start, parentEnd) {
  if (header.length < HEADER_BYTES) return null;
  const type = header.toString('latin1', 4, 8);
  const sizeField = header.readUInt32BE(0);
  // Size 1 means that a 64-bit size follows; size 0 means "to the end of the parent".
  const headerBytes = sizeField === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES;
  if (header.length < headerBytes) return null;
  const size = sizeField === 1 ? Number(header.readBigUInt64BE(8)) : sizeField || parentEnd - start;
  if (size < headerBytes) return null;
  return { type, payloadStart: start + headerBytes, end: start + size };
}

/** Lists `{ type, payloadStart, end }`. The last `end` exceeds the buffer if it is truncated. */
export function listBoxes(buffer) {
  const boxes = [];
  let box = parseBoxHeader(buffer, 0, buffer.length);
  while (box) {
    boxes.push(box);
    box = parseBoxHeader(buffer.subarray(box.end), box.end, buffer.length);
  }
  return boxes;
}

/** Like `listBoxes` for the top level of a file, reading only the box headers. */
export async function* iterateFileBoxes(filePath, signal) {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(LARGE_HEADER_BYTES);
    let offset = 0;
    while (offset < size) {
      signal?.throwIfAborted();
      const { bytesRead } = await file.read(header, 0, header.length, offset);
      const box = parseBoxHeader(header.subarray(0, bytesRead), offset, size);
      if (!box) return;
      yield box;
      offset = box.end;
    }
  } finally {
    await file.close();
  }
}

export async function findFileBox(filePath, type, signal) {
  for await (const box of iterateFileBoxes(filePath, signal)) {
    if (box.type === type) return box;
  }
  return null;
}

/** The payload of the file's first top-level box of `type`; empty if there is none. */
export async function readFileBox(filePath, type, signal) {
  const box = await findFileBox(filePath, type, signal);
  if (!box) return Buffer.alloc(0);
  const length = Math.min(box.end - box.payloadStart, MAX_PAYLOAD_BYTES);
  return readFileRange(filePath, box.payloadStart, length);
}

/** The payloads of all boxes at a path of nested types, such as `['trak', 'mdia']`. */
export function findBoxes(buffer, [type, ...nestedTypes]) {
  const payloads = listBoxes(buffer)
    .filter((box) => box.type === type)
    .map((box) => buffer.subarray(box.payloadStart, box.end));
  if (nestedTypes.length === 0) return payloads;
  return payloads.flatMap((payload) => findBoxes(payload, nestedTypes));
}

/** The payload of each track's sample table box of `type`, in track order. */
export function findSampleTables(moov, type) {
  return findBoxes(moov, ['trak', 'mdia', 'minf', 'stbl', type]);
}

const ENCRYPTED_SAMPLE_ENTRIES = ['encv', 'enca', 'drmi', 'drms'];
const STSD_HEADER_BYTES = 8;

export function hasEncryptedTrack(moov) {
  return findSampleTables(moov, 'stsd')
    .flatMap((stsd) => listBoxes(stsd.subarray(STSD_HEADER_BYTES)))
    .some((entry) => ENCRYPTED_SAMPLE_ENTRIES.includes(entry.type));
}
