import { useNavigation } from '@react-navigation/native';

import { SaveFailureBanner } from '@/components/autosave/SaveFailureBanner';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { ReadOnlyNotice } from '@/components/wizard/ReadOnlyNotice';
import { WizardFooter } from '@/components/wizard/WizardFooter';
import { WizardHeader } from '@/components/wizard/WizardHeader';
import type { FindingTarget } from '@/domain/approval';
import type { DocumentDetails } from '@/domain/documents';
import type { WizardStepKey } from '@/domain/wizardSteps';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useDocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useWizardPosition } from '@/hooks/wizard/useWizardPosition';
import type { RootNavigation, ScreenProps } from '@/navigation/types';

import type { StepProps } from './stepProps';
import { STEP_TABLE } from './stepTable';

export function WizardScreen({ route }: ScreenProps<'Wizard'>) {
  const { documentId, target } = route.params;
  return (
    <QueryScreen title="Document" query={useDocumentDetails(documentId)}>
      {(details) => <Wizard key={documentId} details={details} routeTarget={target} />}
    </QueryScreen>
  );
}

interface WizardProps {
  details: DocumentDetails;
  routeTarget?: FindingTarget;
}

function Wizard({ details, routeTarget }: WizardProps) {
  const { id: documentId, status } = details.document;
  const navigation = useNavigation<RootNavigation>();
  const editor = useDocumentEditor(documentId);
  const { position, goToTarget } = useWizardPosition(details.document, routeTarget);
  const { stepKey } = position;
  const { Content, ReadOnlyContent = Content, Footer, isEditableAfterDraft } = STEP_TABLE[stepKey];
  const StepContent = status === 'Draft' ? Content : ReadOnlyContent;
  const stepProps: StepProps = { details, editor, targetFieldKey: position.fieldKey, goToTarget };

  const selectStep = (selectedStepKey: WizardStepKey) => goToTarget({ stepKey: selectedStepKey });
  const openOverview = () => navigation.popTo('DocumentOverview', { documentId });
  const leaveWizard = () => (navigation.canGoBack() ? navigation.goBack() : openOverview());

  return (
    <Screen
      header={<WizardHeader documentId={documentId} stepKey={stepKey} onSelectStep={selectStep} onBack={leaveWizard} />}
      footer={
        Footer ? (
          <Footer {...stepProps} />
        ) : (
          <WizardFooter stepKey={stepKey} onSelectStep={selectStep} onFinish={openOverview} />
        )
      }
    >
      {!isEditableAfterDraft && <ReadOnlyNotice details={details} />}
      <SaveFailureBanner />
      <StepContent key={stepKey} {...stepProps} />
    </Screen>
  );
}
