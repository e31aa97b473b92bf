import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from '@/platform/native/haptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick', Virtual_Key: 'virtual-key', Long_Press: 'long-press' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

const EXPECTED_CALLS = Platform.select({
  ios: [
    ['selection', selectionAsync, []],
    ['success', notificationAsync, ['success']],
    ['warning', notificationAsync, ['warning']],
  ],
  android: [
    ['selection', performAndroidHapticsAsync, ['clock-tick']],
    ['success', performAndroidHapticsAsync, ['virtual-key']],
    ['warning', performAndroidHapticsAsync, ['long-press']],
  ],
});

it.each(EXPECTED_CALLS)('plays %s feedback', (kind, expectedFunction, expectedArguments) => {
  haptics.playFeedback(kind);

  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
