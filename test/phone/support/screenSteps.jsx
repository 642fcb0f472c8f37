import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import BackgroundService from 'react-native-background-actions';
import { createApp } from '../../../app/createApp.jsx';
import { createDeviceServices } from '../../../services/createDeviceServices.js';
import { device, isAndroid } from './device.js';
import { installNativeStyles } from './installNativeStyles.js';
import { advanceSeconds, tapNotification } from './userActions.js';

jest.mock('../../../style/global.css', () => ({}));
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

export const TAB_ROLE = isAndroid ? 'tab' : 'button';
export const VIDEO_LINK = 'https://videos.test/watch?title=Clip';
export const SHARED_TEXT = { shareType: 'text', value: `Watch this: ${VIDEO_LINK}` };

export async function performAction(action, seconds = 1) {
  await act(async () => action());
  await act(() => advanceSeconds(seconds));
}

export const tapControl = (role, name) =>
  performAction(() => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

export async function launchApp() {
  const App = createApp(createDeviceServices());
  render(<App />);
  await act(() => advanceSeconds(1));
}

export async function openHome() {
  await launchApp();
  await tapControl('button', 'I understand');
}

export async function startDownload() {
  fireEvent.changeText(screen.getByLabelText('Video link'), VIDEO_LINK);
  await tapControl('button', 'Analyse');
  await tapControl('button', /720p/);
}

export async function openSavedVideo() {
  await openHome();
  await startDownload();
  await act(() => advanceSeconds(10));
  await performAction(() => tapNotification(device.postedNotifications.at(-1)));
}

export async function chooseDefaultQuality() {
  await tapControl(TAB_ROLE, 'Settings');
  await tapControl('radio', '720p');
}

export async function openAccountSheet() {
  await tapControl(TAB_ROLE, 'Settings');
  await tapControl('button', 'Create account / Sign in');
}

beforeAll(installNativeStyles);
afterEach(() => BackgroundService.stop());
