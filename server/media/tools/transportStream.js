// Reads the few MPEG-TS fields (ISO/IEC 13818-1) that show whether a segment is whole and in order.

export const TS_PACKET_BYTES = 188;
export const TS_CLOCK_HZ = 90_000;
export const TS_CLOCK_PERIOD = 2 ** 33;

const SYNC_BYTE = 0x47;
const PES_START_CODE = 0x000001;
const FIRST_AUDIO_STREAM_ID = 0xc0;
const FIRST_VIDEO_STREAM_ID = 0xe0;
const LAST_VIDEO_STREAM_ID = 0xef;
// A start code and a NAL unit header of type 7.
const SEQUENCE_PARAMETER_SET = /\x00\x00\x01[\x27\x47\x67](.{9})/s;
const NULL_PID = 0x1fff;
const PES_HEADER_WITH_PTS_BYTES = 14;

export function isTransportStream(bytes) {
  return bytes[0] === SYNC_BYTE && bytes[TS_PACKET_BYTES] === SYNC_BYTE;
}

function* iteratePackets(bytes) {
  for (let start = 0; start + TS_PACKET_BYTES <= bytes.length; start += TS_PACKET_BYTES) {
    const hasAdaptationField = (bytes[start + 3] & 0x20) !== 0;
    const headerBytes = hasAdaptationField ? 5 + bytes[start + 4] : 4;
    yield {
      pid: bytes.readUInt16BE(start + 1) & 0x1fff,
      isUnitStart: (bytes[start + 1] & 0x40) !== 0,
      hasAdaptationField,
      payload: bytes.subarray(start + headerBytes, start + TS_PACKET_BYTES),
    };
  }
}

/** The timestamp of the audio or video PES packet that starts in this TS packet, or null. */
function parseTimestamp({ isUnitStart, payload }) {
  if (!isUnitStart || payload.length < PES_HEADER_WITH_PTS_BYTES) return null;
  const isAudioOrVideo = payload[3] >= FIRST_AUDIO_STREAM_ID && payload[3] <= LAST_VIDEO_STREAM_ID;
  const hasPts = (payload[7] & 0x80) !== 0;
  if (payload.readUIntBE(0, 3) !== PES_START_CODE || !isAudioOrVideo || !hasPts) return null;
  // 33 bits, in groups of 3, 15 and 15 that each end with a marker bit.
  return (
    ((payload[9] >> 1) & 0x07) * 2 ** 30 +
    (payload.readUInt16BE(10) >> 1) * 2 ** 15 +
    (payload.readUInt16BE(12) >> 1)
  );
}

/** Maps each audio and video PID in `bytes` to its first timestamp. */
export function readFirstTimestamps(bytes) {
  const timestamps = new Map();
  for (const packet of iteratePackets(bytes)) {
    const timestamp = parseTimestamp(packet);
    if (timestamp !== null && !timestamps.has(packet.pid)) timestamps.set(packet.pid, timestamp);
  }
  return timestamps;
}

/** The latest timestamp in `bytes` plus the longest interval between two, or else one second. */
export function estimateEndTimestamp(bytes) {
  const timestamps = [...iteratePackets(bytes)]
    .flatMap((packet) => parseTimestamp(packet) ?? [])
    .sort((a, b) => a - b);
  const intervals = timestamps.slice(1).map((timestamp, index) => timestamp - timestamps[index]);
  return Math.max(...timestamps) + (intervals.length > 0 ? Math.max(...intervals) : TS_CLOCK_HZ);
}

/** A sign of truncation: the last packet of a frame is almost always padded. */
export function endsWithFullPacket(bytes) {
  const [packet] = iteratePackets(bytes.subarray(-TS_PACKET_BYTES));
  const isTable = packet.isUnitStart && parseTimestamp(packet) === null;
  return !packet.hasAdaptationField && !isTable && packet.pid !== NULL_PID;
}

/** The start of the first H.264 sequence parameter set, which covers the frame size, or null. */
export function readVideoParameters(bytes) {
  for (const { isUnitStart, payload } of iteratePackets(bytes)) {
    const match = isUnitStart && SEQUENCE_PARAMETER_SET.exec(payload.toString('latin1'));
    if (match && payload[3] >= FIRST_VIDEO_STREAM_ID) return match[1];
  }
  return null;
}
