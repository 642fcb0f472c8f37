import AsyncStorage from '@react-native-async-storage/async-storage';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import axios from 'axios';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { AppState, Linking, NativeModules, Platform } from 'react-native';
import { device, resetDevice } from './device.js';
import { RNBackgroundActions } from './doubles/backgroundActions.js';
import { FileSystem } from './doubles/fileSystem.js';
import { ExpoMediaLibraryNext } from './doubles/mediaLibrary.js';
import { notificationModules } from './doubles/notifications.js';
import { addDeviceListener, systemModules } from './doubles/system.js';
import { API_URL, resetServer, sendAxiosRequest } from './server.js';
import { installStoppableTimers } from './suspension.js';
import createAppConfig from '../../../app.config.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

process.env.STOWREEL_API_URL = API_URL;
process.env.GOOGLE_ANDROID_CLIENT_ID = 'android-client';
process.env.GOOGLE_IOS_CLIENT_ID = 'ios-client';

// Only the Kotlin and Swift halves are replaced. Each library's own JavaScript runs as on a phone.
const expoModules = {
  FileSystem,
  ExpoMediaLibraryNext,
  ExponentConstants: { manifest: createAppConfig({ projectRoot: process.cwd() }) },
  ...notificationModules,
  ...systemModules,
};
const expoModulesCore = jest.requireMock('expo-modules-core');
for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const loadPresetMock = expoModulesCore[loaderName];
  expoModulesCore[loaderName] = (name) =>
    name in expoModules ? expoModules[name] : loadPresetMock(name);
}
NativeModules.RNBackgroundActions = RNBackgroundActions;
AppState.addEventListener = addDeviceListener;
Linking.addEventListener = addDeviceListener;
Object.defineProperty(AppState, 'currentState', { get: () => device.appState });
Object.defineProperty(Platform, 'Version', { get: () => device.apiLevel });
axios.defaults.adapter = sendAxiosRequest;

// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.
Object.assign(global, { AbortController, AbortSignal: installAbortSignalPatch(AbortSignal) });

// Node has these built-ins, and Hermes does not.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

resetDevice();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  installStoppableTimers();
  resetDevice();
  resetServer();
  await AsyncStorage.clear();
});

afterEach(() => expect(device.crashes).toEqual([]));
