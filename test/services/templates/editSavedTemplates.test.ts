import { listSavedTemplates } from '@/database/savedTemplates';
import { createDocument } from '@/services/documents/createDocument';
import { addHazard, updateHazard } from '@/services/documents/editHazards';
import { saveHazardToLibrary } from '@/services/hazards/editLibrary';
import { deleteSavedTemplate, renameSavedTemplate, saveAsTemplate } from '@/services/templates/editSavedTemplates';

import {
  buildHazardText,
  buildJob,
  createApprovableDraft,
  createDraft,
  OPEN_EDGE_ID,
  readContent,
  startTestServices,
} from '../../support/services';

async function arrangeTwoTemplates() {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await saveAsTemplate(context, documentId, 'First');
  await saveAsTemplate(context, documentId, 'Second');
  const [{ id: firstId }] = await listSavedTemplates(context.database);
  return { context, firstId };
}

async function listNames(context) {
  return (await listSavedTemplates(context.database)).map(({ name }) => name);
}

test('replaces the library prompt that has the ID of a saved hazard', async () => {
  const context = await startTestServices();
  const documentId = await createApprovableDraft(context);
  await updateHazard(context, { documentId, id: OPEN_EDGE_ID }, { controls: 'Use our own guardrail.', likelihood: 4 });
  await saveAsTemplate(context, documentId, 'Roofs');
  const [template] = await listSavedTemplates(context.database);

  const { hazards } = await readContent(context, await createDocument(context, buildJob(), template.content));

  expect(hazards.filter(({ id }) => id === OPEN_EDGE_ID)).toMatchObject([
    { applicability: 'Applicable', controls: 'Use our own guardrail.', likelihood: null },
  ]);
});

test('renames only the given template', async () => {
  const { context, firstId } = await arrangeTwoTemplates();
  await renameSavedTemplate(context, firstId, 'Renamed');
  expect(await listNames(context)).toEqual(['Renamed', 'Second']);
});

test('deletes only the given template', async () => {
  const { context, firstId } = await arrangeTwoTemplates();
  await deleteSavedTemplate(context, firstId);
  expect(await listNames(context)).toEqual(['Second']);
});

test('offers no second prompt for a template hazard that was also saved to the library', async () => {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  const id = await addHazard(context, documentId, buildHazardText(), { saveToLibrary: false });
  await saveHazardToLibrary(context, { documentId, id });
  await saveAsTemplate(context, documentId, 'Roofs');
  const [template] = await listSavedTemplates(context.database);

  const { hazards } = await readContent(context, await createDocument(context, buildJob(), template.content));

  expect(hazards.filter(({ title }) => title === 'Nesting gulls')).toHaveLength(1);
});
