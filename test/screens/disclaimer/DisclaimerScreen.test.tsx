import { screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { mountApp, press } from '../../support/renderApp';

test('stores the time of acceptance', async () => {
  const device = createFakeDeviceServices();
  mountApp(device);

  await press('I understand');
  await screen.findByText('No documents yet');

  expect(await device.settingsStorage.getItem('disclaimerAcceptedAt')).toBe(device.getCurrentTime().toISOString());
});

test('stays on the disclaimer when the acceptance cannot be stored', async () => {
  const device = createFakeDeviceServices();
  jest.spyOn(device.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('Write failed'));
  mountApp(device);

  await press('I understand');
  await screen.findByText('Could not continue');
  await press('OK');

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
