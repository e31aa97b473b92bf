import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Card } from './Card';

interface LoadingStateProps {
  rowCount?: number;
  /** Adds the screen padding, for use outside a scroll view or list. */
  padded?: boolean;
}

export function LoadingState({ rowCount = 4, padded = false }: LoadingStateProps) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={[styles.list, padded && styles.padded]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.card, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.titleLine} />
            <View style={styles.captionLine} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radius, spacing }) => ({
  list: { ...contentColumn, gap: spacing.md },
  padded: { padding: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radius.field, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '70%', height: 14, borderRadius: radius.full, backgroundColor: colors.border },
  captionLine: { width: '45%', height: 10, borderRadius: radius.full, backgroundColor: colors.border },
}));
