import { screen } from '@testing-library/react-native';

import { openDocument, renderApp } from '../support/renderApp';
import { createDraft, startTestServices } from '../support/services';
import { generateAndViewPdf } from '../support/shareFlows';

function isPdfLibraryEvaluated() {
  return require.resolve('@cantoo/pdf-lib') in require.cache;
}

test('the PDF library is not evaluated until the first PDF is made', async () => {
  const context = await startTestServices();
  await createDraft(context);
  await renderApp(context);
  await openDocument();
  await screen.findByRole('button', { name: 'Generate PDF' });
  expect(isPdfLibraryEvaluated()).toBe(false);

  await generateAndViewPdf(context);

  expect(isPdfLibraryEvaluated()).toBe(true);
});
