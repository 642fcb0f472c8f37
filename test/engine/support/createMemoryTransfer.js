import { createStatusError } from '../../../services/transfer/httpStatusErrors.js';
import { waitForDelay } from './createAppProcess.js';

const CHUNK_BYTES = 100;
const CHUNK_INTERVAL_MS = 250;
const SYSTEM_RETRY_DELAY_MS = 5000;

/** Android appends to the file inside the process. iOS transfers by itself and delivers it whole. */
export function createMemoryTransfer({ device, appProcess, backend, connection }) {
  const isSystemManaged = device.platform === 'ios';
  const partialFiles = isSystemManaged ? new Map() : device.temporaryFiles;

  /** A restarted job produces different bytes at the same URL. */
  function getFileVersion(url) {
    const { id, readyAt } = backend.state.jobs.get(url.split('/').at(-1));
    return `${id} ${readyAt}`;
  }

  function assertTransferAlive(signal) {
    if (signal.aborted || appProcess.isKilled()) throw new Error('The transfer was stopped.');
  }

  async function receiveFile({ downloadId, url, signal, onProgress }, socketNetwork) {
    const { status, body } = await connection.sendRequest({ method: 'GET', url, signal });
    if (status !== 200) throw createStatusError(status);
    const version = getFileVersion(url);
    const file = partialFiles.get(downloadId) ?? { length: 0, version, isCorrupt: false };

    while (file.length < body.length) {
      await waitForDelay(CHUNK_INTERVAL_MS);
      if (!isSystemManaged) await appProcess.waitUntilRunning();
      assertTransferAlive(signal);
      connection.assertConnected(socketNetwork);
      appProcess.recordCall('chunk', { downloadId, offset: file.length });
      file.length = Math.min(body.length, file.length + CHUNK_BYTES);
      file.isCorrupt ||= file.version !== version;
      partialFiles.set(downloadId, file);
      if (appProcess.isRunning()) onProgress({ bytesDone: file.length });
    }
    return file;
  }

  async function receiveWithSystemRetries(request) {
    while (true) {
      assertTransferAlive(request.signal);
      try {
        return await receiveFile(request, device.network);
      } catch (error) {
        if (error.code !== 'network') throw error;
        await waitForDelay(SYSTEM_RETRY_DELAY_MS);
      }
    }
  }

  async function runSystemTransfer(request) {
    try {
      device.temporaryFiles.set(request.downloadId, await receiveWithSystemRetries(request));
      partialFiles.delete(request.downloadId);
    } finally {
      appProcess.wakeProcess();
    }
  }

  const nativeMethods = appProcess.createService('transfer', {
    downloadFile: ({ socketNetwork, ...request }) =>
      isSystemManaged ? runSystemTransfer(request) : receiveFile(request, socketNetwork),
    getDownloadedBytes: (downloadId) => device.temporaryFiles.get(downloadId)?.length ?? 0,
    deleteFile(downloadId) {
      device.temporaryFiles.delete(downloadId);
      partialFiles.delete(downloadId);
    },
    listDownloadIds: () => [...device.temporaryFiles.keys()],
    getFreeBytes: () => device.freeBytes,
  });

  return {
    ...nativeMethods,
    isSystemManaged,
    supportsWifiOnly: !isSystemManaged,
    downloadFile: (request) =>
      nativeMethods.downloadFile({ ...request, socketNetwork: device.network }),
  };
}
