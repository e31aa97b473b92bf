import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the document illustration. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; variant?: 'primary' | 'secondary' };
  /** For use inside a card or a form. */
  compact?: boolean;
}

export function EmptyState({ title, message, icon, action, compact = false }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, !compact && styles.expanded]}>
      <View style={!compact && styles.picture}>
        {icon ? <IconTile icon={icon} size={compact ? 48 : 72} /> : <DocumentIllustration />}
      </View>
      <AppText role="heading" variant={compact ? 'heading' : 'section'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} size={compact ? 'small' : 'regular'} style={styles.action} />}
    </View>
  );
}

function DocumentIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={styles.line} />
      <View style={styles.line} />
      <View style={[styles.line, styles.lastLine]} />
      <View style={styles.emblem}>
        <Icon icon={HardHat} size={22} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  expanded: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xxxl, paddingBottom: 2 * spacing.xxxl },
  picture: { marginBottom: spacing.lg },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.sm },
  page: {
    width: 94,
    height: 122,
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: 17,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  line: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  titleLine: { width: '60%', backgroundColor: colors.accent },
  lastLine: { width: '70%' },
  emblem: {
    position: 'absolute',
    right: -17,
    bottom: -9,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
