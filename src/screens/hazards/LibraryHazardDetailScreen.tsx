import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ActionBar } from '@/components/common/ActionBar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryScreen } from '@/components/common/QueryScreen';
import { Screen } from '@/components/common/Screen';
import { HazardSummary } from '@/components/hazards/HazardSummary';
import { BadgeSection, ControlsSection } from '@/components/hazards/readOnlySections';
import { useOverlay } from '@/components/overlay/useOverlay';
import { HAZARD_CATEGORY_LABELS, type HazardTemplate } from '@/domain/hazards';
import { PPE_LABELS } from '@/domain/ppe';
import { useHazardTemplate } from '@/hooks/hazards/hazardQueries';
import { useSetHazardsHidden } from '@/hooks/hazards/useSetHazardsHidden';
import { useAction } from '@/hooks/useAction';
import { useRunService } from '@/hooks/useRunService';
import type { RootNavigation, ScreenProps } from '@/navigation/types';
import { deleteCustomHazard } from '@/services/hazards/editLibrary';

import { MissingHazardScreen } from './MissingHazardScreen';

export function LibraryHazardDetailScreen({ route }: ScreenProps<'LibraryHazardDetail'>) {
  return (
    <QueryScreen title="Hazard" query={useHazardTemplate(route.params.templateId)}>
      {(template) => (template ? <LibraryHazardDetail template={template} /> : <MissingHazardScreen />)}
    </QueryScreen>
  );
}

function LibraryHazardDetail({ template }: { template: HazardTemplate }) {
  const { id, builtIn, hidden } = template;
  const navigation = useNavigation<RootNavigation>();
  const runService = useRunService();
  const setHidden = useSetHazardsHidden();
  const { confirm, showToast } = useOverlay();

  const deleteTemplate = useAction('Could not delete the hazard', async () => {
    const isConfirmed = await confirm({
      title: 'Delete this hazard?',
      message: `“${template.title}” will be removed from the library. Documents that already have it keep it.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from showing a hazard that no longer exists.
    navigation.goBack();
    await runService(deleteCustomHazard, id);
    showToast({ message: 'Hazard deleted' });
  });

  return (
    <Screen
      header={
        <NavigationHeader
          title={builtIn ? 'Built-in hazard' : 'Custom hazard'}
          subtitle={HAZARD_CATEGORY_LABELS[template.category]}
          onBack={navigation.goBack}
          action={
            !builtIn && <IconButton icon={Trash} accessibilityLabel="Delete hazard" onPress={deleteTemplate.run} />
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            label={hidden ? 'Show' : 'Hide'}
            icon={hidden ? Eye : EyeOff}
            variant="secondary"
            onPress={() => setHidden.run([template], !hidden)}
          />
          <Button
            label={builtIn ? 'Copy to edit' : 'Edit hazard'}
            icon={builtIn ? Copy : Pencil}
            fill
            onPress={() =>
              navigation.navigate('LibraryHazardForm', builtIn ? { copySourceId: id } : { templateId: id })
            }
          />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        {hidden && <Banner tone="warning" message="Hidden. New documents do not ask about this hazard." />}
        <Card>
          <HazardSummary hazard={template} />
        </Card>
        {builtIn && <Banner message="This text is a starting point. Check it against each job and your local rules." />}
        <BadgeSection title="Who is usually at risk" labels={template.atRisk} />
        <ControlsSection hazard={template} />
        <BadgeSection title="PPE" labels={template.ppe.map((key) => PPE_LABELS[key])} />
      </FormScrollView>
    </Screen>
  );
}
