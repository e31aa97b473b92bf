import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { ToastOptions } from './types';
import { useOverlayTransition } from './useOverlayTransition';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 8000;
const HIDDEN_OFFSET = -24;
const TONE_ICONS = { success: Check, info: Info, warning: TriangleAlert, error: CircleAlert };

interface ToastProps {
  toast: ToastOptions;
  onDismiss: () => void;
}

export function Toast({ toast: { message, tone = 'success', action }, onDismiss }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [visible, setVisible] = useState(true);
  const transition = useOverlayTransition(visible, HIDDEN_OFFSET, () => {
    if (!visible) onDismiss();
  });
  const durationMs = action || tone === 'error' ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(() => setVisible(false), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  return (
    <View style={[styles.layer, { top: insets.top }]}>
      <Animated.View style={[styles.toast, action ? styles.interactive : styles.inert, transition]}>
        <IconTile icon={TONE_ICONS[tone]} tone={tone} size={24} round />
        <AppText role="alert" variant="callout" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color="onPrimary" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  // The side padding leaves the header's back and action buttons uncovered.
  layer: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  interactive: { paddingRight: spacing.sm },
  inert: { paddingRight: spacing.xl, pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
