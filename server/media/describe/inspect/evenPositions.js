const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * One position (0 to 1) in each of `count` equal intervals. The position within the interval
 * varies, so that a bit rate that rises and falls periodically does not bias a measurement.
 */
export function listEvenPositions(count) {
  return Array.from(
    { length: count },
    (_, index) => (index + ((index * GOLDEN_RATIO) % 1)) / count,
  );
}
