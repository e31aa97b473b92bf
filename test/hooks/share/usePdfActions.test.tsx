import { screen, waitFor } from '@testing-library/react-native';

import { DeviceError } from '@/domain/errors';

import { openDocument, openStep, press, renderApp, typeText } from '../../support/renderApp';
import { createDraft, startTestServices } from '../../support/services';
import { waitForSharedFiles, waitForViewedFile } from '../../support/shareFlows';
import { insertLinkedEvidence } from '../../support/sharing';

const PDF_NAME = 'DOC-0001-v1 Roof repair.pdf';

async function renderDraft(evidenceOverrides = []) {
  const context = await startTestServices();
  await insertLinkedEvidence(context, await createDraft(context), evidenceOverrides);
  return renderApp(context);
}

async function generatePdf() {
  await openDocument();
  await press('Generate PDF');
}

test('shows the page count and size', async () => {
  await renderDraft();

  await generatePdf();

  expect(await screen.findByText(/^\d+ pages? · \d+ KB$/)).toBeOnTheScreen();
});

test('saves the PDF under its reference and title', async () => {
  const context = await renderDraft();

  await generatePdf();
  await press('Save to files');

  await screen.findByText('PDF saved');
  expect(context.fileSaver.savedFiles).toMatchObject([{ name: PDF_NAME }]);
});

test('offers the same PDF again after a cancelled save', async () => {
  const context = await renderDraft();
  const saveFile = jest.spyOn(context.fileSaver, 'saveFile').mockResolvedValue('cancelled');

  await generatePdf();
  await press('Save to files');
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  await press('View');

  expect((await waitForViewedFile(context)).path).toBe(saveFile.mock.calls[0][0].path);
});

test('warns about expired evidence while the share sheet opens', async () => {
  const context = await renderDraft([{ expiresOn: '2027-01-09' }]);

  await generatePdf();
  await press('Share');

  await waitForSharedFiles(context);
  expect(await screen.findByText('The PDF marks 1 linked record as expired.')).toBeOnTheScreen();
});

test('offers Share when the phone has no viewer', async () => {
  const context = await renderDraft();
  jest.spyOn(context.fileViewer, 'openFile').mockRejectedValue(new DeviceError('NoViewer', 'No activity'));

  await generatePdf();
  await press('View');
  await screen.findByText('No PDF viewer');
  await press('Share');

  expect(await waitForSharedFiles(context)).toMatchObject([{ name: PDF_NAME }]);
});

test('retries after a failure', async () => {
  const context = await renderDraft();
  const printToFile = jest.spyOn(context.htmlPrinter, 'printToFile').mockRejectedValue(new Error('Print failed'));

  await generatePdf();
  await screen.findByText('Could not make the PDF');
  printToFile.mockRestore();
  await press('Try again');

  expect(await screen.findByText('PDF ready')).toBeOnTheScreen();
});

test('reports no error after Cancel', async () => {
  const context = await renderDraft();
  let failPrint;
  jest
    .spyOn(context.htmlPrinter, 'printToFile')
    .mockReturnValue(new Promise((_resolve, reject) => (failPrint = reject)));

  await generatePdf();
  await waitFor(() => expect(context.htmlPrinter.printToFile).toHaveBeenCalled());
  await press('Cancel');
  await waitFor(() => expect(screen.queryByText('Making the PDF')).not.toBeOnTheScreen());
  failPrint(new Error('Print failed'));

  await screen.findByRole('button', { name: 'Generate PDF', disabled: false });
  expect(screen.queryByText(/Could not|PDF ready/)).not.toBeOnTheScreen();
});

test('previews text that was typed a moment ago', async () => {
  const context = await renderDraft();
  await openStep('Project');

  await typeText('Client', 'Harbour Trust');
  await press(/Preview/);

  await waitForViewedFile(context);
  expect(context.htmlPrinter.requests[0].html).toContain('Harbour Trust');
});
