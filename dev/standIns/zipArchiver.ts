import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter, type Entry } from '@zip.js/zip.js';

import { DeviceError } from '@/domain/errors';
import type { ZipArchiver } from '@/platform/media';

import { createOverlapGuard } from './callChecks';
import { getParentPath } from './FileBackend';
import type { StandInFileStorage } from './fileStorage';

async function readEntries(fileStorage: StandInFileStorage, archivePath: string): Promise<Entry[]> {
  try {
    const source = new Uint8ArrayReader(await fileStorage.readBytes(archivePath));
    // The phones list unsafe names and refuse them only at extraction.
    return await new ZipReader(source, { useWebWorkers: false, filenameValidation: 'tolerant' }).getEntries();
  } catch (error) {
    throw new DeviceError('UnreadableArchive', `Cannot read archivePath=${archivePath}`, { cause: error });
  }
}

/** An item of `entryPaths` also selects the entries below it, as on the phones. */
function isSelected({ filename }: Entry, entryPaths: string[] | undefined): boolean {
  return entryPaths?.some((path) => filename === path || filename.startsWith(`${path}/`)) ?? true;
}

export function createZipArchiver(fileStorage: StandInFileStorage): ZipArchiver {
  const runExclusively = createOverlapGuard('ZipArchiver');
  return {
    createArchive: (sourceDirectory, archivePath) =>
      runExclusively(async () => {
        const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
        for (const path of await fileStorage.listFilePaths(sourceDirectory)) {
          await writer.add(path, new Uint8ArrayReader(await fileStorage.readBytes(`${sourceDirectory}/${path}`)));
        }
        await fileStorage.createFile(archivePath, await writer.close());
      }),

    listEntries: (archivePath) =>
      runExclusively(async () =>
        (await readEntries(fileStorage, archivePath)).map((entry) => ({
          path: entry.filename,
          sizeBytes: entry.uncompressedSize,
          isDirectory: entry.directory,
          isEncrypted: entry.encrypted,
        })),
      ),

    extractArchive: (archivePath, targetDirectory, entryPaths) =>
      runExclusively(async () => {
        for (const entry of await readEntries(fileStorage, archivePath)) {
          // Android creates no empty directories.
          if (entry.directory || !isSelected(entry, entryPaths)) continue;
          // fileStorage rejects a path with a ".." segment.
          const targetPath = `${targetDirectory}/${entry.filename}`;
          await fileStorage.createDirectory(getParentPath(targetPath));
          const bytes = await entry.getData(new Uint8ArrayWriter(), { checkSignature: true });
          await fileStorage.remove(targetPath);
          await fileStorage.createFile(targetPath, bytes);
        }
      }),
  };
}
