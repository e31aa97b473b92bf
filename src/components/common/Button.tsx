import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'textPrimary', text: 'accent', danger: 'onDanger' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  iconPosition?: 'left' | 'right';
  loading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconPosition = 'left',
  loading = false,
  disabled = false,
  fill = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? 4 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        iconPosition === 'right' && styles.reversed,
        fill && styles.fill,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={color} />}
      <AppText variant={isSmall ? 'bodyStrong' : 'heading'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl + 2 },
  small: { minHeight: 40, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.danger },
  reversed: { flexDirection: 'row-reverse' },
  fill: { flexGrow: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
