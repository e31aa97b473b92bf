import { isIssued, type SafetyDocument } from '@/domain/documents';
import type { CrewMember, EvidenceItem } from '@/domain/workforce';

import { assignDocumentId, insertRows } from './insertRows';
import type { Database } from './schema';

const CREW_COLUMNS = ['id', 'name', 'trade', 'employer', 'phone'] as const;
const EVIDENCE_COLUMNS = [
  'id',
  'workerId',
  'kind',
  'title',
  'number',
  'issuedOn',
  'expiresOn',
  'filePath',
  'mime',
  'sizeBytes',
  'thumbnailPath',
] as const;

interface DocumentCrew {
  crew: CrewMember[];
  evidence: EvidenceItem[];
}

/** Returns the linked records as they are in the register now. */
export async function getCurrentCrew(database: Database, documentId: string): Promise<DocumentCrew> {
  const workerIds = database.selectFrom('documentWorkers').select('workerId').where('documentId', '=', documentId);
  const evidenceIds = database.selectFrom('documentEvidence').select('evidenceId').where('documentId', '=', documentId);
  return {
    crew: await database.selectFrom('workers').select(CREW_COLUMNS).where('id', 'in', workerIds).execute(),
    evidence: await database
      .selectFrom('evidenceItems')
      .select(EVIDENCE_COLUMNS)
      .where('id', 'in', evidenceIds)
      .execute(),
  };
}

async function getCrewSnapshot(database: Database, documentId: string): Promise<DocumentCrew> {
  return {
    crew: await database
      .selectFrom('workerSnapshots')
      .select(CREW_COLUMNS)
      .where('documentId', '=', documentId)
      .execute(),
    evidence: await database
      .selectFrom('evidenceSnapshots')
      .select(EVIDENCE_COLUMNS)
      .where('documentId', '=', documentId)
      .execute(),
  };
}

/** Returns the approval snapshot of an issued version, otherwise the current records, in alphabetical order. */
export async function getDocumentCrew(database: Database, { id, status }: SafetyDocument): Promise<DocumentCrew> {
  const { crew, evidence } = await (isIssued(status) ? getCrewSnapshot : getCurrentCrew)(database, id);
  const collator = new Intl.Collator();
  return {
    crew: crew.sort((first, second) => collator.compare(first.name, second.name)),
    evidence: evidence.sort((first, second) => collator.compare(first.title, second.title)),
  };
}

export async function insertCrewSnapshot(database: Database, documentId: string, { crew, evidence }: DocumentCrew) {
  await insertRows(database, 'workerSnapshots', assignDocumentId(crew, documentId));
  await insertRows(database, 'evidenceSnapshots', assignDocumentId(evidence, documentId));
}
