import { screen } from '@testing-library/react-native';

import { updateHazard } from '@/services/documents/editHazards';

import { openStep, press, renderApp } from '../support/renderApp';
import { createApprovableDraft, readContent, startTestServices } from '../support/services';

test('blocks approval with a message that names the one Unanswered hazard', async () => {
  const context = await startTestServices();
  const documentId = await createApprovableDraft(context);
  await updateHazard(context, { documentId, id: 'roofs.fragile-surface' }, { applicability: 'Unanswered' });
  await renderApp(context);
  await openStep('Review & approve');

  await press('Approve');

  expect(await screen.findByText('“Fragile roof surface” is unanswered.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve and lock' })).toBeNull();
  expect((await readContent(context, documentId)).document.status).toBe('Draft');
});
