import { AutosaveDateField } from '@/components/autosave/AutosaveDateField';
import type { SafetyDocument } from '@/domain/documents';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useServiceContext } from '@/hooks/useServiceContext';
import { setGivenToContractorDate } from '@/services/documents/editFields';

import { FieldAnchor } from '../form/StepForm';

export const CONTRACTOR_DATE_LABEL = 'Date given to the principal contractor';

interface ContractorDateFieldProps {
  document: SafetyDocument;
  editor: DocumentEditor;
}

export function ContractorDateField({ document, editor }: ContractorDateFieldProps) {
  const context = useServiceContext();
  const binding = editor.bindValue('givenToContractorOn', document.givenToContractorOn, (date) =>
    setGivenToContractorDate(context, document.id, date),
  );
  return (
    <FieldAnchor fieldKey="givenToContractorOn">
      <AutosaveDateField label={CONTRACTOR_DATE_LABEL} hint="You can set this after approval." binding={binding} />
    </FieldAnchor>
  );
}
