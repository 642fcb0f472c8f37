import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { createNativeError, device, isAndroid } from '../device.js';
import { deferWhileSuspended } from '../suspension.js';
import { toPath } from './disk.js';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export function addDeviceListener(eventName, listener) {
  const { events } = device;
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

export function getNetworkState() {
  return { type: device.networkType, isConnected: device.networkType !== 'NONE' };
}

function readKeychainItem(key) {
  const item = device.keychain.get(key);
  if (!item) return null;
  const isLocked = !isAndroid && device.appState === 'background';
  if (isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw createNativeError('ERR_KEY_CHAIN', 'User interaction is not allowed.');
  }
  return item.value;
}

export const systemModules = {
  ExpoNetwork: {
    addListener: addDeviceListener,
    getNetworkStateAsync: deferWhileSuspended(getNetworkState),
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    getValueWithKeyAsync: deferWhileSuspended(readKeychainItem),
    setValueWithKeyAsync: async (value, key, options) =>
      device.keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => device.keychain.delete(key),
  },
  ExpoCrypto: {
    randomUUID: () => randomUUID(),
    getRandomValues: (array) => randomFillSync(array),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  },
  ExpoLinking: {
    getLinkingURL: () => device.pendingLink,
    clearInitialURL: () => (device.pendingLink = null),
  },
  ExpoLocalization: {
    getLocales: () => device.languageTags.map((languageTag) => ({ languageTag })),
  },
  ExpoSharing: {
    getSharedPayloads: () => device.sharedPayloads,
    clearSharedPayloads: () => (device.sharedPayloads = []),
    async shareAsync(uri, { mimeType }) {
      if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
      const path = toPath(uri);
      device.sharedFiles.push({ path, mimeType, bytes: device.files.get(path) });
    },
  },
  ExpoIntentLauncher: {
    async startActivity(action, parameters) {
      if (!device.hasVideoPlayer) throw createNativeError('ERR_UNEXPECTED', 'No Activity found');
      device.startedIntents.push({ action, ...parameters });
    },
  },
  ExpoHaptics: {
    performHapticsAsync: async () => {},
    selectionAsync: async () => {},
    notificationAsync: async () => {},
  },
  ExpoWebBrowser: { openBrowserAsync: jest.fn(), openAuthSessionAsync: jest.fn() },
  ExpoAppleAuthentication: isAndroid
    ? null
    : { isAvailableAsync: async () => true, requestAsync: jest.fn() },
  ExpoVideo: {
    VideoPlayer: class {
      addListener = addDeviceListener;
      play() {}
      release() {}
    },
  },
  ExpoGo: null,
};
