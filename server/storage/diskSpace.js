import fs from 'node:fs/promises';
import { AppError } from '@stowreel/contract';
import { sql } from 'kysely';
import { getLeaseExpiry } from '../db/leaseExpiry.js';
import { createStorageDirectories } from './directories.js';

// The fetched streams and the finished file are on disk at the same time.
const DISK_USAGE_MULTIPLE = 2;

/** Negative when less than `limits.minFreeDiskBytes` is free. */
export async function getUsableBytes({ settings, limits }) {
  await createStorageDirectories(settings);
  const { bavail, bsize } = await fs.statfs(settings.storageDir);
  return bavail * bsize - limits.minFreeDiskBytes;
}

function assertVideoFits({ sizeBytes, usableBytes }, message) {
  if (usableBytes < DISK_USAGE_MULTIPLE * sizeBytes) {
    throw new AppError('server_error', message, { reason: 'busy' });
  }
}

export async function checkDiskSpace(context, sizeBytes) {
  const usableBytes = await getUsableBytes(context);
  assertVideoFits({ sizeBytes, usableBytes }, 'STORAGE_DIR has too little free space');
}

/** Publishes a worker's free space to the API processes, which cannot see its disk. */
export async function reportWorkerDiskSpace({ database, limits }, { workerId, usableBytes }) {
  const report = { usableBytes, leaseExpiresAt: getLeaseExpiry(limits) };
  await database
    .insertInto('workerDisks')
    .values({ workerId, ...report })
    .onConflict((conflict) => conflict.column('workerId').doUpdateSet(report))
    .execute();
}

/** Passes while no worker runs, so that jobs wait in the queue through a restart. */
export async function checkWorkerDiskSpace({ database }, sizeBytes) {
  const { usableBytes } = await database
    .selectFrom('workerDisks')
    .select(database.fn.max('usableBytes').as('usableBytes'))
    .where('leaseExpiresAt', '>', sql`now()`)
    .executeTakeFirstOrThrow();
  if (usableBytes === null) return;
  assertVideoFits({ sizeBytes, usableBytes }, 'Every worker has too little free space');
}
