import fs from 'node:fs/promises';
import { AppError } from '@stowreel/contract';
import { createStorageDirectories } from './directories.js';

// The fetched streams and the finished file are on disk at the same time.
const DISK_USAGE_MULTIPLE = 2;

export async function checkDiskSpace({ settings, limits }, sizeBytes) {
  await createStorageDirectories(settings);
  const { bavail, bsize } = await fs.statfs(settings.storageDir);
  if (bavail * bsize < DISK_USAGE_MULTIPLE * sizeBytes + limits.minFreeDiskBytes) {
    throw new AppError('server_error', 'STORAGE_DIR has too little free space', { reason: 'busy' });
  }
}

/** Throws unless a video of `sizeBytes` can be produced and stored. */
export async function checkStorage(context, sizeBytes) {
  const { role, s3Endpoint } = context.settings;
  const isDiskUsedByJobs = role !== 'api' || !s3Endpoint;
  if (isDiskUsedByJobs) await checkDiskSpace(context, sizeBytes);
  await context.objectStore.checkAvailability();
}
