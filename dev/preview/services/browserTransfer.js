import { AppError } from '@stowreel/contract';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import {
  createStatusError,
  RANGE_NOT_SATISFIABLE,
} from '../../../services/transfer/httpStatusErrors.js';

// Each received chunk is one record, keyed [downloadId, offset], so a reload keeps partial files.
const chunkStore = createStore('stowreel-transfers', 'chunks');

async function listChunkKeys(downloadId) {
  return (await keys(chunkStore)).filter(([id]) => id === downloadId);
}

export async function readDownloadedFile(downloadId) {
  const chunks = await getMany(await listChunkKeys(downloadId), chunkStore);
  return new Blob(chunks, { type: 'video/mp4' });
}

async function getDownloadedBytes(downloadId) {
  return (await readDownloadedFile(downloadId)).size;
}

async function deleteFile(downloadId) {
  await delMany(await listChunkKeys(downloadId), chunkStore);
}

async function fetchRemainingBytes({ downloadId, url, signal, onProgress }) {
  let bytesDone = await getDownloadedBytes(downloadId);
  const headers = bytesDone > 0 ? { Range: `bytes=${bytesDone}-` } : {};
  const response = await fetch(url, { headers, signal, cache: 'no-store' });
  if (response.status === 200 || response.status === RANGE_NOT_SATISFIABLE) {
    await deleteFile(downloadId);
    bytesDone = 0;
  }
  if (!response.ok) throw createStatusError(response.status);

  for await (const chunk of response.body) {
    await set([downloadId, bytesDone], new Blob([chunk]), chunkStore);
    bytesDone += chunk.length;
    onProgress({ bytesDone });
  }
}

export const browserTransfer = {
  isSystemManaged: false,
  supportsWifiOnly: true,
  getDownloadedBytes,
  deleteFile,

  async downloadFile(request) {
    try {
      await fetchRemainingBytes(request);
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      const code = cause.name === 'QuotaExceededError' ? 'insufficient_space' : 'network';
      throw new AppError(code, 'The file transfer failed.', { cause });
    }
  },

  async listDownloadIds() {
    return [...new Set((await keys(chunkStore)).map(([downloadId]) => downloadId))];
  },

  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
