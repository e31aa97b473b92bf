import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getWorker } from '@/database/workers';
import { addCrewMember } from '@/services/documents/editCrew';

import { press, renderApp, typeText } from '../../support/renderApp';
import { createDraft, insertEvidence, insertWorker, startTestServices } from '../../support/services';
import { openWorker, openWorkforce } from '../../support/workforceFlows';

let context;

beforeEach(async () => {
  context = await startTestServices();
});

async function renderNewWorkerForm() {
  await renderApp(context);
  await openWorkforce();
  await press('Add worker');
}

async function renderWorker() {
  await renderApp(context);
  await openWorker();
}

describe('the worker form', () => {
  test('opens the new worker, whose back button leads to the updated register', async () => {
    await renderNewWorkerForm();
    await typeText('Name', '  Dana Okafor ');
    await typeText('Trade', 'Roofer');
    await press('Save worker');
    await screen.findByRole('button', { name: 'Edit worker' });
    await press('Go back');
    expect(await screen.findByRole('button', { name: /Dana Okafor/ })).toHaveTextContent(/Roofer · No records/);
  });

  test('requires a name', async () => {
    await renderNewWorkerForm();
    await press('Save worker');
    expect(await screen.findByText('Enter the worker’s name.')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await renderNewWorkerForm();
    await typeText('Name', 'Dana');
    await press('Go back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('shows an edit on the worker’s screen', async () => {
    await insertWorker(context);
    await renderWorker();
    await press('Edit worker');
    await typeText('Notes', 'First aider');
    await press('Save worker');
    expect(await screen.findByText('First aider')).toBeOnTheScreen();
  });
});

describe('the worker’s screen', () => {
  test('calls the phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await insertWorker(context, { phone: '07700 900123' });
    await renderWorker();
    await press('Call Dana Okafor on 07700 900123');
    await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:07700900123'));
  });

  test.each([
    ['2027-01-09', /Expired ?on 9 Jan 2027$/],
    ['2027-01-10', /Expiring ?today$/],
    ['2027-02-09', /Expiring ?in 30 days$/],
    ['2027-02-10', /Valid until 10 Feb 2027$/],
  ])('labels evidence that expires on %s', async (expiresOn, expectedText) => {
    await insertEvidence(context, (await insertWorker(context)).id, { expiresOn });
    await renderWorker();
    expect(screen.getByRole('button', { name: /^Work at height training/ })).toHaveTextContent(expectedText);
  });

  test('deletes a worker whom no document names', async () => {
    await insertWorker(context);
    await renderWorker();
    await press('More actions');
    await press('Delete worker');
    await press('Delete');
    expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
  });

  test('offers only archiving for a linked worker', async () => {
    await addCrewMember(context, await createDraft(context), (await insertWorker(context)).id);
    await renderWorker();
    await press('More actions');
    expect(await screen.findByRole('button', { name: /Archive worker/ })).toHaveTextContent(/Named on 1 document/);
    expect(screen.queryByRole('button', { name: 'Delete worker' })).toBeNull();
  });

  test.each(['Undo', 'Restore worker'])('"%s" reverses archiving', async (buttonName) => {
    const worker = await insertWorker(context);
    await renderWorker();
    await press('More actions');
    await press(/Archive worker/);
    await screen.findByText('Dana Okafor archived');
    await press(buttonName);
    await screen.findByText('Dana Okafor restored');
    expect((await getWorker(context.database, worker.id)).archived).toBe(false);
  });

  test('shares the evidence under readable names', async () => {
    await insertEvidence(context, (await insertWorker(context)).id, { title: 'First aid' });
    await renderWorker();
    await press('Share evidence');
    await waitFor(() => expect(context.shareSheet.shares).toMatchObject([[{ name: 'Dana Okafor - First aid.pdf' }]]));
  });

  test('warns before sharing expired evidence', async () => {
    await insertEvidence(context, (await insertWorker(context)).id, { expiresOn: '2027-01-09' });
    await renderWorker();
    await press('Share evidence');
    expect(await screen.findByText('1 record has expired')).toBeOnTheScreen();
    expect(context.shareSheet.shares).toEqual([]);
  });
});
