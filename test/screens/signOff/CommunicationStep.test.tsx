import { screen } from '@testing-library/react-native';

import { arrangeDocument } from '../../support/documentStates';
import { openStep, press, renderApp, typeText } from '../../support/renderApp';
import { insertWorker, readContent } from '../../support/services';

async function openRecord(status = 'Approved') {
  const { context, documentId } = await arrangeDocument(status);
  await insertWorker(context, { name: 'Lee Marsh' });
  await renderApp(context);
  await openStep('Communication record');
  return { readBriefings: async () => (await readContent(context, documentId)).briefings };
}

async function addWholeCrew() {
  await press('Add the whole crew');
  await typeText('Briefed by', 'Sam Rivera');
  await press('Save');
  await screen.findByText('Not acknowledged');
}

test('adds the whole crew to an Approved document, unacknowledged', async () => {
  const { readBriefings } = await openRecord();
  await addWholeCrew();
  expect(await readBriefings()).toMatchObject([
    { attendeeName: 'Dana Okafor', briefedOn: '2027-01-10', briefedBy: 'Sam Rivera', acknowledged: false },
  ]);
});

test('adds a worker who is not in the crew', async () => {
  const { readBriefings } = await openRecord();
  await press('Add attendee');
  await press(/Lee Marsh/);
  await press(/^Acknowledged/, 'switch');
  await press('Save');
  await screen.findByRole('button', { name: 'Acknowledged' });
  expect(await readBriefings()).toMatchObject([{ attendeeName: 'Lee Marsh', acknowledged: true }]);
});

test('chooses a worker who is added from the attendee picker', async () => {
  const { readBriefings } = await openRecord();
  await press('Add attendee');
  await press('Add worker');
  await typeText('Name', 'Ana Baptista');
  await press('Save worker');
  await press('Save');
  await screen.findByText('Not acknowledged');
  expect(await readBriefings()).toMatchObject([{ attendeeName: 'Ana Baptista' }]);
});

test('is read-only during review', async () => {
  await openRecord('InReview');
  await screen.findByText(/locked during review/);
  expect(screen.queryByRole('button', { name: 'Add attendee' })).toBeNull();
});
