import { screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { mountApp, press } from '../support/renderApp';

test('check 1: a fresh install shows "No documents yet" once the disclaimer is accepted', async () => {
  mountApp(createFakeDeviceServices());
  expect(await screen.findByText(/supports professional judgement and does not replace it/)).toBeOnTheScreen();

  await press('I understand');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
