import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { iterateFileBoxes } from '../tools/mp4Boxes.js';

async function findPeriodOffsets(filePath, signal) {
  const offsets = [0];
  let lastFragmentEnd = null;
  let hasMoov = false;
  for await (const box of iterateFileBoxes(filePath, signal)) {
    if (box.type === 'mdat' && hasMoov) lastFragmentEnd = box.end;
    if (box.type !== 'moov') continue;
    if (lastFragmentEnd > offsets.at(-1)) offsets.push(lastFragmentEnd);
    hasMoov = true;
  }
  return offsets;
}

/**
 * yt-dlp writes all periods of a stream into one file, each with its own init segment, of which
 * ffmpeg reads only the first. Resolves to one file path per period.
 */
export async function splitPeriods({ session, filePath }) {
  const { signal } = session;
  const offsets = await findPeriodOffsets(filePath, signal);
  if (offsets.length === 1) return [filePath];

  const periodPaths = [];
  for (const [index, start] of offsets.entries()) {
    const end = (offsets[index + 1] ?? Infinity) - 1;
    const periodPath = session.createFilePath();
    const periodBytes = createReadStream(filePath, { start, end });
    await pipeline(periodBytes, createWriteStream(periodPath), { signal });
    periodPaths.push(periodPath);
  }
  await rm(filePath);
  return periodPaths;
}
