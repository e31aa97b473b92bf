import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { DictationTextField } from '@/components/dictation/DictationTextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Focuses the next field from the return key, for example `() => setFocus('client')`. */
  onNext?: () => void;
}

/** A text field of a form with a Save button. A multiline field also takes dictation. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const FieldComponent = props.multiline ? DictationTextField : TextField;
  return (
    <FieldComponent
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
