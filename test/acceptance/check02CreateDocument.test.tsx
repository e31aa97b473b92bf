import { screen, within } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../support/renderApp';

test('check 2: a new JSA appears as a Draft with the first reference and its full label', async () => {
  await renderApp();

  await press('New document');
  await press(/^JSA/, 'radio');
  await typeText('Title', 'Roof repair');
  await press('Create');
  await screen.findByText(/Step 1 of 16/);
  await press('Go back');
  await screen.findByRole('button', { name: 'Duplicate' });
  await press('Go back');

  const card = within(await screen.findByRole('button', { name: /^Roof repair/ }));
  expect(card.getByText('Draft')).toBeOnTheScreen();
  expect(card.getByText(/-0001-v1$/)).toBeOnTheScreen();
  expect(card.getByText('Job Safety Analysis')).toBeOnTheScreen();
});
