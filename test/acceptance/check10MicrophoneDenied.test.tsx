import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openStep, press, renderApp, restartApp } from '../support/renderApp';
import { createDraft, startTestServices } from '../support/services';

test('shows a hint and no microphone button on a long field once permission has been denied', async () => {
  const context = await startTestServices();
  context.permissions.setPlatform(Platform.OS);
  context.permissions.setAnswer('microphone', 'blocked');
  await createDraft(context);
  await renderApp(context);
  await openStep('Permits');
  await press(/^Dictate /);
  await screen.findByText('Enable speech in Settings');

  await restartApp(context);
  await openStep('Permits');

  expect(await screen.findByText('Enable speech in Settings')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dictate / })).toBeNull();
});
