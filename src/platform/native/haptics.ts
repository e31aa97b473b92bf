import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../input';

const IOS_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/**
 * On Android the functions above run the vibration motor, even when the user has turned touch feedback off. These
 * follow that setting, need no permission and exist at every API level.
 */
const ANDROID_PLAYERS = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  warning: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
};

const PLAYERS = Platform.OS === 'android' ? ANDROID_PLAYERS : IOS_PLAYERS;

export const haptics: Haptics = {
  playFeedback(kind) {
    // Feedback only accompanies a visible change, so a failure needs no handling.
    PLAYERS[kind]().catch(() => undefined);
  },
};
