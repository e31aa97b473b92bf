import { getAppState } from '@/database/appState';
import { signDocument } from '@/services/documents/editSignOff';
import { saveCurrentStep } from '@/services/documents/saveCurrentStep';

import { createApprovableDraft, readContent, SIGNATURE_PATH, startTestServices } from '../../support/services';

describe('saveCurrentStep', () => {
  it('changes nothing in a signed Draft but currentStepKey', async () => {
    const context = await startTestServices();
    const documentId = await createApprovableDraft(context);
    await signDocument(context, documentId, 'reviewer', SIGNATURE_PATH);
    const content = await readContent(context, documentId);
    context.advanceTime(60_000);

    await saveCurrentStep(context, documentId, 'permits');

    expect(await readContent(context, documentId)).toEqual({
      ...content,
      document: { ...content.document, currentStepKey: 'permits' },
    });
  });

  it('does not count as a change that needs a backup', async () => {
    const context = await startTestServices();
    const documentId = await createApprovableDraft(context);
    const appState = await getAppState(context.database);

    await saveCurrentStep(context, documentId, 'permits');

    expect(await getAppState(context.database)).toEqual(appState);
  });
});
