import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { HAZARD_CATEGORY_LABELS, type HazardCategory } from '@/domain/hazards';

import { HAZARD_CATEGORY_ICONS } from './categoryIcons';

interface CategoryHeaderProps {
  category: HazardCategory;
  summary: string;
  isExpanded: boolean;
  /** Shows a tick in place of the arrow while collapsed. */
  isComplete?: boolean;
  isMuted?: boolean;
  onPress: () => void;
}

export function CategoryHeader({ category, summary, isExpanded, isComplete, isMuted, onPress }: CategoryHeaderProps) {
  const label = HAZARD_CATEGORY_LABELS[category];
  return (
    <ListRow
      title={label}
      titleVariant="heading"
      subtitle={summary}
      accessibilityLabel={`${label}, ${summary}`}
      leading={<IconTile icon={HAZARD_CATEGORY_ICONS[category]} tone={isMuted ? 'neutral' : 'accent'} />}
      indicator={
        isComplete && !isExpanded ? (
          <Icon icon={CircleCheck} size={22} color="success" />
        ) : (
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        )
      }
      expanded={isExpanded}
      onPress={onPress}
    />
  );
}
