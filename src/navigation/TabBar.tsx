import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { Platform, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { formatCount } from '@/domain/text';
import { useEvidenceDue } from '@/hooks/workforce/useEvidenceDue';
import { createThemedStyles } from '@/theme/createThemedStyles';

const TABS = [
  { name: 'Documents', label: 'Documents', icon: FileText },
  { name: 'Workforce', label: 'Workforce', icon: Users },
  { name: 'HazardLibrary', label: 'Hazard library', icon: TriangleAlert },
  { name: 'Settings', label: 'Settings', icon: Settings },
] as const;

const MAX_BADGE_COUNT = 99;

/** iOS has no trait for `tab` or `tablist`. VoiceOver announces the children of a `tabbar` as tabs. */
const TAB_LIST_PROPS: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { dueCount } = useEvidenceDue();

  function selectTab(name: string): void {
    // On the selected tab, this event scrolls its list to the top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'textSecondary';
          const badgeCount = name === 'Workforce' ? dueCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? `${label}, ${formatCount(badgeCount, 'record')} due` : label}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <View>
                <Icon icon={icon} size={24} color={color} />
                {badgeCount > 0 && (
                  <View style={styles.badge}>
                    <AppText variant="label" color="onDanger" maxFontSizeMultiplier={1} style={styles.badgeText}>
                      {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText variant="label" color={color} align="center" maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radius, spacing }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 19,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
  badgeText: { fontSize: 11, lineHeight: 18 },
}));
