import { RuleError } from '@/domain/errors';
import { updateSection } from '@/services/documents/editFields';
import { removeSignature, signDocument, updateSignOffFields } from '@/services/documents/editSignOff';

import { arrangeDocument } from '../../support/documentStates';
import { readContent, SIGNATURE_PATH } from '../../support/services';

async function arrangeSigned(status) {
  const { context, documentId } = await arrangeDocument(status);
  await signDocument(context, documentId, 'reviewer', SIGNATURE_PATH);
  await signDocument(context, documentId, 'approver', SIGNATURE_PATH);
  const readSignedRoles = async () =>
    (await readContent(context, documentId)).signatures.map(({ role }) => role).sort();
  return { context, documentId, readSignedRoles };
}

test('stores a signature with the name, time and version', async () => {
  const { context, documentId } = await arrangeDocument('InReview');
  await signDocument(context, documentId, 'reviewer', SIGNATURE_PATH);
  expect((await readContent(context, documentId)).signatures).toMatchObject([
    {
      signerName: 'Sam Rivera',
      signaturePath: SIGNATURE_PATH,
      signedAt: context.getCurrentTime().toISOString(),
      version: 1,
    },
  ]);
});

test('refuses a signature without a name', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  await expect(signDocument(context, documentId, 'author', SIGNATURE_PATH)).rejects.toThrow(RuleError);
});

test('clears every signature on a content change', async () => {
  const { context, documentId, readSignedRoles } = await arrangeSigned('Draft');
  await updateSection(context, documentId, 'permits', { body: 'Hot work permit.' });
  expect(await readSignedRoles()).toEqual([]);
});

test('clears only the signature of a changed name', async () => {
  const { context, documentId, readSignedRoles } = await arrangeSigned('InReview');
  await updateSignOffFields(context, documentId, { reviewerName: 'Lee Marsh' });
  expect(await readSignedRoles()).toEqual(['approver']);
});

test('keeps the signatures when a role title changes', async () => {
  const { context, documentId, readSignedRoles } = await arrangeSigned('InReview');
  await updateSignOffFields(context, documentId, { reviewerRole: 'Site manager' });
  expect(await readSignedRoles()).toEqual(['approver', 'reviewer']);
});

test.each([
  ['a content change', (context, documentId) => updateSection(context, documentId, 'permits', { body: 'Hot work.' })],
  ['a changed name', (context, documentId) => updateSignOffFields(context, documentId, { approverName: 'Lee Marsh' })],
  ['its removal', (context, documentId) => removeSignature(context, documentId, 'approver')],
])('clears the date of a signature after %s', async (_description, clearSignature) => {
  const { context, documentId } = await arrangeSigned('Draft');
  await clearSignature(context, documentId);
  expect((await readContent(context, documentId)).document.approvedOn).toBeNull();
});

test('keeps the date of an unsigned role after a content change', async () => {
  const { context, documentId } = await arrangeSigned('Draft');
  await updateSignOffFields(context, documentId, { authoredOn: '2027-01-04' });
  await updateSection(context, documentId, 'permits', { body: 'Hot work permit.' });
  expect((await readContent(context, documentId)).document.authoredOn).toBe('2027-01-04');
});
