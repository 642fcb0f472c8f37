/** A clock that stands at `startTime` until it is advanced. */
export function createTestClock(startTime = '2030-05-01T12:00:00.000Z') {
  let nowMs = new Date(startTime).getTime();
  return {
    now: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
