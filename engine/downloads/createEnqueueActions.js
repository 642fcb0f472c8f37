import { AppError } from '@stowreel/contract';
import {
  canRetryDownload,
  getAvailableQuota,
  hasConfirmedJob,
  isUnfinishedDownload,
} from '../../store/selectors.js';
import { ignoreFailure } from '../ignoreFailure.js';
import { getPageItemFields, getVideoFields, isSameVideo } from './videoFields.js';

export function createEnqueueActions({ services, stores, permissions, downloadActions }) {
  const getDownloads = () => stores.downloads.getState().items;

  function findDuplicate(videoFields) {
    return getDownloads()
      .filter((download) => isUnfinishedDownload(download) || canRetryDownload(download))
      .find(
        (download) =>
          download.quality === videoFields.quality && isSameVideo(download, videoFields),
      );
  }

  function needsQuota(videoFields) {
    const duplicate = findDuplicate(videoFields);
    return !duplicate || (duplicate.state === 'failed' && !hasConfirmedJob(duplicate));
  }

  function assertQuota(requiredCount) {
    const { quota, lastQuotaSync } = stores.session.getState();
    const { remaining } = getAvailableQuota({
      quota,
      lastQuotaSync,
      downloads: getDownloads(),
      nowMs: services.clock.now(),
    });
    if (requiredCount > remaining) {
      throw new AppError('quota_exceeded', `${requiredCount} downloads exceed ${remaining} left.`);
    }
  }

  /** A video that is already listed at this quality continues instead of being added again. */
  function enqueueVideo(videoFields) {
    const duplicate = findDuplicate(videoFields);
    if (duplicate) {
      downloadActions.retryDownload(duplicate.id);
      downloadActions.resumeDownload(duplicate.id);
      return duplicate.id;
    }
    const id = services.createId();
    stores.downloads.getState().addDownload({
      ...videoFields,
      id,
      userId: stores.session.getState().user?.id,
      createdAt: new Date(services.clock.now()).toISOString(),
    });
    return id;
  }

  /** Queues all of `videos`, or none when they exceed the quota. Resolves to the download ids. */
  async function enqueueVideos(videos) {
    assertQuota(videos.filter(needsQuota).length);
    permissions.requestPermissions();
    const ids = videos.map(enqueueVideo);
    // If storage keeps failing, the download fails at its first checkpoint and shows the error.
    await ignoreFailure(stores.downloads.getState().flush());
    return ids;
  }

  async function enqueueDownload(videoInfo, quality) {
    const [id] = await enqueueVideos([getVideoFields(videoInfo, quality)]);
    return id;
  }

  async function enqueueItems(videoInfo, itemNumbers, quality) {
    return enqueueVideos(itemNumbers.map((item) => getPageItemFields(videoInfo, item, quality)));
  }

  return { enqueueDownload, enqueueItems };
}
