import { Mutex } from 'async-mutex';
import { dismissNotificationAsync, getPresentedNotificationsAsync } from 'expo-notifications';
import pTimeout from 'p-timeout';
import BackgroundService from 'react-native-background-actions';
import { DOWNLOADS_LINK } from '../incoming.js';
import { startBackgroundService } from './startBackgroundService.js';

// A service that Android refuses to put in the foreground stops itself without an error.
const START_TIMEOUT_MS = 10_000;
// The expo-notifications config plugin generates this resource.
const NOTIFICATION_ICON = { name: 'notification_icon', type: 'drawable' };

function showProgress({ title, body, percent = null }) {
  return BackgroundService.updateNotification({
    taskTitle: title,
    taskDesc: body,
    progressBar: { max: 100, value: percent ?? 0, indeterminate: percent === null },
  });
}

/** If Android ends the service first, a later update posts a notification that outlives `stop`. */
async function dismissOngoingNotifications() {
  for (const { request } of await getPresentedNotificationsAsync()) {
    if (request.content.sticky) await dismissNotificationAsync(request.identifier);
  }
}

/** A foreground service keeps the process, its timers and the CPU running while locked. */
export function createAndroidBackground({ notificationColor }) {
  const serviceMutex = new Mutex();

  async function startService({ channelName, title, body }) {
    if (BackgroundService.isRunning()) return;
    const serviceStart = startBackgroundService({
      // The library names and describes the notification channel after these two.
      taskTitle: channelName,
      taskDesc: '',
      taskIcon: NOTIFICATION_ICON,
      color: notificationColor,
      linkingURI: DOWNLOADS_LINK,
      foregroundServiceType: ['dataSync'],
    });
    try {
      await pTimeout(serviceStart, { milliseconds: START_TIMEOUT_MS });
    } catch (error) {
      await BackgroundService.stop();
      throw error;
    }
    await showProgress({ title, body });
  }

  async function updateService(progress) {
    if (BackgroundService.isRunning()) await showProgress(progress);
  }

  async function stopService() {
    await BackgroundService.stop();
    await dismissOngoingNotifications();
  }

  return {
    showsProgress: true,
    /** Rejects when Android refuses the service, as it does in the background from Android 12. */
    startWork: (notice) => serviceMutex.runExclusive(() => startService(notice)),
    updateWork: (progress) => serviceMutex.runExclusive(() => updateService(progress)),
    stopWork: () => serviceMutex.runExclusive(stopService),
  };
}
