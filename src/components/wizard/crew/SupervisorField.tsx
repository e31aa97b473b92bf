import { SelectField } from '@/components/common/SelectField';
import type { CrewMember } from '@/domain/workforce';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';

const NO_SUPERVISOR_OPTION = { value: '', label: 'No supervisor' };

interface SupervisorFieldProps {
  binding: FieldBinding<string | null>;
  crew: readonly CrewMember[];
}

export function SupervisorField({ binding, crew }: SupervisorFieldProps) {
  const { value, commitValue } = useAutosave(binding);
  const options = crew.map(({ id, name, trade }) => ({ value: id, label: name, description: trade }));
  return (
    <SelectField
      label="Supervisor"
      placeholder={crew.length > 0 ? 'Choose from the crew' : 'Tick the crew first'}
      disabled={crew.length === 0}
      options={value === null ? options : [...options, NO_SUPERVISOR_OPTION]}
      value={value}
      onChange={(workerId) => commitValue(workerId || null)}
    />
  );
}
