import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface QuickAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Shown on the tile when above zero. */
  count?: number;
}

export function QuickActions({ actions }: { actions: QuickAction[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress, count = 0 }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-valuetext={count > 0 ? String(count) : undefined}
          onPress={() => onPress()}
          style={styles.action}
        >
          <View style={styles.tile}>
            <Icon icon={icon} size={22} />
            {count > 0 && (
              <View style={styles.count}>
                <AppText variant="label" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
                  {count}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="label" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
  },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, minWidth: '24%' },
  tile: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
