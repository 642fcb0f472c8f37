import path from 'node:path';
import { AppError } from '@stowreel/contract';
import pRetry from 'p-retry';
import { deleteJobObjects } from '../jobs/deleteJobObjects.js';
import { findJob } from '../jobs/readJob.js';
import { releaseHeldJobs } from '../jobs/scheduling.js';
import {
  createPrivateDirectory,
  getStorageDirectories,
  removePath,
} from '../storage/directories.js';
import { checkDiskSpace } from '../storage/diskSpace.js';
import { startHeartbeat } from './heartbeat.js';
import { acquireLease, failJob, publishJob, releaseLease } from './leases.js';

// A brief database outage must not discard a finished video.
const RESULT_WRITE_RETRIES = { retries: 5, minTimeout: 200 };

async function produceObject(context, { job, workDirectory, heartbeat }) {
  const { media, objectStore, limits } = context;
  const { signal } = heartbeat;
  if (job.attemptCount > limits.maxJobAttempts) {
    throw new AppError('server_error', `The job was interrupted ${limits.maxJobAttempts} times`);
  }

  await checkDiskSpace(context, job.sizeBytes);
  await createPrivateDirectory(workDirectory);
  const { filePath, sizeBytes } = await media.produceVideo({
    description: job.description,
    quality: job.quality,
    workDirectory,
    signal,
    onProgress: heartbeat.setProgress,
  });
  signal.throwIfAborted();
  await objectStore.putFile({ key: job.objectKey, filePath, signal });
  return sizeBytes;
}

/** Returns the attempt's `outcome`, and the function that writes it to the job's row. */
async function runAttempt(context, attempt) {
  const { objectKey } = attempt.job;
  try {
    const sizeBytes = await produceObject(context, attempt);
    return { outcome: 'ready', writeResult: () => publishJob(context, { objectKey, sizeBytes }) };
  } catch (error) {
    if (attempt.heartbeat.signal.aborted) {
      return { outcome: 'interrupted', writeResult: () => releaseLease(context, { objectKey }) };
    }
    const { code = 'server_error', reason = null } = error instanceof AppError ? error : {};
    const failure = { objectKey, errorCode: code, errorReason: reason };
    return { outcome: 'failed', error, writeResult: () => failJob(context, failure) };
  }
}

/** Reads the row first, because a write whose reply was lost may have published the object. */
async function deleteUnpublishedObject(context, job) {
  const currentJob = await findJob(context, job.id);
  const isPublished = currentJob?.status === 'ready' && currentJob.objectKey === job.objectKey;
  if (!isPublished) await deleteJobObjects(context, [job]);
}

/** Runs one attempt of a job. If it throws, the lease expires and recovery starts another. */
export async function runJob(context, jobId, shutdownSignal) {
  const { settings, database, logger } = context;
  const job = await acquireLease(context, jobId);
  if (!job) return;

  const startedAt = performance.now();
  const workDirectory = path.join(getStorageDirectories(settings).jobScratch, job.objectKey);
  const heartbeat = startHeartbeat(context, job, shutdownSignal);
  try {
    const { outcome, error, writeResult } = await runAttempt(context, {
      job,
      workDirectory,
      heartbeat,
    });
    const updatedJob = await pRetry(writeResult, RESULT_WRITE_RETRIES);
    logger[error ? 'warn' : 'info'](
      {
        outcome: updatedJob ? outcome : 'discarded',
        attemptCount: job.attemptCount,
        durationMs: Math.round(performance.now() - startedAt),
        error,
      },
      'job attempt ended',
    );
    if (updatedJob) await releaseHeldJobs(database, updatedJob.userId);
    if (!updatedJob || outcome !== 'ready') await deleteUnpublishedObject(context, job);
  } finally {
    await Promise.all([heartbeat.close(), removePath(workDirectory)]);
  }
}
