import { BACKUP_LIMITS, BackupError, MANIFEST_FILE_NAME } from '@/domain/backup';
import { isDeviceError } from '@/domain/errors';
import { sumSizeBytes } from '@/domain/files';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { ZipEntry } from '@/platform/media';
import { DATABASE_FILE_NAME } from '@/platform/storage';

const ZIP_SIGNATURE = 'PK';

/** An absolute path, a drive letter or a ".." segment, with either separator. */
const ESCAPING_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

interface ArchiveLayout {
  /** What precedes every path of the backup: empty, or the wrapping directories that a computer added. */
  pathPrefix: string;
  /** The declared size of each file, by its path in the archive. */
  entrySizes: Map<string, number>;
  totalBytes: number;
}

async function listEntries({ fileStorage, zipArchiver }: DeviceServices, archivePath: string): Promise<ZipEntry[]> {
  // A truncated archive still starts with the signature, but has lost the central directory at its end.
  const signature = atob(await fileStorage.readBase64(archivePath, 0, ZIP_SIGNATURE.length));
  if (signature !== ZIP_SIGNATURE) throw new BackupError('NotZip', `archivePath=${archivePath} has no ZIP signature`);
  try {
    return await zipArchiver.listEntries(archivePath);
  } catch (error) {
    if (!isDeviceError(error, 'UnreadableArchive')) throw error;
    throw new BackupError('Truncated', `archivePath=${archivePath} has no central directory`, { cause: error });
  }
}

function assertSafeEntries(entries: ZipEntry[], totalBytes: number): void {
  if (entries.length > BACKUP_LIMITS.entryCount) {
    throw new BackupError('TooManyEntries', `entryCount=${entries.length}; maximum is ${BACKUP_LIMITS.entryCount}`);
  }
  if (totalBytes > BACKUP_LIMITS.totalBytes) {
    throw new BackupError('TooLarge', `totalBytes=${totalBytes}; maximum is ${BACKUP_LIMITS.totalBytes}`);
  }
  for (const { path, isEncrypted } of entries) {
    if (ESCAPING_PATH.test(path)) throw new BackupError('UnsafePath', `path=${path} leaves the archive`);
    if (isEncrypted) throw new BackupError('Encrypted', `path=${path} is encrypted`);
  }
}

function findPaths(entries: ZipEntry[], fileName: string): string[] {
  return entries.map(({ path }) => path).filter((path) => path === fileName || path.endsWith(`/${fileName}`));
}

function findPathPrefix(entries: ZipEntry[]): string {
  const [manifestPath, ...otherPaths] = findPaths(entries, MANIFEST_FILE_NAME);
  if (!manifestPath && findPaths(entries, DATABASE_FILE_NAME).length > 0) {
    throw new BackupError('RawCopy', `The archive has ${DATABASE_FILE_NAME} but no ${MANIFEST_FILE_NAME}`);
  }
  if (!manifestPath || otherPaths.length > 0) {
    throw new BackupError('NotBackup', `The archive does not have exactly one ${MANIFEST_FILE_NAME}`);
  }
  if (/[#?%]/.test(manifestPath)) {
    throw new BackupError('UnsupportedDirectoryName', `FileStorage cannot address manifestPath=${manifestPath}`);
  }
  return manifestPath.slice(0, -MANIFEST_FILE_NAME.length);
}

/** Checks everything that the central directory reveals, without extracting. */
export async function inspectArchive(services: DeviceServices, archivePath: string): Promise<ArchiveLayout> {
  const entries = await listEntries(services, archivePath);
  const totalBytes = sumSizeBytes(entries);
  assertSafeEntries(entries, totalBytes);
  return {
    pathPrefix: findPathPrefix(entries),
    entrySizes: new Map(entries.map(({ path, sizeBytes }) => [path, sizeBytes])),
    totalBytes,
  };
}
