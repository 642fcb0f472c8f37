import { DAILY_DOWNLOAD_LIMIT, getQuotaResetTime } from '@stowreel/contract';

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
  return download.state === 'failed' && !hasPermanentError(download);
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

function getCurrentQuota(quota, nowMs) {
  if (quota && nowMs < Date.parse(quota.resetsAt)) return quota;
  const limit = quota?.limit ?? DAILY_DOWNLOAD_LIMIT;
  return { limit, remaining: limit, resetsAt: getQuotaResetTime(nowMs) };
}

/** Returns the cached `quota` as of `nowMs`, less the `downloads` that are not counted yet. */
export function getAvailableQuota({ quota, downloads, nowMs }) {
  const currentQuota = getCurrentQuota(quota, nowMs);
  const reservedCount = downloads.filter(
    (download) => isUnfinishedDownload(download) && !hasConfirmedJob(download),
  ).length;
  return { ...currentQuota, remaining: Math.max(0, currentQuota.remaining - reservedCount) };
}
