import type { DocumentStatus, DocumentVersion, SafetyDocument } from '@/domain/documents';
import { RuleError } from '@/domain/errors';
import { normalizeSearchText } from '@/domain/text';

import { matchSearchText } from './expressions';
import type { Database, Page } from './schema';

const SUMMARY_COLUMNS = ['id', 'ref', 'type', 'status', 'title', 'projectName', 'reviewDate', 'updatedAt'] as const;
export type DocumentSummary = Pick<SafetyDocument, (typeof SUMMARY_COLUMNS)[number]>;

export interface DocumentFilter {
  query: string;
  status: DocumentStatus | null;
}

export function getDocumentSearchText({ title, projectName, ref, client, siteAddress, type }: SafetyDocument): string {
  return normalizeSearchText([title, projectName, ref, client, siteAddress, type].join(' '));
}

export function getDocument(database: Database, documentId: string): Promise<SafetyDocument> {
  return database
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow(
      () => new RuleError(`No document with documentId=${documentId}`, 'This document has been deleted.'),
    );
}

export async function updateDocumentRow(
  database: Database,
  documentId: string,
  changes: Partial<SafetyDocument & { searchText: string }>,
): Promise<void> {
  await database.updateTable('documents').set(changes).where('id', '=', documentId).execute();
}

/** Returns one page, most recently updated first. */
export function listDocuments(database: Database, filter: DocumentFilter, page: Page): Promise<DocumentSummary[]> {
  return database
    .selectFrom('documents')
    .select(SUMMARY_COLUMNS)
    .where(matchSearchText(filter.query))
    .$if(filter.status !== null, (query) => query.where('status', '=', filter.status))
    .orderBy('updatedAt', 'desc')
    .orderBy('sequence', 'desc')
    .orderBy('version', 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export async function countDocumentsByStatus(database: Database): Promise<Record<DocumentStatus, number>> {
  const rows = await database
    .selectFrom('documents')
    .select((expression) => ['status', expression.fn.countAll<number>().as('documentCount')])
    .groupBy('status')
    .execute();
  const counts = { Draft: 0, InReview: 0, Approved: 0, Superseded: 0 };
  for (const { status, documentCount } of rows) counts[status] = documentCount;
  return counts;
}

/** Returns the remaining versions with `sequence`, newest first. */
export function listVersions(database: Database, sequence: number): Promise<DocumentVersion[]> {
  return database
    .selectFrom('documents')
    .select(['id', 'version', 'ref', 'status', 'approvedOn', 'revisionNote'])
    .where('sequence', '=', sequence)
    .orderBy('version', 'desc')
    .execute();
}
