export interface PickedFile {
  name: string | null;
  sizeBytes: number | null;
  /** Creates `targetPath`, whose parent directory must exist, and removes the picker's temporary copy. Call once. */
  copyTo(targetPath: string): Promise<void>;
}

/** Each method resolves with an empty array when the user cancels. */
export interface FilePicker {
  /** `filter` is a hint: the result can be any type of file. */
  pickFiles(options: { filter: 'attachment' | 'image' | 'zip'; multiple: boolean }): Promise<PickedFile[]>;
  /** Rejects with `DeviceError('PermissionDenied')`. */
  pickPhotos(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Rejects with `DeviceError('PermissionDenied')` or `DeviceError('CameraUnavailable')`. */
  takePhoto(): Promise<PickedFile[]>;
}

export interface LocalFile {
  path: string;
  mime: string;
}

export interface FileSaver {
  /** Offers the last segment of `file.path` as the name. `'saved'` means that the copy was written. */
  saveFile(file: LocalFile): Promise<'saved' | 'cancelled'>;
}

export interface FileViewer {
  /** Resolves when the viewer appears. Rejects with `DeviceError('NoViewer')` when no app handles `file.mime`. */
  openFile(file: LocalFile & { title: string }): Promise<void>;
}

export interface ShareSheet {
  /**
   * Recipients see the names on disk. `files` must be non-empty and inside `cacheDirectory`, and must stay there after
   * the call resolves. The result does not say whether anything was sent.
   */
  shareFiles(files: LocalFile[]): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageConversion {
  sourcePath: string;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. */
  quality: number;
  /** Receives the upright size and returns the output width. The aspect ratio is kept. */
  selectWidth: (size: ImageSize) => number;
}

export interface ImageConverter {
  /**
   * Re-encodes upright and without metadata into a temporary file, which the caller moves or removes.
   * Rejects with `DeviceError('UnreadableImage')` when the source cannot be decoded.
   */
  convertImage(conversion: ImageConversion): Promise<ImageSize & { path: string }>;
}

export interface ZipEntry {
  path: string;
  /** The uncompressed size that the archive declares, which can be false. */
  sizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** Calls must not overlap. */
export interface ZipArchiver {
  /** Stores the contents of `sourceDirectory` without its name. `archivePath` must not exist. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Rejects with `DeviceError('UnreadableArchive')` when the central directory cannot be read. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Extracts `entryPaths`, or every entry when it is omitted. */
  extractArchive(archivePath: string, targetDirectory: string, entryPaths?: string[]): Promise<void>;
}
