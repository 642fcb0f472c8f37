import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, RefreshControl, StyleSheet } from 'react-native';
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

/** Returns the `direction` style that `element` inherits, which overrides the system's. */
function getInheritedDirection(element) {
  return (
    StyleSheet.flatten(element.props.style)?.direction ?? getInheritedDirection(element.parent)
  );
}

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

async function openAccountSheet() {
  await tapControl(TAB_ROLE, 'Settings');
  await tapControl('button', 'Create account / Sign in');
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

test('a screen reader removes a history entry with a custom action', async () => {
  await openSavedVideo();
  await tapControl('button', 'Back');
  const event = { nativeEvent: { actionName: 'remove' } };
  fireEvent(screen.getByTestId('history-row'), 'accessibilityAction', event);
  expect(screen.getByText('Videos you save will appear here')).toBeOnTheScreen();
});

test('the account form has autofill hints for password managers', async () => {
  await openHome();
  await openAccountSheet();
  expect(screen.getByLabelText('E-mail')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
  await tapControl(TAB_ROLE, 'Sign in');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

test('pulling History down syncs the account', async () => {
  await openSavedVideo();
  await tapControl('button', 'Back');
  await openAccountSheet();
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'name@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await performAction(() => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
  await tapControl(TAB_ROLE, 'History');
  await performAction(() => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  });
  expect(screen.getByText('History is up to date')).toBeOnTheScreen();
});

test.each([
  { languageTags: ['he-IL'], acceptLabel: 'I understand', direction: 'ltr' },
  { languageTags: ['fr-MA', 'ar-MA'], acceptLabel: 'فهمت', direction: 'rtl' },
])(
  'a phone set to $languageTags is laid out in the direction of the language shown',
  async ({ languageTags, acceptLabel, direction }) => {
    device.languageTags = languageTags;
    await launchApp();
    expect(getInheritedDirection(screen.getByText(acceptLabel))).toBe(direction);
  },
);
