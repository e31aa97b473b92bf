import { closePrintBrowser, printWithChromium } from '../../dev/printing/chromium';
import { describePrintedPages } from './support/describePrintedPages';

afterAll(closePrintBrowser);

describePrintedPages(printWithChromium, 'chromium');
