import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PRINT_FONT_FILE_NAMES, type FontSource, type PrintRequest } from '@/platform/printing';

import type { StandInFileStorage } from '../../dev/standIns/fileStorage';
import { createHtmlPrinter } from '../../dev/standIns/htmlPrinter';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

export const assetFontSource: FontSource = {
  readBase64: (weight) => readFile(join(FONT_DIRECTORY, PRINT_FONT_FILE_NAMES[weight]), 'base64'),
};

/** Lists the opacities of `pageHtml` as an engine does, because assembly locates chapters by them. */
function createResources(pageHtml: string): string {
  const matches = [...pageHtml.matchAll(/fill-opacity="([\d.]+)"/g)];
  return `<< /ExtGState << ${matches.map(([, opacity], index) => `/G${index} << /ca ${opacity} >>`).join(' ')} >> >>`;
}

/** Written by hand so that the PDF library under test does not produce its own input. */
function createBlankPdf({ html, width, height }: PrintRequest): Uint8Array {
  const pageResources = html.split('class="new-page"').map(createResources);
  const pageRefs = pageResources.map((_, index) => `${index + 4} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageRefs.join(' ')}] /Count ${pageRefs.length} >>`,
    '<< /Length 3 >>\nstream\nq Q\nendstream',
    ...pageResources.map(
      (resources) =>
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Resources ${resources} /Contents 3 0 R >>`,
    ),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

/** Records each request and prints one blank page per forced page break. */
export function createRecordingHtmlPrinter(fileStorage: StandInFileStorage) {
  const requests: PrintRequest[] = [];
  const printer = createHtmlPrinter(fileStorage, async (request) => {
    requests.push(request);
    return createBlankPdf(request);
  });
  return { ...printer, requests };
}
