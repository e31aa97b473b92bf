import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | null;
  emptyText?: string;
}

export function DetailRow({ label, value, emptyText = 'Not set' }: DetailRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText color={value ? 'textPrimary' : 'textSecondary'}>{value || emptyText}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
