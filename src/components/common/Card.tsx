import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card without padding that draws a divider between its direct children. */
export function ListCard({ children, style }: Pick<CardProps, 'children' | 'style'>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.clipped, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps extends Pick<CardProps, 'children' | 'style'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that spans several items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children, style }: CardSegmentProps) {
  const styles = useStyles();
  return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>{children}</View>;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  segment: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
