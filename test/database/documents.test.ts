import { countDocumentsByStatus, listDocuments } from '@/database/documents';
import { updateContentFields } from '@/services/documents/editFields';

import { createApprovedDocument, createDraft, readContent, startTestServices } from '../support/services';

async function listTitles({ database }, filter = {}) {
  const documents = await listDocuments(database, { query: '', status: null, ...filter }, { offset: 0, limit: 10 });
  return documents.map(({ title }) => title);
}

test('lists the most recently updated document first', async () => {
  let time = new Date('2027-01-10T09:00Z');
  const context = await startTestServices({ getCurrentTime: () => time });
  const firstId = await createDraft(context, { title: 'First' });
  await createDraft(context, { title: 'Second' });
  time = new Date('2027-01-10T10:00Z');
  await updateContentFields(context, firstId, { scope: 'Felt roof.' });
  expect(await listTitles(context)).toEqual(['First', 'Second']);
});

test.each([
  ['CAFE lodz', ['Café in Łódź']],
  ['doc-0002', ['100% felt']],
  ['%', ['100% felt']],
  ['_', []],
  ["' OR 1=1 --", []],
])('finds %j as plain text, ignoring case and accents', async (query, expectedTitles) => {
  const context = await startTestServices();
  await createDraft(context, { title: 'Café in Łódź' });
  await createDraft(context, { title: '100% felt' });
  expect(await listTitles(context, { query })).toEqual(expectedTitles);
});

test('finds a document by its edited title', async () => {
  const context = await startTestServices();
  await updateContentFields(context, await createDraft(context), { title: 'Gutter clearance' });
  expect(await listTitles(context, { query: 'gutter' })).toEqual(['Gutter clearance']);
});

test('filters by status', async () => {
  const context = await startTestServices();
  await createDraft(context);
  await createApprovedDocument(context, { title: 'Issued' });
  expect(await listTitles(context, { status: 'Approved' })).toEqual(['Issued']);
});

test('counts every status', async () => {
  const context = await startTestServices();
  await createDraft(context);
  await createApprovedDocument(context);
  expect(await countDocumentsByStatus(context.database)).toEqual({ Draft: 1, InReview: 0, Approved: 1, Superseded: 0 });
});

test.each(['007', '["a"]', 'null', `"); DROP TABLE documents; --`, 'سقف 屋顶 🏗️\n\\n'])(
  'stores the title %j unchanged',
  async (title) => {
    const context = await startTestServices();
    expect((await readContent(context, await createDraft(context, { title }))).document.title).toBe(title);
  },
);
