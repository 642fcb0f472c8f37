import { createIdleTimeout } from './createIdleTimeout.js';
import { createWorkNotification } from './createWorkNotification.js';
import { describeWork, findRunningDownload, listPendingWork } from './describeWork.js';

/** Keeps Android's foreground service, or the quiet notice on iOS, up while the queue has work. */
export function createBackgroundWork({ services, stores, permissions, translate }) {
  const { background, lifecycle, notifications, transfer } = services;
  const notification = createWorkNotification({
    background,
    permissions,
    getContent,
    getChannelName: () => translate('notifications.progressChannel'),
  });
  const idleTimeout = createIdleTimeout({
    notifications,
    translate,
    onExpire: notification.synchronizeContent,
  });
  let subscriptions = [];
  let isStopped = false;

  const getPendingWork = () => listPendingWork(stores.downloads.getState().items);

  function getContent() {
    const pendingWork = getPendingWork();
    if (pendingWork.length === 0 || idleTimeout.hasExpired() || isStopped) return null;
    return describeWork({
      pendingWork,
      progressById: stores.progress.getState().byId,
      showsProgress: background.showsProgress,
      translate,
    });
  }

  function isServiceIdle(pendingWork) {
    if (transfer.isSystemManaged || lifecycle.isForeground()) return false;
    return pendingWork.length > 0 && !findRunningDownload(pendingWork);
  }

  function handleQueueChange() {
    const pendingWork = getPendingWork();
    if (isServiceIdle(pendingWork)) idleTimeout.startTimer();
    else idleTimeout.stopTimer();
    if (pendingWork.length === 0 && idleTimeout.hasExpired()) idleTimeout.clearExpiry();
    notification.synchronizeContent();
  }

  function handleForegroundChange(isForeground) {
    if (isForeground) {
      idleTimeout.clearExpiry();
      notification.allowNextStart();
    }
    handleQueueChange();
  }

  function start() {
    subscriptions = [
      stores.downloads.subscribe(handleQueueChange),
      stores.progress.subscribe(notification.synchronizeProgress),
      lifecycle.subscribe(handleForegroundChange),
    ];
    idleTimeout.clearExpiry();
    handleQueueChange();
  }

  function stop() {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    idleTimeout.stopTimer();
    return notification.synchronizeContent();
  }

  return { start, stop };
}
