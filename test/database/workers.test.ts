import { listEvidence } from '@/database/evidence';
import { countWorkers, listWorkerSummaries } from '@/database/workers';
import { EMPTY_WORKER_VALUES } from '@/domain/workforceForms';
import { createWorker } from '@/services/workforce/editWorkers';

import { insertEvidence, insertWorker, startTestServices } from '../support/services';

const TODAY = '2027-01-10';

let context;

beforeEach(async () => {
  context = await startTestServices();
});

async function insertWorkerWithExpiries(name, expiryDates, overrides = {}) {
  const worker = await insertWorker(context, { name, ...overrides });
  for (const expiresOn of expiryDates) await insertEvidence(context, worker.id, { expiresOn });
  return worker;
}

function listSummaries({ query = '', archived = false, offset = 0, limit = 10 } = {}) {
  return listWorkerSummaries(context.database, { query, archived }, TODAY, { offset, limit });
}

async function listNames(options) {
  return (await listSummaries(options)).map(({ name }) => name);
}

test('orders workers by expired, expiring, valid and no evidence', async () => {
  await insertWorkerWithExpiries('Ana', []);
  await insertWorkerWithExpiries('Ben', [null]);
  await insertWorkerWithExpiries('Cara', ['2027-02-09']);
  await insertWorkerWithExpiries('Dev', ['2027-01-09', '2030-01-01']);
  expect(await listNames()).toEqual(['Dev', 'Cara', 'Ben', 'Ana']);
});

test('orders names alphabetically, whatever their case, accents and trades', async () => {
  for (const name of ['Zoe', 'Ann Lee', 'émile', 'Ann'])
    await createWorker(context, { ...EMPTY_WORKER_VALUES, name, trade: 'Roofer' });
  expect(await listNames()).toEqual(['Ann', 'Ann Lee', 'émile', 'Zoe']);
});

test('counts yesterday as expired, and today and day 30 but not day 31 as expiring', async () => {
  await insertWorkerWithExpiries('Ana', ['2027-01-09', TODAY, '2027-02-09', '2027-02-10', null]);
  expect(await listSummaries()).toMatchObject([{ evidenceCount: 5, expiredCount: 1, expiringCount: 2 }]);
});

test('continues the order on the next page', async () => {
  await insertWorkerWithExpiries('Ana', []);
  await insertWorkerWithExpiries('Ben', []);
  await insertWorkerWithExpiries('Cara', ['2027-01-09']);
  expect([await listNames({ limit: 2 }), await listNames({ offset: 2, limit: 2 })]).toEqual([['Cara', 'Ana'], ['Ben']]);
});

test('lists a worker with both expired and expiring evidence once', async () => {
  await insertWorkerWithExpiries('Ana', ['2027-01-09', TODAY, null]);
  expect(await listNames()).toEqual(['Ana']);
});

test('takes a page from the middle of a group in alphabetical order', async () => {
  for (const name of ['Eve', 'Ben', 'Dev', 'Ana', 'Cara']) await insertWorkerWithExpiries(name, ['2027-01-09']);
  expect(await listNames({ offset: 2, limit: 2 })).toEqual(['Cara', 'Dev']);
});

test.each(['JOSE', 'pipe', 'acme', 'layer ortega'])('finds a worker by the query "%s"', async (query) => {
  await insertWorker(context, { name: 'José Ortega', trade: 'Pipe layer', employer: 'Acme' });
  await insertWorker(context, { name: 'Lee Marsh' });
  expect(await listNames({ query })).toEqual(['José Ortega']);
});

test('treats % in a query as text', async () => {
  await insertWorker(context);
  expect(await listNames({ query: '%' })).toEqual([]);
});

test('counts archived workers separately', async () => {
  await insertWorker(context);
  await insertWorker(context);
  await insertWorker(context, { archived: true });
  expect(await countWorkers(context.database)).toEqual({ currentCount: 2, archivedCount: 1 });
});

test('lists evidence by expiry, with undated items last', async () => {
  const worker = await insertWorkerWithExpiries('Ana', [null, '2030-01-01', '2027-01-09']);
  await insertWorkerWithExpiries('Ben', ['2028-01-01']);
  const evidence = await listEvidence(context.database, [worker.id]);
  expect(evidence.map(({ expiresOn }) => expiresOn)).toEqual(['2027-01-09', '2030-01-01', null]);
});
