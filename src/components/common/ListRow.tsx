import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  chevron?: boolean;
  /** A control beside the pressable area. A screen reader cannot reach a control nested inside it. */
  action?: ReactNode;
  selected?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  onPress,
  chevron,
  indicator,
  action,
  selected,
  expanded,
  disabled,
  accessibilityLabel,
  style,
  ...contentProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <RowContent
      {...contentProps}
      indicator={chevron ? <Icon icon={ChevronRight} size={18} color="textSecondary" /> : indicator}
    />
  );
  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          aria-selected={selected}
          aria-expanded={expanded}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentTint, borderRadius: radius.field },
  content: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm, paddingRight: spacing.xs },
}));
