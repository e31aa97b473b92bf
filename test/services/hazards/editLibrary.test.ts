import { findHazardTemplate, listHazardTemplates, listMissingPrompts } from '@/database/hazardTemplates';
import { updateHazard } from '@/services/documents/editHazards';
import {
  deleteCustomHazard,
  saveCustomHazard,
  saveHazardToLibrary,
  setHazardsHidden,
} from '@/services/hazards/editLibrary';

import { buildHazardText, createDraft, OPEN_EDGE_ID, readHazard, startTestServices } from '../../support/services';

async function listCustomHazards(context) {
  return (await listHazardTemplates(context.database)).filter((template) => !template.builtIn);
}

test('a built-in hazard cannot be deleted', async () => {
  const context = await startTestServices();

  await deleteCustomHazard(context, OPEN_EDGE_ID);

  expect(await findHazardTemplate(context.database, OPEN_EDGE_ID)).not.toBeNull();
});

test('a built-in hazard cannot be overwritten', async () => {
  const context = await startTestServices();

  await saveCustomHazard(context, OPEN_EDGE_ID, buildHazardText());

  expect((await findHazardTemplate(context.database, OPEN_EDGE_ID)).title).toBe('Fall from an open edge');
});

test('deleting a custom hazard leaves it in existing documents', async () => {
  const context = await startTestServices();
  const templateId = await saveCustomHazard(context, null, buildHazardText());
  const documentId = await createDraft(context);

  await deleteCustomHazard(context, templateId);

  expect(await readHazard(context, documentId, templateId)).toMatchObject({ title: 'Nesting gulls' });
});

test('a new document leaves out a hidden hazard', async () => {
  const context = await startTestServices();

  await setHazardsHidden(context, [OPEN_EDGE_ID], true);

  expect(await readHazard(context, await createDraft(context))).toBeUndefined();
});

describe('saveHazardToLibrary', () => {
  test('saving a hazard twice updates one custom hazard', async () => {
    const context = await startTestServices();
    const key = { documentId: await createDraft(context), id: OPEN_EDGE_ID };
    await saveHazardToLibrary(context, key);
    await updateHazard(context, key, { controls: 'Fit guardrails.' });

    await saveHazardToLibrary(context, key);

    expect(await listCustomHazards(context)).toEqual([expect.objectContaining({ controls: 'Fit guardrails.' })]);
  });

  test('the Draft is offered neither the saved hazard nor its built-in source', async () => {
    const context = await startTestServices();
    const documentId = await createDraft(context);

    await saveHazardToLibrary(context, { documentId, id: OPEN_EDGE_ID });

    expect(await listMissingPrompts(context.database, documentId)).toEqual([]);
  });
});
