import { closePrintBrowser, printWithChromium } from '../../dev/printing/chromium';
import { describePrintedLanguages, describePrintedPages } from '../pdf/support/describePrintedPages';
import { printWithWebKit } from './printWithWebKit';

afterAll(closePrintBrowser);

describePrintedPages(printWithWebKit, 'webkit');
describePrintedLanguages(printWithWebKit, 'webkit');

// Chromium's language tests run here, because `npm test` must not depend on system fonts.
describePrintedLanguages(printWithChromium, 'chromium');
