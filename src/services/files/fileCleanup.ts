import { getAppState } from '@/database/appState';
import { selectValues } from '@/database/expressions';
import { FILES_DIRECTORY_NAME, type StoredFile } from '@/domain/files';

import type { ServiceContext } from '../context';
import { resolveStoredPath } from './paths';
import { TEMPORARY_DIRECTORY_NAME } from './temporaryDirectories';

/** A younger file can belong to an import in progress, or be open in an app that it was shared with. */
const MIN_CLEANUP_AGE_MS = 24 * 60 * 60 * 1000;

export function getStoredPaths(files: readonly StoredFile[]): string[] {
  return files.flatMap(({ filePath, thumbnailPath }) => (thumbnailPath ? [filePath, thumbnailPath] : [filePath]));
}

async function deleteUnreferencedFiles({ database, fileStorage }: ServiceContext, paths: string[]): Promise<void> {
  const rows = await database
    .selectFrom('referencedFiles')
    .select('path')
    .where('path', 'in', selectValues(paths))
    .execute();
  const referencedPaths = new Set(rows.map((row) => row.path));
  for (const path of paths) {
    if (!referencedPaths.has(path)) await fileStorage.remove(resolveStoredPath(fileStorage, path));
  }
}

/** Deletes those of `paths` that no row refers to. Call it after the transaction that removed their rows. */
export async function releaseFiles(context: ServiceContext, paths: string[]): Promise<void> {
  try {
    await deleteUnreferencedFiles(context, paths);
  } catch {
    // The user's operation has already committed, and deleteStaleFiles removes what is left.
  }
}

async function listStaleNames({ fileStorage, getCurrentTime }: ServiceContext, directory: string): Promise<string[]> {
  if (!(await fileStorage.exists(directory))) return [];
  const cutoffTime = getCurrentTime().getTime() - MIN_CLEANUP_AGE_MS;
  const entries = await fileStorage.listDirectory(directory);
  return entries.filter((entry) => entry.modifiedAt < cutoffTime).map((entry) => entry.name);
}

/** Deletes temporary directories and orphaned stored files that are more than a day old. */
export async function deleteStaleFiles(context: ServiceContext): Promise<void> {
  const { database, fileStorage } = context;
  const temporaryDirectory = `${fileStorage.cacheDirectory}/${TEMPORARY_DIRECTORY_NAME}`;
  for (const name of await listStaleNames(context, temporaryDirectory)) {
    await fileStorage.remove(`${temporaryDirectory}/${name}`);
  }

  if (!(await getAppState(database)).allowsOrphanCleanup) return;
  const names = await listStaleNames(context, resolveStoredPath(fileStorage, FILES_DIRECTORY_NAME));
  await deleteUnreferencedFiles(
    context,
    names.map((name) => `${FILES_DIRECTORY_NAME}/${name}`),
  );
}
