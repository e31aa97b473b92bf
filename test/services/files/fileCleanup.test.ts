import { deleteStaleFiles } from '@/services/files/fileCleanup';
import { resolveStoredPath } from '@/services/files/paths';
import { createTemporaryDirectory } from '@/services/files/temporaryDirectories';
import { startServices } from '@/services/startServices';

import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { createDraft, hasStoredFile, insertAttachment, startTestServices } from '../../support/services';

const ORPHAN_PATH = 'files/orphan.pdf';

async function writeOrphan({ fileStorage }) {
  await fileStorage.createDirectory(resolveStoredPath(fileStorage, 'files'));
  await fileStorage.appendBase64(resolveStoredPath(fileStorage, ORPHAN_PATH), 'AAAA');
}

function cleanUpAfterHours(context, hourCount) {
  const time = new Date(context.getCurrentTime().getTime() + hourCount * 3_600_000);
  return deleteStaleFiles({ ...context, getCurrentTime: () => time });
}

test.each([
  [23, true],
  [25, false],
])('leaves an orphan that is %i hours old with exists=%s', async (hourCount, expected) => {
  const context = await startTestServices();
  await writeOrphan(context);
  await cleanUpAfterHours(context, hourCount);
  expect(await hasStoredFile(context, ORPHAN_PATH)).toBe(expected);
});

test('keeps an old file that a row refers to', async () => {
  const context = await startTestServices();
  const attachment = await insertAttachment(context, await createDraft(context));
  await cleanUpAfterHours(context, 25);
  expect(await hasStoredFile(context, attachment.filePath)).toBe(true);
});

test('keeps files that were there before the database was created, on later launches too', async () => {
  const deviceServices = createFakeDeviceServices();
  await writeOrphan(deviceServices);
  const context = await startServices(await startServices(deviceServices));
  await cleanUpAfterHours(context, 25);
  expect(await hasStoredFile(context, ORPHAN_PATH)).toBe(true);
});

test('deletes a temporary directory after a day', async () => {
  const context = await startTestServices();
  const directory = await createTemporaryDirectory(context);
  await cleanUpAfterHours(context, 25);
  expect(await context.fileStorage.exists(directory)).toBe(false);
});
