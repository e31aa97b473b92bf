import { CheckboxRow } from '@/components/common/Checkbox';
import type { RowContentProps } from '@/components/common/RowContent';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';

interface AutosaveCheckboxRowProps extends Omit<RowContentProps, 'indicator'> {
  binding: FieldBinding<boolean>;
}

export function AutosaveCheckboxRow({ binding, ...rowProps }: AutosaveCheckboxRowProps) {
  const { value, commitValue } = useAutosave(binding);
  return <CheckboxRow {...rowProps} checked={value} onChange={commitValue} />;
}
