import { createRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { TEXT_FIELD_LABELS, type TextFieldKey } from '@/domain/documentFields';
import type { SafetyDocument } from '@/domain/documents';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';

import { FieldAnchor } from './StepForm';
import { TEXT_FIELD_TABLE } from './textFieldTable';

interface DocumentTextFieldsProps {
  document: SafetyDocument;
  editor: DocumentEditor;
  /** Must not change between renders. */
  fieldKeys: readonly TextFieldKey[];
}

/** A run of autosaved fields. The return key of a single-line field moves to the next one. */
export function DocumentTextFields({ document, editor, fieldKeys }: DocumentTextFieldsProps) {
  const [inputRefs] = useState(() => fieldKeys.map(() => createRef<TextInput>()));

  function getReturnKeyProps(fieldKey: TextFieldKey, index: number) {
    if ('multiline' in TEXT_FIELD_TABLE[fieldKey]) return {};
    const nextInputRef = inputRefs[index + 1];
    if (!nextInputRef) return { returnKeyType: 'done' } as const;
    const focusNextInput = () => nextInputRef.current?.focus();
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput } as const;
  }

  return fieldKeys.map((fieldKey, index) => (
    <FieldAnchor key={fieldKey} fieldKey={fieldKey}>
      <AutosaveTextField
        ref={inputRefs[index]}
        binding={editor.bindField(document, fieldKey)}
        label={TEXT_FIELD_LABELS[fieldKey]}
        {...TEXT_FIELD_TABLE[fieldKey]}
        {...getReturnKeyProps(fieldKey, index)}
      />
    </FieldAnchor>
  ));
}
