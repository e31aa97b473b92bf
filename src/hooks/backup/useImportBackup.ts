import { useEffect, useState } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { RecordSummary } from '@/domain/backup';
import { formatCount } from '@/domain/text';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '@/services/backup/stageBackup';
import { discardDirectory } from '@/services/files/temporaryDirectories';

import { useAction } from '../useAction';
import { useCancellableProgress } from '../useCancellableProgress';
import { useDeviceServices } from '../useDeviceServices';
import { useRunService } from '../useRunService';

function describeReplacement({ documentCount, workerCount }: RecordSummary): string {
  const records = `${formatCount(documentCount, 'document')}, ${formatCount(workerCount, 'worker')}`;
  return `The backup will replace everything on this phone: ${records}, and all files and company details. This cannot be undone.`;
}

/** `stagedBackup` is set from the moment that a chosen file passes its checks until it is restored or discarded. */
export function useImportBackup() {
  const services = useDeviceServices();
  const runService = useRunService();
  const runCancellable = useCancellableProgress();
  const { confirm, runWithProgress, showToast } = useOverlay();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);

  useEffect(() => {
    if (!stagedBackup) return;
    return () => void discardDirectory(services, stagedBackup.directory);
  }, [services, stagedBackup]);

  const chooseBackup = useAction('Could not import the backup', async () => {
    const [file] = await services.filePicker.pickFiles({ filter: 'zip', multiple: false });
    if (!file) return;
    setStagedBackup(await runCancellable('Checking the backup', (options) => runService(stageBackup, file, options)));
  });

  const replaceData = useAction(
    'Could not restore the backup',
    async (backup: StagedBackup, current: RecordSummary) => {
      const message = describeReplacement(current);
      if (!(await confirm({ title: 'Replace all data?', message, confirmLabel: 'Replace', destructive: true }))) return;
      await runWithProgress({ title: 'Restoring the backup' }, ({ reportProgress }) =>
        runService(restoreBackup, backup, { onProgress: reportProgress }).finally(() => setStagedBackup(null)),
      );
      services.haptics.playFeedback('success');
      showToast({ message: 'Backup restored' });
    },
  );

  return { stagedBackup, chooseBackup, replaceData, discardBackup: () => setStagedBackup(null) };
}
