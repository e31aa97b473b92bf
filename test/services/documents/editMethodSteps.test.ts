import {
  addMethodSteps,
  deleteMethodStep,
  moveMethodStep,
  restoreMethodStep,
  setHazardStepLink,
  splitMethodStep,
  updateMethodStep,
} from '@/services/documents/editMethodSteps';

import { createDraft, OPEN_EDGE_ID, readContent, readHazard, startTestServices } from '../../support/services';

async function arrangeSteps() {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await addMethodSteps(context, documentId, ['A', 'B', 'C']);
  const { methodSteps } = await readContent(context, documentId);
  const link = { documentId, hazardId: OPEN_EDGE_ID, methodStepId: methodSteps[2].id };
  await setHazardStepLink(context, link, true);
  return { context, documentId, steps: methodSteps, link };
}

async function readOrder(context, documentId) {
  return (await readContent(context, documentId)).methodSteps.map((step) => step.description).join('');
}

test.each([
  [1, -1, 'BAC'],
  [1, 1, 'ACB'],
  [0, -1, 'ABC'],
  [2, 1, 'ABC'],
])('moves the step at index %i by %i to give %s', async (index, offset, expectedOrder) => {
  const { context, documentId, steps } = await arrangeSteps();
  await moveMethodStep(context, steps[index], offset);
  expect(await readOrder(context, documentId)).toBe(expectedOrder);
});

test('keeps the hazards of a deleted step', async () => {
  const { context, documentId, steps } = await arrangeSteps();
  await deleteMethodStep(context, steps[2]);
  expect(await readHazard(context, documentId)).toBeDefined();
});

test('restores a deleted step ahead of one added since', async () => {
  const { context, documentId, steps } = await arrangeSteps();
  const deletedStep = await deleteMethodStep(context, steps[2]);
  await addMethodSteps(context, documentId, ['D']);
  await restoreMethodStep(context, deletedStep);
  expect(await readOrder(context, documentId)).toBe('ABCD');
});

test('restores the hazard links of a deleted step', async () => {
  const { context, documentId, steps, link } = await arrangeSteps();
  await restoreMethodStep(context, await deleteMethodStep(context, steps[2]));
  expect((await readContent(context, documentId)).hazardLinks).toEqual([link]);
});

test('removes a hazard link', async () => {
  const { context, documentId, link } = await arrangeSteps();
  await setHazardStepLink(context, link, false);
  expect((await readContent(context, documentId)).hazardLinks).toEqual([]);
});

describe('splitMethodStep', () => {
  async function arrangeSplitStep(stepIndex) {
    const { context, documentId, steps } = await arrangeSteps();
    await updateMethodStep(context, steps[stepIndex], '- X\n- Y\n- Z');
    await splitMethodStep(context, steps[stepIndex]);
    return { context, documentId };
  }

  test('inserts the new steps before the steps that followed', async () => {
    const { context, documentId } = await arrangeSplitStep(1);
    expect(await readOrder(context, documentId)).toBe('AXYZC');
  });

  test('keeps the linked hazards on the first line', async () => {
    const { context, documentId } = await arrangeSplitStep(2);
    const { methodSteps, hazardLinks } = await readContent(context, documentId);
    expect(hazardLinks).toMatchObject([{ methodStepId: methodSteps[2].id }]);
  });
});
