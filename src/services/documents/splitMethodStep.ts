import { insertRows } from '@/database/insertRows';
import { parseListItems } from '@/domain/listItems';
import type { MethodStep } from '@/domain/sections';

import type { ServiceContext } from '../context';
import { editContent } from '../transactions';

/** Replaces a step with one step per line of its description. The first keeps the step's ID and hazards. */
export function splitMethodStep(
  context: ServiceContext,
  { documentId, id }: Pick<MethodStep, 'documentId' | 'id'>,
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const step = await transaction
      .selectFrom('methodSteps')
      .selectAll()
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const [firstLine = '', ...otherLines] = parseListItems(step.description);
    const updateSteps = transaction.updateTable('methodSteps').where('documentId', '=', documentId);

    await updateSteps.set({ description: firstLine }).where('id', '=', id).execute();
    await updateSteps
      .set((expression) => ({ sortIndex: expression('sortIndex', '+', otherLines.length) }))
      .where('sortIndex', '>', step.sortIndex)
      .execute();
    const newSteps = otherLines.map((description, index) => ({
      documentId,
      id: context.generateId(),
      description,
      sortIndex: step.sortIndex + index + 1,
    }));
    await insertRows(transaction, 'methodSteps', newSteps);
  });
}
