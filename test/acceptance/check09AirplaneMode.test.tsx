import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { closePrintBrowser } from '../../dev/printing/chromium';
import { createChromiumHtmlPrinter } from '../../dev/printing/chromiumHtmlPrinter';
import { readPdf } from '../pdf/support/readPdf';
import { press, renderApp, typeText } from '../support/renderApp';
import { startTestServices } from '../support/services';
import { generateAndViewPdf } from '../support/shareFlows';
import { createPdfBytes } from '../support/sharing';

afterAll(closePrintBrowser);

/** Returns the mock that stands behind every network API. Jest gives each test file its own globals. */
function disableNetwork() {
  const requestNetwork = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, { fetch: requestNetwork, XMLHttpRequest: requestNetwork, WebSocket: requestNetwork });
  onlineManager.setOnline(false);
  return requestNetwork;
}

test('check 9: without a network, creating a document, attaching an SDS and generating a PDF succeed', async () => {
  const requestNetwork = disableNetwork();
  const context = await startTestServices();
  context.htmlPrinter = createChromiumHtmlPrinter(context.fileStorage);
  context.filePicker.queueFiles([{ name: 'Bitumen primer.pdf', bytes: await createPdfBytes('Safety data sheet') }]);
  await renderApp(context);

  await press('New document');
  await typeText('Title', 'Roof repair');
  await typeText('Project name', 'Mill Lane Primary');
  await press('Create');
  await screen.findByText(/Step 1 of 16/);
  await press('Go back');

  await press('Attachments');
  await press('Add to Safety Data Sheets');
  await press(/Choose from files/);
  await screen.findByText('Bitumen primer');
  await press('Go back');

  const pdf = readPdf((await generateAndViewPdf(context)).bytes);

  expect(pdf.text).toContain('Roof repair');
  expect(pdf.text).toContain('Bitumen primer Safety Data Sheets');
  expect(requestNetwork).not.toHaveBeenCalled();
});
