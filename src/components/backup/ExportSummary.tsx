import FileArchive from 'lucide-react-native/icons/file-archive';
import { View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { formatFileSize } from '@/domain/files';
import type { ExportedBackup } from '@/services/backup/exportBackup';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { MissingFilesBanner } from './MissingFilesBanner';

interface ExportSummaryProps {
  backup: ExportedBackup;
}

export function ExportSummary({ backup }: ExportSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <ListRow
        title={backup.fileName}
        titleVariant="bodyStrong"
        subtitle={`${formatFileSize(backup.sizeBytes)} · Checked`}
        leading={<IconTile icon={FileArchive} size={48} />}
        style={styles.file}
      />
      <MissingFilesBanner missingFiles={backup.missingFiles} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  summary: { gap: spacing.sm, paddingHorizontal: 14, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  file: { borderRadius: radius.card, backgroundColor: colors.background },
}));
