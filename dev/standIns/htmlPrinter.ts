import type { HtmlPrinter, PrintRequest } from '@/platform/printing';

import { assertPrintable, createOverlapGuard } from './callChecks';
import type { StandInFileStorage } from './fileStorage';

/** Applies expo-print's rules to `renderPdf`. */
export function createHtmlPrinter(
  fileStorage: StandInFileStorage,
  renderPdf: (request: PrintRequest) => Promise<Uint8Array>,
  engine: HtmlPrinter['engine'] = 'chromium',
): HtmlPrinter {
  const runExclusively = createOverlapGuard('HtmlPrinter');
  return {
    engine,
    printToFile: (request) =>
      runExclusively(async () => {
        assertPrintable(request);
        return fileStorage.createTemporaryFile('pdf', await renderPdf(request));
      }),
  };
}
