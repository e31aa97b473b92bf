import { screen } from '@testing-library/react-native';

import { arrangeDocument } from '../../support/documentStates';
import { DRAWN_PATH, drawSignature } from '../../support/drawSignature';
import { openDocument, press, renderApp } from '../../support/renderApp';
import { readContent } from '../../support/services';

async function openBriefing() {
  const { context, documentId } = await arrangeDocument('Approved');
  await renderApp(context);
  await openDocument();
  await press(/^Brief the crew/);
  return { context, documentId };
}

test('reads the steps after the job', async () => {
  await openBriefing();
  await press('Next');
  expect(await screen.findByText('Set up access.')).toBeOnTheScreen();
});

test('writes the communication record when a worker signs', async () => {
  const { context, documentId } = await openBriefing();
  await press('Skip to signing');
  await press('Tap to sign');
  await drawSignature();
  await screen.findByText('The whole crew has been briefed.');
  expect((await readContent(context, documentId)).briefings).toMatchObject([
    { attendeeName: 'Dana Okafor', acknowledged: true, signaturePath: DRAWN_PATH },
  ]);
});

test('goes back from the pad to the roster', async () => {
  await openBriefing();
  await press('Skip to signing');
  await press('Tap to sign');
  await screen.findByLabelText('Signature pad');
  await press('Go back');
  expect(await screen.findByText('Still to be briefed · 1')).toBeOnTheScreen();
});
