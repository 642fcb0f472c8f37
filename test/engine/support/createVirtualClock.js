import FakeTimers from '@sinonjs/fake-timers';

const START_TIME = '2030-01-01T06:00:00.000Z';
const MAX_WAIT_MS = 10 * 60 * 1000;

/** Replaces the global timers until `uninstall()`. Time passes only inside the methods here. */
export function createVirtualClock() {
  const timers = FakeTimers.install({
    now: Date.parse(START_TIME),
    toFake: ['setTimeout', 'clearTimeout'],
  });

  /** Runs one timer at a time, and stops right after the one that makes `predicate` true. */
  async function advanceUntil(predicate) {
    const deadlineMs = timers.now + MAX_WAIT_MS;
    await timers.tickAsync(0);
    while (!predicate()) {
      if (timers.countTimers() === 0 || timers.now > deadlineMs) {
        throw new Error(`The predicate never became true: ${predicate}`);
      }
      await timers.nextAsync();
    }
  }

  async function advanceUntilSettled(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await advanceUntil(() => isSettled);
    return promise;
  }

  return {
    now: () => timers.now,
    advanceBy: (durationMs) => timers.tickAsync(durationMs),
    /** Moves the time of day without running a timer. */
    skipTime: (durationMs) => timers.setSystemTime(timers.now + durationMs),
    advanceUntil,
    advanceUntilSettled,
    countTimers: () => timers.countTimers(),
    uninstall: () => timers.uninstall(),
  };
}
