import { DAILY_DOWNLOAD_LIMIT, getQuotaDay, getQuotaResetTime } from '@stowreel/contract';

/** The in-memory tables. Ids are sequential so that seeded tests are reproducible. */
export function createState(clock) {
  let idCount = 0;
  const usage = new Map();
  const getUsageKey = (userId) => `${userId} ${getQuotaDay(clock.now())}`;
  const getUsageCount = (userId) => usage.get(getUsageKey(userId)) ?? 0;

  return {
    users: new Map(),
    sessions: new Set(),
    resetCodes: new Map(),
    descriptions: new Map(),
    jobs: new Map(),
    getUsageCount,
    setUsageCount: (userId, count) => usage.set(getUsageKey(userId), count),
    getQuota: (userId) => ({
      limit: DAILY_DOWNLOAD_LIMIT,
      remaining: DAILY_DOWNLOAD_LIMIT - getUsageCount(userId),
      resetsAt: getQuotaResetTime(clock.now()),
    }),
    createId() {
      idCount += 1;
      return `ffffffff-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
