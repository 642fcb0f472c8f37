import { createNativeError, device, isAndroid } from '../device.js';
import { requestFromServer } from '../server.js';
import {
  hasNetworkAccess,
  isSuspended,
  runDeferredCallbacks,
  sleepOutsideApp,
} from '../suspension.js';
import { toPath, writeFile } from './disk.js';

const TICKS_PER_SECOND = 2;

function createDownloadError(reason) {
  return createNativeError('ERR_UNABLE_TO_DOWNLOAD', `Unable to download a file: ${reason}`);
}

class BaseDownloadTask extends globalThis.expo.SharedObject {
  isStopped = false;

  start(url, destination) {
    return this.download(url, destination, new Uint8Array());
  }

  cancel() {
    this.isStopped = true;
  }

  release() {
    this.isStopped = true;
  }

  /** Calls `onBytes` with all bytes so far after each chunk, until the file ends or a stop. */
  async receiveFile({ url, partialBytes, onOffline, onBytes }) {
    const headers = partialBytes.length > 0 ? { Range: `bytes=${partialBytes.length}-` } : {};
    const { status, body } = await requestFromServer({ method: 'GET', url, headers });
    if (status >= 300) {
      throw createDownloadError(isAndroid ? `HTTP ${status}` : `server returned HTTP ${status}`);
    }
    const fileBytes = status === 206 ? Uint8Array.of(...partialBytes, ...body) : body;
    let bytesWritten = fileBytes.length - body.length;
    while (bytesWritten < fileBytes.length) {
      await sleepOutsideApp(1000 / TICKS_PER_SECOND);
      if (this.isStopped) return;
      if (!hasNetworkAccess()) {
        onOffline();
        continue;
      }
      const chunkLength = Math.min(
        device.bytesPerSecond / TICKS_PER_SECOND,
        fileBytes.length - bytesWritten,
      );
      bytesWritten += chunkLength;
      device.receivedByteCount += chunkLength;
      onBytes(fileBytes.slice(0, bytesWritten));
      if (!isSuspended()) this.emit('progress', { bytesWritten, totalBytes: fileBytes.length });
    }
  }
}

/** OkHttp inside the app's process. It writes in place and fails when the network goes. */
class AndroidDownloadTask extends BaseDownloadTask {
  resume(url, destination, resumeData) {
    const partialBytes = device.files.get(toPath(destination.uri)).slice(0, Number(resumeData));
    return this.download(url, destination, partialBytes);
  }

  async download(url, destination, partialBytes) {
    await this.receiveFile({
      url,
      partialBytes,
      onBytes: (bytes) => writeFile(toPath(destination.uri), bytes),
      onOffline() {
        throw createDownloadError('Software caused connection abort');
      },
    });
    // A cancel that arrives between two reads leaves the promise pending forever.
    return this.isStopped ? new Promise(() => {}) : destination.uri;
  }
}

/** A background URLSession task. It waits for the network and delivers only a whole file. */
class IosDownloadTask extends BaseDownloadTask {
  resume(url, destination, resumeData) {
    return this.download(url, destination, Buffer.from(resumeData, 'base64'));
  }

  async pause() {
    this.isStopped = true;
    return { resumeData: Buffer.from(this.receivedBytes).toString('base64') || null };
  }

  async download(url, destination, partialBytes) {
    this.receivedBytes = partialBytes;
    device.runningTransferCount += 1;
    try {
      await this.receiveFile({
        url,
        partialBytes,
        onBytes: (bytes) => (this.receivedBytes = bytes),
        onOffline() {},
      });
      if (this.isStopped) return null;
      writeFile(toPath(destination.uri), this.receivedBytes);
      return destination.uri;
    } finally {
      device.runningTransferCount -= 1;
      await waitForWake();
    }
  }
}

/** iOS wakes a suspended app for a moment, and only when the session's last task has ended. */
async function waitForWake() {
  if (!isSuspended()) return;
  if (device.runningTransferCount === 0) runDeferredCallbacks();
  else await new Promise((resolve) => device.deferredCallbacks.push(resolve));
}

export const FileSystemDownloadTask = isAndroid ? AndroidDownloadTask : IosDownloadTask;
