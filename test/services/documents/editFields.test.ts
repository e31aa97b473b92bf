import { appendSectionLine } from '@/services/documents/editFields';

import { createDraft, readContent, startTestServices } from '../../support/services';

describe('appendSectionLine', () => {
  it('adds a line once when called twice', async () => {
    const context = await startTestServices();
    const documentId = await createDraft(context);
    const appendLine = () => appendSectionLine(context, { documentId, sectionKey: 'permits' }, 'Permit to dig.');

    await Promise.all([appendLine(), appendLine()]);

    expect((await readContent(context, documentId)).sections.permits.body).toBe('Permit to dig.');
  });
});
