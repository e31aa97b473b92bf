import { screen } from '@testing-library/react-native';

import { openDocument, press, renderApp } from '../support/renderApp';
import { createApprovedDocument, startTestServices } from '../support/services';

test('check 8: editing an Approved document creates a v2 Draft and supersedes v1', async () => {
  const context = await startTestServices();
  await createApprovedDocument(context);
  await renderApp(context);

  await openDocument();
  await press('Edit');
  expect(await screen.findByText('Create a new revision?')).toBeOnTheScreen();
  await press('Create revision');
  await screen.findByText(/Step 1 of 16/);
  await press('Go back');
  await screen.findByRole('button', { name: 'Duplicate' });
  await press('Go back');

  expect(await screen.findByRole('button', { name: /DOC-0001-v2, Draft/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /DOC-0001-v1, Superseded/ })).toBeOnTheScreen();
});
