import { addAttachments } from '@/services/attachments/addAttachments';
import { removeAttachment, updateAttachment } from '@/services/attachments/editAttachments';
import { approveDocument } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';

import { buildImage, buildPdfBytes, listDeviceFiles, pickTestFiles, readStoredBytes } from '../../support/fileSamples';
import {
  createApprovableDraft,
  createApprovedDocument,
  createDraft,
  hasStoredFile,
  insertAttachment,
  readContent,
  startTestServices,
} from '../../support/services';

let context;

beforeEach(async () => {
  context = await startTestServices();
});

async function attachFiles(documentId, files) {
  const result = await addAttachments(context, documentId, 'SDS', await pickTestFiles(context, files));
  return { ...result, attachments: (await readContent(context, documentId)).attachments };
}

test.each([
  ['SCAN.PDF', 'SCAN'],
  ['Certificat n°3 – José #2 (100%).pdf', 'Certificat n°3 – José #2 (100%)'],
  ['Primer rev 1.2', 'Primer rev 1.2'],
  ['.pdf', 'File'],
  [null, 'File'],
])('titles the file %s as %s', async (name, expectedTitle) => {
  const { attachments } = await attachFiles(await createDraft(context), [{ name, bytes: buildPdfBytes() }]);
  expect(attachments).toMatchObject([{ title: expectedTitle, category: 'SDS' }]);
});

test('keeps two files with one name apart', async () => {
  const { attachments } = await attachFiles(await createDraft(context), [
    { name: 'scan.pdf', bytes: buildPdfBytes(100) },
    { name: 'scan.pdf', bytes: buildPdfBytes(200) },
  ]);
  const contents = await Promise.all(
    attachments.map(async ({ title, filePath }) => [title, (await readStoredBytes(context, filePath)).length]),
  );
  expect(contents).toEqual([
    ['scan', 100],
    ['scan (2)', 200],
  ]);
});

test('adds the other files when one is bad', async () => {
  const { attachments, failures } = await attachFiles(await createDraft(context), [
    { name: 'first.pdf', bytes: buildPdfBytes() },
    { name: 'second.pdf', bytes: new Uint8Array() },
    { name: 'third.pdf', bytes: buildPdfBytes() },
  ]);
  expect(attachments.map(({ title }) => title)).toEqual(['first', 'third']);
  expect(failures).toEqual([{ fileName: 'second.pdf', userMessage: expect.stringContaining('empty') }]);
});

test('leaves no row when the disk fills during the copy', async () => {
  const documentId = await createDraft(context);
  context.fileStorage.setFreeBytes(1000);
  expect(await attachFiles(documentId, [{ name: 'scan.pdf', bytes: buildPdfBytes(5000) }])).toMatchObject({
    attachments: [],
    failures: [{ userMessage: expect.stringContaining('out of storage') }],
  });
});

test('leaves no file when the row is refused', async () => {
  const bytes = await buildImage().jpeg().toBuffer();
  const { failures } = await attachFiles(await createApprovedDocument(context), [{ name: 'site.jpg', bytes }]);
  expect(failures).toMatchObject([{ userMessage: expect.stringContaining('Approved') }]);
  expect(await listDeviceFiles(context)).toEqual([]);
});

test('removing an attachment deletes its file', async () => {
  const attachment = await insertAttachment(context, await createDraft(context));
  await removeAttachment(context, attachment);
  expect(await hasStoredFile(context, attachment.filePath)).toBe(false);
});

describe('an attachment that a revision shares with its previous version', () => {
  async function createRevisedAttachment() {
    const documentId = await createApprovableDraft(context);
    const original = await insertAttachment(context, documentId);
    await approveDocument(context, documentId);
    const revision = await createRevision(context, documentId);
    return { original, copy: { ...original, documentId: revision.documentId } };
  }

  test('keeps its file when the revision removes it', async () => {
    const { original, copy } = await createRevisedAttachment();
    await removeAttachment(context, copy);
    expect(await hasStoredFile(context, original.filePath)).toBe(true);
  });

  test('keeps its title when the revision renames it', async () => {
    const { original, copy } = await createRevisedAttachment();
    await updateAttachment(context, copy, { title: 'Renamed' });
    expect((await readContent(context, original.documentId)).attachments).toEqual([original]);
  });
});
