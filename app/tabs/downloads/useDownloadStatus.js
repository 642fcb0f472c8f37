import { useTranslation } from 'react-i18next';
import { canCancelDownload } from '../../../store/selectors.js';
import { useProgress } from '../../appContext.js';

const STATUSES = {
  queued: { labelKey: 'downloads.status.queued', icon: 'clock', tone: 'soft' },
  preparing: { labelKey: 'downloads.status.preparing', icon: 'film', tone: 'accent' },
  transferring: { labelKey: 'downloads.status.transferring', icon: 'arrow-down', tone: 'accent' },
  reconnecting: { labelKey: 'downloads.status.reconnecting', icon: 'refresh-cw', tone: 'soft' },
  paused: { labelKey: 'downloads.status.paused', icon: 'pause-circle', tone: 'soft' },
  network: { labelKey: 'downloads.status.waitingForNetwork', icon: 'wifi-off', tone: 'soft' },
  wifi: { labelKey: 'downloads.status.waitingForWifi', icon: 'wifi', tone: 'soft' },
  saving: { labelKey: 'downloads.status.saving', icon: 'image', tone: 'accent' },
  done: { labelKey: 'downloads.status.done', icon: 'check', tone: 'accent' },
  failed: { labelKey: 'downloads.status.failed', icon: 'alert-circle', tone: 'danger' },
};

/** A cancelled download stays in the store only until its files are deleted. */
export function selectVisibleDownloads({ items }) {
  return items.filter(({ state }) => state !== 'cancelled');
}

function getStatusName(download, progress) {
  if (!canCancelDownload(download)) return download.state;
  if (download.isPaused) return 'paused';
  return download.waitReason ?? (progress.isReconnecting ? 'reconnecting' : download.state);
}

/** Live progress is absent after a restart, until the transfer runs again. */
function getShownProgress({ isFileComplete, bytesDone, sizeBytes }, liveProgress) {
  if (isFileComplete) return { fraction: 1, bytesDone: sizeBytes };
  return liveProgress ?? { fraction: sizeBytes ? bytesDone / sizeBytes : 0, bytesDone };
}

/** Subscribes to the progress of one download, so that a tick redraws only the callers for it. */
export function useDownloadStatus(download) {
  const { t } = useTranslation();
  const liveProgress = useProgress(({ byId }) => byId[download.id]);
  const progress = getShownProgress(download, liveProgress);
  const name = getStatusName(download, progress);
  const { labelKey, icon, tone } = STATUSES[name];
  return { ...progress, name, label: t(labelKey), icon, tone, isIdle: tone === 'soft' };
}
