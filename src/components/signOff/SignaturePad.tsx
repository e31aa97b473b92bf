import { useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Point } from '@/domain/geometry';
import { extendStroke, startStroke } from '@/domain/signatureStrokes';
import { SIGNATURE_VIEW_BOX } from '@/domain/signOff';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SignatureInk } from './SignatureImage';

const ASPECT_RATIO = SIGNATURE_VIEW_BOX.width / SIGNATURE_VIEW_BOX.height;

interface SignaturePadProps {
  path: string;
  onChangePath: Dispatch<SetStateAction<string>>;
}

/** Takes the largest size that fits the remaining space. Keep it out of scroll views, which would compete for the touch. */
export function SignaturePad({ path, onChangePath }: SignaturePadProps) {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState<number>(SIGNATURE_VIEW_BOX.height);
  const originRef = useRef<Point>({ x: 0, y: 0 });

  function fitPad({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPadWidth(Math.min(layout.width, layout.height * ASPECT_RATIO));
  }

  function handleTouchStart({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent): void {
    // Android reports a move's location relative to whichever view is under it, so moves use page coordinates.
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    onChangePath((current) => startStroke(current, { x: locationX, y: locationY }, padWidth));
  }

  function handleTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const point = { x: pageX - originRef.current.x, y: pageY - originRef.current.y };
    onChangePath((current) => extendStroke(current, point, padWidth));
  }

  return (
    <View style={styles.space} onLayout={fitPad}>
      <View
        accessible
        aria-label="Signature pad"
        style={[styles.pad, { width: padWidth }]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
      >
        <View style={[StyleSheet.absoluteFill, styles.inert]}>
          <View style={styles.baseline} />
          {path === '' ? (
            <AppText variant="caption" color="onPaper" align="center" maxFontSizeMultiplier={1.3} style={styles.prompt}>
              Sign here with your finger
            </AppText>
          ) : (
            <SignatureInk path={path} strokeWidth={5} />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  space: { flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  pad: {
    aspectRatio: ASPECT_RATIO,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  inert: { pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    top: '76%',
    height: 1,
    backgroundColor: colors.borderStrong,
  },
  prompt: { position: 'absolute', top: '80%', width: '100%', opacity: 0.7 },
}));
