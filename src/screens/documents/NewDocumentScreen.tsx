import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { DuplicateNotice } from '@/components/documents/DuplicateNotice';
import { JobDetailsFields } from '@/components/documents/JobDetailsFields';
import { TemplateField } from '@/components/templates/TemplateField';
import type { SafetyDocument } from '@/domain/documents';
import type { JobDetails } from '@/domain/drafts';
import { jobDetailsSchema } from '@/domain/jobDetailsForm';
import { isBlank } from '@/domain/text';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useOpenNewDraft } from '@/hooks/documents/useOpenNewDraft';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRunService } from '@/hooks/useRunService';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { createDocument, duplicateDocument } from '@/services/documents/createDocument';
import { getConfirmedContent, type TemplateChoice } from '@/services/templates/templateCatalogue';

const DUPLICATE_TITLE = 'Duplicate document';
const TEXT_FIELD_NAMES = ['title', 'projectName', 'siteAddress', 'client'] as const;

export function NewDocumentScreen({ route }: ScreenProps<'NewDocument'>) {
  const sourceId = route.params?.duplicateSourceId;
  return sourceId ? <DuplicateForm sourceId={sourceId} /> : <NewDocumentForm source={null} />;
}

function DuplicateForm({ sourceId }: { sourceId: string }) {
  const query = useDocumentDetails(sourceId);
  return (
    <QueryScreen title={DUPLICATE_TITLE} query={query}>
      {({ document }) => <NewDocumentForm source={document} />}
    </QueryScreen>
  );
}

/** `source` is the document to duplicate, or null to start from a template or a blank page. */
function NewDocumentForm({ source }: { source: SafetyDocument | null }) {
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useDeviceServices();
  const { defaultType } = useCompany();
  const today = useToday();
  const runService = useRunService();
  const openNewDraft = useOpenNewDraft();
  const [choice, setChoice] = useState<TemplateChoice | null>(null);
  const form = useForm<JobDetails>({
    resolver: zodResolver(jobDetailsSchema),
    defaultValues: {
      type: source?.type ?? defaultType,
      title: source?.title ?? '',
      projectName: '',
      siteAddress: '',
      client: '',
      startDate: today,
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty || choice !== null);

  /** The title follows the template until the author writes their own. */
  function changeTemplate(newChoice: TemplateChoice | null): void {
    const title = form.getValues('title');
    if (isBlank(title) || title === choice?.template.name) {
      form.setValue('title', newChoice?.template.name ?? '', { shouldDirty: true, shouldValidate: newChoice !== null });
    }
    setChoice(newChoice);
  }

  function focusFirstEmptyField(): void {
    const name = TEXT_FIELD_NAMES.find((fieldName) => isBlank(form.getValues(fieldName)));
    if (name) form.setFocus(name);
  }

  async function createDraft(job: JobDetails): Promise<void> {
    Keyboard.dismiss();
    const documentId = source
      ? await runService(duplicateDocument, source.id, job)
      : await runService(createDocument, job, choice ? getConfirmedContent(choice) : undefined);
    markSaved();
    haptics.playFeedback('success');
    openNewDraft(documentId);
  }

  const create = useAction('Could not create the document', () => form.handleSubmit(createDraft)());

  return (
    <Screen
      header={
        <NavigationHeader
          title={source ? DUPLICATE_TITLE : 'New document'}
          subtitle={source ? `From ${source.ref}` : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={
        <ActionBar>
          <Button label="Create" fill loading={create.isRunning} onPress={create.run} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        {source ? (
          <DuplicateNotice />
        ) : (
          <TemplateField value={choice} onChange={changeTemplate} onNext={focusFirstEmptyField} />
        )}
        <JobDetailsFields form={form} />
      </FormScrollView>
    </Screen>
  );
}
