import { screen, waitFor } from '@testing-library/react-native';

import { findHazardTemplate, listHazardTemplates } from '@/database/hazardTemplates';
import { saveCustomHazard, setHazardsHidden } from '@/services/hazards/editLibrary';

import { press, renderApp, typeText } from '../../support/renderApp';
import { buildHazardText, OPEN_EDGE_ID, startTestServices } from '../../support/services';

async function openLibrary(existingContext) {
  const context = await renderApp(existingContext);
  await press(/Hazard library/, 'tab');
  return context;
}

async function openBuiltInHazard() {
  const context = await openLibrary();
  await press(/^Work at height, /);
  await press('Fall from an open edge');
  return context;
}

async function openCustomHazard() {
  const context = await startTestServices();
  const templateId = await saveCustomHazard(context, null, buildHazardText());
  await openLibrary(context);
  await press('Custom');
  await press('Nesting gulls, Custom');
  return { context, templateId };
}

async function listTemplates(context, predicate) {
  return (await listHazardTemplates(context.database)).filter(predicate);
}

test('finds a hazard by a synonym', async () => {
  await openLibrary();

  await typeText('Search the library', 'unprotected edge');

  expect(await screen.findByRole('button', { name: 'Fall from an open edge' })).toBeOnTheScreen();
});

test('a built-in hazard can be neither edited nor deleted', async () => {
  await openBuiltInHazard();

  await screen.findByText(/starting point. Check it/);

  expect(screen.queryByRole('button', { name: /Edit hazard|Delete hazard/ })).toBeNull();
});

test('hides one hazard', async () => {
  const context = await openBuiltInHazard();

  await press('Hide');

  await screen.findByText('1 hazard hidden from new documents');
  expect(await listTemplates(context, ({ hidden }) => hidden)).toMatchObject([{ id: OPEN_EDGE_ID }]);
});

test('hides a category', async () => {
  const context = await openLibrary();
  await press(/^Work at height, /);

  await press('Hide all in Work at height');

  await screen.findByRole('button', { name: 'Undo' });
  const expected = await listTemplates(context, ({ category }) => category === 'height');
  expect(await listTemplates(context, ({ hidden }) => hidden)).toEqual(expected);
});

test('undoing a hidden category keeps a hazard that was hidden before', async () => {
  const context = await startTestServices();
  await setHazardsHidden(context, [OPEN_EDGE_ID], true);
  await openLibrary(context);
  await press(/^Work at height, /);
  await press('Hide all in Work at height');

  await press('Undo');

  await screen.findByRole('button', { name: /^Work at height, .* 1 hidden$/ });
  expect(await listTemplates(context, ({ hidden }) => hidden)).toMatchObject([{ id: OPEN_EDGE_ID }]);
});

test('copies a built-in hazard to a custom one', async () => {
  const context = await openBuiltInHazard();
  const { controls, ppe, synonyms } = await findHazardTemplate(context.database, OPEN_EDGE_ID);

  await press('Copy to edit');
  await press('Save hazard');

  await screen.findByText('Custom hazard');
  expect(await listTemplates(context, ({ builtIn }) => !builtIn)).toMatchObject([
    { title: 'Fall from an open edge (copy)', controls, ppe, synonyms },
  ]);
});

test('adds a custom hazard', async () => {
  const context = await openLibrary();

  await press('New hazard');
  await typeText('Hazard title', ' Nesting gulls ');
  await press('Public', 'checkbox');
  await press('Save hazard');

  await screen.findByText('Custom hazard');
  expect(await listTemplates(context, ({ builtIn }) => !builtIn)).toMatchObject([
    { title: 'Nesting gulls', atRisk: ['Public'] },
  ]);
});

test('shows an edit on the detail screen', async () => {
  await openCustomHazard();

  await press('Edit hazard');
  await typeText('Hazard title', 'Swooping gulls');
  await press('Save hazard');

  expect(await screen.findByRole('heading', { name: 'Swooping gulls' })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await openLibrary();
  await press('New hazard');
  await typeText('Hazard title', 'Nesting gulls');

  await press('Go back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('deletes a custom hazard after a confirmation', async () => {
  const { context, templateId } = await openCustomHazard();

  await press('Delete hazard');
  await press('Delete');

  await screen.findByText('No custom hazards yet');
  await waitFor(async () => expect(await findHazardTemplate(context.database, templateId)).toBeNull());
});
