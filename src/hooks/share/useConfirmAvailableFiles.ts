import { useOverlay } from '@/components/overlay/useOverlay';
import type { SharedFile } from '@/domain/sharePackage';
import { formatBulletList, formatCount } from '@/domain/text';
import { findMissingFiles } from '@/services/share/shareStoredFiles';

import { useDeviceServices } from '../useDeviceServices';

/**
 * Returns a function that names any of `files` that is missing and asks whether to share the rest. It resolves with
 * the files that exist, or with null when the user cancels or nothing is left to share.
 */
export function useConfirmAvailableFiles() {
  const services = useDeviceServices();
  const { confirm, showMessage } = useOverlay();

  return async (files: readonly SharedFile[], { includePdf = false } = {}): Promise<SharedFile[] | null> => {
    const missingFiles = await findMissingFiles(services, files);
    const availableFiles = files.filter((file) => !missingFiles.includes(file));
    if (missingFiles.length === 0) return availableFiles;

    const title = `${formatCount(missingFiles.length, 'file is', 'files are')} missing`;
    const fileList = formatBulletList(missingFiles.map((file) => file.title));
    const message = `No longer on this phone:\n${fileList}\n\nTo include a missing file, add it again or restore a backup.`;
    if (availableFiles.length === 0 && !includePdf) {
      await showMessage({ title, message });
      return null;
    }
    return (await confirm({ title, message, confirmLabel: 'Share the rest' })) ? availableFiles : null;
  };
}
