import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { GradientBackground } from '@/components/common/GradientBackground';
import { Icon } from '@/components/common/Icon';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Wordmark } from '@/components/common/Wordmark';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface FailureLayoutProps {
  title: string;
  message: string;
  error: unknown;
  actions: ReactNode;
  children: ReactNode;
}

/** A full screen for a failure that leaves no navigator, so it cannot use `Screen`. */
export function FailureLayout({ title, message, error, actions, children }: FailureLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <GradientBackground />
      <ScrollView bounces={false} style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Wordmark />
          <View style={styles.headline}>
            <View style={styles.emblem}>
              <Icon icon={TriangleAlert} size={28} color="onHeader" />
            </View>
            <AppText role="heading" variant="title" color="onHeader">
              {title}
            </AppText>
            <AppText color="onHeaderSecondary">{message}</AppText>
          </View>
        </View>
        <View style={styles.sheet}>
          <View style={styles.sheetContent}>
            {children}
            <Card style={styles.details}>
              <AppText variant="captionStrong">Technical details</AppText>
              <AppText selectable variant="caption" color="textSecondary" numberOfLines={6}>
                {String(error)}
              </AppText>
            </Card>
          </View>
        </View>
      </ScrollView>
      <ActionBar>{actions}</ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radius, spacing }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { ...contentColumn, flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxl, padding: spacing.xxl },
  headline: { gap: spacing.sm },
  emblem: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.headerTileBorder,
    backgroundColor: colors.headerTile,
  },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.background },
  sheetContent: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
  details: { gap: spacing.xs },
}));
