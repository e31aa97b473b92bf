import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';

import { MissingFilesBanner } from '@/components/backup/MissingFilesBanner';
import { RecordComparison } from '@/components/backup/RecordComparison';
import { ActionBar } from '@/components/common/ActionBar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import type { RecordSummary } from '@/domain/backup';
import { formatTimestamp } from '@/domain/dates';
import { useExportBackup } from '@/hooks/backup/useExportBackup';
import { useCompany } from '@/hooks/useCompany';
import type { StagedBackup } from '@/services/backup/stageBackup';

interface RestoreReviewProps {
  backup: StagedBackup;
  current: RecordSummary;
  hasUnexportedChanges: boolean;
  onReplace: () => void;
  onCancel: () => void;
}

export function RestoreReview({ backup, current, hasUnexportedChanges, onReplace, onCancel }: RestoreReviewProps) {
  const { dateFormat } = useCompany();
  const exportBackup = useExportBackup();
  const { manifest, summary } = backup;
  return (
    <Screen
      header={<NavigationHeader title="Import backup" onBack={onCancel} />}
      footer={
        <ActionBar>
          <Button
            label="Export current data first"
            variant="secondary"
            icon={Download}
            fill
            onPress={exportBackup.run}
          />
          <Button label="Replace all data" variant="danger" fill onPress={onReplace} />
        </ActionBar>
      }
    >
      <FormScrollView bottomInset={false}>
        <ListCard>
          <ListRow
            title={summary.companyName || 'SiteMethod backup'}
            titleVariant="cardTitle"
            subtitle={`Exported ${formatTimestamp(manifest.createdAt, dateFormat)}`}
            leading={<IconTile icon={FileArchive} size={48} />}
          />
        </ListCard>
        <RecordComparison current={current} backup={summary} />
        <MissingFilesBanner missingFiles={manifest.missingFiles} />
        <Banner
          tone={hasUnexportedChanges ? 'warning' : 'info'}
          title={hasUnexportedChanges ? 'This phone has changes that are not backed up' : undefined}
          message="The backup replaces everything on this phone. The two are not merged."
        />
      </FormScrollView>
    </Screen>
  );
}
