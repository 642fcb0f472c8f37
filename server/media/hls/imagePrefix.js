// Some sites put a tiny image before each MPEG-TS segment, so that image hosts accept it.

// PNG, JPEG, GIF, WebP and BMP.
const IMAGE_SIGNATURE = /^(\x89PNG|\xff\xd8\xff|GIF8|RIFF|BM)/;
// Three consecutive packets. The first starts a table, on one of the lowest PIDs.
const TRANSPORT_STREAM_START = /\x47\x40[\0-\x1f].{185}\x47.{187}\x47/s;
const MAX_PREFIX_BYTES = 64 * 1024;

/** The offset of the MPEG-TS data in a segment that starts with an image, otherwise 0. */
export function measureImagePrefix(head) {
  if (!IMAGE_SIGNATURE.test(head.toString('latin1', 0, 4))) return 0;
  return Math.max(head.toString('latin1', 0, MAX_PREFIX_BYTES).search(TRANSPORT_STREAM_START), 0);
}
