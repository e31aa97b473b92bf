import { sanitizeFileName } from '@/domain/fileNames';
import type { PdfBytes } from '@/pdf/assembly/pdfFile';
import type { DeviceServices } from '@/platform/DeviceServices';
import { appendFileBytes } from '@/services/files/fileBytes';
import { fillTemporaryDirectory } from '@/services/files/temporaryDirectories';
import { startStage, type ProgressOptions } from '@/services/progress';

export interface PdfFile {
  /** Inside a temporary directory of its own. */
  path: string;
  fileName: string;
  sizeBytes: number;
  pageCount: number;
}

/** The last stage of an operation. A failure or cancellation leaves no file behind. */
export async function writePdfFile(
  services: Pick<DeviceServices, 'fileStorage' | 'generateId'>,
  baseName: string,
  { bytes, pageCount }: PdfBytes,
  options: ProgressOptions,
): Promise<PdfFile> {
  startStage(options, 'Saving the PDF', 0.95);
  return fillTemporaryDirectory(services, async (directory) => {
    const fileName = sanitizeFileName(baseName, 'pdf');
    const path = `${directory}/${fileName}`;
    await appendFileBytes(services.fileStorage, path, bytes);
    startStage(options, 'Done', 1);
    return { path, fileName, sizeBytes: bytes.length, pageCount };
  });
}
