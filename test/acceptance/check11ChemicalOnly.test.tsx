import { press, renderApp } from '../support/renderApp';
import { createDraft, insertAttachment, startTestServices } from '../support/services';
import { openSharePackage, waitForSharedFiles } from '../support/shareFlows';
import { insertLinkedEvidence } from '../support/sharing';

test('check 11: the "Chemical only" preset passes only the COSHH file to the share sheet', async () => {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await insertLinkedEvidence(context, documentId, [{ title: 'Trade card' }, { title: 'First aid' }]);
  const coshhText = '%PDF-1.4 COSHH assessment';
  await insertAttachment(context, documentId, { category: 'COSHH', title: 'Primer', bytes: Buffer.from(coshhText) });
  await renderApp(context);

  await openSharePackage();
  await press('Chemical only');
  await press('Share');

  const files = await waitForSharedFiles(context);
  expect(files.map(({ name, bytes }) => [name, Buffer.from(bytes).toString()])).toEqual([
    ['COSHH - Primer.pdf', coshhText],
  ]);
});
