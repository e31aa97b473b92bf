import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { WIZARD_STEP_KEYS, WIZARD_STEP_LABELS, type WizardStepKey } from '@/domain/wizardSteps';

/** The window width, at the default text size, below which most step names do not fit on the Next button. */
const MIN_WIDTH_FOR_STEP_NAME = 350;

interface WizardFooterProps {
  stepKey: WizardStepKey;
  onSelectStep: (stepKey: WizardStepKey) => void;
  onFinish: () => void;
}

export function WizardFooter({ stepKey, onSelectStep, onFinish }: WizardFooterProps) {
  const stepIndex = WIZARD_STEP_KEYS.indexOf(stepKey);
  const previousStepKey = WIZARD_STEP_KEYS[stepIndex - 1];
  const nextStepKey = WIZARD_STEP_KEYS[stepIndex + 1];
  const nextLabel = nextStepKey && `Next: ${WIZARD_STEP_LABELS[nextStepKey]}`;
  const { width, fontScale } = useWindowDimensions();
  return (
    <ActionBar>
      {previousStepKey && <Button label="Back" variant="secondary" onPress={() => onSelectStep(previousStepKey)} />}
      {nextStepKey && nextLabel ? (
        <Button
          fill
          label={width / fontScale < MIN_WIDTH_FOR_STEP_NAME ? 'Next' : nextLabel}
          accessibilityLabel={nextLabel}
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
