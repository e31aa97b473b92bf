import { useOverlay } from '@/components/overlay/useOverlay';
import { createRecoveryCopy } from '@/services/backup/createRecoveryCopy';
import { discardDirectory } from '@/services/files/temporaryDirectories';

import { useAction, type Action } from '../useAction';
import { useDeviceServices } from '../useDeviceServices';

const IMPORTABLE_MESSAGE =
  'The copy includes a backup of your records. Import it in Settings, on another phone or once the app opens again. Keep this app installed until that has worked.';

const RAW_MESSAGE =
  'The copy holds your photos and files, which open on any computer, and your database exactly as it is. The app cannot import it, but an IT specialist may be able to recover your records from it.';

export function useSaveRecoveryCopy(): Action<[]> {
  const services = useDeviceServices();
  const { runWithProgress, showMessage } = useOverlay();

  return useAction('Could not save a copy', async () => {
    const copy = await runWithProgress({ title: 'Copying your data' }, () => createRecoveryCopy(services));
    const outcome = await services.fileSaver
      .saveFile(copy.file)
      .finally(() => discardDirectory(services, copy.directory));
    if (outcome === 'cancelled') return;
    await showMessage({ title: 'Copy saved', message: copy.isImportable ? IMPORTABLE_MESSAGE : RAW_MESSAGE });
  });
}
