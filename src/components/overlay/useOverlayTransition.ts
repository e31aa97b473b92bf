import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '@/theme/useReducedMotion';
import { useTheme } from '@/theme/useTheme';

/**
 * Animates `opacity` with `visible`, and `translateY` from `hiddenOffset`. Reduced motion leaves only a short fade.
 * `onEnd` is called when a transition in either direction completes.
 */
export function useOverlayTransition(visible: boolean, hiddenOffset: number, onEnd: () => void) {
  const { motion } = useTheme();
  const isReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  const duration = isReducedMotion ? motion.feedbackMs : motion.overlayMs;
  const notifyEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: visible ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished) notifyEnd();
    });
    return () => animation.stop();
  }, [opacity, visible, duration]);

  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [isReducedMotion ? 0 : hiddenOffset, 0] });
  return { opacity, transform: [{ translateY }] };
}
