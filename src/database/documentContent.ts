import { sql } from 'kysely';

import { indexSections } from '@/domain/defaults';
import type { DocumentContent, DocumentDetails } from '@/domain/documents';
import type { DraftContent } from '@/domain/drafts';
import type { HazardEntry } from '@/domain/hazards';

import { getDocumentCrew } from './documentCrew';
import { getDocument, getDocumentSearchText, listVersions } from './documents';
import { assignDocumentId, insertRows } from './insertRows';
import type { Database, Tables } from './schema';

async function listChildRows<Table extends keyof Tables>(
  database: Database,
  documentId: string,
  table: Table,
  orderColumns: (keyof Tables[Table] & string)[],
): Promise<Tables[Table][]> {
  const { rows } = await sql<Tables[Table]>`
    SELECT * FROM ${sql.table(table)} WHERE documentId = ${documentId}
    ORDER BY ${sql.join(orderColumns.map((column) => sql.id(column)))}`.execute(database);
  return rows;
}

export function listHazards(database: Database, documentId: string): Promise<HazardEntry[]> {
  return listChildRows(database, documentId, 'hazardEntries', ['sortIndex']);
}

export async function getDocumentDetails(database: Database, documentId: string): Promise<DocumentDetails> {
  const document = await getDocument(database, documentId);
  return {
    document,
    ...(await getDocumentCrew(database, document)),
    sections: indexSections(documentId, await listChildRows(database, documentId, 'sectionEntries', ['sectionKey'])),
    methodSteps: await listChildRows(database, documentId, 'methodSteps', ['sortIndex']),
    hazardLinks: await listChildRows(database, documentId, 'hazardStepLinks', ['hazardId', 'methodStepId']),
    attachments: await listChildRows(database, documentId, 'attachments', ['addedAt', 'title']),
    substances: await listChildRows(database, documentId, 'substances', ['sortIndex']),
    signatures: await listChildRows(database, documentId, 'signatures', ['signedAt']),
    briefings: await listChildRows(database, documentId, 'briefings', ['briefedOn', 'attendeeName']),
    versions: await listVersions(database, document.sequence),
  };
}

export async function getDocumentContent(database: Database, documentId: string): Promise<DocumentContent> {
  return { ...(await getDocumentDetails(database, documentId)), hazards: await listHazards(database, documentId) };
}

/** Inserts `draft.document` and gives it a copy of every child row of `draft`. */
export async function insertDraft(database: Database, draft: DraftContent): Promise<void> {
  const { document } = draft;
  const documentId = document.id;
  const workerLinks = draft.crew.map(({ id }) => ({ documentId, workerId: id }));
  const evidenceLinks = draft.evidence.map(({ id, workerId }) => ({ documentId, workerId, evidenceId: id }));

  await insertRows(database, 'documents', [{ ...document, searchText: getDocumentSearchText(document) }]);
  await insertRows(database, 'sectionEntries', assignDocumentId(Object.values(draft.sections), documentId));
  await insertRows(database, 'methodSteps', assignDocumentId(draft.methodSteps, documentId));
  await insertRows(database, 'hazardEntries', assignDocumentId(draft.hazards, documentId));
  await insertRows(database, 'hazardStepLinks', assignDocumentId(draft.hazardLinks, documentId));
  await insertRows(database, 'documentWorkers', workerLinks);
  await insertRows(database, 'documentEvidence', evidenceLinks);
  await insertRows(database, 'attachments', assignDocumentId(draft.attachments, documentId));
  await insertRows(database, 'substances', assignDocumentId(draft.substances, documentId));
}
