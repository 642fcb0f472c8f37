import { AppError, JOB_POLL_INTERVAL_SEC } from '@stowreel/contract';
import { throwIfAborted } from '../../waiting.js';
import { toTransferProgress } from '../transferProgress.js';
import { callApiWithRetries } from './retries.js';

export function fetchJob(task, waitSec) {
  const parameters = { id: task.getDownload().serverJobId, waitSec, signal: task.signal };
  return callApiWithRetries(task, task.services.api.getJob, parameters);
}

export function throwIfJobFailed({ status, errorCode, reason }) {
  if (status !== 'failed') return;
  throw new AppError(errorCode ?? 'server_error', 'The job has status failed.', { reason });
}

/** The server holds the reply for the interval, and answers at once when the job ends. */
async function pollJob(task) {
  try {
    return await fetchJob(task, JOB_POLL_INTERVAL_SEC);
  } catch (error) {
    if (error.code !== 'gone') throw error;
    // A request sent as the guest can arrive after a sign-in has moved the job to the account.
    return fetchJob(task);
  }
}

/** Reports the server's progress, then moves the download to `transferring` at its exact size. */
export async function waitUntilJobReady(task, initialJob) {
  let job = initialJob;
  while (job.status === 'processing') {
    throwIfAborted(task.signal);
    task.updateProgress({ fraction: job.progress, bytesDone: 0 });
    job = await pollJob(task);
  }
  throwIfJobFailed(job);
  const bytesDone = await task.services.transfer.getDownloadedBytes(task.id);
  throwIfAborted(task.signal);
  task.updateProgress(toTransferProgress(bytesDone, job.sizeBytes));
  task.updateDownload({ state: 'transferring', sizeBytes: job.sizeBytes });
}
