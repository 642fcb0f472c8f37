function describeCircle(centerX, centerY, radius) {
  const halfTurn = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
}

const REEL = describeCircle(24, 19, 15);
const HUB = describeCircle(24, 19, 1.7);
const HOLES = [
  [24, 10.6],
  [32, 16.4],
  [28.9, 25.8],
  [19.1, 25.8],
  [16, 16.4],
].map(([centerX, centerY]) => describeCircle(centerX, centerY, 3.4));
const TRAY =
  'M3 31a2.4 2.4 0 0 1 4.8 0v1a7.2 7.2 0 0 0 7.2 7.2h18a7.2 7.2 0 0 0 7.2-7.2v-1a2.4 2.4 0 0 1 4.8 0v1a12 12 0 0 1-12 12H15A12 12 0 0 1 3 32z';

/** The Stowreel mark as one SVG path, filled with the even-odd rule. */
export const MARK_PATH = [REEL, HUB, ...HOLES, TRAY].join('');
export const MARK_VIEW_BOX = '0 0 48 48';
