import type { StyleProp, TextStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ label: { marginTop: spacing.xs } }));
