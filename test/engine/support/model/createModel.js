import { CONCURRENT_DOWNLOAD_LIMIT, JOB_LIFETIME_MS } from '@stowreel/contract';
import { countActiveDownloads } from '../../../../store/selectors.js';
import { launchApp } from '../scenarios.js';

/** Observes `phone` and collects in `violations` each rule that is broken, when it is broken. */
export function createModel(phone) {
  const { device, backend, clock } = phone;
  const violations = [];
  const acceptedIds = new Set();
  /** The last stored record of every download that has ever reached storage. */
  const storedDownloadsById = new Map();
  const jobIdsByDownloadId = new Map();
  let lastUpdateTimeMs = -Infinity;
  let plannedKill = null;

  function checkRule(isKept, description) {
    if (!isKept) violations.push(description);
  }

  function observeStorageWrite(rows) {
    for (const [key, text] of rows) {
      if (!key.startsWith('downloads/')) continue;
      const { record } = JSON.parse(text);
      storedDownloadsById.set(record.id, record);
    }
  }

  function observeJobRequest({ id: jobId }) {
    const download = [...storedDownloadsById.values()].find((each) => each.serverJobId === jobId);
    checkRule(download, 'A job was requested before its id was stored.');
    const previousJob = backend.state.jobs.get(jobIdsByDownloadId.get(download?.id));
    const isReplacement = previousJob && previousJob.id !== jobId;
    checkRule(
      !isReplacement || clock.now() >= previousJob.createdAt + JOB_LIFETIME_MS,
      'A download was counted twice.',
    );
    jobIdsByDownloadId.set(download?.id, jobId);
  }

  function observeChunk({ downloadId }) {
    const isRestricted = device.network.isMetered && phone.stores.settings.getState().wifiOnly;
    checkRule(
      !isRestricted || phone.getDownload(downloadId).allowsMobileData,
      'Video bytes moved on mobile data under Wi-Fi only.',
    );
  }

  function observeNotificationUpdate() {
    checkRule(clock.now() - lastUpdateTimeMs >= 1000, 'Two notification updates within a second.');
    lastUpdateTimeMs = clock.now();
  }

  const observersByCallName = {
    'storage.multiSet': observeStorageWrite,
    'POST /jobs': observeJobRequest,
    chunk: observeChunk,
    'background.updateWork': observeNotificationUpdate,
  };

  device.onCall = ({ name, argument }) => {
    observersByCallName[name]?.(argument);
    const activeCount = countActiveDownloads(phone.getDownloads());
    checkRule(activeCount <= CONCURRENT_DOWNLOAD_LIMIT, 'More than two downloads were active.');
    if (plannedKill?.callName === name) {
      phone.appProcess.killProcess(plannedKill);
      plannedKill = null;
    }
  };

  let linkCount = 0;

  return {
    phone,
    violations,
    acceptedIds,
    storedDownloadsById,
    launchApp: () => launchApp(phone),
    recordAcceptedIds: (ids) => ids.forEach((id) => acceptedIds.add(id)),

    createLink(path) {
      linkCount += 1;
      return `https://videos.test/${path}?id=${linkCount}`;
    },

    killAfterCall(callName, afterBoundaryCount) {
      plannedKill = { callName, afterBoundaryCount };
    },
  };
}
