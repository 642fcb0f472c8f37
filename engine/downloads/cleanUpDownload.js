import { ignoreFailure } from '../ignoreFailure.js';
import { waitForTimeout } from '../waiting.js';

const SAVED_ROW_DURATION_MS = 3000;

/**
 * Frees what a `done` or `cancelled` download holds. Its record goes last, so an interrupted
 * clean-up is repeated at the next launch. `reconcileFiles` deletes a file that is left over.
 */
export async function cleanUpDownload(task) {
  const { id, signal, services, stores, thumbnailFiles } = task;
  const { state, serverJobId } = task.getDownload();
  const downloads = stores.downloads.getState();
  const jobReleases = stores.jobReleases.getState();

  await ignoreFailure(downloads.flush());
  await ignoreFailure(services.transfer.deleteFile(id));
  if (serverJobId) jobReleases.addJobId(serverJobId);
  await ignoreFailure(jobReleases.flush());

  if (state === 'done') await waitForTimeout(SAVED_ROW_DURATION_MS, signal);
  else await ignoreFailure(thumbnailFiles.deleteThumbnail(id));

  downloads.removeDownload(id);
  stores.progress.getState().removeProgress(id);
}
