import { DateField } from '@/components/common/DateField';
import type { FieldProps } from '@/components/common/Field';
import type { CalendarDate } from '@/domain/dates';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { useCompany } from '@/hooks/useCompany';

interface AutosaveDateFieldProps extends FieldProps {
  binding: FieldBinding<CalendarDate | null>;
  placeholder?: string;
}

/** An optional date with a Clear button. */
export function AutosaveDateField({ binding, ...props }: AutosaveDateFieldProps) {
  const { value, commitValue } = useAutosave(binding);
  const { dateFormat } = useCompany();
  return (
    <DateField
      {...props}
      value={value}
      dateFormat={dateFormat}
      onChange={commitValue}
      onClear={() => commitValue(null)}
    />
  );
}
