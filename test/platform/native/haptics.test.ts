import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '@/platform/native/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it('plays selection feedback', () => {
  haptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each(['success', 'warning'])('plays a %s notification', (kind) => {
  haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
