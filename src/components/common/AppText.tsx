import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: AppTextProps) {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
