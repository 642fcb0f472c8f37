/** `sizeBytes` is 0 while unknown, and an estimate until the job is ready. */
export function toTransferProgress(bytesDone, sizeBytes) {
  const fraction = sizeBytes > 0 ? Math.min(1, bytesDone / sizeBytes) : 0;
  return { bytesDone, fraction, isReconnecting: false };
}
