const PERMANENT_ERROR_CODES = ['protected_content', 'unsupported_site', 'invalid_url'];

/** A permanent failure is refunded. It cannot be retried, so it is refunded only once. */
export function isPermanentFailure(errorCode) {
  return PERMANENT_ERROR_CODES.includes(errorCode);
}

/** Fails the ready `job` if its object is missing or has another length. Returns whether it is intact. */
export async function verifyJobObject({ database, objectStore, logger }, job) {
  const objectSize = await objectStore.getObjectSize(job.objectKey);
  if (objectSize === job.sizeBytes) return true;

  const { numUpdatedRows } = await database
    .updateTable('jobs')
    .set({ status: 'failed', errorCode: 'server_error', objectKey: null, progress: 0 })
    .where('objectKey', '=', job.objectKey)
    .executeTakeFirst();
  if (numUpdatedRows > 0)
    logger.error({ objectSize }, 'object of a ready job is missing or damaged');
  return false;
}
