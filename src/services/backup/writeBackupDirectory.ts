import { getUsedDatabaseBytes, listReferencedPaths, nameStoredFiles } from '@/database/backup/summaries';
import { listTables, readPages, type TableDefinition } from '@/database/backup/tablePages';
import { getStoredSchemaVersion } from '@/database/migrateDatabase';
import {
  BACKUP_FORMAT,
  MANIFEST_FILE_NAME,
  TABLES_DIRECTORY_NAME,
  type Manifest,
  type ManifestEntry,
  type ManifestTable,
} from '@/domain/backup';
import { FILES_DIRECTORY_NAME, sumSizeBytes } from '@/domain/files';
import type { FileStorage } from '@/platform/storage';

import { getTimestamp, type ServiceContext } from '../context';
import { resolveStoredPath } from '../files/paths';
import { createProgressCounter, startStage, type ProgressOptions } from '../progress';
import { assertFreeSpace } from './assertFreeSpace';
import { writeJsonFile } from './jsonFiles';

/** The staged copy and the archive exist at the same time. */
const COPY_COUNT = 2;
const PROGRESS_LABEL = 'Copying your records';

interface Destination {
  directory: string;
  reportBytes: (byteCount: number) => void;
}

/** Maps the relative path of each stored file to its size. */
async function getStoredFileSizes(fileStorage: FileStorage): Promise<Map<string, number>> {
  const entries = await fileStorage.listDirectory(resolveStoredPath(fileStorage, FILES_DIRECTORY_NAME));
  return new Map(entries.map(({ name, sizeBytes }) => [`${FILES_DIRECTORY_NAME}/${name}`, sizeBytes]));
}

async function writeTable(
  { database, fileStorage }: ServiceContext,
  definition: TableDefinition,
  { directory, reportBytes }: Destination,
): Promise<ManifestTable> {
  const table: ManifestTable = { ...definition, rowCount: 0, pages: [] };
  await readPages(database, definition, async ({ json, rowCount }) => {
    const path = `${TABLES_DIRECTORY_NAME}/${table.name}-${table.pages.length + 1}.json`;
    const sizeBytes = await writeJsonFile(fileStorage, `${directory}/${path}`, json);
    table.pages.push({ path, sizeBytes, sha256: await fileStorage.hashFile(`${directory}/${path}`) });
    table.rowCount += rowCount;
    reportBytes(sizeBytes);
  });
  return table;
}

async function copyStoredFile(
  { fileStorage }: ServiceContext,
  { path, sizeBytes }: Omit<ManifestEntry, 'sha256'>,
  { directory, reportBytes }: Destination,
): Promise<ManifestEntry> {
  const sourcePath = resolveStoredPath(fileStorage, path);
  await fileStorage.copyFile(sourcePath, `${directory}/${path}`);
  reportBytes(sizeBytes);
  // The digest is the original's, so that verification detects a bad copy.
  return { path, sizeBytes, sha256: await fileStorage.hashFile(sourcePath) };
}

/** Writes every table, file and the manifest. `context.database` must be a transaction, which keeps them consistent. */
export async function writeBackupDirectory(
  context: ServiceContext,
  directory: string,
  options: ProgressOptions,
): Promise<Manifest> {
  const { database, fileStorage } = context;
  startStage(options, PROGRESS_LABEL, 0);
  const fileSizes = await getStoredFileSizes(fileStorage);
  const paths = await listReferencedPaths(database);
  const missingPaths = paths.filter((path) => !fileSizes.has(path));
  const files = paths.flatMap((path) => {
    const sizeBytes = fileSizes.get(path);
    return sizeBytes === undefined ? [] : [{ path, sizeBytes }];
  });
  const totalBytes = (await getUsedDatabaseBytes(database)) + sumSizeBytes(files);
  await assertFreeSpace(fileStorage, COPY_COUNT * totalBytes);

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    schemaVersion: await getStoredSchemaVersion(database),
    createdAt: getTimestamp(context),
    tables: [],
    files: [],
    missingFiles: missingPaths.length > 0 ? await nameStoredFiles(database, missingPaths) : [],
  };
  const destination = { directory, reportBytes: createProgressCounter(options, PROGRESS_LABEL, totalBytes) };
  await fileStorage.createDirectory(`${directory}/${TABLES_DIRECTORY_NAME}`);
  await fileStorage.createDirectory(`${directory}/${FILES_DIRECTORY_NAME}`);
  for (const table of await listTables(database)) manifest.tables.push(await writeTable(context, table, destination));
  for (const file of files) manifest.files.push(await copyStoredFile(context, file, destination));
  await writeJsonFile(fileStorage, `${directory}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest));
  return manifest;
}
