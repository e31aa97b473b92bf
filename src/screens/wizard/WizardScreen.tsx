import { useNavigation } from '@react-navigation/native';

import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { ReadOnlyNotice } from '@/components/wizard/ReadOnlyNotice';
import { WizardFooter } from '@/components/wizard/WizardFooter';
import { WizardHeader } from '@/components/wizard/WizardHeader';
import type { FindingTarget } from '@/domain/approval';
import type { WizardStepKey } from '@/domain/wizardSteps';
import { useDocumentState, type DocumentState } from '@/hooks/documents/documentQueries';
import { useDocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useWizardPosition } from '@/hooks/wizard/useWizardPosition';
import type { RootNavigation, ScreenProps } from '@/navigation/types';

import { LiveDetails } from './LiveDetails';
import { STEP_TABLE } from './stepTable';

export function WizardScreen({ route }: ScreenProps<'Wizard'>) {
  const { documentId, target } = route.params;
  return (
    <QueryScreen title="Document" query={useDocumentState(documentId)}>
      {(document) => <Wizard key={documentId} document={document} routeTarget={target} />}
    </QueryScreen>
  );
}

interface WizardProps {
  document: DocumentState;
  routeTarget?: FindingTarget;
}

function Wizard({ document, routeTarget }: WizardProps) {
  const { id: documentId, status } = document;
  const navigation = useNavigation<RootNavigation>();
  const editor = useDocumentEditor(documentId);
  const { position, goToTarget } = useWizardPosition(document, routeTarget);
  const { stepKey } = position;
  const { Content, ReadOnlyContent = Content, SelfLoadingContent, Footer, isEditableAfterDraft } = STEP_TABLE[stepKey];
  const StepContent = status === 'Draft' ? Content : ReadOnlyContent;
  const stepProps = { editor, targetFieldKey: position.fieldKey, goToTarget };

  const selectStep = (selectedStepKey: WizardStepKey) => goToTarget({ stepKey: selectedStepKey });
  const openOverview = () => navigation.popTo('DocumentOverview', { documentId });
  const leaveWizard = () => (navigation.canGoBack() ? navigation.goBack() : openOverview());

  return (
    <Screen
      header={<WizardHeader documentId={documentId} stepKey={stepKey} onSelectStep={selectStep} onBack={leaveWizard} />}
      footer={
        Footer ? (
          <LiveDetails documentId={documentId}>{(details) => <Footer {...stepProps} details={details} />}</LiveDetails>
        ) : (
          <WizardFooter stepKey={stepKey} onSelectStep={selectStep} onFinish={openOverview} />
        )
      }
    >
      {status !== 'Draft' && !isEditableAfterDraft && (
        <LiveDetails documentId={documentId}>{(details) => <ReadOnlyNotice details={details} />}</LiveDetails>
      )}
      {StepContent && (
        <LiveDetails key={stepKey} documentId={documentId}>
          {(details) => <StepContent {...stepProps} details={details} />}
        </LiveDetails>
      )}
      {SelfLoadingContent && <SelfLoadingContent {...stepProps} documentId={documentId} status={status} />}
    </Screen>
  );
}
