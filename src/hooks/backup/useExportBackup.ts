import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { createElement } from 'react';

import { ExportSummary } from '@/components/backup/ExportSummary';
import { useOverlay } from '@/components/overlay/useOverlay';
import { exportBackup, saveBackup, type ExportedBackup } from '@/services/backup/exportBackup';
import { discardDirectory } from '@/services/files/temporaryDirectories';

import { useAction, type Action } from '../useAction';
import { useCancellableProgress } from '../useCancellableProgress';
import { useDeviceServices } from '../useDeviceServices';
import { useRunService } from '../useRunService';

const DESTINATION_OPTIONS = [
  { value: 'save', label: 'Save to files', description: 'Choose a cloud drive or a memory card.', icon: Download },
  { value: 'share', label: 'Share', description: 'Does not update your last export date.', icon: Share2 },
] as const;

/** Builds a backup, then offers to save or share it. */
export function useExportBackup(): Action<[]> {
  const services = useDeviceServices();
  const runService = useRunService({ allowsUnsavedEdits: true });
  const runCancellable = useCancellableProgress();
  const { selectOption, showToast } = useOverlay();

  async function saveFile(backup: ExportedBackup): Promise<void> {
    if ((await runService(saveBackup, backup)) === 'cancelled') {
      showToast({ message: 'The backup was not saved', tone: 'warning' });
      return;
    }
    services.haptics.playFeedback('success');
    showToast({ message: 'Backup saved' });
  }

  return useAction('Could not export the backup', async () => {
    const backup = await runCancellable('Making the backup', (options) => runService(exportBackup, options));
    if (!backup) return;
    const header = createElement(ExportSummary, { backup });
    const destination = await selectOption({ title: 'Backup ready', header, options: DESTINATION_OPTIONS });
    if (destination === 'save') await saveFile(backup);
    else if (destination === 'share') await services.shareSheet.shareFiles([backup.file]);
    else await discardDirectory(services, backup.directory);
  });
}
