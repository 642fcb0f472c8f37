// Constant-rate MPEG-TS fills the rate that the picture leaves unused with null packets.
import pMap, { pMapSkip } from 'p-map';
import { isTransportStream, TS_PACKET_BYTES } from '../../tools/transportStream.js';
import { fetchRange } from '../fetchRange.js';
import { listEvenPositions } from './evenPositions.js';

const NULL_PACKET_START = /\x47\x1f\xff[\x10-\x1f]\xff{4}/g;
const RANGE_COUNT = 64;
const RANGE_BYTES = 256 * TS_PACKET_BYTES;
const CONNECTION_COUNT = 16;

function countNullPacketBytes(bytes) {
  return (bytes.toString('latin1').match(NULL_PACKET_START)?.length ?? 0) * TS_PACKET_BYTES;
}

export function hasNullPackets(bytes) {
  return isTransportStream(bytes) && countNullPacketBytes(bytes) > 0;
}

/**
 * Returns `{sampleBytes, totalBytes}` without null packets. Their share varies with the picture, so
 * it is measured on evenly spaced ranges and not on the sample, `bytes`. `locateRange(position)`
 * gives the `{stream, offset}` at a position (0 to 1).
 */
export async function subtractNullPackets({ bytes, totalBytes, locateRange, network, signal }) {
  const fetchBytes = (position) =>
    fetchRange({ ...locateRange(position), length: RANGE_BYTES, network, signal }).then(
      (range) => range.bytes,
      () => pMapSkip,
    );
  const positions = listEvenPositions(RANGE_COUNT);
  const ranges = await pMap(positions, fetchBytes, { concurrency: CONNECTION_COUNT });
  // A site that ignores Range or limits connections yields too few to represent the rest.
  const measuredBytes = ranges.length > RANGE_COUNT / 2 ? Buffer.concat(ranges) : bytes;
  return {
    sampleBytes: bytes.length - countNullPacketBytes(bytes),
    totalBytes: totalBytes * (1 - countNullPacketBytes(measuredBytes) / measuredBytes.length),
  };
}
