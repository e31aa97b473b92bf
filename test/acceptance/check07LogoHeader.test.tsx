import { screen } from '@testing-library/react-native';

import { closePrintBrowser } from '../../dev/printing/chromium';
import { createChromiumHtmlPrinter } from '../../dev/printing/chromiumHtmlPrinter';
import { createImage, LOGO_SIZE } from '../pdf/support/fixtures';
import { readPdf } from '../pdf/support/readPdf';
import { openDocument, press, renderApp } from '../support/renderApp';
import { createApprovedDocument, startTestServices } from '../support/services';
import { generateAndViewPdf } from '../support/shareFlows';

afterAll(closePrintBrowser);

test('check 7: with a logo set, every page has the logo and a footer with the reference and page numbers', async () => {
  const context = await startTestServices();
  context.htmlPrinter = createChromiumHtmlPrinter(context.fileStorage);
  await createApprovedDocument(context);
  context.filePicker.queueFiles([
    { name: 'logo.png', bytes: await createImage(LOGO_SIZE.width, LOGO_SIZE.height, 'png') },
  ]);
  await renderApp(context);

  await press(/^Settings/, /^(tab|button)$/);
  await press(/Company details/);
  await press(/^Add logo/);
  await press(/Choose from files/);
  await screen.findByRole('button', { name: 'Remove logo' });
  await press('Go back');
  await press(/^Documents/, /^(tab|button)$/);
  await openDocument();
  const { pages } = readPdf((await generateAndViewPdf(context)).bytes);

  expect(pages.length).toBeGreaterThan(1);
  for (const [index, page] of pages.entries()) {
    expect(page.images).toContainEqual(LOGO_SIZE);
    expect(page.text).toContain('DOC-0001-v1 · Version 1');
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
  }
});
