import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'textPrimary',
  onHeader: 'onHeader',
  outlined: 'textPrimary',
  tinted: 'accent',
  filled: 'onAccent',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, accessibilityLabel, onPress, variant = 'plain', color, disabled }: IconButtonProps) {
  const styles = useStyles();
  const hasBackground = variant !== 'plain' && variant !== 'onHeader';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      hitSlop={hasBackground ? 4 : 0}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && styles[variant]]}
    >
      <Icon icon={icon} size={hasBackground ? 20 : 22} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outlined: { width: 40, height: 40, backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { width: 44, height: 44, backgroundColor: colors.accentTint },
  filled: { width: 44, height: 44, backgroundColor: colors.accent },
}));
