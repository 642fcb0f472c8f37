import { execFileSync } from 'node:child_process';
import createAppConfig from '../../app.config.js';
import { androidTest, iosTest } from './support/platformTests.js';

const introspection = execFileSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
  { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
const { locales, _internal } = JSON.parse(introspection);
const { android, ios } = _internal.modResults;

describe('Android manifest', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const getAttributes = (elements) => elements.map((element) => element.$);

  function getIntentData(action) {
    const filter = application.activity[0]['intent-filter'].find(
      (element) => element.action[0].$['android:name'] === action,
    );
    return getAttributes(filter.data);
  }

  androidTest('declares only what saving needs, with storage access up to Android 10', () => {
    const declaredPermissions = getAttributes(manifest['uses-permission'])
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => [permission['android:name'], permission['android:maxSdkVersion']]);
    expect(declaredPermissions.sort()).toEqual([
      ['android.permission.FOREGROUND_SERVICE_DATA_SYNC', undefined],
      ['android.permission.INTERNET', undefined],
      ['android.permission.READ_EXTERNAL_STORAGE', '29'],
      ['android.permission.WAKE_LOCK', undefined],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '29'],
    ]);
  });

  androidTest.each([
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'com.google.android.c2dm.permission.RECEIVE',
  ])("removes %s from the libraries' manifests", (name) => {
    expect(getAttributes(manifest['uses-permission'])).toContainEqual({
      'android:name': name,
      'tools:node': 'remove',
    });
  });

  androidTest('gives the foreground service the dataSync type', () => {
    expect(getAttributes(application.service)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'dataSync',
      },
    ]);
  });

  androidTest('disables the automatic start of Firebase Messaging', () => {
    expect(getAttributes(application['meta-data'])).toContainEqual({
      'android:name': 'firebase_messaging_auto_init_enabled',
      'android:value': 'false',
    });
  });

  androidTest('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  androidTest('receives shared text', () => {
    expect(getIntentData('android.intent.action.SEND')).toEqual([
      { 'android:mimeType': 'text/plain' },
    ]);
  });

  androidTest('receives app links and the sign-in redirect', () => {
    expect(getIntentData('android.intent.action.VIEW')).toEqual([
      { 'android:scheme': 'stowreel' },
      { 'android:scheme': 'com.stowreel.app' },
    ]);
  });

  androidTest("raises AsyncStorage's size limit", () => {
    const { value } = android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );
    expect(value).toBe('256');
  });
});

describe('Info.plist and entitlements', () => {
  const PHOTO_KEYS = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];

  iosTest('describes access to Photos and nothing else', () => {
    // expo-dev-client adds the local network key, and its build phase removes it from a release.
    const usageKeys = Object.keys(ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    expect(usageKeys).toEqual(PHOTO_KEYS);
  });

  iosTest.each(['en', 'ar', 'hi', 'ur'])('has both permission prompts in %s', (language) => {
    expect(ios.infoPlist.CFBundleLocalizations).toContain(language);
    expect(Object.keys(locales[language].ios)).toEqual(PHOTO_KEYS);
  });

  iosTest('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  iosTest('has entitlements for the share extension and sign-in, and none for push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.security.application-groups': ['group.com.stowreel.app'],
      'com.apple.developer.applesignin': ['Default'],
    });
  });
});

describe('the API address of a release', () => {
  function readReleaseApiUrl(apiUrl) {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'production', STOWREEL_API_URL: apiUrl });
    return createAppConfig({ projectRoot: process.cwd() }).extra.apiUrl;
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([undefined, '', 'http://api.test', 'api.test', 'https://'])(
    'cannot be %p',
    (apiUrl) => {
      expect(() => readReleaseApiUrl(apiUrl)).toThrow('STOWREEL_API_URL');
    },
  );

  test('loses surrounding spaces and a trailing slash', () => {
    expect(readReleaseApiUrl(' https://api.test/ ')).toBe('https://api.test');
  });
});
