import { sql } from 'kysely';

import { BackupError } from '@/domain/backup';
import { getKeys } from '@/domain/collections';
import { SECTION_LABELS } from '@/domain/sections';

import type { Database } from '../schema';

/** Rules across rows that the services keep and the schema cannot. Each query selects the violations. */
const VIOLATION_QUERIES = {
  foreignKey: sql`SELECT 1 FROM pragma_foreign_key_check`,
  missingSingleton: sql`SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM company, appState)`,
  missingSection: sql`
    SELECT 1 FROM documents
    WHERE (SELECT count(*) FROM sectionEntries WHERE documentId = documents.id) <> ${getKeys(SECTION_LABELS).length}`,
  // Each of these two would make a later document or revision collide with an existing reference.
  wrongReference: sql`
    SELECT 1 FROM documents JOIN documentSeries USING (sequence)
    WHERE ref <> printf('%s-%04d-v%d', refPrefix, sequence, version)`,
  reusableVersion: sql`
    SELECT 1 FROM documents JOIN documentSeries USING (sequence)
    WHERE status IN ('Approved', 'Superseded') AND version > lastIssuedVersion`,
  reusableSequence: sql`SELECT 1 FROM documentSeries, appState WHERE sequence > lastSequence`,
  unsupersededVersion: sql`
    SELECT 1 FROM documents AS earlier JOIN documents AS later USING (sequence)
    WHERE earlier.version < later.version AND earlier.status <> 'Superseded'`,
  wrongParent: sql`
    SELECT 1 FROM documents AS child JOIN documents AS parent ON parent.id = child.parentId
    WHERE parent.sequence <> child.sequence OR parent.version >= child.version`,
  wrongEvidenceOwner: sql`
    SELECT 1 FROM documentEvidence JOIN evidenceItems ON evidenceItems.id = evidenceId
    WHERE evidenceItems.workerId <> documentEvidence.workerId`,
};

/** Throws `BackupError('BrokenReferences')` when rows contradict each other. */
export async function validateReferences(database: Database): Promise<void> {
  const cases = Object.entries(VIOLATION_QUERIES).map(([rule, query]) => sql`WHEN EXISTS (${query}) THEN ${rule}`);
  const { rows } = await sql<{ rule: string | null }>`
    SELECT CASE ${sql.join(cases, sql` `)} END AS rule`.execute(database);
  const rule = rows[0]?.rule;
  if (rule) throw new BackupError('BrokenReferences', `The rows violate rule=${rule}`);
}
