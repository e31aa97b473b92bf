import { selectNextSortIndex } from '@/database/sortIndexes';
import type { SubstanceValues } from '@/domain/substanceForm';
import type { Substance } from '@/domain/substances';

import type { ServiceContext } from '../context';
import { editContent } from '../transactions';

type SubstanceKey = Pick<Substance, 'documentId' | 'id'>;

export function addSubstance(context: ServiceContext, documentId: string, values: SubstanceValues): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const sortIndex = selectNextSortIndex('substances', documentId);
    await transaction
      .insertInto('substances')
      .values({ ...values, documentId, id: context.generateId(), sortIndex })
      .execute();
  });
}

export function updateSubstance(
  context: ServiceContext,
  { documentId, id }: SubstanceKey,
  values: SubstanceValues,
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction
      .updateTable('substances')
      .set(values)
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .execute();
  });
}

/** Keeps the linked Safety Data Sheet among the attachments. */
export function deleteSubstance(context: ServiceContext, { documentId, id }: SubstanceKey): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction.deleteFrom('substances').where('documentId', '=', documentId).where('id', '=', id).execute();
  });
}
