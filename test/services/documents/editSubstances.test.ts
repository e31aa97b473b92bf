import { EMPTY_SUBSTANCE_TEXT } from '@/domain/defaults';
import { RuleError } from '@/domain/errors';
import { createRevision } from '@/services/documents/createRevision';
import { approveDocument } from '@/services/documents/changeStatus';
import { addSubstance, deleteSubstance, updateSubstance } from '@/services/documents/editSubstances';

import { arrangeDocument } from '../../support/documentStates';
import { readContent } from '../../support/services';

const PRIMER = { ...EMPTY_SUBSTANCE_TEXT, product: 'Bitumen primer', sdsAttachmentId: null };

describe('substance edits', () => {
  it('lists substances in the order of addition', async () => {
    const { context, documentId } = await arrangeDocument('Draft');

    await addSubstance(context, documentId, PRIMER);
    await addSubstance(context, documentId, { ...PRIMER, product: 'Acetone' });

    const { substances } = await readContent(context, documentId);
    expect(substances.map(({ product }) => product)).toEqual(['Bitumen primer', 'Acetone']);
  });

  it('leaves the previous version unchanged when a revision edits a substance', async () => {
    const { context, documentId } = await arrangeDocument('Draft');
    await addSubstance(context, documentId, PRIMER);
    await approveDocument(context, documentId);
    const revision = await createRevision(context, documentId);
    const [substance] = (await readContent(context, revision.documentId)).substances;

    await updateSubstance(context, substance, { ...PRIMER, product: 'Acetone' });

    expect((await readContent(context, documentId)).substances).toMatchObject([PRIMER]);
  });

  it('keeps the linked data sheet when a substance is deleted', async () => {
    const { context, documentId, attachment } = await arrangeDocument('Draft');
    await addSubstance(context, documentId, { ...PRIMER, sdsAttachmentId: attachment.id });

    await deleteSubstance(context, (await readContent(context, documentId)).substances[0]);

    expect(await readContent(context, documentId)).toMatchObject({ substances: [], attachments: [attachment] });
  });

  it('refuses to add to an Approved document', async () => {
    const { context, documentId } = await arrangeDocument('Approved');

    await expect(addSubstance(context, documentId, PRIMER)).rejects.toThrow(RuleError);
  });
});
