import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
