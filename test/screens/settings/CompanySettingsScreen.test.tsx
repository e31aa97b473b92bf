import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCompany } from '@/database/company';

import { createImage } from '../../pdf/support/fixtures';
import { press, renderApp, typeText } from '../../support/renderApp';

async function openCompanySettings() {
  const context = await renderApp();
  await press(/^Settings/, /^(tab|button)$/);
  await press(/Company details/);
  return context;
}

function waitForCompany(context, expectedFields) {
  return waitFor(async () => expect(await getCompany(context.database)).toMatchObject(expectedFields));
}

async function pickLogo(context, file) {
  context.filePicker.queueFiles([file]);
  await press(/^Add logo/);
  await press(/Choose from files/);
}

test.each([
  ['Company name', 'name', 'Acme Roofing Ltd'],
  ['Address', 'address', '12 Example Street\nLeeds'],
  ['Phone', 'phone', '0113 496 0000'],
  ['Email', 'email', 'office@example.com'],
  ['Registration number', 'regNo', '01234567'],
])('autosaves %s', async (label, field, text) => {
  const context = await openCompanySettings();

  await typeText(label, text);

  await waitForCompany(context, { [field]: text });
});

test('shows typed text in the header preview', async () => {
  await openCompanySettings();

  await typeText('Company name', 'Acme');

  expect(await screen.findByRole('img', { name: 'PDF header preview, Acme' })).toBeOnTheScreen();
});

test('reports an incomplete email only after the field loses the focus', async () => {
  await openCompanySettings();
  fireEvent(await screen.findByLabelText('Email'), 'focus');
  await typeText('Email', 'office@');
  await screen.findByDisplayValue('office@');
  expect(screen.queryByText(/^Enter a full address/)).toBeNull();

  fireEvent(screen.getByLabelText('Email'), 'blur');

  expect(await screen.findByText(/^Enter a full address/)).toBeOnTheScreen();
});

test('stores the accent colour', async () => {
  const context = await openCompanySettings();

  await press('Teal', 'radio');

  await waitForCompany(context, { accentColor: '#0F766E' });
});

test('removes the logo after a confirmation', async () => {
  const context = await openCompanySettings();
  await pickLogo(context, { name: 'logo.png', bytes: await createImage(240, 120, 'png') });

  await press('Remove logo');
  await press('Remove');

  await waitForCompany(context, { logoPath: null });
});

test('reports a logo that is not an image', async () => {
  const context = await openCompanySettings();

  await pickLogo(context, { name: 'logo.pdf', bytes: Buffer.from('%PDF-1.4') });

  expect(await screen.findByText('Could not add the logo')).toBeOnTheScreen();
});
