import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Keyboard, Linking, RefreshControl, StyleSheet } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { ACCENTS } from '../../style/theme.js';
import { device, isAndroid } from './support/device.js';
import { androidTest, iosTest } from './support/platformTests.js';
import {
  chooseDefaultQuality,
  launchApp,
  openAccountSheet,
  openHome,
  openSavedVideo,
  performAction,
  SHARED_TEXT,
  startDownload,
  TAB_ROLE,
  tapControl,
  VIDEO_LINK,
} from './support/screenSteps.jsx';
import { server, VIDEO_BYTES } from './support/server.js';
import { openAppLink, shareToApp } from './support/userActions.js';

/** Returns the `direction` style that `element` inherits, which overrides the system's. */
function getInheritedDirection(element) {
  return (
    StyleSheet.flatten(element.props.style)?.direction ?? getInheritedDirection(element.parent)
  );
}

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

test('a Latin title aligns with the start of a right-to-left layout', async () => {
  device.languageTags = ['ar-EG'];
  shareToApp(SHARED_TEXT);
  await launchApp();
  await tapControl('button', 'فهمت');
  expect(screen.getByText('Clip')).toHaveStyle({ writingDirection: 'ltr', textAlign: 'left' });
});

test('a new accent reaches the native styles of a mounted screen', async () => {
  await openHome();
  await tapControl(TAB_ROLE, 'Settings');
  await tapControl('radio', 'Teal');
  expect(screen.getByRole('radio', { name: 'Ask' })).toHaveStyle({
    backgroundColor: ACCENTS.teal.light,
  });
});

test('a dialog does not cover the sheet that a share opens', async () => {
  await openHome();
  await tapControl(TAB_ROLE, 'Settings');
  await tapControl('button', 'Delete my server data');
  await performAction(() => shareToApp(SHARED_TEXT));
  expect(screen.queryByText('Delete for good', { includeHiddenElements: true })).toBeNull();
});

test('the keyboard does not cover Undo', async () => {
  await openSavedVideo();
  await tapControl('button', 'Back');
  await performAction(() => fireEvent(screen.getByTestId('history-row'), 'longPress'));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await tapControl('button', 'Remove from history');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("a download shows its stored thumbnail when the server's fails to load", async () => {
  await openHome();
  await startDownload();
  await performAction(() => fireEvent(screen.UNSAFE_getByType(Image), 'error'));
  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  expect(device.files.has(uri.replace('file://', ''))).toBe(true);
});

test('a download is saved after React is unmounted', async () => {
  await openHome();
  await startDownload();
  await performAction(() => screen.unmount(), 10);
  expect(device.galleryVideos).toHaveLength(1);
});

test('a double tap on Close closes only the sheet', async () => {
  await openSavedVideo();
  await tapControl('button', 'Save again');
  const closeButton = screen.getByRole('button', { name: 'Close' });
  await performAction(() => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });
  expect(screen.getByText('Video details')).toBeOnTheScreen();
});

iosTest('Play in the Options sheet opens a full-screen player', async () => {
  await openSavedVideo();
  await tapControl('button', 'Save again');
  await tapControl('button', 'Play');
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(topScreen.props.stackPresentation).toBe('fullScreenModal');
});
