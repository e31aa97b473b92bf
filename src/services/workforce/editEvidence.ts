import { getEvidence } from '@/database/evidence';
import { insertRows } from '@/database/insertRows';
import type { EvidenceValues } from '@/domain/workforceForms';

import type { ServiceContext } from '../context';
import { getStoredPaths, releaseFiles } from '../files/fileCleanup';
import { writeRecords } from '../transactions';

/** `values.file` comes from `importFile`. Returns the new item's ID. */
export async function createEvidence(context: ServiceContext, workerId: string, values: EvidenceValues) {
  const { file, ...fields } = values;
  const row = { ...fields, ...file, id: context.generateId(), workerId };
  await writeRecords(context, (transaction) => insertRows(transaction, 'evidenceItems', [row]));
  return row.id;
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

/** Also unlinks the item from documents. An issued version keeps its snapshot and the file. */
export async function deleteEvidence(context: ServiceContext, evidenceId: string): Promise<void> {
  const deletedItems = await writeRecords(context, (transaction) =>
    transaction.deleteFrom('evidenceItems').where('id', '=', evidenceId).returningAll().execute(),
  );
  await releaseFiles(context, getStoredPaths(deletedItems));
}
