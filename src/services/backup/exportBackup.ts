import { getAppState, markExported } from '@/database/appState';
import { BACKUP_MIME, BackupError, type MissingFile } from '@/domain/backup';
import type { Timestamp } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { LocalFile } from '@/platform/media';

import { getToday, type ServiceContext } from '../context';
import { discardDirectory, fillTemporaryDirectory } from '../files/temporaryDirectories';
import { scaleProgress, startStage, type ProgressOptions } from '../progress';
import { unpackBackup } from './unpackBackup';
import { writeBackupDirectory } from './writeBackupDirectory';

export interface ExportedBackup {
  /** The temporary directory that holds `file`. */
  directory: string;
  file: LocalFile;
  fileName: string;
  sizeBytes: number;
  missingFiles: MissingFile[];
  snapshot: { createdAt: Timestamp; writeCount: number };
}

/** The iOS archiver ignores write errors, so the archive is read back the way that an import reads it. */
async function verifyArchive(
  context: ServiceContext,
  archivePath: string,
  directory: string,
  options: ProgressOptions,
) {
  try {
    await unpackBackup(context, archivePath, directory, options);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    throw new AppError(
      `Verification of archivePath=${archivePath} failed: ${error.message}`,
      'The backup failed its final check, so it was discarded. Your records are safe. Try again.',
      { cause: error },
    );
  }
}

/** Builds and verifies a backup in the cache directory. */
export function exportBackup(context: ServiceContext, options: ProgressOptions = {}): Promise<ExportedBackup> {
  const { fileStorage, zipArchiver } = context;
  return fillTemporaryDirectory(context, async (directory) => {
    const stagingDirectory = `${directory}/staging`;
    const fileName = `SiteMethod backup ${getToday(context)}.zip`;
    const archivePath = `${directory}/${fileName}`;

    const { createdAt, missingFiles, writeCount } = await context.database.transaction().execute(async (database) => ({
      ...(await writeBackupDirectory({ ...context, database }, stagingDirectory, scaleProgress(options, 0, 0.5))),
      writeCount: (await getAppState(database)).writeCount,
    }));

    startStage(options, 'Compressing', 0.5);
    await zipArchiver.createArchive(stagingDirectory, archivePath);
    await fileStorage.remove(stagingDirectory);
    await verifyArchive(context, archivePath, stagingDirectory, scaleProgress(options, 0.7, 1));
    await fileStorage.remove(stagingDirectory);

    return {
      directory,
      file: { path: archivePath, mime: BACKUP_MIME },
      fileName,
      sizeBytes: await fileStorage.getSizeBytes(archivePath),
      missingFiles,
      snapshot: { createdAt, writeCount },
    };
  });
}

/** Asks where to save `backup`, then discards it. Only a confirmed save sets the last export date. */
export async function saveBackup(context: ServiceContext, backup: ExportedBackup): Promise<'saved' | 'cancelled'> {
  const outcome = await context.fileSaver
    .saveFile(backup.file)
    .finally(() => discardDirectory(context, backup.directory));
  if (outcome === 'saved') await markExported(context.database, backup.snapshot);
  return outcome;
}
