import { listHazardTemplates } from '@/database/hazardTemplates';
import {
  addHazard,
  copyHazard,
  markRestNotApplicable,
  setActionDone,
  undoMarkRestNotApplicable,
  updateHazard,
} from '@/services/documents/editHazards';

import { arrangeDocument } from '../../support/documentStates';
import {
  buildHazardText,
  createDraft,
  OPEN_EDGE_ID,
  readContent,
  readHazard,
  startTestServices,
} from '../../support/services';

async function arrangeDraft() {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  return { context, documentId, hazardKey: { documentId, id: OPEN_EDGE_ID } };
}

test('keeps the text and scores of a hazard marked N/A', async () => {
  const { context, hazardKey } = await arrangeDraft();
  await updateHazard(context, hazardKey, { applicability: 'Applicable', likelihood: 4, controls: 'Fit guardrails.' });
  expect(await updateHazard(context, hazardKey, { applicability: 'NA' })).toMatchObject({
    likelihood: 4,
    controls: 'Fit guardrails.',
  });
});

test('stops calling the controls a suggestion once they are edited', async () => {
  const { context, hazardKey } = await arrangeDraft();
  expect((await updateHazard(context, hazardKey, { controls: 'Fit guardrails.' })).hasSuggestedText).toBe(false);
});

test('ticks the PPE of a hazard that becomes Applicable', async () => {
  const { context, documentId, hazardKey } = await arrangeDraft();
  await updateHazard(context, hazardKey, { applicability: 'Applicable', ppe: ['harness'] });
  expect((await readContent(context, documentId)).document.ppe).toEqual(['harness']);
});

test('does not mark an Applicable hazard N/A in bulk', async () => {
  const { context, documentId, hazardKey } = await arrangeDraft();
  await updateHazard(context, hazardKey, { applicability: 'Applicable' });
  await markRestNotApplicable(context, documentId, [OPEN_EDGE_ID]);
  expect((await readHazard(context, documentId)).applicability).toBe('Applicable');
});

test('returns a bulk answer to Unanswered on undo', async () => {
  const { context, documentId } = await arrangeDraft();
  await markRestNotApplicable(context, documentId, [OPEN_EDGE_ID]);
  await undoMarkRestNotApplicable(context, documentId, [OPEN_EDGE_ID]);
  expect((await readHazard(context, documentId)).applicability).toBe('Unanswered');
});

test.each([true, false])('adds a custom hazard with saveToLibrary=%s', async (saveToLibrary) => {
  const { context, documentId } = await arrangeDraft();
  await addHazard(context, documentId, buildHazardText({ title: 'Nesting gulls' }), { saveToLibrary });
  const library = await listHazardTemplates(context.database);
  expect(library.some(({ title }) => title === 'Nesting gulls')).toBe(saveToLibrary);
});

test('places a copy directly after its source', async () => {
  const { context, documentId, hazardKey } = await arrangeDraft();
  const copyId = await copyHazard(context, hazardKey);
  const ids = (await readContent(context, documentId)).hazards.map(({ id }) => id);
  expect(ids[ids.indexOf(OPEN_EDGE_ID) + 1]).toBe(copyId);
});

test('marks an action done on an Approved version', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  expect((await setActionDone(context, { documentId, id: OPEN_EDGE_ID }, true)).actionDone).toBe(true);
});
