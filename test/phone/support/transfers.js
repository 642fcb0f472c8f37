import { randomUUID } from 'node:crypto';
import { createTransfer } from '../../../services/transfer/createTransfer.js';
import { API_URL, server } from './server.js';
import { advanceSeconds } from './userActions.js';

export const transfer = createTransfer();
export const downloadId = 'download-1';

/** Returns the URL of the job's file. */
export function createReadyJob() {
  const job = { id: randomUUID(), createdAt: Date.now(), readyAt: 0 };
  server.state.jobs.set(job.id, job);
  return `${API_URL}/files/${job.id}`;
}

/** Runs a transfer for `seconds`, then aborts it. Returns its error, if any. */
export async function runTransfer({
  url = createReadyJob(),
  seconds = 2,
  onProgress = () => {},
} = {}) {
  const controller = new AbortController();
  const outcome = transfer
    .downloadFile({ downloadId, url, signal: controller.signal, onProgress })
    .catch((error) => error);
  await advanceSeconds(seconds);
  controller.abort();
  await advanceSeconds(1);
  return outcome;
}
