import { insertRows } from '@/database/insertRows';
import type { Database } from '@/database/schema';
import { reserveSortIndexes, selectNextSortIndex } from '@/database/sortIndexes';
import type { HazardStepLink } from '@/domain/hazards';
import { parseListItems } from '@/domain/listItems';
import type { MethodStep } from '@/domain/sections';

import type { ServiceContext } from '../context';
import { editContent } from '../transactions';

type StepKey = Pick<MethodStep, 'documentId' | 'id'>;

export interface DeletedMethodStep {
  step: MethodStep;
  links: HazardStepLink[];
}

async function updateStepRow(transaction: Database, { documentId, id }: StepKey, changes: Partial<MethodStep>) {
  await transaction
    .updateTable('methodSteps')
    .set(changes)
    .where('documentId', '=', documentId)
    .where('id', '=', id)
    .execute();
}

export function addMethodSteps(
  context: ServiceContext,
  documentId: string,
  descriptions: readonly string[],
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    for (const description of descriptions) {
      const sortIndex = selectNextSortIndex('methodSteps', documentId);
      await transaction
        .insertInto('methodSteps')
        .values({ documentId, id: context.generateId(), description, sortIndex })
        .execute();
    }
  });
}

export function updateMethodStep(context: ServiceContext, key: StepKey, description: string): Promise<void> {
  return editContent(context, key.documentId, (transaction) => updateStepRow(transaction, key, { description }));
}

/** Swaps the step with the one before it (`offset` -1) or after it (1). Does nothing at either end. */
export function moveMethodStep(context: ServiceContext, { documentId, id }: StepKey, offset: -1 | 1): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const steps = await transaction
      .selectFrom('methodSteps')
      .selectAll()
      .where('documentId', '=', documentId)
      .orderBy('sortIndex')
      .execute();
    const index = steps.findIndex((step) => step.id === id);
    const [step, neighbor] = [steps[index], steps[index + offset]];
    if (!step || !neighbor) return;
    await updateStepRow(transaction, step, { sortIndex: neighbor.sortIndex });
    await updateStepRow(transaction, neighbor, { sortIndex: step.sortIndex });
  });
}

/** Keeps the step's hazards. Returns what `restoreMethodStep` needs. */
export function deleteMethodStep(context: ServiceContext, { documentId, id }: StepKey): Promise<DeletedMethodStep> {
  return editContent(context, documentId, async (transaction) => {
    const links = await transaction
      .deleteFrom('hazardStepLinks')
      .where('documentId', '=', documentId)
      .where('methodStepId', '=', id)
      .returningAll()
      .execute();
    const step = await transaction
      .deleteFrom('methodSteps')
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return { step, links };
  });
}

export function restoreMethodStep(context: ServiceContext, { step, links }: DeletedMethodStep): Promise<void> {
  return editContent(context, step.documentId, async (transaction) => {
    // A step added since the deletion can have the same sortIndex.
    await reserveSortIndexes(transaction, 'methodSteps', step.documentId, step.sortIndex, 1);
    await insertRows(transaction, 'methodSteps', [step]);
    await insertRows(transaction, 'hazardStepLinks', links);
  });
}

export function setHazardStepLink(context: ServiceContext, link: HazardStepLink, isLinked: boolean): Promise<void> {
  return editContent(context, link.documentId, async (transaction) => {
    if (isLinked) {
      await transaction.insertInto('hazardStepLinks').orIgnore().values(link).execute();
    } else {
      await transaction
        .deleteFrom('hazardStepLinks')
        .where((expression) => expression.and(link))
        .execute();
    }
  });
}

/** Replaces a step with one step per line of its description. The first keeps the step's ID and hazards. */
export function splitMethodStep(context: ServiceContext, { documentId, id }: StepKey): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const step = await transaction
      .selectFrom('methodSteps')
      .selectAll()
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const [firstLine = '', ...otherLines] = parseListItems(step.description);
    await updateStepRow(transaction, step, { description: firstLine });
    await reserveSortIndexes(transaction, 'methodSteps', documentId, step.sortIndex + 1, otherLines.length);
    const newSteps = otherLines.map((description, index) => ({
      documentId,
      id: context.generateId(),
      description,
      sortIndex: step.sortIndex + index + 1,
    }));
    await insertRows(transaction, 'methodSteps', newSteps);
  });
}
