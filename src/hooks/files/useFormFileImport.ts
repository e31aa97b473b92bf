import { useEffect, useState } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { StoredFile } from '@/domain/files';
import type { PickedFile } from '@/platform/media';
import { getStoredPaths, releaseFiles } from '@/services/files/fileCleanup';
import { importFile } from '@/services/files/importFile';

import { useServiceContext } from '../useServiceContext';

/** Returns a function that imports a file before its form is saved. Unmounting deletes each file that got no row. */
export function useFormFileImport(): (pickedFile: PickedFile) => Promise<StoredFile> {
  const context = useServiceContext();
  const { runWithProgress } = useOverlay();
  const [importedFiles] = useState(() => new Set<StoredFile>());

  useEffect(() => () => void releaseFiles(context, getStoredPaths([...importedFiles])), [context, importedFiles]);

  return async (pickedFile) => {
    const file = await runWithProgress({ title: 'Adding the file' }, () => importFile(context, pickedFile));
    importedFiles.add(file);
    return file;
  };
}
