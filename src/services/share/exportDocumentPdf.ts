import { getCompany } from '@/database/company';
import { getDocumentContent } from '@/database/documentContent';
import { getPdfExpiryWarning } from '@/domain/sharePackage';
import { getToday, type ServiceContext } from '@/services/context';
import { generateDocumentPdf } from '@/services/pdf/generateDocumentPdf';
import type { PdfFile } from '@/services/pdf/writePdfFile';
import type { ProgressOptions } from '@/services/progress';

export interface ExportedPdf extends PdfFile {
  mime: 'application/pdf';
  expiryWarning: string | null;
}

/** Generates the PDF of `documentId` as it is stored. The caller saves pending edits first. */
export async function exportDocumentPdf(
  context: ServiceContext,
  documentId: string,
  options: ProgressOptions,
): Promise<ExportedPdf> {
  const content = await getDocumentContent(context.database, documentId);
  const file = await generateDocumentPdf(context, content, await getCompany(context.database), options);
  return { ...file, mime: 'application/pdf', expiryWarning: getPdfExpiryWarning(content.evidence, getToday(context)) };
}
