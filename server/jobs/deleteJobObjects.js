/**
 * Deletes the objects of `jobs`, whose rows no longer refer to them. A failure is only logged,
 * because the sweep deletes every object that has no job.
 */
export async function deleteJobObjects({ objectStore, logger }, jobs) {
  const objectKeys = jobs.map((job) => job.objectKey).filter(Boolean);
  await Promise.all(
    objectKeys.map((key) =>
      objectStore
        .deleteObject(key)
        .catch((error) => logger.warn({ error }, 'object deletion failed')),
    ),
  );
}
