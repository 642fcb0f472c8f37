import { Mutex } from 'async-mutex';
import { ignoreFailure } from '../ignoreFailure.js';
import { createBackgroundWork } from '../notifications/createBackgroundWork.js';
import { watchDownloadResults } from '../notifications/watchDownloadResults.js';
import { waitForState } from '../waiting.js';
import { createDownloadActions } from './createDownloadActions.js';
import { createEnqueueActions } from './createEnqueueActions.js';
import { createJobReleaser } from './createJobReleaser.js';
import { createPermissions } from './createPermissions.js';
import { createScheduler } from './createScheduler.js';
import { createThumbnailFiles } from './createThumbnailFiles.js';
import { reconcileFiles } from './reconcileFiles.js';

export function createDownloadQueue({ services, stores, session, networkMonitor, translate }) {
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const permissions = createPermissions({ services, stores });
  const thumbnailFiles = createThumbnailFiles(services.thumbnails);
  const jobReleaser = createJobReleaser({ services, stores, session });
  const backgroundWork = createBackgroundWork({ services, stores, permissions, translate });
  const scheduler = createScheduler({
    services,
    stores,
    session,
    networkMonitor,
    permissions,
    thumbnailFiles,
    galleryMutex: new Mutex(),
    stopSignal,
  });
  const downloadActions = createDownloadActions({ stores, permissions });
  const enqueueActions = createEnqueueActions({ services, stores, permissions, downloadActions });
  const subscriptions = [];

  /** Settings and files can change while the app is closed or in the background. */
  function reconcileWithDevice() {
    ignoreFailure(permissions.readGalleryPermission());
    ignoreFailure(reconcileFiles({ services, stores }));
    jobReleaser.releaseJobs();
  }

  function start() {
    subscriptions.push(
      watchDownloadResults({ services, stores, translate }),
      services.lifecycle.subscribe((isForeground) => {
        if (isForeground) reconcileWithDevice();
      }),
    );
    reconcileWithDevice();
    jobReleaser.start();
    scheduler.start();
    backgroundWork.start();
  }

  function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopController.abort();
    scheduler.stop();
    jobReleaser.stop();
    return backgroundWork.stop();
  }

  /** Resolves once saves in progress have ended and the jobs are released as the current user. */
  async function cancelAllDownloads() {
    // Newest first, so that no queued download moves into a freed slot.
    const downloads = [...stores.downloads.getState().items].reverse();
    downloads.forEach(({ id }) => downloadActions.cancelDownload(id));
    await waitForState(
      stores.downloads,
      ({ items }) => !items.some(({ state }) => state === 'cancelled' || state === 'saving'),
      stopSignal,
    );
    await jobReleaser.releaseJobs();
  }

  return { start, stop, cancelAllDownloads, actions: { ...enqueueActions, ...downloadActions } };
}
