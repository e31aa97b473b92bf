import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AutosaveChipGroup } from '@/components/autosave/AutosaveChipGroup';
import { AutosaveDateField } from '@/components/autosave/AutosaveDateField';
import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/Checkbox';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { CONTROL_TYPE_LABELS } from '@/domain/hazards';
import { formatCount, splitLines } from '@/domain/text';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { useServiceContext } from '@/hooks/useServiceContext';
import { setHazardStepLink } from '@/services/documents/editMethodSteps';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ActionDoneRow } from './ActionDoneRow';
import type { HazardViewProps } from './hazardViewProps';

interface CollapsibleRowProps {
  title: string;
  summary: string;
  icon: LucideIcon;
  children: ReactNode;
}

function CollapsibleRow({ title, summary, icon, children }: CollapsibleRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={summary}
        accessibilityLabel={`${title}, ${summary}`}
        leading={<IconTile icon={icon} tone="neutral" size={36} />}
        indicator={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </View>
  );
}

function StepLinkRow({ title, binding }: { title: string; binding: FieldBinding<boolean> }) {
  const { value, commitValue } = useAutosave(binding);
  return <CheckboxRow title={title} titleVariant="body" checked={value} onChange={commitValue} />;
}

/** The optional parts of a hazard, each collapsed to a summary. */
export function HazardExtras({ hazard, details, editor }: HazardViewProps) {
  const styles = useStyles();
  const context = useServiceContext();
  const linkedStepIds = details.hazardLinks
    .filter((link) => link.hazardId === hazard.id)
    .map((link) => link.methodStepId);
  const actionCount = splitLines(hazard.furtherActions).length;

  function bindStepLink(methodStepId: string): FieldBinding<boolean> {
    const link = { documentId: hazard.documentId, hazardId: hazard.id, methodStepId };
    return editor.bindValue(`links/${hazard.id}/${methodStepId}`, linkedStepIds.includes(methodStepId), (isLinked) =>
      setHazardStepLink(context, link, isLinked),
    );
  }

  return (
    <ListCard>
      <CollapsibleRow
        title="Further actions"
        summary={
          actionCount === 0 ? 'None' : `${formatCount(actionCount, 'action')} · ${hazard.actionDone ? 'Done' : 'To do'}`
        }
        icon={Flag}
      >
        <View style={styles.fields}>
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
        </View>
        <ActionDoneRow binding={editor.bindActionDone(hazard)} />
      </CollapsibleRow>
      <CollapsibleRow
        title="Control types"
        summary={hazard.controlTypes.map((type) => CONTROL_TYPE_LABELS[type]).join(', ') || 'None chosen'}
        icon={Layers}
      >
        <View style={[styles.fields, styles.lastFields]}>
          <AutosaveChipGroup binding={editor.bindHazardField(hazard, 'controlTypes')} labels={CONTROL_TYPE_LABELS} />
        </View>
      </CollapsibleRow>
      <CollapsibleRow
        title="Method steps"
        summary={linkedStepIds.length === 0 ? 'Not linked' : `Linked to ${formatCount(linkedStepIds.length, 'step')}`}
        icon={ListOrdered}
      >
        {details.methodSteps.length === 0 && (
          <AppText color="textSecondary" style={[styles.fields, styles.lastFields]}>
            Add steps in the Method statement, then tick the ones where this hazard arises.
          </AppText>
        )}
        {details.methodSteps.map((step, index) => (
          <StepLinkRow key={step.id} title={`${index + 1}. ${step.description}`} binding={bindStepLink(step.id)} />
        ))}
      </CollapsibleRow>
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg },
  lastFields: { paddingBottom: spacing.lg },
}));
