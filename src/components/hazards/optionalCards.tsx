import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';

import { AutosaveChipGroup } from '@/components/autosave/AutosaveChipGroup';
import { AutosaveDateField } from '@/components/autosave/AutosaveDateField';
import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { AutosaveCheckboxRow } from '@/components/wizard/form/AutosaveCheckboxRow';
import { CollapsibleCard } from '@/components/wizard/form/CollapsibleCard';
import { getVisibleSteps } from '@/domain/documents';
import { CONTROL_TYPE_LABELS } from '@/domain/hazards';
import { formatCount, splitLines } from '@/domain/text';
import { useStepLinkBinder } from '@/hooks/hazards/useStepLinkBinder';

import type { HazardViewProps } from './hazardViewProps';

export function FurtherActionsCard({ hazard, editor }: Omit<HazardViewProps, 'details'>) {
  const actionCount = splitLines(hazard.furtherActions).length;
  const status = hazard.actionDone ? 'Done' : 'To do';
  return (
    <CollapsibleCard
      title="Further actions"
      summary={actionCount === 0 ? 'None' : `${formatCount(actionCount, 'action')} · ${status}`}
      leading={<IconTile icon={Flag} tone="neutral" />}
      initiallyOpen={actionCount > 0}
    >
      <AutosaveTextField
        binding={editor.bindHazardField(hazard, 'furtherActions')}
        label="What still needs doing"
        placeholder="e.g. Book the scaffold inspection before work starts"
        multiline
        minHeight={72}
      />
      <AutosaveTextField
        binding={editor.bindHazardField(hazard, 'actionOwner')}
        label="Owner"
        placeholder="e.g. Site supervisor"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <AutosaveDateField binding={editor.bindHazardField(hazard, 'actionDueOn')} label="Due date" />
      <ListCard>
        <AutosaveCheckboxRow title="Action done" binding={editor.bindActionDone(hazard)} />
      </ListCard>
    </CollapsibleCard>
  );
}

export function ControlTypesCard({ hazard, editor }: Omit<HazardViewProps, 'details'>) {
  return (
    <CollapsibleCard
      title="Control types"
      summary={hazard.controlTypes.map((type) => CONTROL_TYPE_LABELS[type]).join(', ') || 'None chosen'}
      leading={<IconTile icon={Layers} tone="neutral" />}
    >
      <AutosaveChipGroup binding={editor.bindHazardField(hazard, 'controlTypes')} labels={CONTROL_TYPE_LABELS} />
    </CollapsibleCard>
  );
}

export function StepLinksCard({ hazard, details, editor }: HazardViewProps) {
  const bindStepLink = useStepLinkBinder(details, editor);
  const rows = getVisibleSteps(details).map((step, index) => ({
    title: `${index + 1}. ${step.description}`,
    binding: bindStepLink(hazard.id, step.id),
  }));
  const linkCount = rows.filter(({ binding }) => binding.storedValue).length;
  return (
    <CollapsibleCard
      title="Method steps"
      summary={linkCount === 0 ? 'Not linked' : `Linked to ${formatCount(linkCount, 'step')}`}
      leading={<IconTile icon={ListOrdered} tone="neutral" />}
      padded={rows.length === 0}
    >
      {rows.length === 0 && (
        <AppText color="textSecondary">
          Add steps in the Method statement, then tick the ones where this hazard arises.
        </AppText>
      )}
      {rows.map((row) => (
        <AutosaveCheckboxRow key={row.binding.key} {...row} titleVariant="body" />
      ))}
    </CollapsibleCard>
  );
}
