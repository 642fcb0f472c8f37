const TIMESTAMP_OWNER = 'com.apple.streaming.transportStreamTimestamp\0';

/**
 * Raw audio frames carry no timestamps, so HLS puts a segment's first one in an ID3 tag. Returns
 * it in MPEG-TS clock ticks, or null if `head` has no such tag.
 */
export function readPackedAudioTimestamp(head) {
  const ownerOffset = head.indexOf(TIMESTAMP_OWNER);
  if (head.toString('latin1', 0, 3) !== 'ID3' || ownerOffset < 0) return null;
  const offset = ownerOffset + TIMESTAMP_OWNER.length;
  return parseInt(head.toString('hex', offset, offset + 8), 16);
}
