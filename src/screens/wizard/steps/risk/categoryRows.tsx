import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { CategoryHeader } from '@/components/hazards/CategoryHeader';
import { HAZARD_CATEGORY_LABELS, type HazardCategory } from '@/domain/hazards';
import { countAnswers } from '@/domain/riskListView';
import { joinText } from '@/domain/text';
import { useHazards } from '@/hooks/documents/documentQueries';
import { useMarkRest } from '@/hooks/hazards/useMarkRest';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface CategoryRowProps {
  documentId: string;
  category: HazardCategory;
}

interface RiskCategoryHeaderProps extends CategoryRowProps {
  isExpanded: boolean;
  onPress: () => void;
}

export function RiskCategoryHeader({ documentId, category, isExpanded, onPress }: RiskCategoryHeaderProps) {
  const { data: counts } = useHazards(documentId, (hazards) => countAnswers(hazards, category));
  const { applicableCount = 0, unansweredCount = 0 } = counts ?? {};
  const summary = joinText([
    applicableCount > 0 && `${applicableCount} applicable`,
    unansweredCount > 0 && `${unansweredCount} unanswered`,
  ]);
  return (
    <CategoryHeader
      category={category}
      summary={summary || 'Not applicable'}
      isExpanded={isExpanded}
      isComplete={unansweredCount === 0}
      isMuted={summary === ''}
      onPress={onPress}
    />
  );
}

/** Keeps its height once the category is answered, so that the rows below do not move. */
export function RiskCategoryFooter({ documentId, category }: CategoryRowProps) {
  const styles = useStyles();
  const markRest = useMarkRest(documentId, category);
  const { data: isAnswered } = useHazards(
    documentId,
    (hazards) => countAnswers(hazards, category).unansweredCount === 0,
  );
  if (isAnswered) {
    return (
      <View style={styles.answered}>
        <Icon icon={CircleCheck} size={18} color="success" />
        <AppText variant="bodyMedium" color="success">
          All answered
        </AppText>
      </View>
    );
  }
  return (
    <Button
      label="Mark the rest N/A"
      accessibilityLabel={`Mark the rest N/A in ${HAZARD_CATEGORY_LABELS[category]}`}
      variant="text"
      size="small"
      onPress={markRest.run}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  answered: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
  },
  button: { minHeight: sizes.button },
}));
