import { listEvidence } from '@/database/evidence';
import { insertRows } from '@/database/insertRows';
import { countLinkedDocuments, getWorkerSearchText } from '@/database/workers';
import { RuleError } from '@/domain/errors';
import type { WorkerValues } from '@/domain/workforceForms';

import type { ServiceContext } from '../context';
import { getStoredPaths, releaseFiles } from '../files/fileCleanup';
import { writeRecords } from '../transactions';

/** Returns the new worker's ID. */
export async function createWorker(context: ServiceContext, values: WorkerValues): Promise<string> {
  const row = { ...values, id: context.generateId(), archived: false, searchText: getWorkerSearchText(values) };
  await writeRecords(context, (transaction) => insertRows(transaction, 'workers', [row]));
  return row.id;
}

export async function updateWorker(context: ServiceContext, workerId: string, values: WorkerValues): Promise<void> {
  const changes = { ...values, searchText: getWorkerSearchText(values) };
  await writeRecords(context, (transaction) =>
    transaction.updateTable('workers').set(changes).where('id', '=', workerId).execute(),
  );
}

export async function setWorkerArchived(context: ServiceContext, workerId: string, archived: boolean): Promise<void> {
  await writeRecords(context, (transaction) =>
    transaction.updateTable('workers').set({ archived }).where('id', '=', workerId).execute(),
  );
}

/** Deletes a worker whom no document names, with their evidence. */
export async function deleteWorker(context: ServiceContext, workerId: string): Promise<void> {
  const evidence = await writeRecords(context, async (transaction) => {
    const documentCount = await countLinkedDocuments(transaction, workerId);
    if (documentCount > 0) {
      throw new RuleError(
        `Cannot delete workerId=${workerId} with documentCount=${documentCount}`,
        'This worker is named on a document, so they can be archived but not deleted.',
      );
    }
    const workerEvidence = await listEvidence(transaction, [workerId]);
    await transaction.deleteFrom('workers').where('id', '=', workerId).execute();
    return workerEvidence;
  });
  await releaseFiles(context, getStoredPaths(evidence));
}
