import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = { info: Info, warning: TriangleAlert, error: CircleAlert, success: CircleCheck };

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ message, title, tone = 'info', action, onDismiss }: BannerProps) {
  const styles = useStyles();
  const { background, text: color } = useTheme().tones[tone];
  const ToneIcon = TONE_ICONS[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View style={styles.icon}>
        <ToneIcon size={18} color={color} />
      </View>
      <View style={styles.body}>
        {!!title && (
          <AppText variant="bodyStrong" style={{ color }}>
            {title}
          </AppText>
        )}
        <AppText variant="callout" style={{ color }}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" style={[styles.actionLabel, { color }]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={() => onDismiss()} style={styles.dismissButton}>
          <X size={18} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, sizes, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.field },
  icon: { paddingTop: 1 },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -spacing.md,
  },
}));
