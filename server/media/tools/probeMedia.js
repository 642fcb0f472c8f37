import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { findBoxes, hasEncryptedTrack, readFileBox } from './mp4Boxes.js';
import { readPackedAudioTimestamp } from './packedAudio.js';
import { selectAudioTrack, selectVideoTrack } from './probedTracks.js';
import { readFileRange } from './readFileRange.js';
import { buildInputArguments } from './runFfmpeg.js';
import { isInputRejection, runTool } from './runTool.js';
import { TS_CLOCK_HZ } from './transportStream.js';

const ID3_SEARCH_BYTES = 4096;
const PACKET_ARGUMENTS = [
  '-show_entries',
  'packet=stream_index,size,pts_time,dts_time,duration_time,flags',
];

async function* readOnceWritten({ filePath, fileWritten }) {
  await fileWritten;
  yield* createReadStream(filePath);
}

async function runFfprobe({ filePath, fileWritten, inputOptions = [], packetIntervals, signal }) {
  const input =
    fileWritten && Readable.from(readOnceWritten({ filePath, fileWritten }), { objectMode: false });
  const args = [
    ...['-loglevel', 'error', '-print_format', 'json', '-show_format', '-show_streams'],
    ...['-show_data_hash', 'CRC32'],
    ...inputOptions,
    ...(packetIntervals ? [...PACKET_ARGUMENTS, '-read_intervals', packetIntervals] : []),
    ...buildInputArguments(input ? 'pipe:0' : filePath),
  ];
  try {
    const { stdout } = await runTool('ffprobe', args, { input, signal });
    return JSON.parse(stdout);
  } catch (error) {
    if (isInputRejection(error)) return null;
    throw error;
  }
}

async function readTaggedStartSec(filePath) {
  const timestamp = readPackedAudioTimestamp(await readFileRange(filePath, 0, ID3_SEARCH_BYTES));
  return timestamp === null ? null : timestamp / TS_CLOCK_HZ;
}

function parsePacket(packet) {
  return {
    trackIndex: packet.stream_index,
    sizeBytes: Number(packet.size),
    timeSec: packet.pts_time ? Number(packet.pts_time) : null,
    decodeTimeSec: packet.dts_time ? Number(packet.dts_time) : null,
    durationSec: Number(packet.duration_time ?? 0),
    isKeyframe: packet.flags.startsWith('K'),
  };
}

/**
 * Describes the media file at `filePath`, which may be incomplete. Resolves to null if ffprobe
 * cannot read it. `container` is the demuxer's name: `mov` covers MP4, and `matroska` WebM.
 * Durations are the ones that the file declares, and can be wrong. `packets` lists those within
 * `packetIntervals`, which has the syntax of ffprobe's `-read_intervals`. `inputOptions` are
 * further ffprobe arguments. With `fileWritten`, ffprobe loads now and reads the file, without
 * seeking, once that promise resolves.
 */
export async function probeMedia(options) {
  const { filePath, signal } = options;
  const report = await runFfprobe(options);
  const moov = await readFileBox(filePath, 'moov', signal);
  // ffprobe rejects many encrypted MP4s outright.
  if (!report && !hasEncryptedTrack(moov)) return null;
  const { format = { format_name: 'mov' }, streams = [], packets = [] } = report ?? {};
  const [container] = format.format_name.split(',');
  return {
    container,
    title: format.tags?.title ?? format.tags?.TITLE ?? null,
    startSec: Number(format.start_time ?? 0),
    taggedStartSec: await readTaggedStartSec(filePath),
    durationSec: Number(format.duration) || null,
    createdAt: Date.parse(format.tags?.creation_time) || null,
    isFragmented: findBoxes(moov, ['mvex']).length > 0,
    isEncrypted: hasEncryptedTrack(moov) || streams.some((stream) => stream.tags?.enc_key_id),
    video: selectVideoTrack(streams, container),
    audio: selectAudioTrack(streams, container),
    packets: packets.map(parsePacket),
  };
}
