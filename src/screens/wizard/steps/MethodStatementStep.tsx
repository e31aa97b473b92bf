import { AppText } from '@/components/common/AppText';
import { CollapsibleCard } from '@/components/wizard/form/CollapsibleCard';
import { FieldAnchor, StepForm } from '@/components/wizard/form/StepForm';
import { MethodStepList } from '@/components/wizard/method/MethodStepList';
import { MethodStepRow } from '@/components/wizard/method/MethodStepRow';
import { SectionCard } from '@/components/wizard/sections/SectionCard';
import { SectionEditor } from '@/components/wizard/sections/SectionEditor';
import { StepMarker } from '@/components/wizard/StepMarker';
import { getKeys } from '@/domain/collections';
import { getVisibleSteps } from '@/domain/documents';
import { METHOD_SECTION_LABELS, SECTION_LABELS, type SectionKey } from '@/domain/sections';
import { getSectionSummary } from '@/domain/stepSummaries';
import { joinText } from '@/domain/text';
import { WIZARD_STEP_KEYS } from '@/domain/wizardSteps';

import type { StepProps } from '../stepProps';

const METHOD_SECTION_KEYS = getKeys(METHOD_SECTION_LABELS);

export function MethodStatementStep({ details, editor, targetFieldKey }: StepProps) {
  return (
    <StepForm targetFieldKey={targetFieldKey}>
      <AppText variant="callout" color="textSecondary">
        Fill in each section or mark it not applicable. Some come up again as steps; write them in either place.
      </AppText>
      {METHOD_SECTION_KEYS.map((sectionKey, index) => (
        <FieldAnchor key={sectionKey} fieldKey={sectionKey}>
          <MethodSection details={details} editor={editor} sectionKey={sectionKey} sectionNumber={index + 1} />
        </FieldAnchor>
      ))}
    </StepForm>
  );
}

interface MethodSectionProps extends Pick<StepProps, 'details' | 'editor'> {
  sectionKey: SectionKey;
  sectionNumber: number;
}

function MethodSection({ details, editor, sectionKey, sectionNumber }: MethodSectionProps) {
  const { state, text } = getSectionSummary(details, sectionKey);
  const wizardStepIndex = WIZARD_STEP_KEYS.findIndex((stepKey) => stepKey === sectionKey);
  const hasSteps = sectionKey === 'methodology';
  return (
    <CollapsibleCard
      title={SECTION_LABELS[sectionKey]}
      summary={joinText([text, wizardStepIndex >= 0 && `Also step ${wizardStepIndex + 1}`])}
      leading={<StepMarker stepNumber={sectionNumber} state={state} />}
      fieldKeys={hasSteps ? [sectionKey, ...details.methodSteps.map((step) => step.id)] : [sectionKey]}
    >
      <SectionEditor
        section={details.sections[sectionKey]}
        editor={editor}
        textLabel={hasSteps ? 'Overall approach' : undefined}
      >
        {hasSteps && <MethodStepList details={details} editor={editor} />}
      </SectionEditor>
    </CollapsibleCard>
  );
}

export function ReadOnlyMethodStatementStep({ details, targetFieldKey }: StepProps) {
  const stepRows = getVisibleSteps(details).map((step, index) => (
    <FieldAnchor key={step.id} fieldKey={step.id}>
      <MethodStepRow details={details} step={step} stepNumber={index + 1} />
    </FieldAnchor>
  ));
  return (
    <StepForm targetFieldKey={targetFieldKey}>
      {METHOD_SECTION_KEYS.map((sectionKey) => (
        <FieldAnchor key={sectionKey} fieldKey={sectionKey}>
          <SectionCard section={details.sections[sectionKey]}>
            {sectionKey === 'methodology' && stepRows.length > 0 && stepRows}
          </SectionCard>
        </FieldAnchor>
      ))}
    </StepForm>
  );
}
