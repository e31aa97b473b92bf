import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Keyboard } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { EditableHazard } from '@/components/hazards/EditableHazard';
import { ReadOnlyHazard } from '@/components/hazards/ReadOnlyHazard';
import type { DocumentContent } from '@/domain/documents';
import type { HazardEntry } from '@/domain/hazards';
import { getEditorPosition } from '@/domain/riskListView';
import { useDocumentContent } from '@/hooks/documents/documentQueries';
import { useDocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useHazardMenu } from '@/hooks/hazards/useHazardMenu';
import { useSaveFailure, useSaveStatusLabel } from '@/hooks/useSaveQueue';
import type { ScreenProps } from '@/navigation/types';

import { MissingHazardScreen } from './MissingHazardScreen';

export function HazardEditorScreen({ route }: ScreenProps<'HazardEditor'>) {
  const { documentId, hazardId } = route.params;
  return (
    <QueryScreen title="Hazard" query={useDocumentContent(documentId)}>
      {(content) => {
        const hazard = content.hazards.find(({ id }) => id === hazardId);
        return hazard ? <HazardEditor content={content} hazard={hazard} /> : <MissingHazardScreen />;
      }}
    </QueryScreen>
  );
}

function HazardEditor({ content, hazard }: { content: DocumentContent; hazard: HazardEntry }) {
  const navigation = useNavigation<ScreenProps<'HazardEditor'>['navigation']>();
  const editor = useDocumentEditor(hazard.documentId);
  const saveStatusLabel = useSaveStatusLabel();
  const hasSaveFailure = useSaveFailure() !== null;
  const isDraft = content.document.status === 'Draft';
  const { index, hazardCount, nextHazardId } = getEditorPosition(content.hazards, hazard.id);
  const positionLabel = `Hazard ${index + 1} of ${hazardCount}`;
  const HazardView = isDraft ? EditableHazard : ReadOnlyHazard;
  useAnnouncement(`${positionLabel}, ${hazard.title}`);

  function openHazard(hazardId: string): void {
    Keyboard.dismiss();
    navigation.setParams({ hazardId });
  }

  function closeEditor(): void {
    // A second tap must not also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  const openNextHazard = () => (nextHazardId === null ? closeEditor() : openHazard(nextHazardId));
  const menu = useHazardMenu(hazard, { onOpenHazard: openHazard, onLeave: openNextHazard });

  return (
    <Screen
      header={
        <NavigationHeader
          title={hazard.title}
          subtitle={`${positionLabel} · ${isDraft || hasSaveFailure ? saveStatusLabel : 'Read-only'}`}
          onBack={closeEditor}
          action={isDraft && <IconButton icon={Ellipsis} accessibilityLabel="Hazard actions" onPress={menu.run} />}
        />
      }
      footer={
        <ActionBar>
          {nextHazardId === null ? (
            <Button label="Done" fill onPress={closeEditor} />
          ) : (
            <>
              <Button label="Done" variant="secondary" onPress={closeEditor} />
              <Button label="Next hazard" icon={ArrowRight} iconPosition="right" fill onPress={openNextHazard} />
            </>
          )}
        </ActionBar>
      }
    >
      {/* The key starts each hazard at the top, with its optional parts collapsed. */}
      <FormScrollView key={hazard.id} bottomInset={false}>
        <HazardView hazard={hazard} details={content} editor={editor} />
      </FormScrollView>
    </Screen>
  );
}
