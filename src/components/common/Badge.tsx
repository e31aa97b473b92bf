import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Glyph }: BadgeProps) {
  const styles = useStyles();
  const { background, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Glyph && <Glyph size={12} color={text} />}
      <AppText variant="label" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
}));
