import { createHash } from 'node:crypto';

import { unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/services/backup/exportBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { stageBackup } from '@/services/backup/stageBackup';

export async function pickFile({ filePicker }, name, bytes) {
  filePicker.queueFiles([{ name, bytes }]);
  const [file] = await filePicker.pickFiles({ filter: 'attachment', multiple: false });
  return file;
}

/** Returns the bytes of a new backup, and leaves nothing in the cache. */
export async function exportArchive(context) {
  const { file, directory } = await exportBackup(context);
  const bytes = await context.fileStorage.readBytes(file.path);
  await context.fileStorage.remove(directory);
  return bytes;
}

export async function stageArchive(context, bytes, options) {
  return stageBackup(context, await pickFile(context, 'backup.zip', bytes), options);
}

export async function importArchive(context, bytes) {
  await restoreBackup(context, await stageArchive(context, bytes));
}

const parseJson = (bytes) => JSON.parse(Buffer.from(bytes).toString());
const encodeJson = (value) => Buffer.from(JSON.stringify(value));

export function readManifest(archive) {
  return parseJson(unzipSync(archive)['manifest.json']);
}

/** Returns a new archive after `mutate` has changed the object that maps each path to its bytes. */
export function editEntries(archive, mutate) {
  const entries = unzipSync(archive);
  mutate(entries);
  return zipSync(entries, { level: 0 });
}

export function editManifest(archive, mutate) {
  return editEntries(archive, (entries) => {
    const manifest = parseJson(entries['manifest.json']);
    mutate(manifest, entries);
    entries['manifest.json'] = encodeJson(manifest);
  });
}

/** Replaces the first page of `tableName` with `mapRows(rows)`, and keeps the manifest consistent with it. */
export function editRows(archive, tableName, mapRows) {
  return editManifest(archive, (manifest, entries) => {
    const table = manifest.tables.find(({ name }) => name === tableName);
    const [page] = table.pages;
    const toRow = (values) => Object.fromEntries(table.columns.map((column, index) => [column, values[index]]));
    const rows = mapRows(parseJson(entries[page.path]).map(toRow));
    entries[page.path] = encodeJson(rows.map((row) => table.columns.map((column) => row[column])));
    table.rowCount = rows.length;
    page.sizeBytes = entries[page.path].length;
    page.sha256 = createHash('sha256').update(entries[page.path]).digest('hex');
  });
}
