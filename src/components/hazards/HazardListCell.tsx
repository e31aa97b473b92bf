import type { ReactNode } from 'react';

import { CardSegment } from '@/components/common/Card';
import type { HazardListItem } from '@/domain/hazardList';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface HazardListCellProps {
  item: Pick<HazardListItem, 'isFirst' | 'isLast'>;
  children: ReactNode;
}

/** One row of a card in a virtualized list. The card's last row carries the gap to the next card. */
export function HazardListCell({ item: { isFirst, isLast }, children }: HazardListCellProps) {
  const styles = useStyles();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.last}>
      {children}
    </CardSegment>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ last: { marginBottom: spacing.md } }));
