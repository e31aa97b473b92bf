import { useOverlay } from '@/components/overlay/useOverlay';
import { isDeviceError } from '@/domain/errors';
import type { FileViewer } from '@/platform/media';

import { useDeviceServices } from '../useDeviceServices';

type ViewedFile = Parameters<FileViewer['openFile']>[0];

/** Returns a function that opens a PDF in the system viewer, and offers `shareFile` on a phone that has none. */
export function useFileViewer(): (file: ViewedFile, shareFile: () => Promise<void>) => Promise<void> {
  const { fileViewer } = useDeviceServices();
  const { confirm } = useOverlay();

  return async (file, shareFile) => {
    try {
      await fileViewer.openFile(file);
    } catch (error) {
      if (!isDeviceError(error, 'NoViewer')) throw error;
      if (await confirm({ title: 'No PDF viewer', message: error.userMessage, confirmLabel: 'Share' }))
        await shareFile();
    }
  };
}
