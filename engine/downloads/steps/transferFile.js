import { throwIfAborted } from '../../waiting.js';
import { toTransferProgress } from '../transferProgress.js';
import { assertSpaceForTransfer } from './freeSpace.js';
import { holdBackgroundTime } from './holdBackgroundTime.js';
import { fetchJob, throwIfJobFailed } from './jobStatus.js';
import { runWithRetries } from './retries.js';

function reportProgress(task, bytesDone) {
  if (task.signal.aborted) return;
  task.updateProgress(toTransferProgress(bytesDone, task.getDownload().sizeBytes));
}

/** Resolves to true at the end of the file, and to false when the connection broke after progress. */
async function transferRemainingBytes(task) {
  const { id, signal, services, stores, networkMonitor } = task;
  const startOffset = await services.transfer.getDownloadedBytes(id);
  const { state, sizeBytes, tempFileUrl } = task.getDownload();
  if (state === 'transferring' && startOffset >= sizeBytes) return true;

  // A connection breaks before the switch to mobile data is reported. Reading it aborts this task.
  if (stores.settings.getState().wifiOnly) await networkMonitor.refreshNetworkState();
  throwIfAborted(signal);
  try {
    await services.transfer.downloadFile({
      downloadId: id,
      url: tempFileUrl,
      signal,
      onProgress: ({ bytesDone }) => reportProgress(task, bytesDone),
    });
    return true;
  } catch (error) {
    const endOffset = await services.transfer.getDownloadedBytes(id);
    if (error.code === 'network' && endOffset > startOffset) return false;
    throw error;
  } finally {
    // The end of a system transfer wakes a suspended app only briefly.
    holdBackgroundTime(task);
  }
}

/** Downloads the job's file, continuing from the bytes on disk. */
export async function transferFile(task) {
  await assertSpaceForTransfer(task);
  try {
    let isComplete = false;
    while (!isComplete) isComplete = await runWithRetries(task, () => transferRemainingBytes(task));
  } catch (error) {
    // The file route only says that the job failed; the job says why.
    if (error.code === 'job_failed') throwIfJobFailed(await fetchJob(task));
    throw error;
  }
}
