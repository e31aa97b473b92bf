import { sql } from 'kysely';

import { getCompany } from '@/database/company';
import { createRevision } from '@/services/documents/createRevision';
import { removeLogo, replaceLogo, setRefPrefix } from '@/services/settings/editCompany';

import { createImage } from '../../pdf/support/fixtures';
import { createApprovedDocument, createDraft, readContent, startTestServices } from '../../support/services';

async function pickLogo(context, bytes) {
  context.filePicker.queueFiles([{ name: 'logo.png', bytes: bytes ?? (await createImage(240, 120, 'png')) }]);
  const [pickedFile] = await context.filePicker.pickFiles({ filter: 'image', multiple: false });
  await replaceLogo(context, pickedFile);
  return (await getCompany(context.database)).logoPath;
}

async function listStoredPaths({ fileStorage }) {
  return (await fileStorage.listFilePaths(`${fileStorage.dataDirectory}/files`)).map((name) => `files/${name}`);
}

describe('reference prefix', () => {
  test('applies to the next document', async () => {
    const context = await startTestServices();

    await setRefPrefix(context, 'acme');

    expect((await readContent(context, await createDraft(context))).document.ref).toBe('ACME-0001-v1');
  });

  test('does not apply to the revision of an existing document', async () => {
    const context = await startTestServices();
    const documentId = await createApprovedDocument(context);

    await setRefPrefix(context, 'ACME');
    await createRevision(context, documentId);

    const { versions } = await readContent(context, documentId);
    expect(versions.map(({ ref }) => ref)).toEqual(['DOC-0001-v2', 'DOC-0001-v1']);
  });

  test('is not stored when invalid', async () => {
    const context = await startTestServices();

    await expect(setRefPrefix(context, 'A/B')).rejects.toThrow('Invalid refPrefix');

    expect((await getCompany(context.database)).refPrefix).toBe('DOC');
  });
});

describe('logo', () => {
  test('replacing it deletes the previous file', async () => {
    const context = await startTestServices();
    await pickLogo(context);

    const logoPath = await pickLogo(context);

    expect(await listStoredPaths(context)).toEqual([logoPath]);
  });

  test('removing it deletes its file', async () => {
    const context = await startTestServices();
    await pickLogo(context);

    await removeLogo(context);

    expect(await listStoredPaths(context)).toEqual([]);
  });

  test('stays when the picked file is not an image', async () => {
    const context = await startTestServices();
    const logoPath = await pickLogo(context);

    await expect(pickLogo(context, Buffer.from('%PDF-1.4'))).rejects.toThrow();

    expect((await getCompany(context.database)).logoPath).toBe(logoPath);
  });

  test('leaves no new file when the row cannot be written', async () => {
    const context = await startTestServices();
    const logoPath = await pickLogo(context);
    await sql`PRAGMA query_only = ON`.execute(context.database);

    await expect(pickLogo(context)).rejects.toThrow('readonly');

    expect(await listStoredPaths(context)).toEqual([logoPath]);
  });
});
