import { resolveStoredPath } from '@/services/files/paths';
import { shareStoredFiles } from '@/services/share/shareStoredFiles';

import { createDraft, insertAttachment, startTestServices } from '../../support/services';

async function arrangeScans() {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  const files = [
    await insertAttachment(context, documentId, { title: 'SCAN', bytes: Buffer.from('first') }),
    await insertAttachment(context, documentId, { title: 'scan', bytes: Buffer.from('second') }),
  ];
  return { context, files };
}

test('shares each file under a name of its own', async () => {
  const { context, files } = await arrangeScans();

  await shareStoredFiles(context, files);

  expect(context.shareSheet.shares[0].map(({ name, bytes }) => [name, Buffer.from(bytes).toString()])).toEqual([
    ['SCAN.pdf', 'first'],
    ['scan (2).pdf', 'second'],
  ]);
});

test('keeps the copies for a receiving app that reads them later', async () => {
  const { context, files } = await arrangeScans();

  await shareStoredFiles(context, files);

  expect(await context.fileStorage.exists(context.shareSheet.shares[0][0].path)).toBe(true);
});

test('names a missing file', async () => {
  const { context, files } = await arrangeScans();
  await context.fileStorage.remove(resolveStoredPath(context.fileStorage, files[1].filePath));

  await expect(shareStoredFiles(context, files)).rejects.toMatchObject({
    userMessage: 'No longer on this phone:\n• scan',
  });
});

test('leaves no copy behind when the disk fills', async () => {
  const { context, files } = await arrangeScans();
  context.fileStorage.setFreeBytes(7);

  await expect(shareStoredFiles(context, files)).rejects.toMatchObject({ code: 'DiskFull' });

  expect(await context.fileStorage.listFilePaths(context.fileStorage.cacheDirectory)).toEqual([]);
});
