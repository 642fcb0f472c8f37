import { CONCURRENT_DOWNLOAD_LIMIT } from '@stowreel/contract';
import {
  countActiveDownloads,
  isActiveDownload,
  isFinalDownload,
  isUnfinishedDownload,
} from '../../store/selectors.js';
import { cleanUpDownload } from './cleanUpDownload.js';
import { createTask } from './createTask.js';
import { runDownload } from './runDownload.js';

/**
 * Actions only change the stores. After each change the scheduler derives what should be running
 * for every download, aborts what should not, and starts what is missing. A download has at most
 * one task, and the next one starts only after the previous one has settled.
 */
export function createScheduler(context) {
  const { services, stores, stopSignal } = context;
  const { getDownload, updateDownload } = stores.downloads.getState();
  const runningTasksById = new Map();
  let subscriptions = [];
  let isScheduling = false;
  let hasUnscheduledChange = false;

  function getWaitReason(download) {
    if (!isUnfinishedDownload(download) || download.isFileComplete) return null;
    const { isOnline, isMetered } = stores.session.getState();
    if (!isOnline) return 'network';
    const { wifiOnly } = stores.settings.getState();
    return wifiOnly && isMetered && !download.allowsMobileData ? 'wifi' : null;
  }

  function canLeaveQueue({ state, isPaused, waitReason }) {
    const activeCount = countActiveDownloads(stores.downloads.getState().items);
    return (
      state === 'queued' && !isPaused && !waitReason && activeCount < CONCURRENT_DOWNLOAD_LIMIT
    );
  }

  function selectProcedure(download) {
    if (isFinalDownload(download)) return cleanUpDownload;
    if (!isActiveDownload(download) || download.isPaused) return null;
    // The system resumes its own transfer when the network returns, also while the app is suspended.
    const isResumedBySystem =
      download.waitReason === 'network' && services.transfer.isSystemManaged;
    return !download.waitReason || isResumedBySystem ? runDownload : null;
  }

  function startTask(id, procedure) {
    const controller = new AbortController();
    runningTasksById.set(id, { procedure, controller });
    procedure(createTask({ ...context, id, signal: controller.signal })).finally(() => {
      runningTasksById.delete(id);
      scheduleDownloads();
    });
  }

  function scheduleDownload({ id, isFileComplete }) {
    updateDownload(id, { waitReason: getWaitReason(getDownload(id)) });
    if (canLeaveQueue(getDownload(id))) {
      updateDownload(id, { state: isFileComplete ? 'saving' : 'preparing' });
    }

    const procedure = selectProcedure(getDownload(id));
    const runningTask = runningTasksById.get(id);
    if (runningTask && runningTask.procedure !== procedure) runningTask.controller.abort();
    if (!runningTask && procedure) startTask(id, procedure);
  }

  function scheduleDownloads() {
    hasUnscheduledChange = true;
    // Scheduling changes the downloads store, which calls this function again.
    if (isScheduling || stopSignal.aborted) return;
    isScheduling = true;
    try {
      while (hasUnscheduledChange) {
        hasUnscheduledChange = false;
        stores.downloads.getState().items.forEach(scheduleDownload);
      }
    } finally {
      isScheduling = false;
    }
  }

  function start() {
    subscriptions = [stores.downloads, stores.session, stores.settings].map((store) =>
      store.subscribe(scheduleDownloads),
    );
    scheduleDownloads();
  }

  function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    runningTasksById.forEach(({ controller }) => controller.abort());
  }

  return { start, stop };
}
