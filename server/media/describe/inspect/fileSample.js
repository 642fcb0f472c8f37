import { open } from 'node:fs/promises';
import { MAX_VIDEO_BYTES } from '@stowreel/contract';
import { assertSuccessStatus } from '../../../network/responseBody.js';
import { createSourceError } from '../../../network/sourceErrors.js';
import { listBoxes } from '../../tools/mp4Boxes.js';
import { isMp4 } from '../direct/detectContent.js';
import { fetchRange } from '../fetchRange.js';
import { loadMp4Sample } from './mp4Sample.js';
import { BLOCK_BYTES, createSparseCopy } from './sparseCopy.js';

const HEAD_BYTES = 8 * BLOCK_BYTES;
const TAIL_BYTES = 8 * BLOCK_BYTES;
// ffprobe finds the pixel format only by decoding the start of the first frame.
const FRAME_START_BYTES = 64 * 1024;
// How far to read from a site that ignores Range: to learn the length, and to reach an MP4 index.
const MAX_SEQUENTIAL_BYTES = 4 * 1024 ** 2;
const MAX_SEQUENTIAL_MP4_BYTES = 64 * 1024 ** 2;

export function fetchFileHead({ network, stream, signal }) {
  return fetchRange({ network, stream, offset: 0, length: BLOCK_BYTES, signal });
}

/** Writes up to about `maxBytes` from the start. Keeps what has arrived when the transfer fails. */
export async function downloadPrefix({ file, maxBytes, network, stream, signal }) {
  let byteCount = 0;
  try {
    const response = await network.request({ ...stream, signal });
    assertSuccessStatus(response);
    for await (const chunk of response.body) {
      await file.write(chunk, 0, chunk.length, byteCount);
      byteCount += chunk.length;
      if (byteCount > maxBytes) return { byteCount, isComplete: false };
    }
    return { byteCount, isComplete: true };
  } catch {
    return { byteCount, isComplete: false };
  }
}

async function loadSequentially({ head, ...source }) {
  const boxes = isMp4(head.bytes) ? listBoxes(head.bytes) : [];
  const indexBox = boxes.find(({ type }) => type === 'moov');
  const needsFileEnd = boxes.length > 0 && !indexBox;
  const wholeFileLimit = needsFileEnd ? MAX_SEQUENTIAL_MP4_BYTES : MAX_SEQUENTIAL_BYTES;
  const indexEnd = Math.min(indexBox?.end ?? 0, MAX_SEQUENTIAL_MP4_BYTES);
  const maxBytes = indexEnd + (head.totalBytes > wholeFileLimit ? HEAD_BYTES : wholeFileLimit);

  const { byteCount, isComplete } = await downloadPrefix({ ...source, maxBytes });
  if (isComplete) return { coverage: 'whole', totalBytes: byteCount };
  const hasIndex = byteCount > indexBox?.end && !boxes.some(({ type }) => type === 'moof');
  return { coverage: hasIndex ? 'index' : 'head', totalBytes: head.totalBytes };
}

async function loadRanges({ head, needsFrames, ...source }) {
  const { totalBytes } = head;
  const copy = createSparseCopy({ ...source, totalBytes });
  if (totalBytes <= HEAD_BYTES + TAIL_BYTES) {
    await copy.loadRange(0, totalBytes);
    return { coverage: 'whole', totalBytes };
  }
  if (isMp4(head.bytes)) {
    const frameBytes = needsFrames ? HEAD_BYTES : FRAME_START_BYTES;
    return { coverage: await loadMp4Sample(copy, frameBytes), totalBytes };
  }
  // These demuxers would scan a gap byte by byte, so the tail directly follows the head.
  const tailStart = Math.floor((totalBytes - TAIL_BYTES) / BLOCK_BYTES) * BLOCK_BYTES;
  const loads = [
    copy.loadRange(0, HEAD_BYTES),
    copy.loadRange(tailStart, totalBytes, HEAD_BYTES - tailStart),
  ];
  // A failure of one must not return while the other writes to the file.
  await Promise.allSettled(loads);
  await Promise.all(loads);
  return { coverage: 'ends', totalBytes };
}

/** One request still works on a site that shortens ranges or allows few connections. */
async function loadSample({ needsFrames, ...source }) {
  const { bytes, totalBytes, supportsRanges } = source.head;
  const canLoadRanges = totalBytes === bytes.length || (supportsRanges && totalBytes);
  if (!canLoadRanges) return loadSequentially(source);
  try {
    return await loadRanges({ ...source, needsFrames });
  } catch (error) {
    if (source.signal.aborted || error.code !== 'server_error') throw error;
    await source.file.truncate(bytes.length);
    return loadSequentially(source);
  }
}

/**
 * Writes to `filePath` enough of a remote file for ffprobe, or with `needsFrames` for decoding its
 * first frames. `head` is the result of `fetchFileHead`. Returns `{coverage, sampleBytes,
 * totalBytes}`, where `coverage` says what the sample has: the `whole` file, an MP4's `index` or
 * `segmentIndex`, both `ends`, or only the `head`.
 */
export async function writeFileSample({ network, stream, head, filePath, needsFrames, signal }) {
  if (head.totalBytes > MAX_VIDEO_BYTES) {
    throw createSourceError('too_large', `The file exceeds ${MAX_VIDEO_BYTES} bytes.`);
  }
  const file = await open(filePath, 'w+');
  try {
    await file.write(head.bytes);
    const sample = await loadSample({ file, head, network, signal, stream, needsFrames });
    return { ...sample, sampleBytes: (await file.stat()).size };
  } finally {
    await file.close();
  }
}
