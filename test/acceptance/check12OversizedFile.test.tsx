import { screen } from '@testing-library/react-native';

import { buildPdfBytes, listDeviceFiles, MEGABYTE } from '../support/fileSamples';
import { renderApp } from '../support/renderApp';
import { createDraft, readContent, startTestServices } from '../support/services';
import { chooseFiles, openAttachments } from '../support/workforceFlows';

test('a 30 MB file is rejected with "Files must be 25 MB or smaller"', async () => {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await renderApp(context);
  await openAttachments();

  await chooseFiles(context, 'Add to Safety Data Sheets', [{ name: 'scan.pdf', bytes: buildPdfBytes(30 * MEGABYTE) }]);

  expect(await screen.findByText('Files must be 25 MB or smaller')).toBeOnTheScreen();
  expect((await readContent(context, documentId)).attachments).toEqual([]);
  expect(await listDeviceFiles(context)).toEqual([]);
});
