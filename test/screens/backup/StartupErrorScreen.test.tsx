import { screen } from '@testing-library/react-native';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';

import { queryRows } from '../../support/deviceState';
import { mountApp, press } from '../../support/renderApp';
import { startTestServices } from '../../support/services';

async function mountWithNewerDatabase() {
  const context = await startTestServices();
  await queryRows(context, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  mountApp(context);
  return context;
}

it('gives the cause, and says that the data is untouched', async () => {
  await mountWithNewerDatabase();

  expect(await screen.findByText(/saved by a newer version of SiteMethod/)).toBeOnTheScreen();
  expect(screen.getByText('Your data is untouched')).toBeOnTheScreen();
});

it('saves a copy that can be imported when the database is readable', async () => {
  const context = await mountWithNewerDatabase();

  await press(/Save a copy of my data/);

  expect(await screen.findByText(/Import it in Settings/)).toBeOnTheScreen();
  expect(context.fileSaver.savedFiles).toMatchObject([{ name: 'SiteMethod recovery copy 2027-01-10.zip' }]);
});

it('says what a copy is good for when the database cannot be opened', async () => {
  const context = await startTestServices();
  mountApp({ ...context, openSqlConnection: () => Promise.reject(new Error('unable to open database file')) });

  await press(/Save a copy of my data/);

  expect(await screen.findByText(/The app cannot import it/)).toBeOnTheScreen();
});

it('starts the app when a retry succeeds', async () => {
  const context = await startTestServices();
  jest.spyOn(context, 'openSqlConnection').mockRejectedValueOnce(new Error('database is locked'));
  mountApp(context);

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
