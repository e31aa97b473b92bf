import Plus from 'lucide-react-native/icons/plus';

import { ChipGroup } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { useOverlay } from '@/components/overlay/useOverlay';
import { getUniqueItems } from '@/domain/collections';
import { AT_RISK_GROUPS } from '@/domain/hazards';
import { normalizeSearchText } from '@/domain/text';

interface AtRiskChipsProps {
  values: readonly string[];
  onChange: (values: string[]) => void;
}

/** The usual groups of people, and any that the author adds. */
export function AtRiskChips({ values, onChange }: AtRiskChipsProps) {
  const { promptText } = useOverlay();
  const groups = getUniqueItems([...AT_RISK_GROUPS, ...values]);

  async function addGroup(): Promise<void> {
    const text = await promptText({
      title: 'Who else is at risk?',
      label: 'People at risk',
      placeholder: 'e.g. Pupils',
      initialValue: '',
      confirmLabel: 'Add',
    });
    if (text === null) return;
    const existingGroup = groups.find((group) => normalizeSearchText(group) === normalizeSearchText(text));
    onChange(getUniqueItems([...values, existingGroup ?? text]));
  }

  return (
    <ChipGroup
      options={groups.map((group) => ({ value: group, label: group }))}
      values={values}
      onChange={onChange}
      trailing={
        <IconButton
          icon={Plus}
          variant="outlined"
          accessibilityLabel="Add others at risk"
          onPress={() => void addGroup()}
        />
      }
    />
  );
}
