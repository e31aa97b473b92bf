import { describePrintedPages } from '../pdf/support/describePrintedPages';
import { printWithWebKit } from './printWithWebKit';

describePrintedPages(printWithWebKit, 'webkit');
