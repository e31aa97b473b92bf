import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedFieldContext } from '@/components/common/FocusedFieldContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { useOverlayTransition } from './useOverlayTransition';

const HIDDEN_OFFSETS = { bottom: 160, center: 16 };

export interface ModalProps {
  visible: boolean;
  /** The user asked to close: the scrim, the close button, a drag or Android's back button. */
  onClose: () => void;
  /** The modal has been dismissed, so iOS can now present a picker, a share sheet or another modal. */
  onClosed?: () => void;
  /** The modal has finished opening, so Android can now show the keyboard for a field inside it. */
  onOpened?: () => void;
}

interface ModalLayerProps extends ModalProps {
  placement: keyof typeof HIDDEN_OFFSETS;
  accessibilityLabel: string;
  panelStyle: StyleProp<ViewStyle>;
  /** Moves the panel down. */
  dragOffset?: Animated.Value;
  /** Rendered above the panel, across the whole modal. */
  foreground?: ReactNode;
  children: ReactNode;
}

export function ModalLayer(props: ModalLayerProps) {
  const [isPresented, setIsPresented] = useState(props.visible);
  if (props.visible && !isPresented) setIsPresented(true);
  return (
    <Modal
      visible={isPresented}
      aria-label={props.accessibilityLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => props.onClose()}
    >
      {/* A field in the modal must not scroll the form behind it. */}
      <FocusedFieldContext value={null}>
        <ModalContent {...props} onHidden={() => setIsPresented(false)} />
      </FocusedFieldContext>
    </Modal>
  );
}

function ModalContent(props: ModalLayerProps & { onHidden: () => void }) {
  const { visible, onClose, onClosed, onOpened, onHidden, placement, panelStyle, dragOffset, foreground, children } =
    props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { opacity, transform } = useOverlayTransition(visible, HIDDEN_OFFSETS[placement], () =>
    visible ? onOpened?.() : onHidden(),
  );
  const panelTransform = dragOffset ? [...transform, { translateY: dragOffset }] : transform;

  // Modal's onDismiss exists on iOS only. There, Modal keeps its children mounted until the native dismissal
  // completes, so the unmount of this component marks the end of the dismissal on every platform.
  const notifyClosed = useEffectEvent(() => {
    if (!visible) onClosed?.();
  });
  useEffect(() => () => notifyClosed(), []);

  return (
    <View style={[styles.fill, !visible && styles.inert]} onAccessibilityEscape={onClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
        <Pressable
          tabIndex={-1}
          style={styles.fill}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={placement === 'bottom' ? -insets.bottom : 0}
        style={[styles.fill, styles[placement], { paddingTop: insets.top }]}
      >
        <Animated.View style={[panelStyle, { opacity, transform: panelTransform }]}>{children}</Animated.View>
      </KeyboardAvoidingView>
      {foreground}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  bottom: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl, pointerEvents: 'box-none' },
}));
