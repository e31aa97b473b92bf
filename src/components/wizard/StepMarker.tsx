import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import type { StepState } from '@/domain/stepSummaries';
import { useTheme } from '@/theme/useTheme';

const MARKER_SIZE = 28;
const STATE_TONES = { notStarted: 'neutral', inProgress: 'info', needsAttention: 'warning' } as const;

interface StepMarkerProps {
  stepNumber: number;
  state?: StepState;
}

/** A circle with a tick, an exclamation mark or the step's number. */
export function StepMarker({ stepNumber, state = 'notStarted' }: StepMarkerProps) {
  const { tones } = useTheme();
  if (state === 'complete') return <IconTile icon={Check} tone="success" size={MARKER_SIZE} round />;
  const { background, text } = tones[STATE_TONES[state]];
  return (
    <View style={[styles.marker, { backgroundColor: background }]}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2} style={{ color: text }}>
        {state === 'needsAttention' ? '!' : stepNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
});
