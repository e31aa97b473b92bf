import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { DocumentContent } from '@/domain/documents';
import { getStepSummaries } from '@/domain/stepSummaries';
import { joinText } from '@/domain/text';
import { WIZARD_STEP_KEYS, WIZARD_STEP_LABELS, type WizardStepKey } from '@/domain/wizardSteps';
import { useToday } from '@/hooks/useToday';

import { StepMarker } from './StepMarker';

const STATE_LABELS = {
  notStarted: null,
  inProgress: 'in progress',
  needsAttention: 'needs attention',
  complete: 'done',
};

interface StepListProps {
  content: DocumentContent;
  /** Set inside the wizard's sheet. Without it, the list draws its own card. */
  currentStepKey?: WizardStepKey;
  onSelectStep: (stepKey: WizardStepKey) => void;
}

export function StepList({ content, currentStepKey, onSelectStep }: StepListProps) {
  const summaries = getStepSummaries(content, useToday());
  const Container = currentStepKey ? View : ListCard;
  return (
    <Container>
      {WIZARD_STEP_KEYS.map((stepKey, index) => {
        const { state, text } = summaries[stepKey];
        const label = WIZARD_STEP_LABELS[stepKey];
        return (
          <ListRow
            key={stepKey}
            title={label}
            value={text}
            leading={<StepMarker stepNumber={index + 1} state={state} />}
            selected={stepKey === currentStepKey}
            accessibilityLabel={joinText([label, text, STATE_LABELS[state]], ', ')}
            onPress={() => onSelectStep(stepKey)}
          />
        );
      })}
    </Container>
  );
}
