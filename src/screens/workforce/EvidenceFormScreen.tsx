import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { useOverlay } from '@/components/overlay/useOverlay';
import { EvidenceFields } from '@/components/workforce/EvidenceFields';
import { EvidenceFileField } from '@/components/workforce/EvidenceFileField';
import type { EvidenceItem, Worker } from '@/domain/workforce';
import { evidenceFormSchema, getEvidenceFormInput, type EvidenceValues } from '@/domain/workforceForms';
import { useFormFileImport } from '@/hooks/files/useFormFileImport';
import { useOpenStoredFile } from '@/hooks/files/useOpenStoredFile';
import { usePickFiles } from '@/hooks/files/usePickFiles';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRunService } from '@/hooks/useRunService';
import { useInterruptedForm } from '@/hooks/workforce/useInterruptedForm';
import { useEditedEvidence } from '@/hooks/workforce/workerQueries';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import {
  createEvidence,
  createLinkedEvidence,
  deleteEvidence,
  updateEvidence,
} from '@/services/workforce/editEvidence';

export function EvidenceFormScreen({ route }: ScreenProps<'EvidenceForm'>) {
  const { workerId, evidenceId, linkDocumentId } = route.params;
  const query = useEditedEvidence(workerId, evidenceId);
  const title = evidenceId ? 'Edit evidence' : 'Add evidence';
  return (
    <QueryScreen title={title} query={query}>
      {(data) => <EvidenceForm title={title} linkDocumentId={linkDocumentId} {...data} />}
    </QueryScreen>
  );
}

interface EvidenceFormProps {
  title: string;
  worker: Worker;
  /** Null for new evidence. */
  item: EvidenceItem | null;
  linkDocumentId?: string;
}

function EvidenceForm({ title, worker, item, linkDocumentId }: EvidenceFormProps) {
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useDeviceServices();
  const { confirm, showToast } = useOverlay();
  const runService = useRunService();
  const pickFiles = usePickFiles();
  const importFile = useFormFileImport();
  const openFile = useOpenStoredFile();
  const scrollViewRef = useRef<ScrollView>(null);
  const { restoredDraft, storeDraftDuring } = useInterruptedForm({ workerId: worker.id, evidenceId: item?.id });
  const form = useForm({
    resolver: zodResolver(evidenceFormSchema),
    defaultValues: { ...getEvidenceFormInput(item), ...restoredDraft },
  });
  const { field: fileField, fieldState: fileState } = useController({ control: form.control, name: 'file' });
  const markSaved = useDiscardGuard(form.formState.isDirty || restoredDraft !== null);

  function closeForm(message: string): void {
    markSaved();
    haptics.playFeedback('success');
    navigation.goBack();
    showToast({ message });
  }

  async function saveEvidence(values: EvidenceValues): Promise<void> {
    if (item) await runService(updateEvidence, item.id, values);
    else if (linkDocumentId) await runService(createLinkedEvidence, linkDocumentId, worker.id, values);
    else await runService(createEvidence, worker.id, values);
    closeForm('Evidence saved');
  }

  const save = useAction('Could not save the evidence', () =>
    form.handleSubmit(saveEvidence, (errors) => {
      if (errors.file) scrollViewRef.current?.scrollTo({ y: 0 });
      else if (errors.expiresOn) scrollViewRef.current?.scrollToEnd();
    })(),
  );

  const chooseFile = useAction('File not added', async () => {
    const [pickedFile] = await storeDraftDuring(form.getValues(), () =>
      pickFiles({
        title: fileField.value ? 'Replace file' : 'Add a photo or file',
        filter: 'attachment',
        multiple: false,
      }),
    );
    if (pickedFile) fileField.onChange(await importFile(pickedFile));
  });

  const remove = useAction('Could not delete the evidence', async ({ id, title: itemTitle }: EvidenceItem) => {
    const isConfirmed = await confirm({
      title: `Delete “${itemTitle}”?`,
      message:
        'The record and its file will be deleted, and unlinked from any document that is not yet approved, which clears its signatures. Approved documents keep their copy.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runService(deleteEvidence, id);
    closeForm('Evidence deleted');
  });

  const deleteButton = item && (
    <IconButton icon={Trash} accessibilityLabel="Delete evidence" onPress={() => remove.run(item)} />
  );

  return (
    <Screen
      header={
        <NavigationHeader title={title} subtitle={worker.name} onBack={navigation.goBack} action={deleteButton} />
      }
      footer={
        <ActionBar>
          <Button label="Save evidence" fill loading={save.isRunning} onPress={save.run} />
        </ActionBar>
      }
    >
      <FormScrollView ref={scrollViewRef} bottomInset={false}>
        {restoredDraft && !fileState.isDirty && (
          <Banner message="SiteMethod closed before the file arrived. Your details are still here, so add the file again." />
        )}
        <EvidenceFileField
          file={fileField.value}
          error={fileState.error?.message}
          onChoose={chooseFile.run}
          onOpen={(file) => openFile({ ...file, title: form.getValues('title') || 'Evidence' })}
        />
        <EvidenceFields form={form} />
      </FormScrollView>
    </Screen>
  );
}
