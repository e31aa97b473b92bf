import { addMethodSteps, setHazardStepLink } from '@/services/documents/editMethodSteps';
import { splitMethodStep } from '@/services/documents/splitMethodStep';

import { createDraft, OPEN_EDGE_ID, readContent, startTestServices } from '../../support/services';

async function arrangeSteps() {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  await addMethodSteps(context, documentId, ['Sign in', '- Fence off\n- Dig\n- Backfill', 'Sign out']);
  const { methodSteps } = await readContent(context, documentId);
  return { context, documentId, step: methodSteps[1] };
}

describe('splitMethodStep', () => {
  it('inserts the new steps before the steps that followed', async () => {
    const { context, documentId, step } = await arrangeSteps();

    await splitMethodStep(context, step);

    const { methodSteps } = await readContent(context, documentId);
    expect(methodSteps.map(({ description }) => description)).toEqual([
      'Sign in',
      'Fence off',
      'Dig',
      'Backfill',
      'Sign out',
    ]);
  });

  it('keeps the linked hazards on the first line', async () => {
    const { context, documentId, step } = await arrangeSteps();
    await setHazardStepLink(context, { documentId, hazardId: OPEN_EDGE_ID, methodStepId: step.id }, true);

    await splitMethodStep(context, step);

    const { methodSteps, hazardLinks } = await readContent(context, documentId);
    expect(hazardLinks).toMatchObject([{ methodStepId: methodSteps[1].id }]);
  });
});
