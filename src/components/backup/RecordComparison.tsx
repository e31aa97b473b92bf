import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { RECORD_COUNT_LABELS, type RecordSummary } from '@/domain/backup';
import { getKeys } from '@/domain/collections';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface RecordComparisonProps {
  current: RecordSummary;
  backup: RecordSummary;
}

export function RecordComparison({ current, backup }: RecordComparisonProps) {
  const styles = useStyles();
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText variant="captionStrong" color="textSecondary" align="center" style={styles.cell}>
          This phone
        </AppText>
        <AppText variant="captionStrong" color="accent" align="center" style={[styles.cell, styles.backupCell]}>
          Backup
        </AppText>
      </View>
      {getKeys(RECORD_COUNT_LABELS).map((key) => (
        <View
          key={key}
          accessible
          aria-label={`${RECORD_COUNT_LABELS[key]}: ${current[key]} on this phone, ${backup[key]} in the backup`}
          style={styles.row}
        >
          <AppText variant="bodyMedium" style={styles.label}>
            {RECORD_COUNT_LABELS[key]}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.cell}>
            {current[key]}
          </AppText>
          <AppText variant="bodyStrong" align="center" style={[styles.cell, styles.backupCell]}>
            {backup[key]}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  label: { width: '48%', paddingLeft: spacing.lg, paddingVertical: 10 },
  cell: { width: '26%', paddingVertical: 10 },
  backupCell: { backgroundColor: colors.accentTint },
}));
