import { RuleError } from '@/domain/errors';
import { createRevision } from '@/services/documents/createRevision';
import { addBriefings, signBriefing, updateBriefing } from '@/services/documents/editBriefings';

import { arrangeDocument } from '../../support/documentStates';
import { readContent, SIGNATURE_PATH } from '../../support/services';

const VALUES = { briefedOn: '2027-01-08', briefedBy: 'Sam Rivera', acknowledged: false };

async function arrangeBriefing() {
  const { context, documentId, worker } = await arrangeDocument('Approved');
  await addBriefings(context, documentId, [worker.id], VALUES);
  const readBriefings = async (id = documentId) => (await readContent(context, id)).briefings;
  const sign = () =>
    signBriefing(context, documentId, { workerId: worker.id, briefedBy: 'Sam', signaturePath: SIGNATURE_PATH });
  return { context, documentId, readBriefings, sign };
}

test('keeps the name that the attendee had', async () => {
  const { context, readBriefings } = await arrangeBriefing();
  await context.database.updateTable('workers').set({ name: 'Dana Smith' }).execute();
  expect(await readBriefings()).toMatchObject([{ attendeeName: 'Dana Okafor' }]);
});

test('replaces an unacknowledged row with the signed one', async () => {
  const { readBriefings, sign } = await arrangeBriefing();
  await sign();
  expect(await readBriefings()).toMatchObject([
    { briefedOn: '2027-01-10', acknowledged: true, signaturePath: SIGNATURE_PATH },
  ]);
});

test('refuses to change a signed row', async () => {
  const { context, readBriefings, sign } = await arrangeBriefing();
  await sign();
  const [briefing] = await readBriefings();
  await expect(updateBriefing(context, briefing, VALUES)).rejects.toThrow(RuleError);
});

test('does not copy briefings to a revision', async () => {
  const { context, documentId, readBriefings } = await arrangeBriefing();
  expect(await readBriefings((await createRevision(context, documentId)).documentId)).toEqual([]);
});
