import { DAILY_DOWNLOAD_LIMIT, getQuotaDay, getQuotaResetTime } from '@stowreel/contract';

const ACTIVE_STATES = ['preparing', 'transferring', 'saving'];
const CANCELLABLE_STATES = ['queued', 'preparing', 'transferring'];
const FINAL_STATES = ['done', 'cancelled'];
const PERMANENT_ERROR_CODES = ['protected_content', 'unsupported_site', 'invalid_url'];

/** An active download occupies a slot, also while it is paused or waits for a network. */
export function isActiveDownload({ state }) {
  return ACTIVE_STATES.includes(state);
}

export function isUnfinishedDownload(download) {
  return download.state === 'queued' || isActiveDownload(download);
}

export function isFailedDownload({ state }) {
  return state === 'failed';
}

export function isFinalDownload({ state }) {
  return FINAL_STATES.includes(state);
}

export function canCancelDownload({ state }) {
  return CANCELLABLE_STATES.includes(state);
}

/** Accepts a download or a job. */
export function hasPermanentError({ errorCode }) {
  return PERMANENT_ERROR_CODES.includes(errorCode);
}

export function canRetryDownload(download) {
  return isFailedDownload(download) && !hasPermanentError(download);
}

/** `serverJobId` is stored before the job is requested; `tempFileUrl` comes with the reply. */
export function hasConfirmedJob({ tempFileUrl }) {
  return tempFileUrl !== null;
}

export function countActiveDownloads(downloads) {
  return downloads.filter(isActiveDownload).length;
}

export function countUnfinishedDownloads(downloads) {
  return downloads.filter(isUnfinishedDownload).length;
}

export function isQuotaSyncedToday(lastQuotaSync, nowMs) {
  return Boolean(lastQuotaSync) && getQuotaDay(Date.parse(lastQuotaSync)) === getQuotaDay(nowMs);
}

function getCurrentQuota({ quota, lastQuotaSync, nowMs }) {
  // A clock that runs ahead is already past `resetsAt` when the quota arrives.
  const isCurrent =
    quota && (nowMs < Date.parse(quota.resetsAt) || isQuotaSyncedToday(lastQuotaSync, nowMs));
  if (isCurrent) return quota;
  const limit = quota?.limit ?? DAILY_DOWNLOAD_LIMIT;
  return { limit, remaining: limit, resetsAt: getQuotaResetTime(nowMs) };
}

/** Returns the cached `quota` as of `nowMs`, less the `downloads` that are not counted yet. */
export function getAvailableQuota({ quota, lastQuotaSync, downloads, nowMs }) {
  const currentQuota = getCurrentQuota({ quota, lastQuotaSync, nowMs });
  const reservedCount = downloads.filter(
    (download) => isUnfinishedDownload(download) && !hasConfirmedJob(download),
  ).length;
  return { ...currentQuota, remaining: Math.max(0, currentQuota.remaining - reservedCount) };
}
