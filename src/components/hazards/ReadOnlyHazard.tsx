import { Banner } from '@/components/common/Banner';
import { Card, ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AutosaveCheckboxRow } from '@/components/wizard/form/AutosaveCheckboxRow';
import { formatCalendarDate } from '@/domain/dates';
import { getVisibleSteps, isHazardLinked } from '@/domain/documents';
import { isResidualAboveInitial } from '@/domain/risk';
import { isBlank } from '@/domain/text';
import { useCompany } from '@/hooks/useCompany';

import type { HazardViewProps } from './hazardViewProps';
import { HazardSummary } from './HazardSummary';
import { BadgeSection, ControlsSection } from './readOnlySections';
import { RiskCard } from './RiskCard';

/** A hazard of a version that is not a Draft. On an Approved version its action can still be marked done. */
export function ReadOnlyHazard({ hazard, details, editor }: HazardViewProps) {
  const { dateFormat } = useCompany();
  const linkedSteps = getVisibleSteps(details)
    .map((step, index) => ({ ...step, stepNumber: index + 1 }))
    .filter((step) => isHazardLinked(details, hazard.id, step.id));

  return (
    <>
      <Card>
        <HazardSummary hazard={hazard} />
      </Card>
      <BadgeSection title="Who is at risk" labels={hazard.atRisk} />
      <RiskCard stage="before controls" likelihood={hazard.likelihood} severity={hazard.severity} />
      <ControlsSection hazard={hazard} />
      <RiskCard stage="after controls" likelihood={hazard.residualLikelihood} severity={hazard.residualSeverity} />
      {isResidualAboveInitial(hazard) && (
        <Banner tone="warning" message="The risk after controls is higher than the risk before them." />
      )}
      {!isBlank(hazard.furtherActions) && (
        <>
          <SectionLabel>Further actions</SectionLabel>
          <ListCard>
            <DetailRow label="Action" value={hazard.furtherActions} />
            <DetailRow label="Owner" value={hazard.actionOwner} />
            <DetailRow
              label="Due date"
              value={hazard.actionDueOn && formatCalendarDate(hazard.actionDueOn, dateFormat)}
            />
            {details.document.status === 'Approved' ? (
              <AutosaveCheckboxRow title="Action done" binding={editor.bindActionDone(hazard)} />
            ) : (
              <DetailRow label="Status" value={hazard.actionDone ? 'Done' : 'Not done'} />
            )}
          </ListCard>
        </>
      )}
      {linkedSteps.length > 0 && (
        <>
          <SectionLabel>Method steps</SectionLabel>
          <ListCard>
            {linkedSteps.map((step) => (
              <DetailRow key={step.id} label={`Step ${step.stepNumber}`} value={step.description} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
