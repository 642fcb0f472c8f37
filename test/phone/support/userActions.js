import { device } from './device.js';
import { getNetworkState } from './doubles/system.js';
import { runDeferredCallbacks } from './suspension.js';

function setAppState(appState) {
  device.appState = appState;
  device.events.emit('change', appState);
}

export function lockPhone() {
  setAppState('background');
}

export function returnToApp() {
  setAppState('active');
  runDeferredCallbacks();
}

export function setNetworkType(networkType) {
  device.networkType = networkType;
  device.events.emit('onNetworkStateChanged', getNetworkState());
}

export function openAppLink(url) {
  device.pendingLink = url;
  device.events.emit('url', { url });
  returnToApp();
}

export function shareToApp(...payloads) {
  device.sharedPayloads = payloads;
  openAppLink('stowreel://expo-sharing');
}

export function tapNotification(content) {
  if (content.linkingURI) return openAppLink(content.linkingURI);
  device.notificationResponse = { notification: { request: { content } } };
  device.events.emit('onDidReceiveNotificationResponse', device.notificationResponse);
  returnToApp();
}

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
