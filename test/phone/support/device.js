import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** The state of the simulated phone. The doubles of the native modules and the tests share it. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    apiLevel: 34,
    appState: 'active',
    languageTags: ['en-US'],
    events: new EventEmitter(),
    deferredCallbacks: [],

    networkType: 'WIFI',
    bytesPerSecond: 1000,
    receivedByteCount: 0,
    runningTransferCount: 0,

    capacityBytes: 1024 ** 3,
    files: new Map(),
    keychain: new Map(),

    // `permissions` holds each answered prompt; `promptAnswers` is what the user will choose.
    permissions: {},
    promptAnswers: {},
    shownPrompts: [],

    galleryVideos: [],
    onGalleryInsert: () => {},
    hasVideoPlayer: true,
    startedIntents: [],
    sharedFiles: [],

    notifications: new Map(),
    postedNotifications: [],
    channelNames: [],
    foregroundService: null,
    hasBackgroundTime: false,
    crashes: [],

    pendingLink: null,
    sharedPayloads: [],
    notificationResponse: null,
  });
}

export function getPermissionStatus(name) {
  return device.permissions[name] ?? 'undetermined';
}

export function promptForPermission(name) {
  if (name in device.permissions) return;
  device.shownPrompts.push(name);
  device.permissions[name] = device.promptAnswers[name] ?? 'granted';
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
