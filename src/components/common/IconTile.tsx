import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon: Glyph, tone = 'accent', size = 40, round = false }: IconTileProps) {
  const { background, text } = useTheme().tones[tone];
  const borderRadius = round ? size / 2 : size * 0.28;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: background }]}>
      <Glyph size={size / 2} color={text} strokeWidth={size < 32 ? 3 : 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
