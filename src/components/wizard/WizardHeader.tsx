import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { WIZARD_STEP_KEYS, WIZARD_STEP_LABELS, type WizardStepKey } from '@/domain/wizardSteps';
import { useDocumentContent } from '@/hooks/documents/documentQueries';
import { usePdfActions } from '@/hooks/share/usePdfActions';
import { useSaveStatusLabel } from '@/hooks/useSaveQueue';

import { StepList } from './StepList';
import { StepProgressBar } from './StepProgressBar';

interface WizardHeaderProps {
  documentId: string;
  stepKey: WizardStepKey;
  onSelectStep: (stepKey: WizardStepKey) => void;
  onBack: () => void;
}

export function WizardHeader({ documentId, stepKey, onSelectStep, onBack }: WizardHeaderProps) {
  const { previewPdf } = usePdfActions(documentId);
  const saveStatusLabel = useSaveStatusLabel();
  const [isStepListOpen, setIsStepListOpen] = useState(false);
  const title = WIZARD_STEP_LABELS[stepKey];
  const positionLabel = `Step ${WIZARD_STEP_KEYS.indexOf(stepKey) + 1} of ${WIZARD_STEP_KEYS.length}`;
  useAnnouncement(`${positionLabel}, ${title}`);

  function selectStep(selectedStepKey: WizardStepKey): void {
    setIsStepListOpen(false);
    onSelectStep(selectedStepKey);
  }

  return (
    <>
      <NavigationHeader
        title={title}
        subtitle={`${positionLabel} · ${saveStatusLabel}`}
        titleAccessibilityLabel="Go to step"
        onTitlePress={() => setIsStepListOpen(true)}
        onBack={onBack}
        action={<IconButton icon={Eye} accessibilityLabel="Preview PDF" onPress={previewPdf.run} />}
      >
        <StepProgressBar documentId={documentId} currentStepKey={stepKey} />
      </NavigationHeader>
      <BottomSheet visible={isStepListOpen} title="Go to step" layout="rows" onClose={() => setIsStepListOpen(false)}>
        <LiveStepList documentId={documentId} stepKey={stepKey} onSelectStep={selectStep} />
      </BottomSheet>
    </>
  );
}

/** Mounted only while the sheet is open, so the header does not subscribe to the document's content. */
function LiveStepList({ documentId, stepKey, onSelectStep }: Omit<WizardHeaderProps, 'onBack'>) {
  return (
    <QueryView query={useDocumentContent(documentId)}>
      {(content) => <StepList content={content} currentStepKey={stepKey} onSelectStep={onSelectStep} />}
    </QueryView>
  );
}
