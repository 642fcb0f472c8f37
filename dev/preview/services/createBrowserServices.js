import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import packageJson from '../../../package.json';
import { createApiClient } from '../../../services/api/createApiClient.js';
import { clipboard } from '../../../services/clipboard.js';
import { lifecycle } from '../../../services/lifecycle.js';
import { locale } from '../../../services/locale.js';
import { createBrowserAnnouncer } from './browserAnnouncer.js';
import {
  browserGallery,
  deleteGalleryVideo,
  listGalleryVideos,
  setGalleryPermission,
} from './browserGallery.js';
import { browserIncoming, sendIncomingEvent } from './browserIncoming.js';
import { browserNetwork, setMetered } from './browserNetwork.js';
import { createBrowserSignIn } from './browserSignIn.js';
import { browserTransfer } from './browserTransfer.js';
import { loadBrowserThumbnails } from './loadBrowserThumbnails.js';
import { saveBlobAsFile } from './saveBlobAsFile.js';

const CREDENTIALS_KEY = 'preview.credentials';

const noop = async () => {};

const secrets = {
  readCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  writeCredentials: async (value) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(value)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

// A browser tab keeps running when hidden, so there is no service to start.
const background = {
  showsProgress: true,
  startWork: noop,
  updateWork: noop,
  stopWork: noop,
};

const links = {
  // Acts as a user who grants the permission in Settings and returns to the app.
  async openAppSettings() {
    setGalleryPermission('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
  async openWebPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};

const files = {
  async shareTextFile({ fileName, mimeType, text }) {
    saveBlobAsFile(new Blob([text], { type: mimeType }), fileName);
  },
};

/** `issuerUrl` is the development OpenID server. Without it there is no platform sign-in. */
export async function createBrowserServices({ apiUrl, issuerUrl }) {
  // What a user does outside the app, for browser tests and the developer console.
  window.previewDevice = {
    listGalleryVideos,
    downloadGalleryVideo: browserGallery.shareVideo,
    deleteGalleryVideo,
    setGalleryPermission,
    setMetered,
    sendIncomingEvent,
  };

  return {
    appInfo: { apiUrl, version: packageJson.version },
    clock: { now: () => Date.now() },
    createId: randomUUID,
    storage: AsyncStorage,
    api: createApiClient({ baseUrl: apiUrl }),
    secrets,
    network: browserNetwork,
    lifecycle,
    transfer: browserTransfer,
    gallery: browserGallery,
    thumbnails: await loadBrowserThumbnails(),
    background,
    notifications: {
      requestPermission: noop,
      postNotice: noop,
      dismissNotice: noop,
    },
    incoming: browserIncoming,
    clipboard,
    haptics: { signalSelection: noop, signalSuccess: noop },
    links,
    files,
    signIn: createBrowserSignIn(issuerUrl),
    locale,
    announcer: createBrowserAnnouncer(),
  };
}
