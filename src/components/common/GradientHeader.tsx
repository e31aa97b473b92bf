import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { CountTile, type CountTileProps } from './CountTile';
import { GradientBackground } from './GradientBackground';
import { IconButton } from './IconButton';
import { Wordmark } from './Wordmark';

const OVERSCROLL_HEIGHT = 600;

interface GradientHeaderProps {
  title: string;
  subtitle?: string;
  /** A row above the title, such as a status badge and a reference. */
  overline?: ReactNode;
  counts?: readonly CountTileProps[];
  /** Replaces the wordmark with a back button. */
  onBack?: () => void;
  action?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({ title, subtitle, overline, counts, onBack, action, children }: GradientHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <View style={styles.overscroll} />
      <GradientBackground />
      <View style={styles.content}>
        <View style={styles.toolbar}>
          {onBack ? (
            <IconButton icon={ChevronLeft} variant="onHeader" accessibilityLabel="Go back" onPress={onBack} />
          ) : (
            <View style={styles.wordmark}>
              <Wordmark />
            </View>
          )}
          {action}
        </View>
        {overline && <View style={styles.overline}>{overline}</View>}
        <AppText role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText color="onHeaderSecondary" style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
        {counts && (
          <View style={styles.counts}>
            {counts.map((tile) => (
              <CountTile key={tile.label} {...tile} />
            ))}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, sizes, spacing }) => ({
  // Fills the gap that the iOS scroll bounce opens above the header.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.headerMiddle,
  },
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginHorizontal: -10,
  },
  wordmark: { marginLeft: 10 },
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  subtitle: { marginTop: 6, fontSize: 14 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 14 },
}));
