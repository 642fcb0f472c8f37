import { createReadStream, createWriteStream } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createSourceError } from '../../network/sourceErrors.js';
import { measureImagePrefix } from '../hls/imagePrefix.js';
import { findBoxes, iterateFileBoxes, readFileBox } from '../tools/mp4Boxes.js';
import { readPackedAudioTimestamp } from '../tools/packedAudio.js';
import { readFileRange } from '../tools/readFileRange.js';
import {
  endsWithFullPacket,
  estimateEndTimestamp,
  isTransportStream,
  readFirstTimestamps,
  readVideoParameters,
  TS_CLOCK_HZ,
  TS_PACKET_BYTES,
} from '../tools/transportStream.js';

const WINDOW_BYTES = 512 * TS_PACKET_BYTES;
const MP4_FIRST_BOXES = ['ftyp', 'styp', 'sidx', 'moof', 'moov', 'emsg', 'prft', 'free', 'uuid'];
const WEBM_CLUSTER_ID = '1f43b675';
const WEBM_HEADER_ID = '1a45dfa3';
// An ID3 tag, or the sync word of ADTS, MP3 or AC-3.
const PACKED_AUDIO_SIGNATURE = /^(494433|ff[ef]|0b77)/;
// Playlists may round durations to whole seconds.
const MAX_SHORTFALL_SEC = 0.6;
const MAX_SHORTFALL_FRACTION = 0.25;

function createTruncatedError() {
  return createSourceError('damaged', 'The media data is truncated.');
}

function detectContainer(head) {
  const signature = head.toString('hex', 0, 4);
  if (isTransportStream(head)) return 'ts';
  if (MP4_FIRST_BOXES.includes(head.toString('latin1', 4, 8))) return 'mp4';
  if ([WEBM_CLUSTER_ID, WEBM_HEADER_ID].includes(signature)) return 'webm';
  return PACKED_AUDIO_SIGNATURE.test(signature) ? 'packedAudio' : null;
}

async function readOutline(filePath) {
  const { size } = await stat(filePath);
  const head = await readFileRange(filePath, 0, WINDOW_BYTES);
  return { filePath, size, head, container: detectContainer(head) };
}

async function findLastBox(filePath, signal) {
  let lastBox = null;
  for await (const box of iterateFileBoxes(filePath, signal)) lastBox = box;
  return lastBox;
}

async function inspectTransportStream({ filePath, size, head, durationSec }) {
  if (size % TS_PACKET_BYTES !== 0) throw createTruncatedError();
  const startTimes = readFirstTimestamps(head);
  const tail = await readFileRange(filePath, Math.max(size - WINDOW_BYTES, 0), WINDOW_BYTES);
  if (endsWithFullPacket(tail)) {
    // One whole segment in 184 ends with a full packet too, so it must also be too short.
    const coveredSec =
      (estimateEndTimestamp(tail) - Math.min(...startTimes.values())) / TS_CLOCK_HZ;
    const toleranceSec = Math.min(MAX_SHORTFALL_SEC, durationSec * MAX_SHORTFALL_FRACTION);
    if (coveredSec >= 0 && coveredSec < durationSec - toleranceSec) throw createTruncatedError();
  }
  return startTimes;
}

function readTrackFragmentStart(traf) {
  const [tfhd] = findBoxes(traf, ['tfhd']);
  const [tfdt] = findBoxes(traf, ['tfdt']);
  if (!tfhd || !tfdt) return [];
  // After the version and flags come the track ID, and a 32-bit or 64-bit time.
  return [[tfhd.toString('hex', 4, 8), parseInt(tfdt.toString('hex', 4), 16)]];
}

async function inspectMp4({ filePath, size, signal }) {
  const lastBox = await findLastBox(filePath, signal);
  const moof = await readFileBox(filePath, 'moof', signal);
  if (lastBox?.end !== size || lastBox.type === 'moof' || moof.length === 0) {
    throw createTruncatedError();
  }
  return new Map(findBoxes(moof, ['traf']).flatMap(readTrackFragmentStart));
}

function inspectWebm({ head }) {
  // The cluster's ID and variable-length size, an optional CRC element, then its timestamp.
  let offset = 4 + (Math.clz32(head[4]) - 23);
  if (head[offset] === 0xbf) offset += 6;
  if (head[offset] !== 0xe7) return new Map();
  const timestampHex = head.toString('hex', offset + 2, offset + 2 + (head[offset + 1] & 0x7f));
  return new Map([['cluster', parseInt(timestampHex, 16)]]);
}

function inspectPackedAudio({ head }) {
  const timestamp = readPackedAudioTimestamp(head);
  return new Map(timestamp === null ? [] : [['audio', timestamp]]);
}

const INSPECTORS = {
  ts: inspectTransportStream,
  mp4: inspectMp4,
  webm: inspectWebm,
  packedAudio: inspectPackedAudio,
};

/** Resolves to the outline of the file without its image prefix, if it has one. */
async function removeImagePrefix(outline) {
  const { filePath, head } = outline;
  const prefixBytes = measureImagePrefix(head);
  if (prefixBytes === 0) return outline;
  const mediaPath = `${filePath}-media`;
  await pipeline(createReadStream(filePath, { start: prefixBytes }), createWriteStream(mediaPath));
  await rename(mediaPath, filePath);
  return readOutline(filePath);
}

/**
 * Throws unless the file is one whole media segment of about `durationSec`. Resolves to its
 * `container`, any `videoParameters`, and `startTimes`, which maps each track to its first
 * timestamp in its own units.
 */
export async function inspectSegment({ filePath, durationSec, signal }) {
  const outline = await removeImagePrefix(await readOutline(filePath));
  const { container } = outline;
  if (!container) throw createSourceError('damaged', 'A segment does not contain media data.');
  const startTimes = await INSPECTORS[container]({ ...outline, durationSec, signal });
  const videoParameters = container === 'ts' ? readVideoParameters(outline.head) : null;
  return { container, startTimes, videoParameters };
}

/** Throws for the truncations of a single file that ffmpeg does not report. */
export async function assertFileNotTruncated({ filePath, signal }) {
  const { container, size } = await readOutline(filePath);
  const endsInsidePacket = container === 'ts' && size % TS_PACKET_BYTES !== 0;
  const lastBox = container === 'mp4' ? await findLastBox(filePath, signal) : null;
  if (endsInsidePacket || lastBox?.type === 'moof') throw createTruncatedError();
}
