import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { TEXT_FIELD_LABELS, type TextFieldKey } from '@/domain/documentFields';
import type { SafetyDocument } from '@/domain/documents';

interface DocumentTextCardProps {
  document: SafetyDocument;
  fieldKeys: readonly TextFieldKey[];
}

/** The read-only counterpart of `DocumentTextFields`. */
export function DocumentTextCard({ document, fieldKeys }: DocumentTextCardProps) {
  return (
    <ListCard>
      {fieldKeys.map((fieldKey) => (
        <DetailRow key={fieldKey} label={TEXT_FIELD_LABELS[fieldKey]} value={document[fieldKey].trim()} />
      ))}
    </ListCard>
  );
}
