import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { DictationTextField } from '@/components/dictation/DictationTextField';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { useSaveQueue } from '@/hooks/useSaveQueue';

interface AutosaveTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  binding: FieldBinding<string>;
  /** Returns the message to show beside the field. The text is saved either way. */
  getError?: (text: string) => string | undefined;
}

/** Saves on blur and shortly after the last keystroke. A multiline field also takes dictation. */
export function AutosaveTextField({ binding, getError, onBlur, ...props }: AutosaveTextFieldProps) {
  const { value, setValue, hasFailed } = useAutosave(binding);
  const { requestFlush } = useSaveQueue();
  const FieldComponent = props.multiline ? DictationTextField : TextField;
  return (
    <FieldComponent
      // A dictation session belongs to one stored value, so a new binding needs a new instance.
      key={binding.key}
      {...props}
      value={value}
      onChangeText={setValue}
      error={hasFailed ? 'Not saved yet' : getError?.(value)}
      onBlur={(event) => {
        requestFlush();
        onBlur?.(event);
      }}
    />
  );
}
