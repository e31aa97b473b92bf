import { insertRows } from '@/database/insertRows';
import type { Database } from '@/database/schema';
import { getWorker } from '@/database/workers';
import type { BriefingValues } from '@/domain/briefings';
import { RuleError } from '@/domain/errors';
import type { Briefing } from '@/domain/signOff';

import { getTimestamp, getToday, type ServiceContext } from '../context';
import { writeDocument } from '../transactions';

type BriefingKey = Pick<Briefing, 'documentId' | 'id'>;

async function insertBriefing(transaction: Database, briefing: Omit<Briefing, 'attendeeName'>): Promise<void> {
  const worker = await getWorker(transaction, briefing.workerId);
  await insertRows(transaction, 'briefings', [{ ...briefing, attendeeName: worker.name }]);
}

/** Adds one unsigned row for each of `workerIds`, who can be any workers in the register. */
export function addBriefings(
  context: ServiceContext,
  documentId: string,
  workerIds: readonly string[],
  values: BriefingValues,
): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    for (const workerId of workerIds) {
      const id = context.generateId();
      await insertBriefing(transaction, { ...values, documentId, id, workerId, signaturePath: null, signedAt: null });
    }
  });
}

/** Refuses a signed row, because the attendee signed those values. */
export function updateBriefing(
  context: ServiceContext,
  { documentId, id }: BriefingKey,
  values: BriefingValues,
): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    await transaction
      .updateTable('briefings')
      .set(values)
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .where('signaturePath', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new RuleError(`No unsigned briefing with id=${id}`, 'A signed briefing cannot be changed.'),
      );
  });
}

export function deleteBriefing(context: ServiceContext, { documentId, id }: BriefingKey): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    await transaction.deleteFrom('briefings').where('documentId', '=', documentId).where('id', '=', id).execute();
  });
}

/** Records a signed briefing today. It replaces the worker's rows that were waiting for an acknowledgement. */
export function signBriefing(
  context: ServiceContext,
  documentId: string,
  signed: Pick<Briefing, 'workerId' | 'briefedBy'> & { signaturePath: string },
): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    await transaction
      .deleteFrom('briefings')
      .where('documentId', '=', documentId)
      .where('workerId', '=', signed.workerId)
      .where('acknowledged', '=', false)
      .execute();
    await insertBriefing(transaction, {
      ...signed,
      documentId,
      id: context.generateId(),
      briefedOn: getToday(context),
      acknowledged: true,
      signedAt: getTimestamp(context),
    });
  });
}
