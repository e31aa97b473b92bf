import type { Company } from '@/domain/company';
import { DOCUMENT_STATUS_LABELS, DOCUMENT_TYPE_LABELS, type DocumentContent } from '@/domain/documents';
import { buildPrintJob } from '@/pdf/buildPrintJob';
import type { DeviceServices } from '@/platform/DeviceServices';
import { getToday } from '@/services/context';
import { startStage, type ProgressOptions } from '@/services/progress';

import { printHtml } from './printHtml';
import { loadLogoUri, loadPhotoUris, PHOTO_PROGRESS_FRACTION } from './printImages';
import { writePdfFile, type PdfFile } from './writePdfFile';

/** Rejects as soon as it can after `options.signal` aborts, and then leaves no file behind. */
export async function generateDocumentPdf(
  services: DeviceServices,
  content: DocumentContent,
  company: Company,
  options: ProgressOptions = {},
): Promise<PdfFile> {
  const { document, attachments } = content;
  const { fontSource, htmlPrinter } = services;

  startStage(options, 'Preparing the document', 0);
  const fonts = { regular: await fontSource.readBase64('regular'), bold: await fontSource.readBase64('bold') };
  const logoUri = await loadLogoUri(services, company);
  const photoUris = await loadPhotoUris(services, attachments, options);

  startStage(options, 'Laying out the pages', PHOTO_PROGRESS_FRACTION);
  const input = { content, company, today: getToday(services), logoUri, photoUris };
  const job = buildPrintJob(input, { engine: htmlPrinter.engine, fonts });
  // The import is dynamic so that pdf-lib is not evaluated at startup. It loads while the engine prints.
  const [printedBytes, { assembleDocument }] = await Promise.all([
    printHtml(services, job.request, options.signal),
    import('@/pdf/assembly/assembleDocument'),
  ]);

  startStage(options, 'Numbering the pages', 0.8);
  const title = `${document.ref} ${document.title}`;
  const pdf = await assembleDocument(printedBytes, job, {
    title,
    author: company.name || document.authorName,
    subject: `${DOCUMENT_TYPE_LABELS[document.type]} (${DOCUMENT_STATUS_LABELS[document.status]})`,
    createdAt: services.getCurrentTime(),
  });
  return writePdfFile(services, title, pdf, options);
}
