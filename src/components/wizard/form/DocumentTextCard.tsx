import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import type { SafetyDocument } from '@/domain/documents';

import { TEXT_FIELD_TABLE, type TextFieldKey } from './textFieldTable';

interface DocumentTextCardProps {
  document: SafetyDocument;
  fieldKeys: readonly TextFieldKey[];
}

/** The read-only counterpart of `DocumentTextFields`. */
export function DocumentTextCard({ document, fieldKeys }: DocumentTextCardProps) {
  return (
    <ListCard>
      {fieldKeys.map((fieldKey) => (
        <DetailRow key={fieldKey} label={TEXT_FIELD_TABLE[fieldKey].label} value={document[fieldKey].trim()} />
      ))}
    </ListCard>
  );
}
