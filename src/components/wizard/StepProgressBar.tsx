import { View } from 'react-native';

import { getStepSummaries } from '@/domain/stepSummaries';
import { WIZARD_STEP_KEYS, type WizardStepKey } from '@/domain/wizardSteps';
import { useDocumentContent } from '@/hooks/documents/documentQueries';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface StepProgressBarProps {
  documentId: string;
  currentStepKey: WizardStepKey;
}

/** One segment per step, coloured by the step's state. */
export function StepProgressBar({ documentId, currentStepKey }: StepProgressBarProps) {
  const styles = useStyles();
  const today = useToday();
  const { data: content } = useDocumentContent(documentId);
  const summaries = content && getStepSummaries(content, today);
  const getState = (stepKey: WizardStepKey) => summaries?.[stepKey].state ?? 'notStarted';
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Steps done"
      aria-valuemin={0}
      aria-valuemax={WIZARD_STEP_KEYS.length}
      aria-valuenow={WIZARD_STEP_KEYS.filter((stepKey) => getState(stepKey) === 'complete').length}
      style={styles.bar}
    >
      {WIZARD_STEP_KEYS.map((stepKey) => (
        <View
          key={stepKey}
          style={[styles.segment, styles[stepKey === currentStepKey ? 'current' : getState(stepKey)]]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, tones }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: radius.full },
  current: { backgroundColor: colors.accent },
  complete: { backgroundColor: colors.success },
  inProgress: { backgroundColor: colors.success, opacity: 0.4 },
  needsAttention: { backgroundColor: tones.medium.background },
  notStarted: { backgroundColor: colors.border },
}));
