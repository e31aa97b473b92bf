import { updateDocumentRow } from '@/database/documents';
import { selectValues } from '@/database/expressions';
import type { Database } from '@/database/schema';

import type { ServiceContext } from '../context';
import { editContent } from '../transactions';

async function linkWorker(transaction: Database, documentId: string, workerId: string): Promise<void> {
  await transaction.insertInto('documentWorkers').orIgnore().values({ documentId, workerId }).execute();
}

export function addCrewMember(context: ServiceContext, documentId: string, workerId: string): Promise<void> {
  return editContent(context, documentId, (transaction) => linkWorker(transaction, documentId, workerId));
}

/** Also unlinks the worker's evidence, and clears the supervisor when it is this worker. */
export function removeCrewMember(context: ServiceContext, documentId: string, workerId: string): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction
      .deleteFrom('documentWorkers')
      .where('documentId', '=', documentId)
      .where('workerId', '=', workerId)
      .execute();
    await transaction
      .updateTable('documents')
      .set({ supervisorWorkerId: null })
      .where('id', '=', documentId)
      .where('supervisorWorkerId', '=', workerId)
      .execute();
  });
}

/** Also adds the supervisor to the crew. */
export function setSupervisor(context: ServiceContext, documentId: string, workerId: string | null): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    if (workerId !== null) await linkWorker(transaction, documentId, workerId);
    await updateDocumentRow(transaction, documentId, { supervisorWorkerId: workerId });
  });
}

/** Each of `evidenceIds` must belong to a crew member. */
export function linkEvidence(
  context: ServiceContext,
  documentId: string,
  evidenceIds: readonly string[],
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const links = transaction
      .selectFrom('evidenceItems')
      .select((expression) => [expression.val(documentId).as('documentId'), 'workerId', 'id'])
      .where('id', 'in', selectValues(evidenceIds));
    await transaction
      .insertInto('documentEvidence')
      .orIgnore()
      .columns(['documentId', 'workerId', 'evidenceId'])
      .expression(links)
      .execute();
  });
}

export function unlinkEvidence(context: ServiceContext, documentId: string, evidenceId: string): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction
      .deleteFrom('documentEvidence')
      .where('documentId', '=', documentId)
      .where('evidenceId', '=', evidenceId)
      .execute();
  });
}
