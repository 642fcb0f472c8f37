import { checkDiskSpace } from './diskSpace.js';

/** Throws unless a video of `sizeBytes` can be produced and stored. */
export async function checkStorage(context, sizeBytes) {
  const { role, s3Endpoint } = context.settings;
  const isDiskUsedByJobs = role !== 'api' || !s3Endpoint;
  if (isDiskUsedByJobs) await checkDiskSpace(context, sizeBytes);
  await context.objectStore.checkAvailability();
}
