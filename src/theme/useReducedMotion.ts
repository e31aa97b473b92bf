import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The native query is asynchronous. The cached value gives a newly mounted overlay the setting on its first frame.
let isReducedMotionEnabled = false;

function subscribeToSetting(notifyChange: () => void) {
  function updateSetting(isEnabled: boolean) {
    isReducedMotionEnabled = isEnabled;
    notifyChange();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReducedMotionEnabled);
}
