import parseRange from 'range-parser';

const UNSATISFIABLE = -1;
const WELL_FORMED_RANGES = /^bytes=(\s*(\d+-\d*|-\d+)\s*(,|$))+$/;
const SUFFIX_RANGE = /^bytes=\s*-(\d+)\s*$/;

/**
 * Applies the Range and If-Range request `headers` (RFC 9110) to a file of `sizeBytes`. Returns
 * inclusive offsets, or null when the range is unsatisfiable. A malformed header, several ranges
 * and an If-Range other than `etag` select the whole file.
 */
export function selectByteRange({ headers, sizeBytes, etag }) {
  const wholeFile = { start: 0, end: sizeBytes - 1, isPartial: false };
  const { range: rangeHeader = '', 'if-range': validator = etag } = headers;
  if (!WELL_FORMED_RANGES.test(rangeHeader) || validator !== etag) return wholeFile;

  // range-parser rejects a suffix that is longer than the file, which the RFC defines as all of it.
  const suffixLength = Number(SUFFIX_RANGE.exec(rangeHeader)?.[1]);
  if (suffixLength > sizeBytes) return { ...wholeFile, isPartial: true };

  const ranges = parseRange(sizeBytes, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE) return null;
  return ranges.length === 1 ? { ...ranges[0], isPartial: true } : wholeFile;
}
