import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';

const MIN_TEXT_WIDTH = 132;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Read-only content below the text. */
  detail?: ReactNode;
  value?: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Read-only content such as a badge. It wraps below the title when the row is too narrow. */
  trailing?: ReactNode;
  /** An indicator that stays at the end of the row. */
  indicator?: ReactNode;
}

/** The layout that `ListRow`, `CheckboxRow` and `SwitchRow` share. */
export function RowContent(props: RowContentProps) {
  const {
    title,
    subtitle,
    detail,
    value,
    titleVariant = 'bodyMedium',
    titleColor,
    leading,
    trailing,
    indicator,
  } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
          {detail}
        </View>
        {!!value && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing && <View style={styles.value}>{trailing}</View>}
      </View>
      {indicator}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  value: { maxWidth: '100%' },
}));
