import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { ListCard } from '@/components/common/Card';
import { ExpiryBadge } from '@/components/common/ExpiryBadge';
import { ListRow } from '@/components/common/ListRow';
import type { WorkerSummary } from '@/database/workers';
import { formatCount, joinText } from '@/domain/text';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

export const WorkerCard = memo(function WorkerCard({ worker }: { worker: WorkerSummary }) {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { id, name, trade, archived, evidenceCount, expiredCount, expiringCount } = worker;
  const needsAttention = !archived && expiredCount + expiringCount > 0;
  return (
    <ListCard>
      <ListRow
        title={name}
        titleVariant="heading"
        subtitle={joinText([trade, evidenceCount === 0 ? 'No records' : formatCount(evidenceCount, 'record')])}
        leading={<Avatar name={name} />}
        trailing={
          needsAttention && (
            <View style={styles.badges}>
              {expiredCount > 0 && <ExpiryBadge status="expired" count={expiredCount} />}
              {expiringCount > 0 && <ExpiryBadge status="expiring" count={expiringCount} />}
            </View>
          )
        }
        onPress={() => navigation.navigate('WorkerDetail', { workerId: id })}
        style={styles.row}
      />
    </ListCard>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { minHeight: 78 },
  badges: { alignItems: 'flex-start', gap: spacing.xs },
}));
