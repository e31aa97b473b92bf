import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { listDocuments } from '@/database/documents';
import { createRevision } from '@/services/documents/createRevision';
import { startServices } from '@/services/startServices';

import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { importArchive } from '../support/backups';
import { listDanglingReferences, queryRows } from '../support/deviceState';
import { readContent, startTestServices } from '../support/services';

// These files stand for data that users already have. Never regenerate them: make the new code open them.
const readFixture = (name) => readFileSync(join(__dirname, '../fixtures/version1', name));

async function openDataDirectory() {
  const device = createFakeDeviceServices();
  const { fileStorage } = device;
  await fileStorage.createDirectory(`${fileStorage.dataDirectory}/files`);
  for (const [path, bytes] of Object.entries(unzipSync(readFixture('dataDirectory.zip')))) {
    await fileStorage.createFile(`${fileStorage.dataDirectory}/${path}`, bytes);
  }
  return startServices(device);
}

async function importBackup() {
  const context = await startTestServices();
  await importArchive(context, readFixture('backup.zip'));
  return context;
}

async function findApprovedId(context) {
  const [{ id }] = await queryRows(context, "SELECT id FROM documents WHERE status = 'Approved'");
  return id;
}

describe.each([
  ['database', openDataDirectory],
  ['backup', importBackup],
])('the version 1 %s', (_name, openFixture) => {
  it('lists its documents', async () => {
    const { database } = await openFixture();

    const documents = await listDocuments(database, { query: '', status: null }, { offset: 0, limit: 10 });

    expect(documents.map(({ ref, status }) => `${ref} ${status}`).sort()).toEqual([
      'DOC-0001-v1 Superseded',
      'DOC-0001-v2 Approved',
      'DOC-0002-v1 InReview',
      'DOC-0003-v1 Draft',
    ]);
  });

  it('keeps the content of an issued version', async () => {
    const context = await openFixture();

    expect(await readContent(context, await findApprovedId(context))).toMatchObject({
      document: { title: 'Roof repair', scope: expect.stringContaining('café 屋根 🦺'), ppe: ['hardHat'] },
      hazards: [{ title: 'Fall from an open edge', applicability: 'Applicable' }, { title: 'Nesting gulls' }],
      crew: [{ name: 'Dana Okafor' }],
      evidence: [{ expiresOn: '2028-03-31' }],
      substances: [{ ghsClasses: ['flammable'] }],
    });
  });

  it('has every file and row that it refers to', async () => {
    expect(await listDanglingReferences(await openFixture())).toEqual([]);
  });

  it('accepts a new revision', async () => {
    const context = await openFixture();
    context.generateId = () => 'new-revision';

    await createRevision(context, await findApprovedId(context));

    expect((await readContent(context, 'new-revision')).document.ref).toBe('DOC-0001-v3');
  });
});

it('migrates the version 1 database to the schema of a new install', async () => {
  const readSchema = (context) => queryRows(context, 'SELECT name, sql FROM sqlite_schema ORDER BY name');

  expect(await readSchema(await openDataDirectory())).toEqual(await readSchema(await startTestServices()));
});
