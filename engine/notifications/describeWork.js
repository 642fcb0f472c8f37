import { CONCURRENT_DOWNLOAD_LIMIT } from '@stowreel/contract';
import { isActiveDownload, isUnfinishedDownload } from '../../store/selectors.js';

/** Returns the downloads that can continue without a tap. */
export function listPendingWork(downloads) {
  const pausedSlotCount = downloads
    .filter(isActiveDownload)
    .filter(({ isPaused }) => isPaused).length;
  if (pausedSlotCount === CONCURRENT_DOWNLOAD_LIMIT) return [];
  return downloads.filter(isUnfinishedDownload).filter(({ isPaused }) => !isPaused);
}

export function findRunningDownload(pendingWork) {
  return pendingWork.find((download) => isActiveDownload(download) && !download.waitReason);
}

function describeStatus({ state, waitReason }, progress, translate) {
  if (waitReason === 'network') return { text: translate('notifications.waitingForNetwork') };
  if (waitReason === 'wifi') return { text: translate('notifications.waitingForWifi') };
  if (state === 'saving') return { text: translate('notifications.saving'), percent: 100 };
  const percent = Math.floor((progress?.fraction ?? 0) * 100);
  const key = state === 'transferring' ? 'notifications.transferring' : 'notifications.preparing';
  return { text: translate(key, { fraction: percent / 100 }), percent };
}

/** All downloads share one notification, which shows the oldest running one and counts the rest. */
export function describeWork({ pendingWork, progressById, showsProgress, translate }) {
  const download = findRunningDownload(pendingWork) ?? pendingWork[0];
  // A suspended app cannot update its notification, and a frozen status would mislead.
  const { text, percent = null } = showsProgress
    ? describeStatus(download, progressById[download.id], translate)
    : { text: translate('notifications.downloading') };
  const count = pendingWork.length - 1;
  const body = count > 0 ? translate('notifications.withOthers', { status: text, count }) : text;
  return { title: download.title, body, percent };
}
