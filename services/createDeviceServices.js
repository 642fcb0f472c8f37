import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { AccessibilityInfo, Platform } from 'react-native';
import { createApiClient } from './api/createApiClient.js';
import { createAndroidBackground } from './background/createAndroidBackground.js';
import { createIosBackground } from './background/createIosBackground.js';
import { clipboard } from './clipboard.js';
import { createNotifications } from './createNotifications.js';
import { files } from './files.js';
import { createGallery } from './gallery/createGallery.js';
import { haptics } from './haptics.js';
import { incoming } from './incoming.js';
import { lifecycle } from './lifecycle.js';
import { locale } from './locale.js';
import { network } from './network.js';
import { secrets } from './secrets.js';
import { createSignIn } from './signIn/createSignIn.js';
import { createThumbnails } from './thumbnails/createThumbnails.js';
import { createTransfer } from './transfer/createTransfer.js';

/** Everything that the app needs from the phone. Build settings come from app.config.js. */
export function createDeviceServices() {
  const { version, primaryColor, extra } = Constants.expoConfig;
  const { apiUrl, applicationId, googleClientIds } = extra;

  return {
    appInfo: { apiUrl, version },
    clock: { now: () => Date.now() },
    createId: randomUUID,
    storage: AsyncStorage,
    api: createApiClient({ baseUrl: apiUrl }),
    secrets,
    network,
    lifecycle,
    transfer: createTransfer(),
    gallery: createGallery(),
    thumbnails: createThumbnails(),
    background:
      Platform.OS === 'ios'
        ? createIosBackground()
        : createAndroidBackground({ notificationColor: primaryColor }),
    notifications: createNotifications(),
    incoming,
    clipboard,
    haptics,
    links: { openAppSettings: openSettings, openWebPage: openURL },
    files,
    signIn: createSignIn({ applicationId, googleClientId: googleClientIds[Platform.OS] }),
    locale,
    announcer: { announce: (text) => AccessibilityInfo.announceForAccessibility(text) },
  };
}
