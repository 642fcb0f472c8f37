import { AppError } from '@stowreel/contract';
import { DownloadTask } from 'expo-file-system';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { getFreeBytes, isOutOfSpace } from './diskSpace.js';
import { createStatusError, RANGE_NOT_SATISFIABLE } from './httpStatusErrors.js';
import { androidResumption, createIosResumption } from './resumption.js';
import {
  deleteTemporaryFile,
  getDownloadedBytes,
  getTemporaryFile,
  listDownloadIds,
} from './temporaryFiles.js';

// The native task reports the status of a refused request only in its error message.
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

function toAppError(cause, remainingBytes) {
  const statusMatch = cause.message.match(HTTP_STATUS_PATTERN);
  if (statusMatch) return createStatusError(Number(statusMatch[1]));
  const code = isOutOfSpace(cause, remainingBytes) ? 'insufficient_space' : 'network';
  return new AppError(code, 'The file transfer failed.', { cause });
}

export function createTransfer() {
  const isSystemManaged = Platform.OS === 'ios';
  const resumption = isSystemManaged ? createIosResumption() : androidResumption;

  // A task that has failed or been cancelled cannot resume, so every attempt builds a new one.
  async function runDownloadTask({ downloadId, url, signal, onProgress }) {
    const file = getTemporaryFile(downloadId);
    const resumeData = resumption.takeResumeData({ downloadId, url });
    const options = { sessionType: 'background', onProgress };
    const task = resumeData
      ? DownloadTask.fromSavable({ url, fileUri: file.uri, resumeData }, options)
      : new DownloadTask(url, file, options);
    try {
      const completion = resumeData ? task.resumeAsync() : task.downloadAsync();
      // The task does not get the signal: once cancelled, its promise may never settle on Android.
      await pTimeout(completion, { milliseconds: Infinity, signal });
    } catch (error) {
      if (task.state === 'active') await resumption.interruptTask(task);
      throw error;
    } finally {
      task.release();
    }
  }

  async function downloadFile({ downloadId, url, signal, onProgress }) {
    if (signal.aborted) throw new AppError('network', 'signal was aborted before the transfer.');
    let expectedBytes = 0;
    function reportProgress({ bytesWritten, totalBytes }) {
      expectedBytes = totalBytes;
      onProgress({ bytesDone: bytesWritten });
    }

    try {
      await runDownloadTask({ downloadId, url, signal, onProgress: reportProgress });
    } catch (cause) {
      const error = toAppError(cause, expectedBytes - getDownloadedBytes(downloadId));
      if (error.status === RANGE_NOT_SATISFIABLE) deleteTemporaryFile(downloadId);
      throw error;
    }
  }

  return {
    isSystemManaged,
    // The iOS session always allows mobile data, and JavaScript cannot pause it while suspended.
    supportsWifiOnly: !isSystemManaged,
    downloadFile,
    getDownloadedBytes: async (downloadId) => getDownloadedBytes(downloadId),
    deleteFile: async (downloadId) => deleteTemporaryFile(downloadId),
    listDownloadIds: async () => listDownloadIds(),
    getFreeBytes: async () => getFreeBytes(),
  };
}
