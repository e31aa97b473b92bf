export const DATABASE_FILE_NAME = 'sitemethod.db';

export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, unknown>[];
  /** Meaningful only after INSERT, UPDATE or DELETE. */
  rowsAffected: number;
}

export interface SqlConnection {
  /** Runs exactly one statement. Foreign keys are off until a PRAGMA enables them. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/**
 * Paths are absolute, without a URI scheme, and must not contain `#`, `?` or `%`.
 * A write rejects when the parent directory is missing, and with `DeviceError('DiskFull')` when space runs out.
 */
export interface FileStorage {
  /** Durable storage. The absolute path can change between launches, so never store it. */
  readonly dataDirectory: string;
  /** Storage that the OS may clear, and the only directory that `ShareSheet` can read. */
  readonly cacheDirectory: string;
  /** Creates missing parents, and excludes the directory from OS backups. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBase64(path: string, byteOffset: number, byteCount: number): Promise<string>;
  /** Creates the file when it is missing. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Rejects when `targetPath` exists. A failed copy can leave a partial `targetPath`. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Rejects when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI for the `source` prop of `Image`. */
  getImageUri(path: string): Promise<string>;
}

/** Small device-local values that backups leave out. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
