import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { createApp } from '../../app/createApp.jsx';
import { createDeviceServices } from '../../services/createDeviceServices.js';
import { device, isAndroid } from './support/device.js';
import { androidTest } from './support/platformTests.js';
import { server, VIDEO_BYTES } from './support/server.js';
import { advanceSeconds, openAppLink, shareToApp, tapNotification } from './support/userActions.js';

jest.mock('../../style/global.css', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro bundles the source, in which Babel finds the worklets. Jest would load the compiled file.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// FlashList draws no row until it has measured a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ ...measureWindow(), height: 100 }),
  };
});

const TAB_ROLE = isAndroid ? 'tab' : 'button';
const VIDEO_LINK = 'https://videos.test/watch?title=Clip';
const SHARED_TEXT = { shareType: 'text', value: `Watch this: ${VIDEO_LINK}` };

async function performAction(action, seconds = 1) {
  await act(async () => action());
  await act(() => advanceSeconds(seconds));
}

const tapControl = (role, name) =>
  performAction(() => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

async function launchApp() {
  const App = createApp(createDeviceServices());
  render(<App />);
  await act(() => advanceSeconds(1));
}

async function openHome() {
  await launchApp();
  await tapControl('button', 'I understand');
}

async function startDownload() {
  fireEvent.changeText(screen.getByLabelText('Video link'), VIDEO_LINK);
  await tapControl('button', 'Analyse');
  await tapControl('button', /720p/);
}

async function openSavedVideo() {
  await openHome();
  await startDownload();
  await act(() => advanceSeconds(10));
  await performAction(() => tapNotification(device.postedNotifications.at(-1)));
}

async function chooseDefaultQuality() {
  await tapControl(TAB_ROLE, 'Settings');
  await tapControl('radio', '720p');
}

afterEach(() => BackgroundService.stop());

androidTest('Acceptance 7: Android 8 phone, permission denied shows a Settings link', async () => {
  device.apiLevel = 26;
  device.promptAnswers = { storage: 'denied' };
  await openHome();
  await startDownload();
  expect(screen.getByText(/needs your permission to add videos/)).toBeOnTheScreen();
  await tapControl('button', 'Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a share that launches the app is analysed after the first-run notice', async () => {
  shareToApp(SHARED_TEXT);
  await launchApp();
  expect(server.state.descriptions.size).toBe(0);
  await tapControl('button', 'I understand');
  expect(screen.getByRole('button', { name: /720p/ })).toBeEnabled();
});

test('a share to the running app opens the Options sheet', async () => {
  await openHome();
  await performAction(() => shareToApp(SHARED_TEXT));
  expect(screen.getByRole('button', { name: /720p/ })).toBeEnabled();
});

test('a share is saved without a tap when a default quality is set', async () => {
  await openHome();
  await chooseDefaultQuality();
  await performAction(() => shareToApp(SHARED_TEXT), 10);
  expect(device.galleryVideos).toMatchObject([{ filename: 'Clip_720p.mp4' }]);
});

test('stowreel://save opens the Options sheet and starts no download', async () => {
  await openHome();
  await chooseDefaultQuality();
  await performAction(() => openAppLink(`stowreel://save?url=${encodeURIComponent(VIDEO_LINK)}`));
  expect(screen.getByRole('button', { name: /720p/ })).toBeEnabled();
  expect(server.state.jobs.size).toBe(0);
});

test('tapping the "Saved" notice opens Video detail', async () => {
  await openSavedVideo();
  expect(screen.getByText('Video details')).toBeOnTheScreen();
});

test('Share in Video detail hands the saved file to another app', async () => {
  await openSavedVideo();
  await tapControl('button', 'Share');
  expect(device.sharedFiles).toMatchObject([{ bytes: VIDEO_BYTES }]);
});

test('Settings offers "Wi-Fi only" on Android alone', async () => {
  await openHome();
  await tapControl(TAB_ROLE, 'Settings');
  expect(screen.queryAllByText('Wi-Fi only')).toHaveLength(isAndroid ? 1 : 0);
});
