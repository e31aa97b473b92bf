import { PDFDict, PDFName, PDFNumber, PDFStream, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import { getMarkerIndex } from '../markers';

function getResourceValues(resources: PDFDict, category: string): (PDFObject | undefined)[] {
  const entries = resources.lookupMaybe(PDFName.of(category), PDFDict);
  const values = entries?.values() ?? [];
  return values.map((value) => resources.context.lookup(value));
}

/** Includes the opacities of nested forms, in which a PDF writer can wrap a page's content. */
function getFillOpacities(resources: PDFDict | undefined): number[] {
  if (!resources) return [];
  const opacities = getResourceValues(resources, 'ExtGState')
    .filter((state) => state instanceof PDFDict)
    .flatMap((state) => state.lookupMaybe(PDFName.of('ca'), PDFNumber)?.asNumber() ?? []);
  const nestedOpacities = getResourceValues(resources, 'XObject')
    .filter((object) => object instanceof PDFStream)
    .flatMap((stream) => getFillOpacities(stream.dict.lookupMaybe(PDFName.of('Resources'), PDFDict)));
  return [...opacities, ...nestedOpacities];
}

/** Maps each marker index to its page. The last page wins, because an engine can paint past a page's lower edge. */
export function findMarkerPages(pages: PDFPage[]): Map<number, PDFPage> {
  const markerPages = new Map<number, PDFPage>();
  for (const page of pages) {
    for (const opacity of getFillOpacities(page.node.Resources())) markerPages.set(getMarkerIndex(opacity), page);
  }
  return markerPages;
}
