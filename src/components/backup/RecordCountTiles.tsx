import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RECORD_COUNT_LABELS, type RecordSummary } from '@/domain/backup';
import { getKeys } from '@/domain/collections';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface RecordCountTilesProps {
  summary: RecordSummary;
}

export function RecordCountTiles({ summary }: RecordCountTilesProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {getKeys(RECORD_COUNT_LABELS).map((key) => (
          <View key={key} accessible aria-label={`${RECORD_COUNT_LABELS[key]}, ${summary[key]}`} style={styles.tile}>
            <AppText variant="section">{summary[key]}</AppText>
            <AppText variant="caption" color="textSecondary">
              {RECORD_COUNT_LABELS[key]}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        Plus company details, signatures and briefings.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
