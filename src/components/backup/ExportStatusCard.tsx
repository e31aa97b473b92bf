import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import type { AppState } from '@/database/schema';
import { formatTimestamp } from '@/domain/dates';
import { useCompany } from '@/hooks/useCompany';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface ExportStatusCardProps {
  appState: AppState;
}

function getStatus({ lastExportedAt, unexportedSince }: AppState) {
  if (unexportedSince !== null) {
    const title = lastExportedAt === null ? 'Not backed up yet' : 'Changes not backed up';
    return { title, icon: ShieldAlert, tone: 'warning' } as const;
  }
  if (lastExportedAt === null) return { title: 'No changes to back up', icon: Shield, tone: 'neutral' } as const;
  return { title: 'Backed up', icon: ShieldCheck, tone: 'success' } as const;
}

export function ExportStatusCard({ appState }: ExportStatusCardProps) {
  const styles = useStyles();
  const { dateFormat } = useCompany();
  const { title, icon, tone } = getStatus(appState);
  const { lastExportedAt } = appState;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="callout" color="textSecondary">
            {`Last export: ${lastExportedAt === null ? 'never' : formatTimestamp(lastExportedAt, dateFormat)}`}
          </AppText>
        </View>
      </View>
      <Divider />
      <AppText variant="callout" color="textSecondary">
        Your records are not in iCloud or Google backups, so a lost phone takes them with it. Export a backup and keep
        it somewhere else. The file has no password.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
