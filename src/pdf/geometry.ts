// All lengths are PDF points, measured from the top left corner.
//
// A print call has one page size, the "sheet". Each region is laid out enlarged to the sheet's height, so that the
// engine breaks its pages at the right positions, and assembly scales it back onto the paper.
import type { PaperSize } from '@/domain/company';
import type { Size } from '@/domain/geometry';

export type Orientation = 'portrait' | 'landscape';

export interface Box extends Size {
  left: number;
  top: number;
}

export interface PageGeometry {
  paper: Size;
  content: Box;
}

export interface PrintGeometry extends Record<Orientation, PageGeometry> {
  sheet: Size;
}

export const PAPER_DIMENSIONS: Record<PaperSize, Size> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** The length of 1em in the stylesheet. */
export const POINTS_PER_EM = 10;

const SIDE_MARGIN = 40;
const BOTTOM_MARGIN = 56;

/** The landscape frame also holds the risk table's title and column headings. */
const TOP_MARGINS = { portrait: 92, landscape: 128 } as const;

/** The cover's contents list has fixed dimensions, because assembly draws its page numbers. */
export const CONTENTS_LIST = { width: 178, padding: 11, headingHeight: 20, rowHeight: 17 } as const;

function getPageGeometry(paper: Size, top: number): PageGeometry {
  const content = {
    left: SIDE_MARGIN,
    top,
    width: paper.width - 2 * SIDE_MARGIN,
    height: paper.height - top - BOTTOM_MARGIN,
  };
  return { paper, content };
}

export function getPrintGeometry(paperSize: PaperSize): PrintGeometry {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const portrait = getPageGeometry({ width, height }, TOP_MARGINS.portrait);
  const landscape = getPageGeometry({ width: height, height: width }, TOP_MARGINS.landscape);
  const sheetWidth = Math.ceil((landscape.content.width * height) / landscape.content.height);
  return { portrait, landscape, sheet: { width: sheetWidth, height } };
}

/** Returns the factor by which `region` is enlarged on `sheet`. */
export function getSheetScale(region: Size, sheet: Size): number {
  return sheet.height / region.height;
}

/** Returns the position on the first page of row `rowIndex` of the contents list. */
export function getContentsRowBox({ content }: PageGeometry, rowIndex: number): Box {
  const { width, padding, headingHeight, rowHeight } = CONTENTS_LIST;
  return {
    left: content.left + content.width - width + padding,
    top: content.top + padding + headingHeight + rowIndex * rowHeight,
    width: width - 2 * padding,
    height: rowHeight,
  };
}
