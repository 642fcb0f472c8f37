import { createSourceError } from '../../network/sourceErrors.js';
import { TS_CLOCK_PERIOD } from '../tools/transportStream.js';

function isLater({ container, startTime, previousStartTime }) {
  if (container === 'mp4' || container === 'webm') return startTime > previousStartTime;
  // The MPEG-TS clock wraps around every 26.5 hours.
  const ticksAhead = (startTime - previousStartTime + TS_CLOCK_PERIOD) % TS_CLOCK_PERIOD;
  return ticksAhead > 0 && ticksAhead < TS_CLOCK_PERIOD / 2;
}

/**
 * Throws unless one result of `inspectSegment` continues the previous one. A segment that is
 * served in another's position always makes some timestamp repeat or go back.
 */
export function assertSegmentFollows(previous, { container, startTimes }) {
  const isInOrder = [...startTimes].every(([track, startTime]) => {
    const previousStartTime = previous.startTimes.get(track);
    return previousStartTime === undefined || isLater({ container, startTime, previousStartTime });
  });
  if (container !== previous.container || !isInOrder) {
    throw createSourceError('damaged', 'A segment does not continue the previous one.');
  }
}
