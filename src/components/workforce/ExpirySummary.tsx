import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ExpiryBadge } from '@/components/common/ExpiryBadge';
import type { CalendarDate } from '@/domain/dates';
import { describeExpiry } from '@/domain/evidenceExpiry';
import { getExpiryStatus } from '@/domain/workforce';
import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function ExpirySummary({ expiresOn }: { expiresOn: CalendarDate | null }) {
  const styles = useStyles();
  const today = useToday();
  const { dateFormat } = useCompany();
  const status = getExpiryStatus(expiresOn, today);
  return (
    <View style={[styles.row, status !== 'valid' && styles.withBadge]}>
      <ExpiryBadge status={status} />
      <AppText variant="caption" color="textSecondary">
        {describeExpiry(expiresOn, today, dateFormat)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  withBadge: { marginTop: spacing.xs },
}));
