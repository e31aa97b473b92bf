import type { HtmlPrinter } from '@/platform/printing';

import type { StandInFileStorage } from '../standIns/fileStorage';
import { createHtmlPrinter } from '../standIns/htmlPrinter';
import { printWithChromium } from './chromium';

/** For Node. Call `closePrintBrowser` after the last print, or the process does not exit. */
export function createChromiumHtmlPrinter(fileStorage: StandInFileStorage): HtmlPrinter {
  return createHtmlPrinter(fileStorage, printWithChromium);
}
