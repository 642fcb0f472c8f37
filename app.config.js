import { readFileSync } from 'node:fs';
import path from 'node:path';

const APPLICATION_ID = 'com.stowreel.app';
const DEVELOPMENT_API_URL = 'http://127.0.0.1:4000';
const ACCENT_COLOR = '#A707AB';
const LIGHT_PAGE_COLOR = '#FFFFFF';
const DARK_PAGE_COLOR = '#0A0A0A';

function readApiUrl({ NODE_ENV, STOWREEL_API_URL }) {
  const apiUrl = STOWREEL_API_URL || DEVELOPMENT_API_URL;
  // Expo sets NODE_ENV to production whenever it bundles the JavaScript of a release.
  const isHttps = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (NODE_ENV === 'production' && !isHttps) {
    throw new Error("A release build needs STOWREEL_API_URL set to the server's https address.");
  }
  return apiUrl.trim().replace(/\/+$/, '');
}

export default function createAppConfig({ projectRoot }) {
  const localesPath = path.join(projectRoot, 'locales/iosPermissions.json');
  const locales = JSON.parse(readFileSync(localesPath, 'utf8'));

  return {
    name: 'Stowreel',
    slug: 'stowreel',
    scheme: 'stowreel',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    locales,
    android: {
      package: APPLICATION_ID,
      // Google's sign-in page returns to this scheme. iOS registers it by default.
      scheme: APPLICATION_ID,
      // A restored gallery asset id would name a different video on another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: DARK_PAGE_COLOR,
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...locales.en.ios },
    },
    plugins: [
      './plugins/withStowreel.js',
      'expo-apple-authentication',
      ['expo-dev-client', { addGeneratedScheme: false }],
      ['expo-localization', { supportsRTL: true, supportedLocales: Object.keys(locales) }],
      ['expo-media-library', { granularPermissions: [], preventAutomaticLimitedAccessAlert: true }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-sharing',
        {
          android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
          ios: { enabled: true, appGroupId: `group.${APPLICATION_ID}` },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: LIGHT_PAGE_COLOR,
          dark: { backgroundColor: DARK_PAGE_COLOR },
        },
      ],
    ],
    extra: {
      apiUrl: readApiUrl(process.env),
      applicationId: APPLICATION_ID,
      googleClientIds: {
        android: process.env.GOOGLE_ANDROID_CLIENT_ID,
        ios: process.env.GOOGLE_IOS_CLIENT_ID,
      },
    },
  };
}
