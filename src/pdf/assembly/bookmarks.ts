import { PDFDict, PDFHexString, PDFName, PDFNumber, PDFRef, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

const OUTLINES = PDFName.of('Outlines');
const COUNT = PDFName.of('Count');
const LAST = PDFName.of('Last');

/** Appends a top-level bookmark. pdf-lib has no API for the outline (ISO 32000-1, 12.3.3). */
export function addBookmark(pdf: PDFDocument, title: string, page: PDFPage): void {
  const { catalog, context } = pdf;
  const rootRef = catalog.get(OUTLINES) ?? context.register(context.obj({ Type: 'Outlines', Count: 0 }));
  catalog.set(OUTLINES, rootRef);
  const root = context.lookup(rootRef, PDFDict);
  const previousRef = root.get(LAST);
  const itemRef = context.register(
    context.obj({ Title: PDFHexString.fromText(title), Parent: rootRef, Prev: previousRef, Dest: [page.ref, 'Fit'] }),
  );
  if (previousRef instanceof PDFRef) context.lookup(previousRef, PDFDict).set(PDFName.of('Next'), itemRef);
  else root.set(PDFName.of('First'), itemRef);
  root.set(LAST, itemRef);
  root.set(COUNT, PDFNumber.of(root.lookup(COUNT, PDFNumber).asNumber() + 1));
}
