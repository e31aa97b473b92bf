import type { PaperSize } from '@/domain/company';
import type { SafetyDocument } from '@/domain/documents';
import { sanitizeFileName } from '@/domain/fileNames';
import type { PackageFormat, SharedFile } from '@/domain/sharePackage';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { LocalFile } from '@/platform/media';
import { createCompleteArchive } from '@/services/files/archives';
import { discardDirectory, fillTemporaryDirectory } from '@/services/files/temporaryDirectories';
import { mergePdfFiles, type SkipReason } from '@/services/pdf/mergePdfFiles';
import { startStage, type ProgressOptions } from '@/services/progress';

import { resolveSharedFile, stageFiles, type SourceFile } from './stageFiles';

interface PackageRequest {
  document: Pick<SafetyDocument, 'ref' | 'title'>;
  /** The absolute path of the generated document PDF, or null to leave it out. */
  pdfPath: string | null;
  files: readonly SharedFile[];
  format: PackageFormat;
  paperSize: PaperSize;
}

export interface SharePackage {
  /** In the cache, ready for the share sheet. */
  files: LocalFile[];
  /** The files that the 'pdf' format could not append. Each is also in `files`. */
  unappendedFiles: { title: string; reason: SkipReason }[];
}

async function archiveFiles(
  services: DeviceServices,
  sources: SourceFile[],
  title: string,
  options: ProgressOptions,
): Promise<LocalFile> {
  const { directory } = await stageFiles(services, sources, options);
  return fillTemporaryDirectory(services, async (outputDirectory): Promise<LocalFile> => {
    const path = `${outputDirectory}/${sanitizeFileName(title, 'zip')}`;
    startStage(options, 'Making the ZIP file', 1);
    await createCompleteArchive(services, directory, path);
    return { path, mime: 'application/zip' };
  }).finally(() => discardDirectory(services, directory));
}

/** Every file of `request` reaches the result, whatever the format. */
export async function buildSharePackage(
  services: DeviceServices,
  { document, pdfPath, files, format, paperSize }: PackageRequest,
  options: ProgressOptions = {},
): Promise<SharePackage> {
  const title = `${document.ref} ${document.title}`;
  const inputs = files.map((file) => resolveSharedFile(services, file));
  const prependPdf = (path: string | null, pdfTitle: string, sources: SourceFile[]): SourceFile[] =>
    path === null ? sources : [{ path, mime: 'application/pdf', title: pdfTitle }, ...sources];

  if (format === 'zip') {
    const archive = await archiveFiles(services, prependPdf(pdfPath, title, inputs), title, options);
    return { files: [archive], unappendedFiles: [] };
  }
  if (format === 'files' || inputs.length === 0) {
    const staged = await stageFiles(services, prependPdf(pdfPath, title, inputs), options);
    return { files: staged.files, unappendedFiles: [] };
  }

  // The name must differ from that of the document PDF, which a recipient may already have.
  const mergedTitle = `${document.ref} ${pdfPath === null ? 'Supporting files' : 'Package'} - ${document.title}`;
  const mergeRequest = { documentPath: pdfPath, inputs, title: mergedTitle, paperSize };
  const { file, skippedInputs } = await mergePdfFiles(services, mergeRequest, options);
  const skippedSources = skippedInputs.map(({ input }) => input);
  try {
    const staged = await stageFiles(services, prependPdf(file?.path ?? null, mergedTitle, skippedSources), options);
    return {
      files: staged.files,
      unappendedFiles: skippedInputs.map(({ input, reason }) => ({ title: input.title, reason })),
    };
  } finally {
    if (file) await services.fileStorage.remove(file.path);
  }
}
