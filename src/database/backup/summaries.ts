import { sql } from 'kysely';

import type { MissingFile, RecordSummary } from '@/domain/backup';

import { selectValues } from '../expressions';
import type { Database } from '../schema';

export function getRecordSummary(database: Database): Promise<RecordSummary> {
  const countRows = (source: string) => sql<number>`(SELECT count(*) FROM ${sql.raw(source)})`;
  return database
    .selectFrom('company')
    .select([
      'name as companyName',
      countRows('documents').as('documentCount'),
      countRows('workers').as('workerCount'),
      countRows('evidenceItems').as('evidenceCount'),
      countRows('attachments').as('attachmentCount'),
      countRows('hazardTemplates WHERE NOT builtIn').as('customHazardCount'),
      countRows('savedTemplates').as('templateCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Excludes free pages. */
export async function getUsedDatabaseBytes(database: Database): Promise<number> {
  const { rows } = await sql<{ usedBytes: number }>`
    SELECT (page_count - freelist_count) * page_size AS usedBytes
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(database);
  return rows[0]?.usedBytes ?? 0;
}

export async function listReferencedPaths(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('referencedFiles').select('path').distinct().orderBy('path').execute();
  return rows.map((row) => row.path);
}

/** Gives each of `paths` the name that the user knows it by, such as "Primer SDS (DOC-0001-v1)". */
export async function nameStoredFiles(database: Database, paths: string[]): Promise<MissingFile[]> {
  const { rows } = await sql<MissingFile>`
    WITH owners (filePath, thumbnailPath, name) AS (
      SELECT logoPath, NULL, 'Company logo' FROM company
      UNION ALL SELECT filePath, thumbnailPath, title || ' (' || workers.name || ')'
        FROM evidenceItems JOIN workers ON workers.id = workerId
      UNION ALL SELECT filePath, thumbnailPath, evidenceSnapshots.title || ' (' || ref || ')'
        FROM evidenceSnapshots JOIN documents ON documents.id = documentId
        WHERE evidenceSnapshots.filePath NOT IN (SELECT filePath FROM evidenceItems)
      UNION ALL SELECT filePath, thumbnailPath, attachments.title || ' (' || ref || ')'
        FROM attachments JOIN documents ON documents.id = documentId
    )
    SELECT path, max(name) AS name FROM (
      SELECT filePath AS path, name FROM owners
      UNION ALL SELECT thumbnailPath, 'Thumbnail of ' || name FROM owners
    ) WHERE path IN ${selectValues(paths)} GROUP BY path`.execute(database);
  const names = new Map(rows.map(({ path, name }) => [path, name]));
  return paths.map((path) => ({ path, name: names.get(path) ?? path }));
}
