import { device, getPermissionStatus, isAndroid, promptForPermission } from '../device.js';
import { deferWhileSuspended } from '../suspension.js';
import { addDeviceListener } from './system.js';

/** Without the permission, both systems drop a notification and report no error. */
export function postNotification(identifier, content) {
  if (getPermissionStatus('notifications') !== 'granted') return;
  device.notifications.set(identifier, content);
  device.postedNotifications.push({ ...content, postedAtMs: Date.now() });
}

function getPermission() {
  const status = getPermissionStatus('notifications');
  const canAskAgain = status === 'undetermined';
  // Android 13 reports `denied` before the first prompt.
  return {
    status: isAndroid && canAskAgain ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain,
  };
}

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: deferWhileSuspended(getPermission),
    requestPermissionsAsync: deferWhileSuspended(() => {
      promptForPermission('notifications');
      return getPermission();
    }),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (_channelId, { name }) => device.channelNames.push(name),
  },
  ExpoNotificationScheduler: { scheduleNotificationAsync: deferWhileSuspended(postNotification) },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: deferWhileSuspended((id) => device.notifications.delete(id)),
    getPresentedNotificationsAsync: async () =>
      [...device.notifications].map(([identifier, content]) => ({
        request: { identifier, content },
      })),
  },
  ExpoNotificationsEmitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    addListener: addDeviceListener,
    emit: () => {},
    getLastNotificationResponse: () => device.notificationResponse,
    clearLastNotificationResponse: () => (device.notificationResponse = null),
  },
};
