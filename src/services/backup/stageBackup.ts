import { replaceRows } from '@/database/backup/replaceRows';
import { getRecordSummary, getUsedDatabaseBytes, listReferencedPaths } from '@/database/backup/summaries';
import { validateReferences } from '@/database/backup/validateReferences';
import { validateValues } from '@/database/backup/validateValues';
import type { Database } from '@/database/schema';
import { BackupError, getManifestPages, type Manifest, type ManifestEntry, type RecordSummary } from '@/domain/backup';
import { sumSizeBytes } from '@/domain/files';
import type { PickedFile } from '@/platform/media';
import type { FileStorage } from '@/platform/storage';

import type { ServiceContext } from '../context';
import { fillTemporaryDirectory } from '../files/temporaryDirectories';
import { createProgressCounter, scaleProgress, startStage, type ProgressOptions } from '../progress';
import { assertFreeSpace } from './assertFreeSpace';
import { readJsonFile } from './jsonFiles';
import { unpackBackup, type UnpackedBackup } from './unpackBackup';

/** Stored rows with their indexes take less than this multiple of their size as JSON. */
const DATABASE_TO_JSON_RATIO = 1.5;

/** A backup that has passed every check, and waits in `directory` for the user's confirmation. */
export interface StagedBackup extends UnpackedBackup {
  directory: string;
  summary: RecordSummary;
}

/** Thrown to roll back a trial restore that succeeded. */
class TrialRollback extends Error {
  readonly summary: RecordSummary;

  constructor(summary: RecordSummary) {
    super('Rolling back the trial restore');
    this.summary = summary;
  }
}

/** Returns the `readPage` of `replaceRows`, which reports progress under `label`. */
export function createPageReader(
  fileStorage: FileStorage,
  { manifest, rootDirectory }: UnpackedBackup,
  label: string,
  options: ProgressOptions,
): (page: ManifestEntry) => Promise<string> {
  const reportBytes = createProgressCounter(options, label, sumSizeBytes(getManifestPages(manifest)));
  return ({ path, sizeBytes }) => {
    reportBytes(sizeBytes);
    return readJsonFile(fileStorage, `${rootDirectory}/${path}`, sizeBytes);
  };
}

async function validateFileReferences(database: Database, { files, missingFiles }: Manifest): Promise<void> {
  const listedPaths = new Set([...files, ...missingFiles].map((file) => file.path));
  const unlistedPath = (await listReferencedPaths(database)).find((path) => !listedPaths.has(path));
  if (unlistedPath) throw new BackupError('BrokenReferences', `The manifest does not list path=${unlistedPath}`);
}

/** Restores the rows and rolls back, so that SQLite has checked each constraint before the user is asked to confirm. */
async function runTrialRestore(
  context: ServiceContext,
  backup: UnpackedBackup,
  options: ProgressOptions,
): Promise<RecordSummary> {
  const { manifest } = backup;
  const readPage = createPageReader(context.fileStorage, backup, 'Checking every record', options);
  try {
    return await context.database.transaction().execute(async (transaction) => {
      await replaceRows(transaction, { manifest, readPage, renamedPaths: {} });
      await validateValues(transaction);
      await validateReferences(transaction);
      await validateFileReferences(transaction, manifest);
      throw new TrialRollback(await getRecordSummary(transaction));
    });
  } catch (error) {
    if (error instanceof TrialRollback) return error.summary;
    throw error;
  }
}

/** Checks and unpacks `file` without changing current data. Throws `BackupError` when it cannot be imported. */
export function stageBackup(
  context: ServiceContext,
  file: PickedFile,
  options: ProgressOptions = {},
): Promise<StagedBackup> {
  const { database, fileStorage } = context;
  return fillTemporaryDirectory(context, async (directory) => {
    const archivePath = `${directory}/backup.zip`;
    startStage(options, 'Opening the backup', 0);
    await assertFreeSpace(fileStorage, file.sizeBytes ?? 0);
    await file.copyTo(archivePath);
    const backup = await unpackBackup(context, archivePath, directory, scaleProgress(options, 0.1, 0.6));
    await fileStorage.remove(archivePath);

    // The rollback journal holds the current rows while the new ones are written.
    const newRowBytes = DATABASE_TO_JSON_RATIO * sumSizeBytes(getManifestPages(backup.manifest));
    await assertFreeSpace(fileStorage, newRowBytes + (await getUsedDatabaseBytes(database)));
    return { ...backup, directory, summary: await runTrialRestore(context, backup, scaleProgress(options, 0.6, 1)) };
  });
}
