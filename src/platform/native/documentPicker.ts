import { errorCodes, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';

import type { FilePicker, FileSaver } from '../media';
import { fileStorage } from './fileStorage';
import { toFilePath, toFileUri } from './fileUri';
import { hasErrorCode, mapDiskFullError } from './nativeErrors';

/** Android's document providers label ZIP files with any of these MIME types. iOS takes one type identifier. */
const ZIP_TYPES =
  Platform.OS === 'android' ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream'] : [types.zip];

const FILTER_TYPES = {
  attachment: [types.pdf, types.images, ...ZIP_TYPES],
  image: [types.images],
  zip: ZIP_TYPES,
};

/** Returns the path of a copy that is alone in a new cache directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'success') return toFilePath(copy.localUri);
  throw new AppError(
    `keepLocalCopy failed: ${copy.copyError}`,
    'This file could not be read. Check that it is not empty and is downloaded to your phone, then try again.',
  );
}

async function copyDocument(uri: string, targetPath: string): Promise<void> {
  const cachedPath = await mapDiskFullError(() => copyToCache(uri));
  try {
    await fileStorage.moveFile(cachedPath, targetPath);
  } finally {
    await fileStorage.remove(cachedPath.slice(0, cachedPath.lastIndexOf('/')));
  }
}

export const pickFiles: FilePicker['pickFiles'] = async ({ filter, multiple }) => {
  try {
    // On iOS `keepLocalCopy` moves its source, so only the `import` mode leaves the user's original in place.
    const documents = await pick({ mode: 'import', type: FILTER_TYPES[filter], allowMultiSelection: multiple });
    return documents.map(({ uri, name, size }) => ({
      name,
      sizeBytes: size,
      copyTo: (targetPath) => copyDocument(uri, targetPath),
    }));
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return [];
    throw error;
  }
};

export const fileSaver: FileSaver = {
  async saveFile({ path, mime }) {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    try {
      // Without `copy`, iOS moves the source file.
      const [result] = await saveDocuments({ sourceUris: [toFileUri(path)], fileName, mimeType: mime, copy: true });
      if (result.error) throw new Error(result.error);
      return 'saved';
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return 'cancelled';
      throw new AppError(
        `saveDocuments failed for fileName=${fileName}: ${String(error)}`,
        'The file could not be saved there. Check that it has enough space, or choose another location.',
        { cause: error },
      );
    }
  },
};
