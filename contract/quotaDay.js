const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC day of `timestampMs` as YYYY-MM-DD. */
export function getQuotaDay(timestampMs) {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns the first UTC midnight after `timestampMs` in ISO form. */
export function getQuotaResetTime(timestampMs) {
  return new Date((Math.floor(timestampMs / DAY_MS) + 1) * DAY_MS).toISOString();
}
