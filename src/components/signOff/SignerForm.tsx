import { useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { AutosaveDateField } from '@/components/autosave/AutosaveDateField';
import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { FieldRow } from '@/components/common/FieldRow';
import type { DocumentDetails } from '@/domain/documents';
import { SIGN_OFF_ROLES, type SignOffRole } from '@/domain/signOff';
import { isBlank } from '@/domain/text';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useSignerSuggestions } from '@/hooks/signOff/useSignerSuggestions';
import { updateSignOffFields } from '@/services/documents/editSignOff';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SignatureRow } from './SignatureRow';

const EXAMPLE_SIGNERS = {
  author: { name: 'Alex Morgan', jobRole: 'Supervisor' },
  reviewer: { name: 'Chris Patel', jobRole: 'Site manager' },
  approver: { name: 'Robin Walsh', jobRole: 'Director' },
};

interface SignerFormProps {
  details: DocumentDetails;
  editor: DocumentEditor;
  role: SignOffRole;
  /** The name field takes the focus when this is its key. */
  targetFieldKey?: string;
}

export function SignerForm({ details, editor, role, targetFieldKey }: SignerFormProps) {
  const styles = useStyles();
  const { document } = details;
  const { label, nameField, roleField, dateField } = SIGN_OFF_ROLES[role];
  const suggestions = useSignerSuggestions(document.id, role);
  const isNamed = !isBlank(document[nameField]);
  const example = EXAMPLE_SIGNERS[role];
  const nameRef = useRef<TextInput>(null);
  const roleRef = useRef<TextInput>(null);

  useEffect(() => {
    if (targetFieldKey === nameField) nameRef.current?.focus();
  }, [targetFieldKey, nameField]);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {label}
        </AppText>
        {!isNamed && (
          <AppText variant="caption" color="textSecondary">
            {role === 'author' ? 'Optional' : 'Name needed to approve'}
          </AppText>
        )}
      </View>
      <FieldRow>
        <AutosaveTextField
          ref={nameRef}
          binding={editor.bindSignOffField(document, nameField)}
          label="Name"
          aria-label={`${label} name`}
          placeholder={`e.g. ${example.name}`}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => roleRef.current?.focus()}
        />
        <AutosaveTextField
          ref={roleRef}
          binding={editor.bindSignOffField(document, roleField)}
          label="Role"
          aria-label={`${label} role`}
          placeholder={`e.g. ${example.jobRole}`}
          returnKeyType="done"
        />
      </FieldRow>
      {!isNamed && suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ name, jobRole }) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={`Use ${name} as ${label.toLowerCase()}`}
              onPress={() =>
                editor.startEdit(updateSignOffFields, document.id, { [nameField]: name, [roleField]: jobRole })
              }
            />
          ))}
        </View>
      )}
      {isNamed && (
        <>
          <AutosaveDateField
            binding={editor.bindSignOffField(document, dateField)}
            label={`${label} date`}
            placeholder="The day of sign-off"
          />
          <SignatureRow details={details} role={role} />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
