import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '@/components/overlay/useOverlay';
import { AppError } from '@/domain/errors';
import { isImageMime, type StoredFile } from '@/domain/files';
import type { RootNavigation } from '@/navigation/types';
import { resolveStoredPath } from '@/services/files/paths';
import { shareStoredFiles } from '@/services/share/shareStoredFiles';

import { useAction } from '../useAction';
import { useDeviceServices } from '../useDeviceServices';
import { useFileViewer } from './useFileViewer';

type TitledFile = StoredFile & { title: string };

const ZIP_NOTICE = {
  title: 'ZIP files have no preview',
  message: 'Share it with another app, such as Files, to see what is inside.',
};

/** Returns a function that opens an image in the app and a PDF in the system viewer, and offers to share the rest. */
export function useOpenStoredFile(): (file: TitledFile) => void {
  const deviceServices = useDeviceServices();
  const navigation = useNavigation<RootNavigation>();
  const { confirm } = useOverlay();
  const openInViewer = useFileViewer();
  const { fileStorage } = deviceServices;

  return useAction('Could not open the file', async (file: TitledFile) => {
    const { filePath, mime, title } = file;
    const path = resolveStoredPath(fileStorage, filePath);
    if (!(await fileStorage.exists(path))) {
      throw new AppError(
        `Stored file does not exist: filePath=${filePath}`,
        `“${title}” is no longer on this phone. Add it again, or restore a backup.`,
      );
    }
    if (isImageMime(mime)) return navigation.navigate('ImagePreview', { path, title });
    const shareFile = () => shareStoredFiles(deviceServices, [file]);
    if (mime === 'application/pdf') return openInViewer({ path, mime, title }, shareFile);
    if (await confirm({ ...ZIP_NOTICE, confirmLabel: 'Share' })) await shareFile();
  }).run;
}
