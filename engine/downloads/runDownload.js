import { AppError } from '@stowreel/contract';
import { fetchFile } from './steps/fetchFile.js';
import { holdBackgroundTime } from './steps/holdBackgroundTime.js';
import { recoverInterruptedSave, saveToGallery } from './steps/saveToGallery.js';
import { writeHistoryEntry } from './steps/writeHistoryEntry.js';

async function runSteps(task) {
  holdBackgroundTime(task);
  await recoverInterruptedSave(task);
  if (!task.getDownload().galleryAssetId) {
    await task.permissions.assertGalleryAccess();
    await fetchFile(task);
    await saveToGallery(task);
  }
  await writeHistoryEntry(task);
  task.updateDownload({ state: 'done' });
}

function recordFailure(task, error) {
  // Any other error comes from the phone's own storage, keychain or file system.
  const { code, reason = null } = error instanceof AppError ? error : { code: 'save_failed' };
  task.updateDownload({
    state: 'failed',
    errorCode: code,
    errorReason: reason,
    ...(code === 'gone' && { tempFileUrl: null }),
  });
}

/** Takes an active download from its last checkpoint to `done` or `failed`, unless aborted. */
export async function runDownload(task) {
  try {
    await runSteps(task);
  } catch (error) {
    if (!task.signal.aborted) recordFailure(task, error);
    const progress = task.stores.progress.getState().byId[task.id];
    if (progress) task.updateDownload({ bytesDone: progress.bytesDone });
  }
}
