import { getDocumentContent } from '@/database/documentContent';
import { insertCrewSnapshot } from '@/database/documentCrew';
import { getDocument, updateDocumentRow } from '@/database/documents';
import { BlockedError, getApprovalBlockers, getSubmissionBlockers, type Finding } from '@/domain/approval';
import type { CalendarDate } from '@/domain/dates';
import { assertStatus, type SafetyDocument } from '@/domain/documents';

import { getToday, type ServiceContext } from '../context';
import { writeDocument } from '../transactions';

function assertNoBlockers(blockers: Finding[]): void {
  if (blockers.length > 0) throw new BlockedError(blockers);
}

function getAuthoredDate({ authoredOn, reviewedOn, approvedOn }: SafetyDocument, today: CalendarDate): CalendarDate {
  return authoredOn ?? reviewedOn ?? approvedOn ?? today;
}

/** Throws `BlockedError` when the Draft is incomplete. */
export function submitForReview(context: ServiceContext, documentId: string): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    const content = await getDocumentContent(transaction, documentId);
    assertStatus(content.document, ['Draft']);
    assertNoBlockers(getSubmissionBlockers(content));
    const authoredOn = getAuthoredDate(content.document, getToday(context));
    await updateDocumentRow(transaction, documentId, { status: 'InReview', authoredOn });
  });
}

export function returnToDraft(context: ServiceContext, documentId: string): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    assertStatus(await getDocument(transaction, documentId), ['InReview']);
    await updateDocumentRow(transaction, documentId, { status: 'Draft' });
  });
}

/** Approves a Draft or InReview document and snapshots its crew. Throws `BlockedError` when it is incomplete. */
export function approveDocument(context: ServiceContext, documentId: string): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    const content = await getDocumentContent(transaction, documentId);
    const { status, reviewedOn, approvedOn, sequence, version } = content.document;
    const today = getToday(context);
    assertStatus(content.document, ['Draft', 'InReview']);
    assertNoBlockers(getApprovalBlockers(content));

    if (status === 'Draft') await updateDocumentRow(transaction, documentId, { status: 'InReview' });
    await insertCrewSnapshot(transaction, documentId, content);
    await updateDocumentRow(transaction, documentId, {
      status: 'Approved',
      authoredOn: getAuthoredDate(content.document, today),
      reviewedOn: reviewedOn ?? approvedOn ?? today,
      approvedOn: approvedOn ?? today,
    });
    await transaction
      .updateTable('documentSeries')
      .set({ lastIssuedVersion: version })
      .where('sequence', '=', sequence)
      .execute();
  });
}
