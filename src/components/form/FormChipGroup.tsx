import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { getKeys } from '@/domain/collections';

interface FormChipGroupProps<Values extends FieldValues, Value extends string> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value[]>;
  label: string;
  hint?: string;
  optionLabels: Readonly<Record<Value, string>>;
}

/** A multiple-choice field of a form with a Save button. */
export function FormChipGroup<Values extends FieldValues, Value extends string>(
  props: FormChipGroupProps<Values, Value>,
) {
  const { control, name, label, hint, optionLabels } = props;
  const { field } = useController({ control, name });
  const options = getKeys(optionLabels).map((value) => ({ value, label: optionLabels[value] }));
  return (
    <Field label={label} hint={hint}>
      <ChipGroup options={options} values={field.value} onChange={field.onChange} />
    </Field>
  );
}
