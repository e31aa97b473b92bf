import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { DocumentTextCard } from '@/components/wizard/form/DocumentTextCard';
import { StepForm } from '@/components/wizard/form/StepForm';
import { CONTRACTOR_DATE_LABEL, ContractorDateField } from '@/components/wizard/project/ContractorDateField';
import { JOB_FIELD_KEYS, OPTIONAL_JOB_FIELD_KEYS, ProjectFields } from '@/components/wizard/project/ProjectFields';
import { SwmsFields } from '@/components/wizard/project/SwmsFields';
import { formatCalendarDate, type CalendarDate } from '@/domain/dates';
import { SWMS_FIELD_KEYS } from '@/domain/documentFields';
import { DOCUMENT_TYPE_LABELS } from '@/domain/documents';
import { describeHighRiskWork } from '@/domain/swms';
import { useCompany } from '@/hooks/useCompany';

import type { StepProps } from '../stepProps';

export function ProjectStep({ details: { document }, editor, targetFieldKey }: StepProps) {
  return (
    <StepForm targetFieldKey={targetFieldKey}>
      <ProjectFields document={document} editor={editor} />
      {document.type === 'SWMS' && <SwmsFields document={document} editor={editor} />}
    </StepForm>
  );
}

export function ReadOnlyProjectStep({ details: { document }, editor, targetFieldKey }: StepProps) {
  const { dateFormat } = useCompany();
  const formatDate = (date: CalendarDate | null) => date && formatCalendarDate(date, dateFormat);
  const isSwms = document.type === 'SWMS';
  const isApproved = document.status === 'Approved';
  return (
    <StepForm targetFieldKey={targetFieldKey}>
      {isSwms && isApproved && <ContractorDateField document={document} editor={editor} />}
      <SectionLabel>{DOCUMENT_TYPE_LABELS[document.type]}</SectionLabel>
      <DocumentTextCard document={document} fieldKeys={[...JOB_FIELD_KEYS, ...OPTIONAL_JOB_FIELD_KEYS]} />
      <SectionLabel>Dates</SectionLabel>
      <ListCard>
        <DetailRow label="Start date" value={formatDate(document.startDate)} />
        <DetailRow label="End date" value={formatDate(document.endDate)} />
        <DetailRow label="Review date" value={formatDate(document.reviewDate)} />
        {isSwms && !isApproved && (
          <DetailRow label={CONTRACTOR_DATE_LABEL} value={formatDate(document.givenToContractorOn)} />
        )}
      </ListCard>
      {isSwms && (
        <>
          <SectionLabel>For an SWMS</SectionLabel>
          <ListCard>
            <DetailRow
              label="High-risk construction work"
              value={describeHighRiskWork(document)}
              emptyText="None ticked"
            />
          </ListCard>
          <DocumentTextCard document={document} fieldKeys={SWMS_FIELD_KEYS} />
        </>
      )}
    </StepForm>
  );
}
