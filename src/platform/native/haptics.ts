import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../input';

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // Feedback only accompanies a visible change, so a failure needs no handling.
    FEEDBACK_PLAYERS[kind]().catch(() => undefined);
  },
};
