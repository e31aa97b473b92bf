import { AppError } from '@/domain/errors';
import { sumSizeBytes } from '@/domain/files';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { FileStorage } from '@/platform/storage';

interface ListedFile {
  /** Relative to the listed directory. */
  path: string;
  sizeBytes: number;
}

/** Lists the files of `directory` and of its subdirectories. */
export async function listFiles(fileStorage: FileStorage, directory: string, pathPrefix = ''): Promise<ListedFile[]> {
  let files: ListedFile[] = [];
  for (const { name, isDirectory, sizeBytes } of await fileStorage.listDirectory(directory)) {
    if (isDirectory)
      files = files.concat(await listFiles(fileStorage, `${directory}/${name}`, `${pathPrefix}${name}/`));
    else files.push({ path: `${pathPrefix}${name}`, sizeBytes });
  }
  return files;
}

/** The iOS archiver ignores a failure to write an entry, so this compares the archive's content size with its source. */
export async function createCompleteArchive(
  { fileStorage, zipArchiver }: DeviceServices,
  sourceDirectory: string,
  archivePath: string,
): Promise<void> {
  await zipArchiver.createArchive(sourceDirectory, archivePath);
  const expectedBytes = sumSizeBytes(await listFiles(fileStorage, sourceDirectory));
  const entries = await zipArchiver.listEntries(archivePath);
  const archivedBytes = sumSizeBytes(entries);
  if (archivedBytes === expectedBytes) return;
  throw new AppError(
    `archivePath=${archivePath} has entryCount=${entries.length} and archivedBytes=${archivedBytes}; expected ${expectedBytes}`,
    'The ZIP file could not be written in full. Your data is untouched. Free up some space, then try again.',
  );
}
