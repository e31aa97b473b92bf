import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { insertRows } from '@/database/insertRows';

import { SqlJsConnection } from '../../../dev/standIns/SqlJsConnection';
import { buildCrewMember, buildEvidence } from '../../support/builders';
import { press, renderApp, setAppState, typeText } from '../../support/renderApp';
import { insertEvidence, insertWorker, startTestServices } from '../../support/services';
import { openWorkforce } from '../../support/workforceFlows';

let context;

beforeEach(async () => {
  context = await startTestServices();
});

async function renderRegister() {
  await renderApp(context);
  await openWorkforce();
}

async function insertRegister({ database }, workerCount) {
  const workers = Array.from({ length: workerCount }, (_value, index) => {
    const name = `Worker ${String(index).padStart(3, '0')}`;
    return { ...buildCrewMember({ id: name, name }), notes: '', archived: false, searchText: name.toLowerCase() };
  });
  const evidence = workers.flatMap(({ id }) =>
    [1, 2, 3, 4, 5, 6].map((index) => buildEvidence({ id: `${id}-${index}`, workerId: id })),
  );
  await insertRows(database, 'workers', workers);
  await insertRows(database, 'evidenceItems', evidence);
}

test('an empty register says how to start', async () => {
  await renderRegister();
  expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
});

test('a worker who needs attention comes first, with an expiry count', async () => {
  await insertWorker(context, { name: 'Ana Baptista' });
  await insertEvidence(context, (await insertWorker(context, { name: 'Tomasz Kowal' })).id, {
    expiresOn: '2027-01-09',
  });
  await renderRegister();
  const [firstCard] = await screen.findAllByRole('button', { name: /Baptista|Kowal/ });
  expect(firstCard).toHaveTextContent(/Tomasz Kowal.*1 expired/);
});

test('the tab counts expired and expiring evidence, except that of archived workers', async () => {
  const worker = await insertWorker(context);
  await insertEvidence(context, worker.id, { expiresOn: '2027-01-09' });
  await insertEvidence(context, worker.id, { expiresOn: '2027-02-09' });
  await insertEvidence(context, (await insertWorker(context, { archived: true })).id, { expiresOn: '2027-01-09' });
  await renderApp(context);
  expect(await screen.findByRole('tab', { name: 'Workforce, 2 records due' })).toBeOnTheScreen();
});

test('expiry updates when the app returns to the foreground on a new day', async () => {
  await insertEvidence(context, (await insertWorker(context)).id, { expiresOn: '2027-01-10' });
  await renderRegister();
  await screen.findByText('1 expiring');

  setAppState('background');
  context.setCurrentTime(new Date(2027, 0, 11, 0, 5));
  setAppState('active');

  expect(await screen.findByText('1 expired')).toBeOnTheScreen();
});

test('search narrows the list', async () => {
  await insertWorker(context, { name: 'José Ortega' });
  await insertWorker(context, { name: 'Lee Marsh' });
  await renderRegister();
  await screen.findByText('Lee Marsh');
  await typeText('Search name, trade or employer', 'jose');
  await waitFor(() => expect(screen.queryByText('Lee Marsh')).not.toBeOnTheScreen());
  expect(screen.getByText('José Ortega')).toBeOnTheScreen();
});

test('an archived worker appears only under the Archived filter', async () => {
  await insertWorker(context, { name: 'Lee Marsh' });
  await insertWorker(context, { name: 'Owen Price', archived: true });
  await renderRegister();
  await screen.findByText('Lee Marsh');
  expect(screen.queryByText('Owen Price')).toBeNull();
  await press('Archived, 1');
  expect(await screen.findByText('Owen Price')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  await insertRegister(context, 31);
  await renderRegister();
  const firstCard = await screen.findByText('Worker 000');
  fireEvent(firstCard, 'endReached');
  await waitFor(() => expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(31));
});

test('opening 500 workers runs as many statements and reads as many rows as opening 50', async () => {
  async function measureOpening(workerCount) {
    context = await startTestServices();
    await insertRegister(context, workerCount);
    await renderApp(context);
    await screen.findByText('No documents yet');
    const execute = jest.spyOn(SqlJsConnection.prototype, 'execute');
    await openWorkforce();
    await screen.findByText('Worker 000');
    const results = await Promise.all(execute.mock.results.map(({ value }) => value));
    execute.mockRestore();
    screen.unmount();
    return results.map(({ rows }) => rows.length);
  }

  const usualRowCounts = await measureOpening(50);
  expect(usualRowCounts).toContain(30);
  expect(await measureOpening(500)).toEqual(usualRowCounts);
});
