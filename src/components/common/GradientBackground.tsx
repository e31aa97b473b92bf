import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

/** Fills its parent with the brand gradient. */
export function GradientBackground() {
  const { colors } = useTheme();
  // Several screens stay mounted at once, and a gradient id must be unique among them.
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.headerMiddle }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.headerStart} />
            <Stop offset="0.55" stopColor={colors.headerMiddle} />
            <Stop offset="1" stopColor={colors.headerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
