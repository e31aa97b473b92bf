import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import { getAppState } from '@/database/appState';
import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { exportBackup, saveBackup } from '@/services/backup/exportBackup';

import { editEntries, exportArchive, readManifest } from '../../support/backups';
import { listCacheFiles, queryRows, readTables } from '../../support/deviceState';
import { arrangePopulatedDevice } from '../../support/populatedDevice';
import { createDraft, insertAttachment, startTestServices } from '../../support/services';

function removeStoredFile({ fileStorage }, path) {
  return fileStorage.remove(`${fileStorage.dataDirectory}/${path}`);
}

describe('exportBackup', () => {
  it('records the schema version and the date in the manifest', async () => {
    const context = await startTestServices();

    expect(readManifest(await exportArchive(context))).toMatchObject({
      schemaVersion: SCHEMA_VERSION,
      createdAt: context.getCurrentTime().toISOString(),
    });
  });

  it('counts the rows of every table, including one that the code does not name', async () => {
    const { context } = await arrangePopulatedDevice();
    await queryRows(context, 'CREATE TABLE futureRecords AS SELECT 1 AS id');

    const { tables } = readManifest(await exportArchive(context));

    const expectedCounts = Object.entries(await readTables(context)).map(([name, rows]) => [name, rows.length]);
    expect(Object.fromEntries(tables.map((table) => [table.name, table.rowCount]))).toEqual(
      Object.fromEntries(expectedCounts),
    );
  });

  it('lists the size and SHA-256 digest of every other entry', async () => {
    const { context } = await arrangePopulatedDevice();
    const archive = await exportArchive(context);

    const { tables, files } = readManifest(archive);

    const expectedEntries = Object.entries(unzipSync(archive))
      .filter(([path]) => path !== 'manifest.json')
      .map(([path, bytes]) => ({
        path,
        sizeBytes: bytes.length,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      }));
    expect(new Set([...tables.flatMap((table) => table.pages), ...files])).toEqual(new Set(expectedEntries));
  });

  it('writes at most 500 rows to a page', async () => {
    const context = await startTestServices();
    for (let index = 0; index < 5; index++) await createDraft(context);
    const archive = await exportArchive(context);

    const { pages } = readManifest(archive).tables.find(({ name }) => name === 'hazardEntries');

    const entries = unzipSync(archive);
    const rowCounts = pages.map(({ path }) => JSON.parse(Buffer.from(entries[path]).toString()).length);
    expect(Math.max(...rowCounts)).toBe(500);
  });

  it('never reads a stored file into JavaScript', async () => {
    const { context } = await arrangePopulatedDevice();
    const readBase64 = jest.spyOn(context.fileStorage, 'readBase64');

    await exportBackup(context);

    expect(readBase64.mock.calls.filter(([path]) => path.includes('/files/'))).toEqual([]);
  });

  it('keeps a concurrent write out of the snapshot', async () => {
    const { context } = await arrangePopulatedDevice();
    let concurrentWrite;

    const { file } = await exportBackup(context, { onProgress: () => void (concurrentWrite ??= createDraft(context)) });
    await concurrentWrite;

    const { tables } = readManifest(await context.fileStorage.readBytes(file.path));
    const getRowCount = (name) => tables.find((table) => table.name === name).rowCount;
    expect([getRowCount('documents'), getRowCount('sectionEntries')]).toEqual([4, 4 * 13]);
  });

  it('names each missing file', async () => {
    const { context, attachment, evidence } = await arrangePopulatedDevice();
    const { logoPath } = (await readTables(context)).company[0];
    for (const path of [logoPath, evidence.filePath, evidence.thumbnailPath, attachment.filePath]) {
      await removeStoredFile(context, path);
    }

    const { missingFiles } = readManifest(await exportArchive(context));

    expect(missingFiles).toEqual([
      { path: logoPath, name: 'Company logo' },
      { path: evidence.filePath, name: 'Work at height training (Dana Okafor)' },
      { path: evidence.thumbnailPath, name: 'Thumbnail of Work at height training (Dana Okafor)' },
      { path: attachment.filePath, name: 'Primer SDS (DOC-0003-v1)' },
    ]);
  });

  it('checks free space before it writes', async () => {
    const context = await startTestServices();
    await insertAttachment(context, await createDraft(context), { bytes: new Uint8Array(5 * 1024 ** 2) });
    context.fileStorage.setFreeBytes(55 * 1024 ** 2);
    const appendBase64 = jest.spyOn(context.fileStorage, 'appendBase64');

    await expect(exportBackup(context)).rejects.toMatchObject({
      userMessage: expect.stringMatching(/Free up at least [\d.]+ MB/),
    });
    expect(appendBase64).not.toHaveBeenCalled();
  });

  it('rejects an archive in which the archiver silently damaged a file', async () => {
    const { context, attachment } = await arrangePopulatedDevice();
    const { fileStorage, zipArchiver } = context;
    const { createArchive } = zipArchiver;
    zipArchiver.createArchive = async (directory, path) => {
      await createArchive(directory, `${path}.intact`);
      const archive = await fileStorage.readBytes(`${path}.intact`);
      await fileStorage.createFile(
        path,
        editEntries(archive, (entries) => entries[attachment.filePath].fill(0)),
      );
    };

    await expect(exportBackup(context)).rejects.toMatchObject({ userMessage: expect.stringMatching(/final check/) });
  });

  it('reports progress that rises to completion', async () => {
    const { context } = await arrangePopulatedDevice();
    const fractions = [];

    await exportBackup(context, { onProgress: (_label, fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves nothing in the cache after a cancellation', async () => {
    const { context } = await arrangePopulatedDevice();
    const controller = new AbortController();

    const result = exportBackup(context, { signal: controller.signal, onProgress: () => controller.abort() });

    await expect(result).rejects.toThrow('aborted');
    expect(await listCacheFiles(context)).toEqual([]);
  });
});

describe('saveBackup', () => {
  async function arrangeBackup() {
    const context = await startTestServices();
    await createDraft(context);
    context.advanceTime(60_000);
    return { context, backup: await exportBackup(context), exportedAt: context.getCurrentTime().toISOString() };
  }

  it('sets the last export date and clears the unexported mark', async () => {
    const { context, backup, exportedAt } = await arrangeBackup();

    await saveBackup(context, backup);

    expect(await getAppState(context.database)).toMatchObject({ lastExportedAt: exportedAt, unexportedSince: null });
  });

  it('keeps a write that followed the snapshot marked as unexported', async () => {
    const { context, backup, exportedAt } = await arrangeBackup();
    await createDraft(context);

    await saveBackup(context, backup);

    expect((await getAppState(context.database)).unexportedSince).toBe(exportedAt);
  });

  it('records nothing when the user cancels', async () => {
    const { context, backup } = await arrangeBackup();
    context.fileSaver.cancelNextSave();

    await saveBackup(context, backup);

    expect(await getAppState(context.database)).toMatchObject({
      lastExportedAt: null,
      unexportedSince: expect.any(String),
    });
  });

  it('removes the temporary archive', async () => {
    const { context, backup } = await arrangeBackup();

    await saveBackup(context, backup);

    expect(await listCacheFiles(context)).toEqual([]);
  });
});
