import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { countAnswers } from '@/domain/riskListView';
import { useHazards } from '@/hooks/documents/documentQueries';
import { useMarkRest } from '@/hooks/hazards/useMarkRest';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface AnswerStatusBarProps {
  documentId: string;
  onReview: () => void;
}

/** Stays below the list, so that finishing the step never needs a scroll. */
export function AnswerStatusBar({ documentId, onReview }: AnswerStatusBarProps) {
  const styles = useStyles();
  const markRest = useMarkRest(documentId);
  const { data: unansweredCount } = useHazards(documentId, (hazards) => countAnswers(hazards).unansweredCount);
  const isAnswered = unansweredCount === 0;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.status}>
          {isAnswered && <Icon icon={CircleCheck} size={18} color="success" />}
          <AppText variant="callout" color={isAnswered ? 'success' : 'textSecondary'}>
            {isAnswered ? 'All answered' : `${unansweredCount} unanswered`}
          </AppText>
        </View>
        <Button
          label={isAnswered ? 'Review & approve' : 'Mark the rest N/A'}
          variant="text"
          size="small"
          onPress={isAnswered ? onReview : markRest.run}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { backgroundColor: colors.accentTint },
}));
