import { createContext, use, useMemo, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { FormScrollView } from '@/components/common/FormScrollView';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface FormTarget {
  fieldKey?: string;
  scrollToView: (view: View) => void;
}

const FormTargetContext = createContext<FormTarget | null>(null);

interface StepFormProps {
  targetFieldKey?: string;
  children: ReactNode;
}

/** The scroll view of a step. It scrolls to the `FieldAnchor` that has `targetFieldKey`. */
export function StepForm({ targetFieldKey, children }: StepFormProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const target = useMemo(() => {
    function scrollToView(view: View): void {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => scrollViewRef.current?.scrollTo({ y: top }));
    }
    return { fieldKey: targetFieldKey, scrollToView };
  }, [targetFieldKey]);

  // The key remounts the children for a new target, so that a collapsed card that holds it opens.
  return (
    <FormScrollView key={targetFieldKey} ref={scrollViewRef} bottomInset={false}>
      <View ref={contentRef} style={styles.content}>
        <FormTargetContext value={target}>{children}</FormTargetContext>
      </View>
    </FormScrollView>
  );
}

export function useTargetFieldKey(): string | undefined {
  return use(FormTargetContext)?.fieldKey;
}

interface FieldAnchorProps {
  fieldKey: string;
  children: ReactNode;
}

export function FieldAnchor({ fieldKey, children }: FieldAnchorProps) {
  const styles = useStyles();
  const target = use(FormTargetContext);
  const markerRef = useRef<View>(null);
  // The marker's layout never changes, so it scrolls once. The field's own layout changes as its text grows.
  return (
    <View>
      {target?.fieldKey === fieldKey && (
        <View
          ref={markerRef}
          style={styles.marker}
          onLayout={() => markerRef.current && target.scrollToView(markerRef.current)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  marker: { position: 'absolute', width: 1, height: 1 },
}));
