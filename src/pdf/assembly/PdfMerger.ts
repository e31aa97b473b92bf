import {
  EncryptedPDFError,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFPageLeaf,
} from '@cantoo/pdf-lib';

import type { Size } from '@/domain/geometry';

import { addBookmark } from './bookmarks';
import { loadPdf, savePdf, type PdfBytes } from './pdfFile';

/** Decryption runs in JavaScript at several seconds per megabyte. */
const MAX_DECRYPTED_SIZE_BYTES = 1024 * 1024;

/** Readers look for the end-of-file marker within this many bytes of the end. */
const TRAILER_SIZE_BYTES = 1024;

const IMAGE_MARGIN = 28;

type AppendFailure = 'password' | 'damaged';

async function openEncryptedPdf(bytes: Uint8Array): Promise<PDFDocument | AppendFailure> {
  if (bytes.length > MAX_DECRYPTED_SIZE_BYTES) return 'password';
  // A file with only an owner password, as many Safety Data Sheets have, opens with an empty one.
  return loadPdf(bytes, { password: '' }).catch(() => 'password');
}

async function openPdf(bytes: Uint8Array): Promise<PDFDocument | AppendFailure> {
  // pdf-lib accepts a truncated file, and would append it with pages or images missing.
  if (!String.fromCharCode(...bytes.subarray(-TRAILER_SIZE_BYTES)).includes('%%EOF')) return 'damaged';
  try {
    return await loadPdf(bytes);
  } catch (error) {
    return error instanceof EncryptedPDFError ? openEncryptedPdf(bytes) : 'damaged';
  }
}

/** Collects pages into one PDF, with a bookmark for each appended file. */
export class PdfMerger {
  private readonly pdf: PDFDocument;

  private constructor(pdf: PDFDocument) {
    this.pdf = pdf;
  }

  /** Starts from `documentBytes`, whose bookmarks and metadata are kept, or from an empty PDF named `title`. */
  static async create(documentBytes: Uint8Array | null, title: string): Promise<PdfMerger> {
    if (documentBytes) return new PdfMerger(await loadPdf(documentBytes));
    const pdf = await PDFDocument.create({ updateMetadata: false });
    pdf.setTitle(title);
    return new PdfMerger(pdf);
  }

  /** Returns null on success. After a failure, no page of the file has been added. */
  async appendPdf(bytes: Uint8Array, title: string): Promise<AppendFailure | null> {
    const source = await openPdf(bytes);
    if (typeof source === 'string') return source;
    let pages: PDFPage[];
    try {
      pages = this.copyPagesAndForm(source);
    } catch {
      return 'damaged';
    }
    const [firstPage] = pages;
    if (!firstPage) return 'damaged';
    for (const page of pages) this.pdf.addPage(page);
    addBookmark(this.pdf, title, firstPage);
    return null;
  }

  /** Adds one page of `paper`, turned to match the image. */
  async appendJpeg(bytes: Uint8Array, title: string, paper: Size): Promise<void> {
    const image = await this.pdf.embedJpg(bytes);
    const page = this.pdf.addPage(
      image.width > image.height ? [paper.height, paper.width] : [paper.width, paper.height],
    );
    const size = image.scaleToFit(page.getWidth() - 2 * IMAGE_MARGIN, page.getHeight() - 2 * IMAGE_MARGIN);
    page.drawImage(image, { ...size, x: (page.getWidth() - size.width) / 2, y: (page.getHeight() - size.height) / 2 });
    addBookmark(this.pdf, title, page);
  }

  /** Returns null when there are no pages. */
  async save(): Promise<PdfBytes | null> {
    return this.pdf.getPageCount() > 0 ? savePdf(this.pdf) : null;
  }

  /** `copyPages` leaves the form behind and detaches links. One copier for pages and fields keeps both. */
  private copyPagesAndForm(source: PDFDocument): PDFPage[] {
    const copier = PDFObjectCopier.for(source.context, this.pdf.context);
    const pages = source.getPages().map((sourcePage) => {
      const ref = copier.copy(sourcePage.ref);
      const node = this.pdf.context.lookup(ref);
      if (!(node instanceof PDFPageLeaf)) throw new Error(`Object ref=${ref.toString()} is not a page`);
      return PDFPage.of(node, ref, this.pdf);
    });
    const sourceForm = source.catalog.AcroForm();
    if (sourceForm) this.addFormFields(copier.copy(sourceForm));
    return pages;
  }

  /** Fields with one name share a value, so each file's fields go under a parent with a name of its own. */
  private addFormFields(sourceForm: PDFDict): void {
    const { catalog, context } = this.pdf;
    const fields = sourceForm.lookupMaybe(PDFName.of('Fields'), PDFArray);
    if (!fields || fields.size() === 0) return;
    const name = PDFHexString.fromText(`Page ${this.pdf.getPageCount() + 1}`);
    const parentRef = context.register(context.obj({ T: name, Kids: fields, DA: sourceForm.get(PDFName.of('DA')) }));
    for (const field of fields.asArray()) context.lookupMaybe(field, PDFDict)?.set(PDFName.of('Parent'), parentRef);

    const form = catalog.getOrCreateAcroForm();
    form.addField(parentRef);
    // A field without a stored appearance is drawn by the viewer, from the form's default resources.
    const defaultResources = sourceForm.get(PDFName.of('DR'));
    if (defaultResources && !form.dict.has(PDFName.of('DR'))) form.dict.set(PDFName.of('DR'), defaultResources);
    if (sourceForm.lookup(PDFName.of('NeedAppearances')) === PDFBool.True) {
      form.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
    }
  }
}
