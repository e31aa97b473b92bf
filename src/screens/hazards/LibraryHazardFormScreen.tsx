import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormTextField } from '@/components/form/FormTextField';
import { HazardFormFields } from '@/components/hazards/HazardFormFields';
import { useOverlay } from '@/components/overlay/useOverlay';
import { EMPTY_HAZARD_TEXT } from '@/domain/defaults';
import { hazardFormSchema } from '@/domain/hazardForm';
import { CONTROL_TYPE_LABELS, getHazardText, type HazardText } from '@/domain/hazards';
import { PPE_LABELS } from '@/domain/ppe';
import { useHazardTemplate } from '@/hooks/hazards/hazardQueries';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRunService } from '@/hooks/useRunService';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { saveCustomHazard } from '@/services/hazards/editLibrary';

import { MissingHazardScreen } from './MissingHazardScreen';

export function LibraryHazardFormScreen({ route }: ScreenProps<'LibraryHazardForm'>) {
  const { templateId, copySourceId } = route.params ?? {};
  const sourceId = templateId ?? copySourceId;
  const query = useHazardTemplate(sourceId);
  if (sourceId === undefined) return <LibraryHazardForm templateId={null} initialText={EMPTY_HAZARD_TEXT} />;
  return (
    <QueryScreen title="Custom hazard" query={query}>
      {(source) => {
        if (!source) return <MissingHazardScreen />;
        const title = copySourceId === undefined ? source.title : `${source.title} (copy)`;
        return <LibraryHazardForm templateId={templateId ?? null} initialText={{ ...getHazardText(source), title }} />;
      }}
    </QueryScreen>
  );
}

interface LibraryHazardFormProps {
  /** Null adds a hazard. */
  templateId: string | null;
  initialText: HazardText;
}

function LibraryHazardForm({ templateId, initialText }: LibraryHazardFormProps) {
  const navigation = useNavigation<RootNavigation>();
  const runService = useRunService();
  const { showToast } = useOverlay();
  const form = useForm<HazardText>({ resolver: zodResolver(hazardFormSchema), defaultValues: initialText });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveHazard(text: HazardText): Promise<void> {
    const savedId = await runService(saveCustomHazard, templateId, text);
    markSaved();
    showToast({ message: 'Saved to your hazard library' });
    // Returns to the detail screen when there is one, and otherwise replaces this form with it.
    navigation.popTo('LibraryHazardDetail', { templateId: savedId });
  }

  const save = useAction('Could not save the hazard', () => form.handleSubmit(saveHazard)());

  return (
    <Screen
      header={<NavigationHeader title={templateId ? 'Edit hazard' : 'New custom hazard'} onBack={navigation.goBack} />}
      footer={
        <ActionBar>
          <Button label="Save hazard" fill loading={save.isRunning} onPress={save.run} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        <HazardFormFields form={form} autoFocus={initialText.title === ''} />
        <SectionLabel>Optional</SectionLabel>
        <FormChipGroup
          control={form.control}
          name="controlTypes"
          label="Control types"
          optionLabels={CONTROL_TYPE_LABELS}
        />
        <FormChipGroup
          control={form.control}
          name="ppe"
          label="PPE"
          hint="Ticked in a document when this hazard applies."
          optionLabels={PPE_LABELS}
        />
        <FormTextField
          control={form.control}
          name="synonyms"
          label="Search words"
          placeholder="e.g. seagull birds nest"
          hint="Other words that should find this hazard."
          autoCapitalize="none"
          returnKeyType="done"
        />
      </FormScrollView>
    </Screen>
  );
}
