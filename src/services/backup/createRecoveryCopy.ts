import { connectDatabase } from '@/database/openDatabase';
import { BACKUP_MIME } from '@/domain/backup';
import { sumSizeBytes } from '@/domain/files';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { LocalFile } from '@/platform/media';

import { getToday } from '../context';
import { createCompleteArchive, listFiles } from '../files/archives';
import { discardDirectory, fillTemporaryDirectory } from '../files/temporaryDirectories';
import { assertFreeSpace } from './assertFreeSpace';
import { writeBackupDirectory } from './writeBackupDirectory';

interface RecoveryCopy {
  /** The temporary directory that holds `file`. */
  directory: string;
  file: LocalFile;
  /** True when the database was readable, so the copy also holds a backup that the app can import. */
  isImportable: boolean;
}

/** Writes a backup at the stored schema version, and adds every other file of the data directory to it. */
async function stageImportableCopy(services: DeviceServices, stagingDirectory: string): Promise<void> {
  const { fileStorage } = services;
  const connection = await services.openSqlConnection();
  const manifest = await connectDatabase(connection)
    .transaction()
    .execute((database) => writeBackupDirectory({ ...services, database }, stagingDirectory, {}))
    .finally(() => connection.close());

  const stagedPaths = new Set(manifest.files.map((file) => file.path));
  for (const { path } of await listFiles(fileStorage, fileStorage.dataDirectory)) {
    if (stagedPaths.has(path)) continue;
    await fileStorage.copyFile(`${fileStorage.dataDirectory}/${path}`, `${stagingDirectory}/${path}`);
  }
}

async function archiveDirectory(services: DeviceServices, sourceDirectory: string, archivePath: string): Promise<void> {
  await assertFreeSpace(services.fileStorage, sumSizeBytes(await listFiles(services.fileStorage, sourceDirectory)));
  await createCompleteArchive(services, sourceDirectory, archivePath);
}

/** Archives the whole data directory when startup has failed. No other connection to the database may be open. */
export function createRecoveryCopy(services: DeviceServices): Promise<RecoveryCopy> {
  return fillTemporaryDirectory(services, async (directory) => {
    const stagingDirectory = `${directory}/staging`;
    const file = { path: `${directory}/SiteMethod recovery copy ${getToday(services)}.zip`, mime: BACKUP_MIME };
    try {
      await stageImportableCopy(services, stagingDirectory);
      await archiveDirectory(services, stagingDirectory, file.path);
      return { directory, file, isImportable: true };
    } catch {
      // Archiving the data directory in place needs no readable database, and half the space.
      await services.fileStorage.remove(stagingDirectory);
      await services.fileStorage.remove(file.path);
      await archiveDirectory(services, services.fileStorage.dataDirectory, file.path);
      return { directory, file, isImportable: false };
    } finally {
      await discardDirectory(services, stagingDirectory);
    }
  });
}
