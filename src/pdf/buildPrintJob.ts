import type { Size } from '@/domain/geometry';
import type { HtmlPrinter, PrintFontWeight, PrintRequest } from '@/platform/printing';

import { prependHeading } from './blocks';
import { getPrintGeometry, getSheetScale, POINTS_PER_EM, type Orientation, type PrintGeometry } from './geometry';
import { getHazardGroups } from './hazardGroups';
import { html, type Html, type HtmlValue } from './html';
import { renderMarker } from './markers';
import type { PrintInput } from './printInput';
import { renderAttachmentRegister, renderPhotos } from './sections/attachments';
import { renderCommunicationRecord } from './sections/communicationRecord';
import { renderCover } from './sections/cover';
import { renderFrame } from './sections/frame';
import { renderMethodStatement } from './sections/methodStatement';
import { renderNotApplicable } from './sections/notApplicable';
import { renderPpe } from './sections/ppe';
import { hasRatedHazard, renderRatingKey, renderRiskMatrix } from './sections/riskKey';
import { renderRiskTable } from './sections/riskTable';
import { renderSubstances } from './sections/substances';
import { renderSwms } from './sections/swms';
import { renderWorkforce } from './sections/workforce';
import { renderStylesheet } from './stylesheet';

/** iOS runs scripts in printed HTML, and the app makes no network requests. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const COVER_TITLE = 'Cover and document control';

export interface OutlineEntry {
  title: string;
  orientation: Orientation;
}

/** The printed sheets are the portrait frame, the landscape frame if any entry needs it, then the document's pages. */
export interface PrintJob {
  request: PrintRequest;
  geometry: PrintGeometry;
  /** The cover, then each row of the contents list. An entry's index is the index of its marker. */
  outline: OutlineEntry[];
}

interface Chapter extends OutlineEntry {
  blocks: Html[];
  /** A change of orientation also starts a page. */
  startsPage?: boolean;
}

interface PrintEnvironment {
  engine: HtmlPrinter['engine'];
  fonts: Record<PrintFontWeight, string>;
}

function createPortraitChapter(title: string, blocks: Html[]): Chapter {
  return { title, orientation: 'portrait', blocks };
}

/** Returns the non-empty chapters in print order, and the risk table's column headings. */
function renderChapters(input: PrintInput): { chapters: Chapter[]; riskHeadingRow: Html } {
  const { content } = input;
  const hazardGroups = getHazardGroups(content);
  const riskTable = renderRiskTable(input, hazardGroups);
  const chapters: Chapter[] = [
    createPortraitChapter('High-risk construction work', renderSwms(input)),
    createPortraitChapter('Workforce and competencies', renderWorkforce(input)),
    createPortraitChapter('Personal protective equipment', renderPpe(content.document)),
    createPortraitChapter('Method statement', renderMethodStatement(content, hazardGroups)),
    createPortraitChapter('Hazardous substances', renderSubstances(content)),
    { title: 'Risk assessment', orientation: 'landscape', blocks: riskTable.blocks },
    createPortraitChapter('Risk matrix', hasRatedHazard(content.hazards) ? [renderRiskMatrix()] : []),
    createPortraitChapter('Marked not applicable', renderNotApplicable(content)),
    createPortraitChapter('Site photos', renderPhotos(input)),
    createPortraitChapter('Attachments', renderAttachmentRegister(input)),
    // This page is passed round for signing.
    { ...createPortraitChapter('Communication record', renderCommunicationRecord(input)), startsPage: true },
  ];
  return { chapters: chapters.filter(({ blocks }) => blocks.length > 0), riskHeadingRow: riskTable.headingRow };
}

function renderChapterHeading(chapterNumber: number, title: string, marker?: Html): Html {
  return html`<h1><span class="chapter-number">${chapterNumber}</span>${title}${marker}</h1>`;
}

/** Starts a sheet, on which `body` is enlarged from the dimensions of `region`. */
function renderRegion(region: Size, sheet: Size, className: string, body: HtmlValue): Html {
  const scale = getSheetScale(region, sheet);
  const style = `width:${(100 * region.width * scale) / sheet.width}%;font-size:${scale}rem`;
  return html`<section class="${className}" style="${style}">${body}</section>`;
}

function renderFrames(input: PrintInput, geometry: PrintGeometry, chapters: Chapter[], riskHeadingRow: Html): Html[] {
  const { portrait, landscape, sheet } = geometry;
  const frames = [renderRegion(portrait.paper, sheet, '', renderFrame(input, portrait))];
  const riskChapter = chapters.find(({ orientation }) => orientation === 'landscape');
  if (!riskChapter) return frames;

  const heading = renderChapterHeading(chapters.indexOf(riskChapter) + 1, riskChapter.title);
  const ratingKey = hasRatedHazard(input.content.hazards) && renderRatingKey();
  const tableHeading = html`<div class="table-title">${heading}${ratingKey}</div>
    ${riskHeadingRow}`;
  return [...frames, renderRegion(landscape.paper, sheet, 'new-page', renderFrame(input, landscape, tableHeading))];
}

function renderChapter(chapters: Chapter[], chapter: Chapter, geometry: PrintGeometry): Html {
  const { title, orientation, blocks, startsPage } = chapter;
  const index = chapters.indexOf(chapter);
  const marker = renderMarker(index + 1);
  // A landscape chapter's heading is in its frame.
  const heading =
    orientation === 'portrait'
      ? renderChapterHeading(index + 1, title, marker)
      : html`<div class="anchor">${marker}</div>`;
  const previousOrientation = chapters[index - 1]?.orientation ?? 'portrait';
  const className = previousOrientation === orientation && !startsPage ? 'continued' : 'new-page';
  return renderRegion(geometry[orientation].content, geometry.sheet, className, prependHeading(heading, blocks));
}

/** Lays out the whole document, with its headers and footers, for one print call. */
export function buildPrintJob(input: PrintInput, { engine, fonts }: PrintEnvironment): PrintJob {
  const geometry = getPrintGeometry(input.company.paperSize);
  const { chapters, riskHeadingRow } = renderChapters(input);
  const chapterTitles = chapters.map(({ title }) => title);
  // The cover fills its page instead of forcing a break, so the first chapter follows directly when it overflows.
  const coverHeight = geometry.portrait.content.height / POINTS_PER_EM - 1;
  const cover = html`<div style="min-height:${coverHeight}em">
    ${renderCover(input, chapterTitles, renderMarker(0))}
  </div>`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        ${renderStylesheet(engine, fonts, input.company.accentColor)}
      </head>
      <body>
        ${renderFrames(input, geometry, chapters, riskHeadingRow)}
        ${renderRegion(geometry.portrait.content, geometry.sheet, 'new-page', cover)}
        ${chapters.map((chapter) => renderChapter(chapters, chapter, geometry))}
      </body>
    </html>`;
  return {
    request: { html: page.markup, ...geometry.sheet },
    geometry,
    outline: [
      { title: COVER_TITLE, orientation: 'portrait' },
      ...chapters.map(({ title, orientation }) => ({ title, orientation })),
    ],
  };
}
