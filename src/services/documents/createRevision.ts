import { getDocumentContent, insertDraft } from '@/database/documentContent';
import { getCurrentCrew } from '@/database/documentCrew';
import { updateDocumentRow } from '@/database/documents';
import { formatDocumentReference, isIssued, isLatestVersion } from '@/domain/documents';
import { buildRevisionDraft } from '@/domain/drafts';
import { RuleError } from '@/domain/errors';
import type { EvidenceItem } from '@/domain/workforce';

import { getTimestamp, getToday, type ServiceContext } from '../context';
import { writeRecords } from '../transactions';

interface Revision {
  documentId: string;
  /** Evidence in the source's snapshot that is no longer in the register, so the revision lacks it. */
  missingEvidence: EvidenceItem[];
}

/** Copies the latest, issued version as a Draft and makes the source Superseded. */
export function createRevision(context: ServiceContext, sourceId: string): Promise<Revision> {
  return writeRecords(context, async (transaction) => {
    const source = await getDocumentContent(transaction, sourceId);
    const { sequence, status } = source.document;
    if (!isIssued(status) || !isLatestVersion(source)) {
      throw new RuleError(
        `Cannot revise documentId=${sourceId} with status=${status} and isLatestVersion=${isLatestVersion(source)}`,
        'Only the latest version can be revised, once it has been approved.',
      );
    }

    const series = await transaction
      .selectFrom('documentSeries')
      .selectAll()
      .where('sequence', '=', sequence)
      .executeTakeFirstOrThrow();
    const version = series.lastIssuedVersion + 1;
    const identity = {
      id: context.generateId(),
      sequence,
      version,
      ref: formatDocumentReference(series.refPrefix, sequence, version),
      parentId: sourceId,
      createdAt: getTimestamp(context),
    };
    const currentCrew = await getCurrentCrew(transaction, sourceId);
    await insertDraft(transaction, buildRevisionDraft({ ...source, ...currentCrew }, identity, getToday(context)));
    if (status === 'Approved') await updateDocumentRow(transaction, sourceId, { status: 'Superseded' });

    const missingEvidence = source.evidence.filter(({ id }) => !currentCrew.evidence.some((item) => item.id === id));
    return { documentId: identity.id, missingEvidence };
  });
}
