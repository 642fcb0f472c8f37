import { AppError } from '@stowreel/contract';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../../services/api/createApiClient.js';
import { createConnection } from './createConnection.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { createMemoryTransfer } from './createMemoryTransfer.js';

function createStorage({ device, appProcess }) {
  const { getItem, ...methods } = createMemoryStorage(device.storage);
  // History reads 256 keys at each launch, and most kills would land on those reads.
  return { getItem, ...appProcess.createService('storage', methods) };
}

function createSecrets({ device, appProcess }) {
  return appProcess.createService('secrets', {
    readCredentials: () => device.credentials,
    writeCredentials: (credentials) => Object.assign(device, { credentials }),
    deleteCredentials: () => Object.assign(device, { credentials: null }),
  });
}

function createGallery({ device, appProcess, clock }) {
  return appProcess.createService('gallery', {
    getPermission: () => device.galleryPermission,

    async requestPermission() {
      const status = await device.answerGalleryPrompt();
      device.galleryPermission = status;
      return status;
    },

    saveVideo({ downloadId, fileName }) {
      if (device.galleryPermission !== 'granted') {
        throw new AppError('permission_denied', 'The gallery permission is missing.');
      }
      const file = device.temporaryFiles.get(downloadId);
      if (!file || !device.acceptsFileName(fileName)) {
        throw new AppError('save_failed', 'The gallery rejected the file.');
      }
      const id = `asset-${device.galleryAssets.length}`;
      device.galleryAssets.push({ ...file, id, downloadId, fileName, savedAtMs: clock.now() });
      return id;
    },

    findSavedVideo({ fileName, sizeBytes, since }) {
      // Add-only access cannot read the library.
      if (device.platform === 'ios') return null;
      const matchesAttempt = (asset) =>
        asset.fileName === fileName && asset.length === sizeBytes && asset.savedAtMs >= since;
      return device.galleryAssets.findLast(matchesAttempt)?.id ?? null;
    },
  });
}

function createThumbnails({ device: { thumbnails }, appProcess, connection }) {
  return appProcess.createService('thumbnails', {
    async downloadThumbnail({ id, url, headers }) {
      const { status, body } = await connection.sendRequest({ method: 'GET', url, headers });
      if (status !== 200) throw new AppError(body.error.code, body.error.message);
      await appProcess.waitUntilRunning();
      thumbnails.set(id, body);
    },
    readThumbnail: (id) => thumbnails.get(id) ?? null,
    hasThumbnail: (id) => thumbnails.has(id),
    deleteThumbnail: (id) => thumbnails.delete(id),
  });
}

function createBackground({ device, appProcess }) {
  const isAndroid = device.platform === 'android';
  let stopService = null;

  return {
    showsProgress: isAndroid,

    runWithBackgroundTime(operation) {
      return appProcess.isRunning()
        ? operation().finally(appProcess.preventSuspension())
        : operation();
    },

    ...appProcess.createService('background', {
      startWork(content) {
        if (isAndroid && !device.isForeground) throw new Error('Refused in the background.');
        if (isAndroid) stopService ??= appProcess.preventSuspension();
        device.workNotification = content;
      },
      // An update after the stop would leave a notification that nothing removes.
      updateWork: (workNotification) => Object.assign(device, { workNotification }),
      stopWork() {
        stopService?.();
        stopService = null;
        device.workNotification = null;
      },
    }),
  };
}

function createNotifications({ device, appProcess }) {
  return appProcess.createService('notifications', {
    requestPermission: () => device.answerNotificationPrompt(),
    postNotice: (notice) => device.notices.set(notice.id, notice),
    dismissNotice: (id) => device.notices.delete(id),
  });
}

/** The services of one app process. Only `api` is the real one, over an in-memory transport. */
export function createMemoryServices({ device, appProcess, backend, clock }) {
  const connection = createConnection({ device, appProcess, backend });
  const context = { device, appProcess, backend, clock, connection };
  return {
    clock,
    createId: randomUUID,
    api: createApiClient({ baseUrl: backend.baseUrl, adapter: connection.sendAxiosRequest }),
    storage: createStorage(context),
    secrets: createSecrets(context),
    transfer: createMemoryTransfer(context),
    gallery: createGallery(context),
    thumbnails: createThumbnails(context),
    background: createBackground(context),
    notifications: createNotifications(context),
    haptics: appProcess.createService('haptics', { signalSuccess() {} }),
    signIn: appProcess.createService('signIn', { requestIdToken: () => device.idToken }),
    network: {
      ...appProcess.createService('network', { getState: () => device.network }),
      subscribe: (listener) => appProcess.subscribeToEvent('network', listener),
    },
    lifecycle: {
      isForeground: () => device.isForeground,
      subscribe: (listener) => appProcess.subscribeToEvent('lifecycle', listener),
    },
  };
}
