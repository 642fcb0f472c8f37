import { AppError, JOB_LIFETIME_MS, getQuotaDay } from '@stowreel/contract';
import { DAY_MS } from '../durations.js';
import { checkStorage } from '../storage/checkStorage.js';
import { checkWorkerDiskSpace } from '../storage/diskSpace.js';
import { reserveJobId } from './jobIds.js';
import { consumeQuota } from './quota.js';
import { findJob, getOwnedJob } from './readJob.js';
import { CONVERSION_TASK, COPY_TASK, enqueueRunnableJobs, lockUser } from './scheduling.js';

const NOT_NULL_VIOLATION = '23502';

function createTokenGoneError() {
  return new AppError('gone', 'jobToken is expired or unknown');
}

async function getAvailableOption({ database, clock }, { userId, jobToken, quality }) {
  const row = await database
    .selectFrom('descriptions')
    .select('options')
    .where('id', '=', jobToken)
    .where('userId', '=', userId)
    .where('expiresAt', '>', new Date(clock.now()))
    .executeTakeFirst();
  if (!row) throw createTokenGoneError();

  const option = row.options.find((candidate) => candidate.quality === quality);
  if (!option.available) {
    throw new AppError('unsupported_site', `The source has no stream for quality ${quality}`);
  }
  return option;
}

async function checkBacklog({ database, limits }) {
  const { jobCount } = await database
    .selectFrom('jobs')
    .select((builder) => builder.fn.countAll().as('jobCount'))
    .where('status', '=', 'processing')
    .executeTakeFirstOrThrow();
  if (jobCount >= limits.maxProcessingJobs) {
    throw new AppError('server_error', 'The job queue is full', { reason: 'busy' });
  }
}

function insertJob(trx, { jobId, userId, jobToken, option, nowMs }) {
  return trx
    .insertInto('jobs')
    .values({
      id: jobId,
      userId,
      description: trx.selectFrom('descriptions').select('description').where('id', '=', jobToken),
      quality: option.quality,
      taskName: option.needsConversion ? CONVERSION_TASK : COPY_TASK,
      sizeBytes: option.sizeBytes,
      usageDay: getQuotaDay(nowMs),
      expiresAt: new Date(nowMs + JOB_LIFETIME_MS),
    })
    .execute()
    .catch((error) => {
      // The sweep has deleted the description since its option was read.
      throw error.code === NOT_NULL_VIOLATION ? createTokenGoneError() : error;
    });
}

/** Creates, counts and enqueues a job atomically. Repeating a `jobId` returns the same job. */
export async function createJob(context, { jobId, userId, clientKey, jobToken, quality }) {
  const { database, rateLimiter, limits, clock } = context;
  const existingJob = await findJob(context, jobId);
  if (existingJob?.userId === userId) return existingJob;

  const option = await getAvailableOption(context, { userId, jobToken, quality });
  await Promise.all([
    checkStorage(context, option.sizeBytes),
    checkWorkerDiskSpace(context, option.sizeBytes),
    checkBacklog(context),
  ]);

  await database.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const isNewId = await reserveJobId(trx, { jobId, userId });
    if (!isNewId) return;

    const nowMs = clock.now();
    await consumeQuota(trx, userId, nowMs);
    await insertJob(trx, { jobId, userId, jobToken, option, nowMs });
    await enqueueRunnableJobs(trx, userId);
    // Last, because its row lock is shared by every user behind the same address.
    await rateLimiter.consume(
      {
        name: 'jobsPerAddress',
        key: clientKey,
        max: limits.jobsPerAddressPerDay,
        windowMs: DAY_MS,
      },
      trx,
    );
  });
  return getOwnedJob(context, { jobId, userId });
}
