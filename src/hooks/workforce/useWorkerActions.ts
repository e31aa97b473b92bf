import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';

import type { SelectOption } from '@/components/overlay/types';
import { useOverlay } from '@/components/overlay/useOverlay';
import { formatCount } from '@/domain/text';
import { filterExpiredEvidence } from '@/domain/workforce';
import type { RootNavigation } from '@/navigation/types';
import { shareStoredFiles } from '@/services/share/shareStoredFiles';
import { deleteWorker, setWorkerArchived } from '@/services/workforce/editWorkers';

import { useConfirmAvailableFiles } from '../share/useConfirmAvailableFiles';
import { useAction } from '../useAction';
import { useDeviceServices } from '../useDeviceServices';
import { useRunService } from '../useRunService';
import { useShowError } from '../useShowError';
import { useToday } from '../useToday';
import type { WorkerDetails } from './workerQueries';

function getMenuOptions({ worker, documentCount }: WorkerDetails): SelectOption<'archive' | 'restore' | 'delete'>[] {
  const description =
    documentCount > 0
      ? `Named on ${formatCount(documentCount, 'document')}, so cannot be deleted`
      : 'Hides them and keeps their records';
  const archiveOption = worker.archived
    ? ({ value: 'restore', label: 'Restore worker', icon: ArchiveRestore } as const)
    : ({ value: 'archive', label: 'Archive worker', description, icon: Archive } as const);
  if (documentCount > 0) return [archiveOption];
  return [archiveOption, { value: 'delete', label: 'Delete worker', icon: Trash, destructive: true }];
}

export function useWorkerActions(details: WorkerDetails) {
  const { worker, evidence } = details;
  const navigation = useNavigation<RootNavigation>();
  const deviceServices = useDeviceServices();
  const runService = useRunService();
  const confirmAvailableFiles = useConfirmAvailableFiles();
  const showError = useShowError();
  const today = useToday();
  const { confirm, selectOption, showToast } = useOverlay();

  // Not an action, because the Undo toast can outlive the screen.
  function restoreWorker(): void {
    runService(setWorkerArchived, worker.id, false).then(
      () => showToast({ message: `${worker.name} restored` }),
      (error: unknown) => showError('Could not restore the worker', error),
    );
  }

  async function archiveWorker(): Promise<void> {
    await runService(setWorkerArchived, worker.id, true);
    showToast({ message: `${worker.name} archived`, action: { label: 'Undo', onPress: restoreWorker } });
  }

  async function promptDelete(): Promise<void> {
    const records =
      evidence.length > 0 ? `Their details and ${formatCount(evidence.length, 'evidence record')}` : 'Their details';
    const message = `${records} will be deleted from this phone. This cannot be undone.`;
    if (!(await confirm({ title: `Delete ${worker.name}?`, message, confirmLabel: 'Delete', destructive: true })))
      return;
    await runService(deleteWorker, worker.id);
    navigation.goBack();
    showToast({ message: `${worker.name} deleted` });
  }

  async function confirmExpiredEvidence(): Promise<boolean> {
    const expiredItems = filterExpiredEvidence(evidence, today);
    if (expiredItems.length === 0) return true;
    return confirm({
      title: `${formatCount(expiredItems.length, 'record has', 'records have')} expired`,
      message: expiredItems.map((item) => item.title).join('\n'),
      confirmLabel: 'Share anyway',
    });
  }

  const showMenu = useAction('Could not change the worker', async () => {
    const choice = await selectOption({ title: worker.name, options: getMenuOptions(details) });
    if (choice === 'archive') await archiveWorker();
    if (choice === 'restore') restoreWorker();
    if (choice === 'delete') await promptDelete();
  });

  const shareEvidence = useAction('Could not share the evidence', async () => {
    if (!(await confirmExpiredEvidence())) return;
    const files = await confirmAvailableFiles(
      evidence.map((item) => ({ ...item, title: `${worker.name} - ${item.title}` })),
    );
    if (files) await shareStoredFiles(deviceServices, files);
  });

  return { showMenu, shareEvidence, restoreWorker };
}
