import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { unzipSync, zipSync } from 'fflate';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { BACKUP_LIMITS } from '@/domain/backup';
import { startServices } from '@/services/startServices';

import { editEntries, editManifest, editRows, exportArchive, readManifest, stageArchive } from '../../support/backups';
import { listCacheFiles, readDeviceState } from '../../support/deviceState';
import { arrangePopulatedDevice } from '../../support/populatedDevice';

const TEXT = Buffer.from('Plain text');

let source;
let archive;
let initialState;

beforeAll(async () => {
  ({ context: source } = await arrangePopulatedDevice());
  archive = await exportArchive(source);
  initialState = await readDeviceState(source);
});

async function expectRejection(bytes, expectedMessage, arrange = () => undefined) {
  const context = await startServices(source.clone());
  arrange(context);

  await expect(stageArchive(context, bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedMessage),
  });

  expect(await readDeviceState(context)).toEqual(initialState);
  expect(await listCacheFiles(context)).toEqual([]);
}

async function encryptArchive() {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', zipCrypto: true, useWebWorkers: false });
  for (const [path, bytes] of Object.entries(unzipSync(archive))) await writer.add(path, new Uint8ArrayReader(bytes));
  return writer.close();
}

const getFilePath = () => readManifest(archive).files[0].path;
const addEntry = (path) => editEntries(archive, (entries) => (entries[path] = TEXT));
const removeEntry = (path) => editEntries(archive, (entries) => Reflect.deleteProperty(entries, path));
const invertFirstByte = (path) => editEntries(archive, (entries) => (entries[path][0] ^= 0xff));
const setValues = (table, values) => editRows(archive, table, ([row, ...rest]) => [{ ...row, ...values }, ...rest]);
const removeFirstRow = (table) => editRows(archive, table, (rows) => rows.slice(1));

describe('stageBackup rejects, and leaves current data untouched for', () => {
  it.each([
    [
      'a newer schema version with an unknown layout',
      () =>
        editManifest(archive, (manifest) => Object.assign(manifest, { schemaVersion: SCHEMA_VERSION + 1, tables: 7 })),
      'newer version of SiteMethod',
    ],
    ['a text file', () => TEXT, 'not a ZIP file'],
    ['an empty file', () => new Uint8Array(), 'not a ZIP file'],
    ['an empty ZIP', () => zipSync({}), 'not a SiteMethod backup'],
    ['a ZIP without a manifest', () => zipSync({ 'notes.txt': TEXT }), 'not a SiteMethod backup'],
    ['another app’s manifest', () => zipSync({ 'manifest.json': Buffer.from('{}') }), 'not a SiteMethod backup'],
    ['a raw recovery copy', () => zipSync({ 'sitemethod.db': TEXT }), 'raw copy'],
    ['a truncated archive', () => archive.slice(0, archive.length / 2), 'incomplete'],
    ['an encrypted archive', encryptArchive, 'has a password'],
    ['a missing file', () => removeEntry(getFilePath()), 'file is missing'],
    ['a missing page', () => removeEntry('tables/documents-1.json'), 'file is missing'],
    ['a file of another size', () => addEntry(getFilePath()), 'damaged or has been changed'],
    ['an altered file of the same size', () => invertFirstByte(getFilePath()), 'damaged or has been changed'],
    ['an altered page', () => invertFirstByte('tables/documents-1.json'), 'damaged or has been changed'],
    ['a manifest that is not JSON', () => invertFirstByte('manifest.json'), 'damaged or has been changed'],
    ['damaged compressed data', () => archive.slice().fill(0, 2000, 4000), 'damaged or has been changed'],
    ['a parent directory entry', () => addEntry('../data/sitemethod.db'), 'outside itself'],
    ['a parent directory entry with backslashes', () => addEntry('files\\..\\..\\notes.txt'), 'outside itself'],
    ['an absolute entry', () => addEntry('/sandbox/data/notes.txt'), 'outside itself'],
    [
      'a manifest path outside the files directory',
      () => editManifest(archive, (manifest) => (manifest.files[0].path = 'files/../sitemethod.db')),
      'outside itself',
    ],
    ['a wrapping directory with # in its name', () => zipSync({ 'Job #2': unzipSync(archive) }), 'Rename it'],
    [
      'a page past the size limit',
      () => editManifest(archive, ({ tables }) => (tables[0].pages[0].sizeBytes = BACKUP_LIMITS.jsonBytes + 1)),
      'more data than',
    ],
  ])('%s', async (_name, buildArchive, expectedMessage) => {
    await expectRejection(await buildArchive(), expectedMessage);
  });

  it.each([
    ['an entry count past the limit', BACKUP_LIMITS.entryCount + 1, 1, 'more files than'],
    ['a total size past the limit', 1, BACKUP_LIMITS.totalBytes + 1, 'more data than'],
  ])('%s', async (_name, entryCount, sizeBytes, expectedMessage) => {
    const entries = Array(entryCount).fill({ path: 'files/a.pdf', sizeBytes, isDirectory: false, isEncrypted: false });
    await expectRejection(archive, expectedMessage, ({ zipArchiver }) =>
      jest.spyOn(zipArchiver, 'listEntries').mockResolvedValue(entries),
    );
  });

  it.each([
    ['the archive', () => 0],
    ['the extracted entries', () => 50 * 1024 ** 2 + archive.length + 10_000],
  ])('too little space for %s', async (_name, getFreeBytes) => {
    await expectRejection(archive, 'not enough space', ({ fileStorage }) => fileStorage.setFreeBytes(getFreeBytes()));
  });

  it.each([
    ['documents', { status: 'Published' }],
    ['documents', { title: null }],
    ['documents', { version: 'one' }],
    ['documents', { startDate: '2027-02-30' }],
    ['documents', { startDate: '-0001-01-01' }],
    ['documents', { updatedAt: 'yesterday' }],
    ['documents', { currentStepKey: 'summary' }],
    ['documents', { ppe: '["cape"]' }],
    ['documents', { customPpe: '{}' }],
    ['documents', { highRiskWork: '[' }],
    ['company', { dateFormat: 'jjj' }],
    ['company', { region: 'constructor' }],
    ['company', { accentColor: 'red;background:url(x)' }],
    ['company', { logoPath: '../sitemethod.db' }],
    ['attachments', { filePath: 'files/../sitemethod.db' }],
    ['evidenceSnapshots', { thumbnailPath: '/sandbox/data/sitemethod.db' }],
    ['hazardEntries', { category: 'space' }],
    ['hazardEntries', { likelihood: 6 }],
    ['hazardTemplates', { controlTypes: '[1]' }],
    ['savedTemplates', { content: '{"steps":[]}' }],
    ['sectionEntries', { sectionKey: 'appendix' }],
    ['sharePresets', { categories: 'null' }],
    ['signatures', { signaturePath: 'M10 10L20' }],
    ['substances', { ghsClasses: '["sticky"]' }],
  ])('a row of %s with %j', async (table, values) => {
    await expectRejection(setValues(table, values), 'are not valid');
  });

  it.each([
    ['a duplicate row', () => editRows(archive, 'workers', (rows) => [...rows, ...rows])],
    ['a wrong row count', () => editManifest(archive, ({ tables }) => tables[0].rowCount++)],
    ['an omitted table', () => editManifest(archive, ({ tables }) => tables.pop())],
    ['an unknown table', () => editManifest(archive, ({ tables }) => (tables[0].name = 'sqlite_schema'))],
    ['an unknown column', () => editManifest(archive, ({ tables }) => (tables[0].columns[0] = 'id") --'))],
  ])('%s', async (_name, buildArchive) => {
    await expectRejection(buildArchive(), 'are not valid');
  });

  it.each([
    ['a link to an absent worker', () => removeFirstRow('workers')],
    ['no company', () => removeFirstRow('company')],
    ['a document that lacks a section', () => removeFirstRow('sectionEntries')],
    ['a reference that a later document could receive', () => setValues('documents', { ref: 'DOC-0004-v1' })],
    ['a counter below a used sequence', () => setValues('appState', { lastSequence: 1 })],
    ['an issued version above the last issued', () => setValues('documentSeries', { lastIssuedVersion: 1 })],
    ['an earlier version that is a Draft', () => setValues('documents', { status: 'Draft' })],
    [
      'a document that is its own parent',
      () => editRows(archive, 'documents', (rows) => rows.map((row) => ({ ...row, parentId: row.id }))),
    ],
    ['a file that the manifest does not list', () => setValues('attachments', { filePath: 'files/unlisted.pdf' })],
  ])('%s', async (_name, buildArchive) => {
    await expectRejection(buildArchive(), 'missing or do not match');
  });
});
