import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import {
  BACKUP_LIMITS,
  BackupError,
  getManifestPages,
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
  type ManifestEntry,
} from '@/domain/backup';
import { isDeviceError } from '@/domain/errors';
import { sumSizeBytes } from '@/domain/files';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { FileStorage } from '@/platform/storage';

import { createProgressCounter, scaleProgress, startStage, type ProgressOptions } from '../progress';
import { assertFreeSpace } from './assertFreeSpace';
import { inspectArchive } from './inspectArchive';
import { readJsonFile } from './jsonFiles';

export interface UnpackedBackup {
  manifest: Manifest;
  /** The directory that the manifest's paths are relative to. */
  rootDirectory: string;
}

async function extractEntries(
  { fileStorage, zipArchiver }: DeviceServices,
  archivePath: string,
  targetDirectory: string,
  entryPaths?: string[],
): Promise<void> {
  await fileStorage.createDirectory(targetDirectory);
  try {
    await zipArchiver.extractArchive(archivePath, targetDirectory, entryPaths);
  } catch (error) {
    if (isDeviceError(error, 'DiskFull')) throw error;
    throw new BackupError('AlteredEntry', `Cannot extract archivePath=${archivePath}`, { cause: error });
  }
}

function assertJsonSize(sizeBytes: number): void {
  if (sizeBytes <= BACKUP_LIMITS.jsonBytes) return;
  throw new BackupError('TooLarge', `A JSON entry has sizeBytes=${sizeBytes}; maximum is ${BACKUP_LIMITS.jsonBytes}`);
}

function parseManifest(json: string): Manifest {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (error) {
    throw new BackupError('AlteredEntry', 'The manifest is not JSON', { cause: error });
  }

  const header = manifestHeaderSchema.safeParse(value);
  if (!header.success) throw new BackupError('NotBackup', 'The manifest has another format', { cause: header.error });
  const { schemaVersion } = header.data;
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `Unsupported backup schemaVersion=${schemaVersion}; maximum is ${SCHEMA_VERSION}`;
    throw new BackupError('NewerVersion', message);
  }

  const manifest = manifestSchema.safeParse(value);
  if (manifest.success) return manifest.data;
  const hasInvalidPath = manifest.error.issues.some((issue) => issue.path.at(-1) === 'path');
  throw new BackupError(hasInvalidPath ? 'UnsafePath' : 'AlteredEntry', `Invalid manifest: ${manifest.error.message}`);
}

async function readManifest(fileStorage: FileStorage, path: string): Promise<Manifest> {
  // The size that the archive declared can be false.
  const sizeBytes = await fileStorage.getSizeBytes(path);
  assertJsonSize(sizeBytes);
  return parseManifest(await readJsonFile(fileStorage, path, sizeBytes));
}

function assertDeclaredEntry({ path, sizeBytes }: ManifestEntry, declaredBytes: number | undefined): void {
  if (declaredBytes === undefined) throw new BackupError('MissingEntry', `The archive lacks path=${path}`);
  if (declaredBytes !== sizeBytes) {
    throw new BackupError('AlteredEntry', `path=${path} has sizeBytes=${declaredBytes}; expected ${sizeBytes}`);
  }
}

async function verifyDigests(
  fileStorage: FileStorage,
  rootDirectory: string,
  entries: ManifestEntry[],
  options: ProgressOptions,
): Promise<void> {
  const reportBytes = createProgressCounter(options, 'Checking every file', sumSizeBytes(entries));
  for (const { path, sizeBytes, sha256 } of entries) {
    const actualSha256 = await fileStorage.hashFile(`${rootDirectory}/${path}`);
    if (actualSha256 !== sha256) {
      throw new BackupError('AlteredEntry', `path=${path} has sha256=${actualSha256}; expected ${sha256}`);
    }
    reportBytes(sizeBytes);
  }
}

/** Extracts `archivePath` below `directory`, and verifies each entry of its manifest. Throws `BackupError`. */
export async function unpackBackup(
  services: DeviceServices,
  archivePath: string,
  directory: string,
  options: ProgressOptions,
): Promise<UnpackedBackup> {
  const { fileStorage } = services;
  startStage(options, 'Opening the backup', 0);
  const { pathPrefix, entrySizes, totalBytes } = await inspectArchive(services, archivePath);

  const manifestPath = `${pathPrefix}${MANIFEST_FILE_NAME}`;
  assertJsonSize(entrySizes.get(manifestPath) ?? 0);
  await extractEntries(services, archivePath, `${directory}/header`, [manifestPath]);
  const manifest = await readManifest(fileStorage, `${directory}/header/${manifestPath}`);

  const pages = getManifestPages(manifest);
  const entries = [...pages, ...manifest.files];
  for (const page of pages) assertJsonSize(page.sizeBytes);
  for (const entry of entries) assertDeclaredEntry(entry, entrySizes.get(`${pathPrefix}${entry.path}`));
  await assertFreeSpace(fileStorage, totalBytes);

  startStage(options, 'Opening the backup', 0.1);
  await extractEntries(services, archivePath, `${directory}/entries`);
  const rootDirectory = `${directory}/entries/${pathPrefix}`.slice(0, -1);
  await verifyDigests(fileStorage, rootDirectory, entries, scaleProgress(options, 0.5, 1));
  return { manifest, rootDirectory };
}
