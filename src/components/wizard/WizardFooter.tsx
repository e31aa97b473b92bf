import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { WIZARD_STEP_KEYS, WIZARD_STEP_LABELS, type WizardStepKey } from '@/domain/wizardSteps';

interface WizardFooterProps {
  stepKey: WizardStepKey;
  onSelectStep: (stepKey: WizardStepKey) => void;
  onFinish: () => void;
}

export function WizardFooter({ stepKey, onSelectStep, onFinish }: WizardFooterProps) {
  const stepIndex = WIZARD_STEP_KEYS.indexOf(stepKey);
  const previousStepKey = WIZARD_STEP_KEYS[stepIndex - 1];
  const nextStepKey = WIZARD_STEP_KEYS[stepIndex + 1];
  return (
    <ActionBar>
      {previousStepKey && <Button label="Back" variant="secondary" onPress={() => onSelectStep(previousStepKey)} />}
      {nextStepKey ? (
        <Button
          fill
          label={`Next: ${WIZARD_STEP_LABELS[nextStepKey]}`}
          icon={ArrowRight}
          iconPosition="right"
          style={styles.nextButton}
          onPress={() => onSelectStep(nextStepKey)}
        />
      ) : (
        <Button fill label="Finish" icon={Check} onPress={onFinish} />
      )}
    </ActionBar>
  );
}

// A long label wraps inside the button, which keeps the footer to one row.
const styles = StyleSheet.create({ nextButton: { flexBasis: 0, paddingVertical: 0 } });
