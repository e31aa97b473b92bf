import { ParseSpeeds, PDFDocument, type LoadOptions } from '@cantoo/pdf-lib';

export interface PdfMetadata {
  title: string;
  author: string;
  subject: string;
  createdAt: Date;
}

export interface PdfBytes {
  bytes: Uint8Array;
  pageCount: number;
}

/** pdf-lib yields to the event loop after this many objects, which keeps Cancel responsive on a large file. */
const OBJECTS_PER_TICK = ParseSpeeds.Fast;

export function loadPdf(bytes: Uint8Array, options?: LoadOptions): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK, updateMetadata: false, ...options });
}

export function setMetadata(pdf: PDFDocument, { title, author, subject, createdAt }: PdfMetadata): void {
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setAuthor(author);
  pdf.setCreator(author);
  pdf.setSubject(subject);
  pdf.setCreationDate(createdAt);
  pdf.setModificationDate(createdAt);
}

export async function savePdf(pdf: PDFDocument): Promise<PdfBytes> {
  // Object streams would be compressed in JavaScript, and new field appearances would replace a form's own.
  const options = { useObjectStreams: false, updateFieldAppearances: false, objectsPerTick: OBJECTS_PER_TICK };
  return { bytes: await pdf.save(options), pageCount: pdf.getPageCount() };
}
