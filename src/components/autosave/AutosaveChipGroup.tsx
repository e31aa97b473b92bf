import { ChipGroup } from '@/components/common/Chip';
import { getKeys } from '@/domain/collections';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';

interface AutosaveChipGroupProps<Value extends string> {
  binding: FieldBinding<Value[]>;
  labels: Readonly<Record<Value, string>>;
}

export function AutosaveChipGroup<Value extends string>({ binding, labels }: AutosaveChipGroupProps<Value>) {
  const { value: values, commitValue } = useAutosave(binding);
  const options = getKeys(labels).map((value) => ({ value, label: labels[value] }));
  return <ChipGroup options={options} values={values} onChange={commitValue} />;
}
