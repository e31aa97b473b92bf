import { CheckboxRow } from '@/components/common/Checkbox';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';

export function ActionDoneRow({ binding }: { binding: FieldBinding<boolean> }) {
  const { value, commitValue } = useAutosave(binding);
  return <CheckboxRow title="Action done" checked={value} onChange={commitValue} />;
}
