import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { isBlank } from '@/domain/text';

import { Dialog } from './Dialog';
import type { PromptOptions, QueuedModalProps } from './types';

export function PromptDialog(props: PromptOptions & QueuedModalProps<string | null>) {
  const { label, initialValue, confirmLabel, placeholder, onResult, ...dialogProps } = props;
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);

  function submitText() {
    setHasSubmitted(true);
    if (!isBlank(text)) onResult(text.trim());
  }

  // Once the text is edited, only the Cancel button discards it.
  function closeIfUnchanged() {
    if (text === initialValue) onResult(null);
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={closeIfUnchanged}
      onOpened={() => inputRef.current?.focus()}
      actions={
        <>
          <Button label="Cancel" variant="secondary" fill onPress={() => onResult(null)} />
          <Button label={confirmLabel} fill onPress={submitText} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        error={hasSubmitted && isBlank(text) ? 'This cannot be empty.' : undefined}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
