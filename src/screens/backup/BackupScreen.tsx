import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';

import { ExportStatusCard } from '@/components/backup/ExportStatusCard';
import { RecordCountTiles } from '@/components/backup/RecordCountTiles';
import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useBackupOverview } from '@/hooks/backup/backupQueries';
import { useExportBackup } from '@/hooks/backup/useExportBackup';
import { useImportBackup } from '@/hooks/backup/useImportBackup';
import type { ScreenProps } from '@/navigation/types';

import { RestoreReview } from './RestoreReview';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const overview = useBackupOverview();
  const exportBackup = useExportBackup();
  const { stagedBackup, chooseBackup, replaceData, discardBackup } = useImportBackup();
  // Android's back button and the iOS back swipe close the review first.
  usePreventRemove(stagedBackup !== null, discardBackup);

  if (stagedBackup && overview.data) {
    const { appState, summary } = overview.data;
    return (
      <RestoreReview
        backup={stagedBackup}
        current={summary}
        hasUnexportedChanges={appState.unexportedSince !== null}
        onReplace={() => replaceData.run(stagedBackup, summary)}
        onCancel={discardBackup}
      />
    );
  }

  return (
    <Screen
      header={<NavigationHeader title="Backup and restore" onBack={navigation.goBack} />}
      footer={
        <ActionBar>
          <Button label="Export backup" icon={Download} fill onPress={exportBackup.run} />
        </ActionBar>
      }
    >
      <QueryView query={overview}>
        {({ appState, summary }) => (
          <FormScrollView bottomInset={false}>
            <ExportStatusCard appState={appState} />
            <ListCard>
              <ListRow
                title="Import a backup"
                subtitle="You review it before anything changes."
                leading={<IconTile icon={ArchiveRestore} />}
                chevron
                onPress={chooseBackup.run}
              />
            </ListCard>
            <SectionLabel>What an export includes</SectionLabel>
            <RecordCountTiles summary={summary} />
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
