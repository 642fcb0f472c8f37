import { hasPermanentError } from '../../../store/selectors.js';
import { assertSameItem, getVideoFields } from '../videoFields.js';
import { assertSpaceForNewJob } from './freeSpace.js';
import { fetchJob } from './jobStatus.js';
import { callApiWithRetries } from './retries.js';

function convertGoneToNull(error) {
  if (error.code !== 'gone') throw error;
  return null;
}

async function resolveVideo(task) {
  const { sourceUrl: url, item, videoKey, quality } = task.getDownload();
  const parameters = { url, item, signal: task.signal };
  const videoInfo = await callApiWithRetries(task, task.services.api.resolveLink, parameters);
  assertSameItem({ item, videoKey }, videoInfo);
  task.updateDownload(getVideoFields(videoInfo, quality));
}

/** The id is stored first, so repeating the request after a lost reply or a kill counts once. */
async function requestJob(task) {
  if (!task.getDownload().jobToken) await resolveVideo(task);
  await assertSpaceForNewJob(task);
  const { serverJobId, jobToken, quality } = task.getDownload();
  const id = serverJobId ?? task.services.createId();
  await task.saveCheckpoint({ serverJobId: id, tempFileUrl: null });
  // Sent without `signal`: the server counts the job either way, so a pause keeps the reply.
  return callApiWithRetries(task, task.services.api.createJob, { id, jobToken, quality });
}

async function createJob(task) {
  const job = await requestJob(task).catch(convertGoneToNull);
  if (job) return job;
  // Either the job token has expired, or the id belongs to a job that has.
  task.updateDownload({ jobToken: null, serverJobId: null });
  return requestJob(task);
}

/** The server produces the file again, and its bytes need not match those of the last run. */
async function discardPartialFile(task) {
  await task.services.transfer.deleteFile(task.id);
  task.updateProgress({ fraction: 0, bytesDone: 0 });
}

async function findOrCreateJob(task) {
  const { serverJobId: id, tempFileUrl, isRetryPending } = task.getDownload();
  if (!id) return createJob(task);
  // Replacing a confirmed job is counted, so only Retry does it.
  if (tempFileUrl && !isRetryPending) return fetchJob(task);

  const job = await fetchJob(task).catch(convertGoneToNull);
  if (!job) {
    await discardPartialFile(task);
    return createJob(task);
  }
  if (job.status === 'failed' && isRetryPending && !hasPermanentError(job)) {
    await discardPartialFile(task);
    return callApiWithRetries(task, task.services.api.retryJob, { id });
  }
  return job;
}

/** Resolves to the download's server job, creating or restarting it when that is needed. */
export async function obtainJob(task) {
  const job = await findOrCreateJob(task);
  task.updateDownload({ tempFileUrl: job.tempFileUrl, isRetryPending: false });
  return job;
}
