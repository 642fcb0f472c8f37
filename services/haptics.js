import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = Platform.select({
  // These two effects exist on Android 7 and need no VIBRATE permission.
  android: {
    signalSelection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    signalSuccess: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  },
  ios: {
    signalSelection: selectionAsync,
    signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  },
});
