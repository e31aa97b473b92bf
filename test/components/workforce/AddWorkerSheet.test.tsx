import { screen, waitFor } from '@testing-library/react-native';

import { openStep, press, renderApp, typeText } from '../../support/renderApp';
import { createDraft, readContent, startTestServices } from '../../support/services';

async function renderSheetWithName() {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await renderApp(context);
  await openStep('Workforce');
  await press('Add worker');
  await typeText('Name', 'Dana Okafor');
  return { context, documentId };
}

test('passes the new worker to its parent', async () => {
  const { context, documentId } = await renderSheetWithName();
  await press('Save worker');
  await waitFor(async () =>
    expect((await readContent(context, documentId)).crew).toMatchObject([{ name: 'Dana Okafor' }]),
  );
});

test('is empty when it opens again', async () => {
  await renderSheetWithName();
  await press('Save worker');
  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  await press('Add worker');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('asks before discarding typed text', async () => {
  await renderSheetWithName();
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dana Okafor');
});
