import { screen, waitFor } from '@testing-library/react-native';

import { OPEN_SOURCE_PACKAGES } from '@/content/licences';
import { getCompany } from '@/database/company';

import { press, renderApp, typeText } from '../../support/renderApp';
import { createDraft, startTestServices } from '../../support/services';

async function openSettings(existingContext) {
  const context = await renderApp(existingContext);
  await press(/^Settings/, /^(tab|button)$/);
  return context;
}

function waitForCompany(context, expectedFields) {
  return waitFor(async () => expect(await getCompany(context.database)).toMatchObject(expectedFields));
}

describe('document defaults', () => {
  test.each([
    [/^Default terminology/, /^SWMS/, { defaultType: 'SWMS' }],
    [/^Date format/, '12/31/2027', { dateFormat: 'MM/dd/yyyy' }],
    [/^Paper size/, /^Letter/, { paperSize: 'Letter' }],
    [/^Region/, /^United States/, { region: 'US', defaultType: 'JHA', paperSize: 'Letter', dateFormat: 'MMM d, yyyy' }],
  ])('stores the choice for %s', async (rowName, optionName, expectedFields) => {
    const context = await openSettings();

    await press(rowName);
    await press(optionName);

    await waitForCompany(context, expectedFields);
  });

  test('says that a region applied its defaults', async () => {
    await openSettings();

    await press(/^Region/);
    await press(/^United States/);

    expect(await screen.findByText('Region defaults applied')).toBeOnTheScreen();
  });

  test('undoes a change of region', async () => {
    const context = await openSettings();
    const previousCompany = await getCompany(context.database);
    await press(/^Region/);
    await press(/^United States/);

    await press('Undo');

    await waitForCompany(context, previousCompany);
  });
});

describe('reference prefix', () => {
  test('shows the next reference as an example', async () => {
    const context = await startTestServices();
    await createDraft(context);
    await openSettings(context);

    await press(/^Reference prefix/);
    await typeText('Prefix', 'acme');

    expect(await screen.findByText('Your next document will be ACME-0002-v1')).toBeOnTheScreen();
  });

  test('stores a valid prefix', async () => {
    const context = await openSettings();

    await press(/^Reference prefix/);
    await typeText('Prefix', 'acme');
    await press('Save prefix');

    await waitForCompany(context, { refPrefix: 'ACME' });
  });

  test('asks before closing discards a typed prefix', async () => {
    await openSettings();

    await press(/^Reference prefix/);
    await typeText('Prefix', 'acme');
    await press('Close');

    expect(await screen.findByText('Discard this prefix?')).toBeOnTheScreen();
  });

  test('explains an invalid prefix and disables saving', async () => {
    await openSettings();

    await press(/^Reference prefix/);
    await typeText('Prefix', 'A/B');

    await screen.findByText(/^Use letters and numbers/);
    expect(screen.getByRole('button', { name: 'Save prefix' })).toBeDisabled();
  });
});

test('shows the time of the last export', async () => {
  const context = await startTestServices();
  const lastExportedAt = new Date(2027, 0, 3, 16, 30).toISOString();
  await context.database.updateTable('appState').set({ lastExportedAt }).execute();

  await openSettings(context);

  expect(await screen.findByText('Last exported 3 Jan 2027, 16:30')).toBeOnTheScreen();
});

test('shows when the disclaimer was accepted', async () => {
  await openSettings();
  expect(await screen.findByText('Accepted 10 Jan 2027, 09:00')).toBeOnTheScreen();
});

test('withdraws the online dictation consent', async () => {
  const context = await startTestServices();
  await context.settingsStorage.setItem('onlineDictationConsentedAt', '2027-01-09T12:00:00.000Z');
  await openSettings(context);

  await press(/^Online dictation/);
  await press('Turn off');

  await screen.findByText('Off. No audio leaves this phone.');
  expect(await context.settingsStorage.getItem('onlineDictationConsentedAt')).toBeNull();
});

test('names online dictation as the exception on the privacy page', async () => {
  await openSettings();

  await press(/^Privacy/);

  expect(await screen.findByText(/sends the audio to your phone’s speech provider/)).toBeOnTheScreen();
});

test('expands the text of a licence', async () => {
  const [{ name, text }] = OPEN_SOURCE_PACKAGES;
  await openSettings();

  await press('Open-source licences');
  await press(name);

  expect(await screen.findByText(text, { exact: false })).toBeOnTheScreen();
});
