import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

export const TIMELINE_MARKER_SIZE = 26;

interface TimelineItemProps {
  marker: ReactNode;
  isLast: boolean;
  children: ReactNode;
}

/** One entry of a vertical timeline, joined to the next by a line. */
export function TimelineItem({ marker, isLast, children }: TimelineItemProps) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.track}>
        {marker}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
}));
