import { AppError } from '@stowreel/contract';
import { ignoreFailure } from '../../ignoreFailure.js';
import { throwIfAborted } from '../../waiting.js';
import { toTransferProgress } from '../transferProgress.js';
import { fetchJob, waitUntilJobReady } from './jobStatus.js';
import { obtainJob } from './obtainJob.js';
import { transferFile } from './transferFile.js';

/**
 * JavaScript can be suspended before the job is ready, so the system gets the URL now and the
 * server holds the request. Polling only shows progress while the app is open.
 */
async function transferWhilePreparing(task, job) {
  const pollController = new AbortController();
  const pollSignal = AbortSignal.any([task.signal, pollController.signal]);
  ignoreFailure(waitUntilJobReady({ ...task, signal: pollSignal }, job));
  try {
    await transferFile(task);
  } finally {
    pollController.abort();
  }
  // The exact size is still unknown if the app was suspended throughout.
  if (task.getDownload().state === 'preparing') await waitUntilJobReady(task, await fetchJob(task));
}

async function prepareAndTransfer(task) {
  const job = await obtainJob(task);
  throwIfAborted(task.signal);
  task.thumbnailFiles.ensureThumbnail(task.getDownload());
  if (job.status === 'processing' && task.services.transfer.isSystemManaged) {
    await transferWhilePreparing(task, job);
  } else {
    await waitUntilJobReady(task, job);
    await transferFile(task);
  }
}

async function hasExactLength({ id, services, getDownload }) {
  return (await services.transfer.getDownloadedBytes(id)) === getDownload().sizeBytes;
}

async function verifyFile(task) {
  const { sizeBytes } = task.getDownload();
  if (!(await hasExactLength(task))) {
    await task.services.transfer.deleteFile(task.id);
    task.updateProgress(toTransferProgress(0, sizeBytes));
    throw new AppError('server_error', `The file's length is not ${sizeBytes} bytes.`, {
      reason: 'damaged',
    });
  }
  // From here on the download can be neither paused nor cancelled.
  throwIfAborted(task.signal);
  task.updateProgress(toTransferProgress(sizeBytes, sizeBytes));
  task.updateDownload({ state: 'saving', isFileComplete: true, bytesDone: sizeBytes });
}

/** Resolves with the whole file on disk and the download in `saving`. */
export async function fetchFile(task) {
  if (task.getDownload().isFileComplete) {
    if (await hasExactLength(task)) return;
    // The system deletes cached files when storage is low.
    task.updateDownload({ state: 'preparing', isFileComplete: false });
  }
  throwIfAborted(task.signal);
  if (task.getDownload().state === 'preparing') await prepareAndTransfer(task);
  else await transferFile(task);
  await verifyFile(task);
}
