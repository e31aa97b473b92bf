import ChevronDown from 'lucide-react-native/icons/chevron-down';

import type { SelectOption } from '@/components/overlay/types';
import { useOverlay } from '@/components/overlay/useOverlay';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, placeholder = 'Choose', ...fieldProps } = props;
  const { selectOption } = useOverlay();

  async function openOptions() {
    const selectedValue = await selectOption({ title: fieldProps.label, options, selectedValue: value });
    if (selectedValue !== null) onChange(selectedValue);
  }

  return (
    <PickerField
      {...fieldProps}
      valueText={options.find((option) => option.value === value)?.label}
      placeholder={placeholder}
      icon={ChevronDown}
      onPress={() => void openOptions()}
    />
  );
}
