import { screen } from '@testing-library/react-native';

import { queryRows } from '../../support/deviceState';
import { press, renderApp } from '../../support/renderApp';
import { createDraft, startTestServices } from '../../support/services';

/** Home throws when it formats the invalid time. */
async function renderCrashedApp() {
  const context = await startTestServices();
  await createDraft(context);
  await queryRows(context, "UPDATE documents SET updatedAt = 'not a time'");
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp(context);
  await screen.findByText('Something went wrong');
  return context;
}

it('returns to Home once the cause has gone', async () => {
  const context = await renderCrashedApp();
  await queryRows(context, 'UPDATE documents SET updatedAt = createdAt');

  await press('Back to Documents');

  expect(await screen.findByText('Roof repair')).toBeOnTheScreen();
});

it('exports a backup while Home cannot render', async () => {
  const context = await renderCrashedApp();

  await press(/Export a backup/);
  await press(/Save to files/);

  await screen.findByText('Backup saved');
  expect(context.fileSaver.savedFiles).toHaveLength(1);
});
