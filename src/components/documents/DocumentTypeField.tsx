import { Field } from '@/components/common/Field';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { getKeys } from '@/domain/collections';
import { DOCUMENT_TYPE_LABELS, type DocumentType } from '@/domain/documents';

const LABEL = 'Document type';

const TYPE_OPTIONS = getKeys(DOCUMENT_TYPE_LABELS).map((type) => ({
  value: type,
  label: type,
  accessibilityLabel: `${type}, ${DOCUMENT_TYPE_LABELS[type]}`,
}));

interface DocumentTypeFieldProps {
  value: DocumentType;
  onChange: (type: DocumentType) => void;
}

export function DocumentTypeField({ value, onChange }: DocumentTypeFieldProps) {
  return (
    <Field label={LABEL} hint={DOCUMENT_TYPE_LABELS[value]}>
      <SegmentedControl
        accessibilityLabel={LABEL}
        options={TYPE_OPTIONS}
        value={value}
        onChange={(type) => type !== value && onChange(type)}
      />
    </Field>
  );
}
