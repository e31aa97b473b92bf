import { useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { FocusedFieldContext, type FocusedField } from './FocusedFieldContext';

const FIELD_MARGIN = 12;

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Pads the content by the bottom safe area. */
  bottomInset?: boolean;
  ref?: Ref<ScrollView | null>;
}

/** A padded column that keeps the focused `TextField` visible when the keyboard opens or the field grows. */
export function FormScrollView({ children, contentStyle, bottomInset = true, ref }: FormScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusedField>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  const scrollToFocusedField = useCallback(() => {
    const field = focusedFieldRef.current;
    if (!field || !contentRef.current) return;
    field.view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      // In a field taller than the viewport, show the caret's line. No event reports it, so it is estimated.
      const requiredHeight = height > viewport.height ? height * field.getCaretFraction() : height;
      const minOffset = top + requiredHeight + FIELD_MARGIN - viewport.height;
      if (minOffset > viewport.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: FocusedField | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}
      onContentSizeChange={scrollToFocusedField}
      contentContainerStyle={[styles.container, bottomInset && { paddingBottom: insets.bottom }]}
    >
      <View ref={contentRef} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  container: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
