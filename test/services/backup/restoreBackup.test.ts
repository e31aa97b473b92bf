import { unzipSync, zipSync } from 'fflate';

import { getBuiltInHazardTemplates } from '@/content/builtInHazardTemplates';
import { JOB_TEMPLATES } from '@/content/jobTemplates';
import { resolveJobTemplate } from '@/content/resolveJobTemplate';
import { getAppState } from '@/database/appState';
import { listHazardTemplates } from '@/database/hazardTemplates';
import { insertRows } from '@/database/insertRows';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createDocument } from '@/services/documents/createDocument';
import { startServices } from '@/services/startServices';

import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { readSampleFileFromDisk } from '../../../dev/sampleData/readSampleFileFromDisk';
import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { exportArchive, importArchive, stageArchive } from '../../support/backups';
import {
  listCacheFiles,
  listDanglingReferences,
  readDeviceState,
  readRecords,
  readStoredFiles,
  readTables,
} from '../../support/deviceState';
import { arrangePopulatedDevice } from '../../support/populatedDevice';
import {
  buildJob,
  createDraft,
  hasStoredFile,
  insertAttachment,
  OPEN_EDGE_ID,
  readContent,
  startTestServices,
} from '../../support/services';

async function arrangeArchive() {
  const device = await arrangePopulatedDevice();
  return { ...device, archive: await exportArchive(device.context) };
}

async function importIntoEmptyApp(archive) {
  const context = await startTestServices();
  await importArchive(context, archive);
  return context;
}

async function replaceStoredFile({ fileStorage }, path, text) {
  await fileStorage.remove(`${fileStorage.dataDirectory}/${path}`);
  await fileStorage.createFile(`${fileStorage.dataDirectory}/${path}`, Buffer.from(text));
}

describe('a round trip', () => {
  it('starts from data that has a row in every table', async () => {
    const { context } = await arrangePopulatedDevice();

    const emptyTables = Object.entries(await readTables(context)).filter(([, rows]) => rows.length === 0);

    expect(emptyTables).toEqual([]);
  });

  it('reproduces every row and file in an empty app', async () => {
    const { context, archive } = await arrangeArchive();

    expect(await readRecords(await importIntoEmptyApp(archive))).toEqual(await readRecords(context));
  });

  it('reproduces every row and file over the same data', async () => {
    const { context, archive } = await arrangeArchive();
    const expectedRecords = await readRecords(context);

    await importArchive(context, archive);

    expect(await readRecords(context)).toEqual(expectedRecords);
  });

  it('reproduces tables of several pages, and every built-in job template', async () => {
    const context = await startTestServices();
    const templates = JOB_TEMPLATES.map((template) => ({
      id: template.id,
      name: template.id,
      content: resolveJobTemplate(template),
      createdAt: context.getCurrentTime().toISOString(),
    }));
    await insertRows(context.database, 'savedTemplates', templates);
    for (const { content } of templates.slice(0, 5)) await createDocument(context, buildJob(), content);

    const target = await importIntoEmptyApp(await exportArchive(context));

    expect(await readRecords(target)).toEqual(await readRecords(context));
  });

  it('reproduces the sample data, which the app’s own services wrote', async () => {
    const device = createFakeDeviceServices();
    await loadSampleData(device, readSampleFileFromDisk);
    const context = await startServices(device);

    const target = await importIntoEmptyApp(await exportArchive(context));

    expect(await readRecords(target)).toEqual(await readRecords(context));
  });

  it('reproduces the rest when a stored file was missing at export', async () => {
    const { context, attachment } = await arrangePopulatedDevice();
    await context.fileStorage.remove(`${context.fileStorage.dataDirectory}/${attachment.filePath}`);

    const target = await importIntoEmptyApp(await exportArchive(context));

    expect(await readRecords(target)).toEqual(await readRecords(context));
  });

  it('reproduces an archive that a computer zipped again', async () => {
    const { context, archive } = await arrangeArchive();
    const metadata = Buffer.from('Finder metadata');
    const rezippedArchive = zipSync({
      'Sauvegarde été 2027': { ...unzipSync(archive), '.DS_Store': metadata, 'files/.DS_Store': metadata },
      __MACOSX: { 'Sauvegarde été 2027': { '._manifest.json': metadata } },
    });

    expect(await readRecords(await importIntoEmptyApp(rezippedArchive))).toEqual(await readRecords(context));
  });
});

describe('stageBackup', () => {
  it('summarizes the backup', async () => {
    const { archive } = await arrangeArchive();

    const { summary } = await stageArchive(await startTestServices(), archive);

    expect(summary).toEqual({
      companyName: 'Acme Roofing Ltd',
      documentCount: 4,
      workerCount: 1,
      evidenceCount: 1,
      attachmentCount: 3,
      customHazardCount: 1,
      templateCount: 1,
    });
  });

  it('leaves current data untouched', async () => {
    const { context } = await arrangePopulatedDevice();
    const expectedState = await readDeviceState(context);

    await stageArchive(context, await exportArchive(await startTestServices()));

    expect(await readDeviceState(context)).toEqual(expectedState);
  });
});

describe('restoreBackup', () => {
  it('removes the files of the replaced records', async () => {
    const { context, archive, draftId } = await arrangeArchive();
    const laterAttachment = await insertAttachment(context, draftId);

    await importArchive(context, archive);

    expect(await hasStoredFile(context, laterAttachment.filePath)).toBe(false);
  });

  it('skips a file with an equal name and hash', async () => {
    const { context, archive } = await arrangeArchive();
    const moveFile = jest.spyOn(context.fileStorage, 'moveFile');

    await importArchive(context, archive);

    expect(moveFile).not.toHaveBeenCalled();
  });

  it('gives the restored rows their own files when the names are taken by other content', async () => {
    const { context, archive, approvedId } = await arrangeArchive();
    const originalFiles = await readStoredFiles(context);
    const [originalAttachment] = (await readContent(context, approvedId)).attachments;
    for (const path of Object.keys(originalFiles)) await replaceStoredFile(context, path, 'other content');

    await importArchive(context, archive);

    const files = await readStoredFiles(context);
    const [attachment] = (await readContent(context, approvedId)).attachments;
    expect(files[attachment.filePath]).toBe(originalFiles[originalAttachment.filePath]);
    expect(Object.values(files).sort()).toEqual(Object.values(originalFiles).sort());
    expect(await listDanglingReferences(context)).toEqual([]);
  });

  it('never lowers the reference counter', async () => {
    const { context, archive } = await arrangeArchive();
    await createDraft(context);

    await importArchive(context, archive);

    expect((await readContent(context, await createDraft(context))).document.ref).toBe('DOC-0005-v1');
  });

  it('does not count as an export, and leaves no unexported change', async () => {
    const { context, archive } = await arrangeArchive();

    await importArchive(context, archive);

    expect(await getAppState(context.database)).toMatchObject({ lastExportedAt: null, unexportedSince: null });
  });

  it('keeps the built-in hazards of this app version, with the hidden flags of the backup', async () => {
    const source = await startTestServices();
    const { database } = source;
    const [, addedHazard] = getBuiltInHazardTemplates();
    await database.deleteFrom('hazardTemplates').where('id', '=', addedHazard.id).execute();
    await insertRows(database, 'hazardTemplates', [{ ...addedHazard, id: 'height.withdrawn' }]);
    await database
      .updateTable('hazardTemplates')
      .set({ title: 'Earlier wording', hidden: true })
      .where('id', '=', OPEN_EDGE_ID)
      .execute();

    const target = await importIntoEmptyApp(await exportArchive(source));

    expect(await listHazardTemplates(target.database)).toEqual(
      getBuiltInHazardTemplates().map((hazard) => ({ ...hazard, hidden: hazard.id === OPEN_EDGE_ID })),
    );
  });

  it('changes nothing when the OS has cleared the staged files', async () => {
    const { context, archive } = await arrangeArchive();
    await createDraft(context);
    const backup = await stageArchive(context, archive);
    const expectedState = await readDeviceState(context);
    await context.fileStorage.remove(backup.directory);

    await expect(restoreBackup(context, backup)).rejects.toThrow('ENOENT');

    expect(await readDeviceState(context)).toEqual(expectedState);
  });

  it('leaves nothing in the cache', async () => {
    const { archive } = await arrangeArchive();

    expect(await listCacheFiles(await importIntoEmptyApp(archive))).toEqual([]);
  });
});
