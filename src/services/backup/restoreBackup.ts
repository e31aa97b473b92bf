import { getBuiltInHazardTemplates } from '@/content/builtInHazardTemplates';
import { getAppState } from '@/database/appState';
import { replaceRows } from '@/database/backup/replaceRows';
import { listReferencedPaths } from '@/database/backup/summaries';
import { syncBuiltInHazards } from '@/database/hazardTemplates';
import type { AppState, Database } from '@/database/schema';
import type { ManifestEntry } from '@/domain/backup';
import { FILES_DIRECTORY_NAME, sumSizeBytes } from '@/domain/files';

import type { ServiceContext } from '../context';
import { releaseFiles } from '../files/fileCleanup';
import { resolveStoredPath } from '../files/paths';
import { discardDirectory } from '../files/temporaryDirectories';
import { createProgressCounter, scaleProgress, type ProgressOptions } from '../progress';
import { createPageReader, type StagedBackup } from './stageBackup';

/** Returns the path under which `file` is stored. An existing file is never overwritten. */
async function addFile(context: ServiceContext, backup: StagedBackup, file: ManifestEntry): Promise<string> {
  const { fileStorage, generateId } = context;
  let storedPath = file.path;
  const existingPath = resolveStoredPath(fileStorage, file.path);
  if (await fileStorage.exists(existingPath)) {
    if ((await fileStorage.hashFile(existingPath)) === file.sha256) return file.path;
    const extension = /\.\w+$/.exec(file.path)?.[0] ?? '';
    storedPath = `${FILES_DIRECTORY_NAME}/${generateId()}${extension}`;
  }
  // A move is atomic, so an interruption cannot leave a partial file under a name that a row refers to.
  await fileStorage.moveFile(`${backup.rootDirectory}/${file.path}`, resolveStoredPath(fileStorage, storedPath));
  return storedPath;
}

/** `appState` describes this device, so the backup contributes only its reference counter. */
async function mergeAppState(transaction: Database, deviceState: AppState): Promise<void> {
  const backupState = await getAppState(transaction);
  const lastSequence = Math.max(deviceState.lastSequence, backupState.lastSequence);
  await transaction
    .updateTable('appState')
    .set({ ...deviceState, lastSequence, unexportedSince: null, writeCount: deviceState.writeCount + 1 })
    .execute();
}

/** Returns the stored paths that the replaced rows referred to. */
function replaceRecords(
  { database, fileStorage }: ServiceContext,
  backup: StagedBackup,
  storedPaths: Map<string, string>,
  options: ProgressOptions,
): Promise<string[]> {
  const readPage = createPageReader(fileStorage, backup, 'Restoring your records', options);
  const renamedPaths = Object.fromEntries([...storedPaths].filter(([path, storedPath]) => path !== storedPath));
  return database.transaction().execute(async (transaction) => {
    const previousPaths = await listReferencedPaths(transaction);
    const deviceState = await getAppState(transaction);
    await replaceRows(transaction, { manifest: backup.manifest, readPage, renamedPaths });
    await mergeAppState(transaction, deviceState);
    await syncBuiltInHazards(transaction, getBuiltInHazardTemplates());
    return previousPaths;
  });
}

/** Adds the files, replaces all rows in one transaction, then removes the old files. Any outcome consumes `backup`. */
export async function restoreBackup(
  context: ServiceContext,
  backup: StagedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  const { files } = backup.manifest;
  const reportBytes = createProgressCounter(
    scaleProgress(options, 0, 0.3),
    'Restoring your files',
    sumSizeBytes(files),
  );
  const storedPaths = new Map<string, string>();
  let previousPaths: string[] = [];
  try {
    for (const file of files) {
      storedPaths.set(file.path, await addFile(context, backup, file));
      reportBytes(file.sizeBytes);
    }
    previousPaths = await replaceRecords(context, backup, storedPaths, scaleProgress(options, 0.3, 1));
  } finally {
    // After a commit no row refers to the previous files, and after a failure none refers to the added ones.
    await releaseFiles(context, [...previousPaths, ...storedPaths.values()]);
    await discardDirectory(context, backup.directory);
  }
}
