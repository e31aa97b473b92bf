import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { useOverlay } from '@/components/overlay/useOverlay';
import { SubstanceFields } from '@/components/wizard/sections/SubstanceFields';
import { EMPTY_SUBSTANCE_TEXT } from '@/domain/defaults';
import type { DocumentDetails } from '@/domain/documents';
import { substanceFormSchema, type SubstanceValues } from '@/domain/substanceForm';
import type { Substance } from '@/domain/substances';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useDocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { addSubstance, deleteSubstance, updateSubstance } from '@/services/documents/editSubstances';

export function SubstanceEditorScreen({ route }: ScreenProps<'SubstanceEditor'>) {
  const { documentId, substanceId } = route.params;
  return (
    <QueryScreen title="Substance" query={useDocumentDetails(documentId)}>
      {(details) => <SubstanceForm details={details} substanceId={substanceId} />}
    </QueryScreen>
  );
}

interface SubstanceFormProps {
  details: DocumentDetails;
  substanceId?: string;
}

function SubstanceForm({ details, substanceId }: SubstanceFormProps) {
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useDeviceServices();
  const { confirm } = useOverlay();
  const { runEdit } = useDocumentEditor(details.document.id);
  // Read once, so that the title does not change while the screen closes after a deletion.
  const [substance] = useState(() => details.substances.find(({ id }) => id === substanceId));
  const form = useForm<SubstanceValues>({
    resolver: zodResolver(substanceFormSchema),
    defaultValues: substance ?? { ...EMPTY_SUBSTANCE_TEXT, sdsAttachmentId: null },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveSubstance(values: SubstanceValues): Promise<void> {
    await (substance
      ? runEdit(updateSubstance, substance, values)
      : runEdit(addSubstance, details.document.id, values));
    markSaved();
    haptics.playFeedback('success');
    navigation.goBack();
  }

  const save = useAction('Could not save the substance', () => form.handleSubmit(saveSubstance)());

  const remove = useAction('Could not delete the substance', async (target: Substance) => {
    const isConfirmed = await confirm({
      title: `Delete “${target.product}”?`,
      message: 'Its details are removed from this document. Attached files stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runEdit(deleteSubstance, target);
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <NavigationHeader
          title={substance ? 'Edit substance' : 'Add substance'}
          subtitle={details.document.ref}
          onBack={navigation.goBack}
          action={
            substance && (
              <IconButton icon={Trash} accessibilityLabel="Delete substance" onPress={() => remove.run(substance)} />
            )
          }
        />
      }
      footer={
        <ActionBar>
          <Button label="Save substance" fill loading={save.isRunning} onPress={save.run} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        <SubstanceFields form={form} details={details} />
      </FormScrollView>
    </Screen>
  );
}
