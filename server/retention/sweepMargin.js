import { MINUTE_MS } from '../durations.js';

/** Data is deleted this long before it expires, so that several sweeps can fail within 24 hours. */
export const SWEEP_MARGIN_MS = 10 * MINUTE_MS;
