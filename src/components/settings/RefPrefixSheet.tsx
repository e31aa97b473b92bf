import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { refPrefixSchema } from '@/domain/companyForms';
import { formatDocumentReference } from '@/domain/documents';
import { useAppState } from '@/hooks/settings/useAppState';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useRunService } from '@/hooks/useRunService';
import { setRefPrefix } from '@/services/settings/editCompany';

const DISCARD_CONFIRMATION = {
  title: 'Discard this prefix?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

interface RefPrefixSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function RefPrefixSheet({ visible, onClose }: RefPrefixSheetProps) {
  const { refPrefix } = useCompany();
  const nextSequence = (useAppState().data?.lastSequence ?? 0) + 1;
  const { confirm } = useOverlay();
  const runService = useRunService();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? refPrefix;
  const { data: validPrefix, error } = refPrefixSchema.safeParse(text);

  const savePrefix = useAction('Could not save the prefix', async () => {
    if (error) return;
    await runService(setRefPrefix, text);
    onClose();
  });

  async function confirmClose(): Promise<void> {
    if (text === refPrefix || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title="Reference prefix"
      onClose={() => void confirmClose()}
      onClosed={() => setEditedText(null)}
      footer={<Button label="Save prefix" fill disabled={!!error} onPress={savePrefix.run} />}
    >
      <AppText color="textSecondary">
        Applies to new documents only. Existing documents and their revisions keep their reference.
      </AppText>
      <TextField
        label="Prefix"
        placeholder="e.g. ACME"
        value={text}
        onChangeText={setEditedText}
        hint={validPrefix && `Your next document will be ${formatDocumentReference(validPrefix, nextSequence, 1)}`}
        error={error?.issues[0]?.message}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => savePrefix.run()}
      />
    </BottomSheet>
  );
}
