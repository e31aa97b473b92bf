// Turns printed sheets into pages by wrapping each sheet's content stream in a few operators. The streams themselves
// are never decoded, so the cost grows with the page count and not with the text.
import { PDFName, type PDFDocument, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';

import type { Size } from '@/domain/geometry';

import type { OutlineEntry, PrintJob } from '../buildPrintJob';
import { getContentsRowBox, getSheetScale, type Box, type PageGeometry } from '../geometry';
import { addBookmark } from './bookmarks';
import { findMarkerPages } from './findMarkerPages';
import { loadPdf, savePdf, setMetadata, type PdfBytes, type PdfMetadata } from './pdfFile';

const FRAME_NAME = PDFName.of('PageFrame');
const FONT_NAME = PDFName.of('PageNumberFont');

/** Advance widths in em of Helvetica Bold, a font that every viewer has. Each digit has the default width. */
const GLYPH_WIDTHS: Record<string, number> = { ' ': 0.278, P: 0.667, g: 0.611, o: 0.611, f: 0.333 };
const DEFAULT_GLYPH_WIDTH = 0.556;

const NUMBER_FONT_SIZE = 8;
const NUMBER_COLOR = '0.1 0.1 0.18';

/** Distances in points to the baseline, from the bottom of the content box and from the top of a contents row. */
const FOOTER_BASELINE_OFFSET = 23.5;
const CONTENTS_BASELINE_OFFSET = 11.8;

type LocatedEntry = OutlineEntry & { page: PDFPage };

function locateOutline(outline: OutlineEntry[], sheets: PDFPage[]): LocatedEntry[] {
  const markerPages = findMarkerPages(sheets);
  return outline.map((entry, markerIndex) => {
    const page = markerPages.get(markerIndex);
    if (!page) throw new Error(`The printed PDF lacks markerIndex=${markerIndex} for title="${entry.title}"`);
    return { ...entry, page };
  });
}

function createStream(page: PDFPage, operators: string): PDFRef {
  const { context } = page.doc;
  return context.register(context.stream(operators));
}

/** Returns the operator that maps the top left of a sheet of `sheetHeight` onto the top left of `box`. */
function getTransform(box: Box, paper: Size, sheet: Size, sheetHeight: number): string {
  const scale = 1 / getSheetScale(box, sheet);
  const bottom = paper.height - box.top - sheetHeight * scale;
  return `${scale.toFixed(5)} 0 0 ${scale.toFixed(5)} ${box.left} ${bottom.toFixed(3)} cm`;
}

/** Resizes `page` to the paper, draws the frame, and draws the sheet's own content above it, clipped to its box. */
function composePage(page: PDFPage, { paper, content }: PageGeometry, sheet: Size, frameRef: PDFRef): void {
  // An engine rounds the requested size, and anchors the layout at the top.
  const sheetHeight = page.getHeight();
  const frameTransform = getTransform({ left: 0, top: 0, ...paper }, paper, sheet, sheetHeight);
  const contentTransform = getTransform(content, paper, sheet, sheetHeight);
  const clip = `0 0 ${Math.ceil(content.width * getSheetScale(content, sheet))} ${sheetHeight} re W n`;
  const prefix = `q ${frameTransform} ${FRAME_NAME.asString()} Do Q q ${contentTransform} ${clip}\n`;

  page.node.setXObject(FRAME_NAME, frameRef);
  page.node.wrapContentStreams(createStream(page, prefix), createStream(page, '\nQ\n'));
  page.setMediaBox(0, 0, paper.width, paper.height);
  for (const boxName of ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox']) page.node.delete(PDFName.of(boxName));
}

/** `text` holds only digits and the characters of "Page of". `baseline` is measured from the top of the page. */
function drawRightAlignedText(page: PDFPage, text: string, right: number, baseline: number): void {
  const width = [...text].reduce((sum, glyph) => sum + (GLYPH_WIDTHS[glyph] ?? DEFAULT_GLYPH_WIDTH), 0);
  const position = `${(right - width * NUMBER_FONT_SIZE).toFixed(2)} ${(page.getHeight() - baseline).toFixed(2)}`;
  const font = `${FONT_NAME.asString()} ${NUMBER_FONT_SIZE}`;
  page.node.addContentStream(createStream(page, `BT ${NUMBER_COLOR} rg ${font} Tf ${position} Td (${text}) Tj ET\n`));
}

function completeContentsRow(cover: PDFPage, row: Box, targetPage: PDFPage, pageNumber: number): void {
  const right = row.left + row.width;
  const top = cover.getHeight() - row.top;
  drawRightAlignedText(cover, String(pageNumber), right, row.top + CONTENTS_BASELINE_OFFSET);
  const { context } = cover.doc;
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [row.left, top - row.height, right, top],
    Border: [0, 0, 0],
    Dest: [targetPage.ref, 'Fit'],
  });
  cover.node.addAnnot(context.register(link));
}

/** Removes the `frameCount` leading sheets from `pdf` and returns them as forms. */
async function extractFrames(pdf: PDFDocument, frameCount: number): Promise<PDFRef[]> {
  const frames = await pdf.embedPages(pdf.getPages().slice(0, frameCount));
  for (let index = 0; index < frameCount; index++) pdf.removePage(0);
  return frames.map((frame) => frame.ref);
}

export async function assembleDocument(
  printedBytes: Uint8Array,
  job: PrintJob,
  metadata: PdfMetadata,
): Promise<PdfBytes> {
  const pdf = await loadPdf(printedBytes);
  const sheets = pdf.getPages();
  const outline = locateOutline(job.outline, sheets);
  const [cover, ...chapters] = outline;
  const frameCount = new Set(outline.map(({ orientation }) => orientation)).size;
  const [portraitFrame, landscapeFrame = portraitFrame] = await extractFrames(pdf, frameCount);
  if (!cover || !portraitFrame || !landscapeFrame || sheets.indexOf(cover.page) !== frameCount) {
    throw new Error(`Expected the cover to follow frameCount=${frameCount} sheets`);
  }

  const frames = { portrait: portraitFrame, landscape: landscapeFrame };
  const font = pdf.context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica-Bold' });
  const fontRef = pdf.context.register(font);
  const pages = sheets.slice(frameCount);
  let { orientation } = cover;
  for (const [index, page] of pages.entries()) {
    orientation = outline.find((entry) => entry.page === page)?.orientation ?? orientation;
    const { left, top, width, height } = job.geometry[orientation].content;
    composePage(page, job.geometry[orientation], job.geometry.sheet, frames[orientation]);
    page.node.setFontDictionary(FONT_NAME, fontRef);
    drawRightAlignedText(
      page,
      `Page ${index + 1} of ${pages.length}`,
      left + width,
      top + height + FOOTER_BASELINE_OFFSET,
    );
  }

  for (const [rowIndex, { page }] of chapters.entries()) {
    completeContentsRow(cover.page, getContentsRowBox(job.geometry.portrait, rowIndex), page, pages.indexOf(page) + 1);
  }
  for (const { title, page } of outline) addBookmark(pdf, title, page);
  setMetadata(pdf, metadata);
  return savePdf(pdf);
}
