import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { FormScrollView } from '@/components/common/FormScrollView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SwitchRow';
import { HazardFormFields } from '@/components/hazards/HazardFormFields';
import { EMPTY_HAZARD_TEXT } from '@/domain/defaults';
import { hazardFormSchema } from '@/domain/hazardForm';
import type { HazardText } from '@/domain/hazards';
import { useDocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { addHazard } from '@/services/documents/editHazards';

export function AddHazardScreen({ navigation, route }: ScreenProps<'AddHazard'>) {
  const { documentId, title = '' } = route.params;
  const editor = useDocumentEditor(documentId);
  const { haptics } = useDeviceServices();
  const [saveToLibrary, setSaveToLibrary] = useState(false);
  const form = useForm<HazardText>({
    resolver: zodResolver(hazardFormSchema),
    defaultValues: { ...EMPTY_HAZARD_TEXT, title },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveHazard(text: HazardText): Promise<void> {
    const hazardId = await editor.runEdit(addHazard, documentId, text, { saveToLibrary });
    markSaved();
    haptics.playFeedback('success');
    navigation.replace('HazardEditor', { documentId, hazardId });
  }

  const save = useAction('Could not add the hazard', () => form.handleSubmit(saveHazard)());

  return (
    <Screen
      header={<NavigationHeader title="Add hazard" onBack={navigation.goBack} />}
      footer={
        <ActionBar>
          <Button label="Add and rate" fill loading={save.isRunning} onPress={save.run} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        <ListCard>
          <SwitchRow
            title="Save to library"
            subtitle="Offer this hazard in new documents"
            value={saveToLibrary}
            onChange={setSaveToLibrary}
          />
        </ListCard>
        <HazardFormFields form={form} autoFocus={title === ''} />
      </FormScrollView>
    </Screen>
  );
}
