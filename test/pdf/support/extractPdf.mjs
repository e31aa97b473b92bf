// Reads a PDF from standard input and prints its contents as JSON. PDF.js is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';

import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { getDocumentProxy } from 'unpdf';

const bytes = await buffer(process.stdin);
const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });

const pageNodes = (await PDFDocument.load(bytes)).getPages().map((page) => page.node);

/** On Node 20, PDF.js's operator list omits images intermittently, so they are read from the resources. */
function listImages(resources) {
  const refs = resources?.lookupMaybe(PDFName.of('XObject'), PDFDict)?.values() ?? [];
  return refs.flatMap((ref) => {
    const getEntry = (key) => resources.context.lookup(ref).dict.lookup(PDFName.of(key));
    if (getEntry('Subtype') === PDFName.of('Form')) return listImages(getEntry('Resources'));
    return { width: getEntry('Width').asNumber(), height: getEntry('Height').asNumber() };
  });
}

async function getPageNumber(destination) {
  return (await pdf.getPageIndex(destination[0])) + 1;
}

function toTextItem({ str, transform, width }, viewport) {
  const [left, baseline] = viewport.convertToViewportPoint(transform[4], transform[5]);
  const isUpright = transform[0] > 0 && transform[1] === 0;
  return { text: str, left, right: left + width, baseline, fontSize: Math.abs(transform[3]), isUpright };
}

async function extractPage(pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const annotations = await page.getAnnotations();
  const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
  return {
    width: viewport.width,
    height: viewport.height,
    rotation: page.rotate,
    text: text.replace(/\s+/g, ' '),
    items: items.filter((item) => item.str.trim()).map((item) => toTextItem(item, viewport)),
    images: listImages(pageNodes[pageNumber - 1].Resources()),
    fieldValues: annotations.filter(({ subtype }) => subtype === 'Widget').map(({ fieldValue }) => fieldValue),
    linkedPageNumbers: await Promise.all(annotations.filter(({ dest }) => dest).map(({ dest }) => getPageNumber(dest))),
  };
}

const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) pages.push(await extractPage(pageNumber));
const bookmarks = await Promise.all(
  ((await pdf.getOutline()) ?? []).map(async ({ title, dest }) => ({ title, pageNumber: await getPageNumber(dest) })),
);
const { info } = await pdf.getMetadata();
console.log(JSON.stringify({ pages, bookmarks, info, text: pages.map((page) => page.text).join(' ') }));
