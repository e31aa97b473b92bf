import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';
import { FlatList } from 'react-native';

import { insertRows } from '@/database/insertRows';
import { approveDocument } from '@/services/documents/changeStatus';
import { updateContentFields } from '@/services/documents/editFields';

import { buildDocument } from '../../support/builders';
import { press, renderApp, typeText } from '../../support/renderApp';
import { createApprovableDraft, createApprovedDocument, createDraft, startTestServices } from '../../support/services';

const SEARCH_LABEL = 'Search title, project or reference';

function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: /, DOC-\d+/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

function expectListedTitles(titles) {
  return waitFor(() => expect(getListedTitles()).toEqual(titles));
}

/** Lists the Draft "Trench" above the Approved "Roof repair". */
async function renderTwoDocuments() {
  const context = await startTestServices();
  await createApprovedDocument(context);
  context.advanceTime(60_000);
  await createDraft(context, { title: 'Trench', projectName: 'Harbour Point' });
  await renderApp(context);
  await expectListedTitles(['Trench', 'Roof repair']);
  return context;
}

async function renderManyDocuments(documentCount) {
  const context = await startTestServices();
  const sequences = Array.from({ length: documentCount }, (_, index) => index + 1);
  const series = sequences.map((sequence) => ({ sequence, refPrefix: 'DOC', lastIssuedVersion: 0 }));
  const documents = sequences.map((sequence) =>
    buildDocument({ id: `document-${sequence}`, sequence, ref: `DOC-${sequence}-v1`, searchText: '' }),
  );
  await insertRows(context.database, 'documentSeries', series);
  await insertRows(context.database, 'documents', documents);
  await renderApp(context);
  await screen.findByText(`DOC-${documentCount}-v1`);
}

const getList = () => screen.UNSAFE_getByType(FlatList);

test('lists the most recently updated document first', async () => {
  const context = await startTestServices();
  const firstId = await createDraft(context, { title: 'First' });
  await createDraft(context, { title: 'Second' });
  context.advanceTime(60_000);
  await updateContentFields(context, firstId, { client: 'Harbour Trust' });

  await renderApp(context);

  await expectListedTitles(['First', 'Second']);
});

test('searches by project name', async () => {
  await renderTwoDocuments();
  await typeText(SEARCH_LABEL, 'harbour');
  await expectListedTitles(['Trench']);
});

test('keeps the rows and the search field while a search loads', async () => {
  await renderTwoDocuments();
  const searchField = screen.getByLabelText(SEARCH_LABEL);

  fireEvent.changeText(searchField, 'h');

  expect(getListedTitles()).toEqual(['Trench', 'Roof repair']);
  await typeText(SEARCH_LABEL, 'harbour');
  await expectListedTitles(['Trench']);
  expect(screen.getByLabelText(SEARCH_LABEL)).toBe(searchField);
});

test('filters by a status chip, which shows its count', async () => {
  await renderTwoDocuments();
  await press('Draft, 1');
  await expectListedTitles(['Trench']);
});

test('filters by the "To review" tile', async () => {
  await renderTwoDocuments();
  await press(/To review/);
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('opens Workforce from the "Evidence due" tile', async () => {
  await renderTwoDocuments();
  await press(/Evidence due/);
  expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
});

test('clears the search from the no-results state', async () => {
  await renderTwoDocuments();
  await typeText(SEARCH_LABEL, 'scaffold');
  await press('Show all documents');
  await expectListedTitles(['Trench', 'Roof repair']);
});

test('marks an Approved document whose review date has passed', async () => {
  const context = await startTestServices();
  const documentId = await createApprovableDraft(context);
  await updateContentFields(context, documentId, { reviewDate: '2027-01-09' });
  await approveDocument(context, documentId);

  await renderApp(context);

  expect(await screen.findByText('Review overdue')).toBeOnTheScreen();
});

test('recovers from a failed read', async () => {
  const { database } = await renderTwoDocuments();
  await sql`ALTER TABLE documents RENAME TO unreadableDocuments`.execute(database);
  await typeText(SEARCH_LABEL, 'harbour');
  await screen.findByRole('button', { name: 'Try again' });

  await sql`ALTER TABLE unreadableDocuments RENAME TO documents`.execute(database);
  await press('Try again');

  await expectListedTitles(['Trench']);
});

test('opens with one page of 1,000 documents', async () => {
  await renderManyDocuments(1000);
  expect(getList().props.data).toHaveLength(30);
});

test('loads the next page at the end of the list', async () => {
  await renderManyDocuments(40);
  fireEvent(getList(), 'endReached');
  await waitFor(() => expect(getList().props.data).toHaveLength(40));
});
