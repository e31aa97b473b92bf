import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

import { getDistance, type Point } from '@/domain/geometry';
import { applyTouchMove, FITTED_ZOOM, transformZoom, type Zoom, type ZoomLayout } from '@/domain/imageZoom';
import { useReducedMotion } from '@/theme/useReducedMotion';
import { useTheme } from '@/theme/useTheme';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
const CENTER: Point = { x: 0, y: 0 };

interface Gesture {
  /** The viewport's centre in page coordinates. */
  origin: Point;
  points: Point[];
  /** Where the touch began. Null once it has become a drag or a pinch. */
  tapPoint: Point | null;
}

function getTouchPoints({ nativeEvent }: GestureResponderEvent, origin: Point): Point[] {
  return nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - origin.x, y: pageY - origin.y }));
}

/** Pinch, drag and double-tap zoom. Spread `responderProps` on the viewport, whose children must ignore touches. */
export function useZoomGesture(layout: ZoomLayout) {
  const { motion } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isZoomed, setIsZoomed] = useState(false);
  const [animatedZoom] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const zoomRef = useRef(FITTED_ZOOM);
  const gestureRef = useRef<Gesture>({ origin: CENTER, points: [], tapPoint: null });
  const lastTapTimeRef = useRef(-Infinity);

  function setZoom(zoom: Zoom, duration: number): void {
    zoomRef.current = zoom;
    setIsZoomed(zoom.scale > 1);
    for (const key of ['scale', 'x', 'y'] as const) {
      if (duration === 0) animatedZoom[key].setValue(zoom[key]);
      else Animated.timing(animatedZoom[key], { toValue: zoom[key], duration, useNativeDriver: false }).start();
    }
  }

  function toggleZoom(point = CENTER): void {
    const zoom =
      zoomRef.current.scale > 1 ? FITTED_ZOOM : transformZoom(FITTED_ZOOM, layout, point, point, DOUBLE_TAP_SCALE);
    setZoom(zoom, isMotionReduced ? 0 : motion.overlayMs);
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const tapPoint = { x: locationX - layout.viewport.width / 2, y: locationY - layout.viewport.height / 2 };
      const origin = { x: pageX - tapPoint.x, y: pageY - tapPoint.y };
      gestureRef.current = { origin, points: getTouchPoints(event, origin), tapPoint };
    },
    onResponderMove(event) {
      const { origin, points: previousPoints, tapPoint } = gestureRef.current;
      const points = getTouchPoints(event, origin);
      const isTap = tapPoint !== null && points.every((point) => getDistance(point, tapPoint) <= MAX_TAP_DISTANCE);
      gestureRef.current = { origin, points, tapPoint: isTap ? tapPoint : null };
      setZoom(applyTouchMove(zoomRef.current, layout, previousPoints, points), 0);
    },
    onResponderRelease({ nativeEvent: { timestamp } }) {
      const { tapPoint } = gestureRef.current;
      if (!tapPoint) return;
      const isDoubleTap = timestamp - lastTapTimeRef.current <= DOUBLE_TAP_INTERVAL_MS;
      lastTapTimeRef.current = isDoubleTap ? -Infinity : timestamp;
      if (isDoubleTap) toggleZoom(tapPoint);
    },
  };

  return { animatedZoom, isZoomed, toggleZoom, responderProps };
}
