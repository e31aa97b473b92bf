import FileText from 'lucide-react-native/icons/file-text';

import { AutosaveDateField } from '@/components/autosave/AutosaveDateField';
import { DateField } from '@/components/common/DateField';
import { IconTile } from '@/components/common/IconTile';
import { SectionLabel } from '@/components/common/SectionLabel';
import { DocumentTypeField } from '@/components/documents/DocumentTypeField';
import type { SafetyDocument } from '@/domain/documents';
import { getProjectDateErrors } from '@/domain/projectDates';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAutosave } from '@/hooks/useAutosave';
import { useCompany } from '@/hooks/useCompany';

import { CollapsibleCard } from '../form/CollapsibleCard';
import { DocumentTextFields } from '../form/DocumentTextFields';
import { FieldAnchor } from '../form/StepForm';

export const JOB_FIELD_KEYS = ['title', 'projectName', 'siteAddress', 'client'] as const;
export const OPTIONAL_JOB_FIELD_KEYS = ['principalContractor', 'scope'] as const;

interface ProjectFieldsProps {
  document: SafetyDocument;
  editor: DocumentEditor;
}

export function ProjectFields({ document, editor }: ProjectFieldsProps) {
  const { dateFormat } = useCompany();
  const type = useAutosave(editor.bindField(document, 'type'));
  const startDate = useAutosave(editor.bindField(document, 'startDate'));
  const dateErrors = getProjectDateErrors(document);
  return (
    <>
      <SectionLabel>{`The job · ${document.ref}`}</SectionLabel>
      <DocumentTypeField value={type.value} onChange={type.commitValue} />
      <DocumentTextFields document={document} editor={editor} fieldKeys={JOB_FIELD_KEYS} />
      <FieldAnchor fieldKey="startDate">
        <DateField
          label="Start date"
          dateFormat={dateFormat}
          value={startDate.value}
          onChange={startDate.commitValue}
        />
      </FieldAnchor>
      <FieldAnchor fieldKey="endDate">
        <AutosaveDateField
          label="End date"
          placeholder="Optional"
          binding={editor.bindField(document, 'endDate')}
          error={dateErrors.endDate}
        />
      </FieldAnchor>
      <CollapsibleCard
        title="More details"
        summary="Contractor, scope, review date"
        leading={<IconTile icon={FileText} />}
        fieldKeys={[...OPTIONAL_JOB_FIELD_KEYS, 'reviewDate']}
        initiallyOpen={Boolean(document.principalContractor || document.scope || document.reviewDate)}
      >
        <DocumentTextFields document={document} editor={editor} fieldKeys={OPTIONAL_JOB_FIELD_KEYS} />
        <FieldAnchor fieldKey="reviewDate">
          <AutosaveDateField
            label="Review date"
            hint="After this date, an approved document is marked as due for review."
            binding={editor.bindField(document, 'reviewDate')}
            error={dateErrors.reviewDate}
          />
        </FieldAnchor>
      </CollapsibleCard>
    </>
  );
}
