import type { StoredMime } from '@/domain/files';
import { assignFileNames } from '@/domain/sharedFileNames';
import type { SharedFile } from '@/domain/sharePackage';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { LocalFile } from '@/platform/media';
import { resolveStoredPath } from '@/services/files/paths';
import { fillTemporaryDirectory } from '@/services/files/temporaryDirectories';
import { startStage, type ProgressOptions } from '@/services/progress';

export interface SourceFile {
  /** Absolute. */
  path: string;
  mime: StoredMime;
  title: string;
}

export function resolveSharedFile({ fileStorage }: DeviceServices, { filePath, mime, title }: SharedFile): SourceFile {
  return { path: resolveStoredPath(fileStorage, filePath), mime, title };
}

/**
 * Copies `sources` into a new cache directory, because the share sheet reads only the cache and shows the names on
 * disk. A failure or cancellation leaves no copy behind.
 */
export function stageFiles(
  services: DeviceServices,
  sources: readonly SourceFile[],
  options: ProgressOptions = {},
): Promise<{ directory: string; files: LocalFile[] }> {
  return fillTemporaryDirectory(services, async (directory) => {
    const files: LocalFile[] = [];
    for (const [index, { path, mime, fileName }] of assignFileNames(sources).entries()) {
      startStage(options, `Preparing file ${index + 1} of ${sources.length}`, index / sources.length);
      const stagedPath = `${directory}/${fileName}`;
      await services.fileStorage.copyFile(path, stagedPath);
      files.push({ path: stagedPath, mime });
    }
    return { directory, files };
  });
}
