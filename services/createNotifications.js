import {
  AndroidImportance,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const RESULT_CHANNEL_ID = 'results';

// While the app is open its own screens show the result, so a notice only joins the list.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Local notifications only. Requesting a push token would contact Google or Apple. */
export function createNotifications() {
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async requestPermission() {
      // Android 13 reports `denied` before the first prompt, so `status` cannot decide this.
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted || !canAskAgain) return;
      await requestPermissionsAsync({ ios: { allowAlert: true } });
    },

    async postNotice({ id, channelName, title, body, target }) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(RESULT_CHANNEL_ID, {
          name: channelName,
          importance: AndroidImportance.DEFAULT,
        });
      }
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target },
        trigger: { channelId: RESULT_CHANNEL_ID },
      });
    },

    dismissNotice: dismissNotificationAsync,
  };
}
