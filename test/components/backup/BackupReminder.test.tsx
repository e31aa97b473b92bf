import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../../support/renderApp';
import { createDraft, startTestServices } from '../../support/services';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderWithOldChange() {
  const context = await startTestServices();
  await createDraft(context);
  context.advanceTime(30 * DAY_MS);
  await renderApp(context);
  await screen.findByText('Time to back up');
  return context;
}

it('leads to an export, and disappears after it is saved', async () => {
  await renderWithOldChange();

  await press('Back up now');
  await press('Export backup');
  await press(/Save to files/);
  await screen.findByText('Backup saved');
  await press('Go back');

  await screen.findByText('Roof repair');
  await waitFor(() => expect(screen.queryByText('Time to back up')).toBeNull());
});

it('returns 30 days after a dismissal', async () => {
  const context = await renderWithOldChange();
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText('Time to back up')).toBeNull());
  context.advanceTime(30 * DAY_MS);

  await restartApp(context);

  expect(await screen.findByText('Time to back up')).toBeOnTheScreen();
});
