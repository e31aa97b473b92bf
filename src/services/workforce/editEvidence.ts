import { getEvidence } from '@/database/evidence';
import { insertRows } from '@/database/insertRows';
import { deleteSignatures } from '@/database/signatures';
import type { EvidenceValues } from '@/domain/workforceForms';

import type { ServiceContext } from '../context';
import { getStoredPaths, releaseFiles } from '../files/fileCleanup';
import { editContent, writeRecords } from '../transactions';

function buildEvidenceRow(context: ServiceContext, workerId: string, { file, ...fields }: EvidenceValues) {
  return { ...fields, ...file, id: context.generateId(), workerId };
}

/** `values.file` comes from `importFile`. Returns the new item's ID. */
export async function createEvidence(context: ServiceContext, workerId: string, values: EvidenceValues) {
  const row = buildEvidenceRow(context, workerId, values);
  await writeRecords(context, (transaction) => insertRows(transaction, 'evidenceItems', [row]));
  return row.id;
}

/** Like `createEvidence`, and links the item to the Draft `documentId`, whose crew must include `workerId`. */
export function createLinkedEvidence(
  context: ServiceContext,
  documentId: string,
  workerId: string,
  values: EvidenceValues,
): Promise<void> {
  const row = buildEvidenceRow(context, workerId, values);
  return editContent(context, documentId, async (transaction) => {
    await insertRows(transaction, 'evidenceItems', [row]);
    await insertRows(transaction, 'documentEvidence', [{ documentId, workerId, evidenceId: row.id }]);
  });
}

/** A replaced file is deleted unless the snapshot of an issued version refers to it. */
export async function updateEvidence(context: ServiceContext, evidenceId: string, values: EvidenceValues) {
  const { file, ...fields } = values;
  const previousItem = await writeRecords(context, async (transaction) => {
    const item = await getEvidence(transaction, evidenceId);
    await transaction
      .updateTable('evidenceItems')
      .set({ ...fields, ...file })
      .where('id', '=', evidenceId)
      .execute();
    return item;
  });
  await releaseFiles(context, getStoredPaths([previousItem]));
}

/** Unlinking changes an unapproved document, which loses its signatures. An issued version keeps its snapshot. */
export async function deleteEvidence(context: ServiceContext, evidenceId: string): Promise<void> {
  const deletedItems = await writeRecords(context, async (transaction) => {
    const unapprovedLinks = await transaction
      .selectFrom('documentEvidence')
      .innerJoin('documents', 'documents.id', 'documentId')
      .select('documentId')
      .where('evidenceId', '=', evidenceId)
      .where('status', 'in', ['Draft', 'InReview'])
      .execute();
    for (const { documentId } of unapprovedLinks) await deleteSignatures(transaction, documentId);
    return transaction.deleteFrom('evidenceItems').where('id', '=', evidenceId).returningAll().execute();
  });
  await releaseFiles(context, getStoredPaths(deletedItems));
}
