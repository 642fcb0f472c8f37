import { ignoreFailure } from '../../ignoreFailure.js';
import { waitForTimeout } from '../../waiting.js';

// iOS grants about 30 seconds.
const MAX_HOLD_MS = 22_000;
// Covers what follows the task: its notice, its clean-up and the start of the next download.
const FOLLOW_UP_MS = 2000;

/** Delays the suspension of JavaScript on iOS. Android's foreground service needs no such call. */
export function holdBackgroundTime({ services, signal, stopSignal }) {
  if (!services.transfer.isSystemManaged) return;
  ignoreFailure(
    services.background.runWithBackgroundTime(async () => {
      await waitForTimeout(MAX_HOLD_MS, signal);
      await waitForTimeout(FOLLOW_UP_MS, stopSignal);
    }),
  );
}
