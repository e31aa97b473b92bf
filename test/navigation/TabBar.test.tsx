import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/renderApp';
import { insertEvidence, insertWorker, startTestServices } from '../support/services';

test('selects the pressed tab', async () => {
  await renderApp();
  await press('Settings', 'tab');
  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
});

test('counts expired and expiring evidence on the Workforce tab', async () => {
  const context = await startTestServices();
  const worker = await insertWorker(context);
  for (const expiresOn of ['2027-01-09', '2027-02-09', '2027-02-10'])
    await insertEvidence(context, worker.id, { expiresOn });
  await renderApp(context);
  expect(await screen.findByRole('tab', { name: 'Workforce, 2 records due' })).toBeOnTheScreen();
});
