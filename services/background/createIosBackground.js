import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import BackgroundService from 'react-native-background-actions';
import { startBackgroundService } from './startBackgroundService.js';

const WORK_NOTIFICATION_ID = 'work';

function showQuietNotice({ title, body }) {
  return scheduleNotificationAsync({
    identifier: WORK_NOTIFICATION_ID,
    content: { title, body, interruptionLevel: 'passive', data: { screen: 'downloads' } },
    trigger: null,
  });
}

/**
 * The system runs the transfers. On iOS the library's "service" is one UIKit background task,
 * which delays suspension by about 30 seconds and ends by itself when that time expires.
 */
export function createIosBackground() {
  let runningTaskCount = 0;
  let hasWork = false;

  // The time is kept while the queue has work, so that one wake also starts the next download.
  async function releaseTimeIfIdle() {
    if (runningTaskCount === 0 && !hasWork) await BackgroundService.stop();
  }

  return {
    showsProgress: false,
    updateWork: showQuietNotice,

    async startWork(notice) {
      hasWork = true;
      await startBackgroundService();
      await showQuietNotice(notice);
    },

    async stopWork() {
      hasWork = false;
      await dismissNotificationAsync(WORK_NOTIFICATION_ID);
      await releaseTimeIfIdle();
    },

    async runWithBackgroundTime(task) {
      runningTaskCount += 1;
      try {
        // Replaces the previous background task, which may have expired before this wake.
        await startBackgroundService();
        return await task();
      } finally {
        runningTaskCount -= 1;
        await releaseTimeIfIdle();
      }
    },
  };
}
