import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/useTheme';

const MIN_CLOSE_DISTANCE = 80;

/** Spread `responderProps` on a sheet's header. A drag down calls `onClose`; a sheet that stays `visible` moves back. */
export function useSheetDrag(visible: boolean, onClose: () => void) {
  const { motion } = useTheme();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const startYRef = useRef(0);

  useEffect(() => {
    if (!visible || isDragging) return;
    const animation = Animated.timing(dragOffset, { toValue: 0, duration: motion.feedbackMs, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [dragOffset, isDragging, motion, visible]);

  function getDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - startYRef.current, 0);
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      startYRef.current = nativeEvent.pageY;
      setIsDragging(true);
    },
    onResponderMove: (event) => dragOffset.setValue(getDistance(event)),
    onResponderRelease(event) {
      setIsDragging(false);
      if (getDistance(event) >= MIN_CLOSE_DISTANCE) onClose();
    },
    onResponderTerminate: () => setIsDragging(false),
  };

  return { dragOffset, responderProps };
}
