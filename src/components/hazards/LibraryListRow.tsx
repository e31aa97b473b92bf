import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import type { HazardListItem } from '@/domain/hazardList';
import { HAZARD_CATEGORY_LABELS, type HazardCategory, type HazardTemplate } from '@/domain/hazards';
import { formatCount, joinText } from '@/domain/text';
import { useSetHazardsHidden } from '@/hooks/hazards/useSetHazardsHidden';
import type { RootNavigation } from '@/navigation/types';

import { CategoryHeader } from './CategoryHeader';

function TemplateRow({ template }: { template: HazardTemplate }) {
  const navigation = useNavigation<RootNavigation>();
  const { id, title, builtIn, hidden } = template;
  const badge = hidden ? <Badge label="Hidden" icon={EyeOff} /> : !builtIn && <Badge label="Custom" tone="info" />;
  return (
    <ListRow
      title={title}
      titleColor={hidden ? 'textSecondary' : 'textPrimary'}
      accessibilityLabel={joinText([title, !builtIn && 'Custom', hidden && 'Hidden'], ', ')}
      trailing={badge}
      chevron
      onPress={() => navigation.navigate('LibraryHazardDetail', { templateId: id })}
    />
  );
}

function VisibilityButton({ category, templates }: { category: HazardCategory; templates: HazardTemplate[] }) {
  const setHidden = useSetHazardsHidden();
  const isHidden = templates.every((template) => template.hidden);
  const label = isHidden ? 'Show all' : 'Hide all';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} in ${HAZARD_CATEGORY_LABELS[category]}`}
      icon={isHidden ? Eye : EyeOff}
      variant="text"
      onPress={() => setHidden.run(templates, !isHidden)}
    />
  );
}

interface LibraryListRowProps {
  item: HazardListItem;
  /** The hazards that pass the current filter and search. */
  templates: readonly HazardTemplate[];
  onSetExpanded: (category: HazardCategory, isExpanded: boolean) => void;
}

export function LibraryListRow({ item, templates, onSetExpanded }: LibraryListRowProps) {
  if (item.kind === 'hazard') {
    const template = templates.find(({ id }) => id === item.hazardId);
    return template && <TemplateRow template={template} />;
  }

  const categoryTemplates = templates.filter(({ category }) => category === item.category);
  if (item.kind === 'footer') return <VisibilityButton category={item.category} templates={categoryTemplates} />;

  const hiddenCount = categoryTemplates.filter(({ hidden }) => hidden).length;
  return (
    <CategoryHeader
      category={item.category}
      summary={joinText([formatCount(categoryTemplates.length, 'hazard'), hiddenCount > 0 && `${hiddenCount} hidden`])}
      isExpanded={item.isExpanded}
      isMuted={hiddenCount === categoryTemplates.length}
      onPress={() => onSetExpanded(item.category, !item.isExpanded)}
    />
  );
}
