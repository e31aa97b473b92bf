import { AppError } from '@/domain/errors';
import type { SharedFile } from '@/domain/sharePackage';
import { formatBulletList } from '@/domain/text';
import type { DeviceServices } from '@/platform/DeviceServices';
import { resolveStoredPath } from '@/services/files/paths';

import { resolveSharedFile, stageFiles } from './stageFiles';

export async function findMissingFiles(
  { fileStorage }: DeviceServices,
  files: readonly SharedFile[],
): Promise<SharedFile[]> {
  const existenceFlags = await Promise.all(
    files.map(({ filePath }) => fileStorage.exists(resolveStoredPath(fileStorage, filePath))),
  );
  return files.filter((_file, index) => !existenceFlags[index]);
}

/** Opens the share sheet with a copy of each of `files`. When any is missing, names it and shares nothing. */
export async function shareStoredFiles(services: DeviceServices, files: readonly SharedFile[]): Promise<void> {
  const missingFiles = await findMissingFiles(services, files);
  if (missingFiles.length > 0) {
    throw new AppError(
      `Stored files do not exist: filePaths=${missingFiles.map(({ filePath }) => filePath).join(',')}`,
      `No longer on this phone:\n${formatBulletList(missingFiles.map(({ title }) => title))}`,
    );
  }
  const sources = files.map((file) => resolveSharedFile(services, file));
  await services.shareSheet.shareFiles((await stageFiles(services, sources)).files);
}
