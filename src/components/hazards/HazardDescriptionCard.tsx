import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { PickerField } from '@/components/common/PickerField';
import { useOverlay } from '@/components/overlay/useOverlay';
import { useAutosave } from '@/hooks/useAutosave';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CategoryField } from './CategoryField';
import { HARM_FIELD_TEXT } from './fieldText';
import { HazardSummary } from './HazardSummary';
import type { HazardViewProps } from './hazardViewProps';

/** The title, category and harm. They rarely change, so their fields stay collapsed above the scores. */
export function HazardDescriptionCard({ hazard, editor }: Omit<HazardViewProps, 'details'>) {
  const styles = useStyles();
  const { promptText } = useOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = useAutosave(editor.bindHazardField(hazard, 'title'));
  const category = useAutosave(editor.bindHazardField(hazard, 'category'));

  // The dialog refuses blank text, which an autosaved field would store.
  async function renameHazard(): Promise<void> {
    const text = await promptText({
      title: 'Rename hazard',
      label: 'New title',
      initialValue: title.value,
      confirmLabel: 'Rename',
    });
    if (text !== null) title.commitValue(text);
  }

  return (
    <Card style={styles.card}>
      <HazardSummary
        hazard={hazard}
        action={
          <IconButton
            icon={isExpanded ? ChevronUp : Pencil}
            color="textSecondary"
            accessibilityLabel={isExpanded ? 'Hide description fields' : 'Edit title, category and harm'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <>
          <PickerField
            label="Hazard title"
            valueText={title.value}
            placeholder="Add a title"
            icon={Pencil}
            onPress={() => void renameHazard()}
          />
          <CategoryField value={category.value} onChange={category.commitValue} />
          <AutosaveTextField
            binding={editor.bindHazardField(hazard, 'harm')}
            {...HARM_FIELD_TEXT}
            multiline
            minHeight={72}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
