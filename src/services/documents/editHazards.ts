import { listHazards } from '@/database/documentContent';
import { getDocument, updateDocumentRow } from '@/database/documents';
import { selectValues } from '@/database/expressions';
import { getHazard, updateHazardRow, type HazardKey } from '@/database/hazardEntries';
import { listMissingPrompts, upsertCustomHazard } from '@/database/hazardTemplates';
import { insertRows } from '@/database/insertRows';
import type { Database } from '@/database/schema';
import { reserveSortIndexes, selectNextSortIndex } from '@/database/sortIndexes';
import { getUniqueItems } from '@/domain/collections';
import { buildHazardEntry, buildPromptEntry } from '@/domain/drafts';
import type { Applicability, HazardEntry, HazardText } from '@/domain/hazards';

import type { ServiceContext } from '../context';
import { editContent, writeDocument } from '../transactions';

export type HazardFields = Omit<HazardEntry, keyof HazardKey | 'templateId' | 'sortIndex' | 'actionDone'>;

async function addHazardPpe(transaction: Database, hazard: HazardEntry): Promise<void> {
  const { ppe } = await getDocument(transaction, hazard.documentId);
  await updateDocumentRow(transaction, hazard.documentId, { ppe: getUniqueItems([...ppe, ...hazard.ppe]) });
}

/** Returns the updated row. Marking a hazard Applicable also ticks its PPE in the document's checklist. */
export function updateHazard(
  context: ServiceContext,
  key: HazardKey,
  changes: Partial<HazardFields>,
): Promise<HazardEntry> {
  return editContent(context, key.documentId, async (transaction) => {
    const suggestionChange = changes.controls === undefined ? {} : { hasSuggestedText: false };
    const hazard = await updateHazardRow(transaction, key, { ...changes, ...suggestionChange });
    if (changes.applicability === 'Applicable') await addHazardPpe(transaction, hazard);
    return hazard;
  });
}

/** Allowed on an Approved version too. Returns the updated row. */
export function setActionDone(context: ServiceContext, key: HazardKey, actionDone: boolean): Promise<HazardEntry> {
  return writeDocument(context, key.documentId, (transaction) => updateHazardRow(transaction, key, { actionDone }));
}

function replaceAnswers(
  context: ServiceContext,
  documentId: string,
  hazardIds: readonly string[],
  answers: { from: Applicability; to: Applicability },
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction
      .updateTable('hazardEntries')
      .set({ applicability: answers.to })
      .where('documentId', '=', documentId)
      .where('id', 'in', selectValues(hazardIds))
      .where('applicability', '=', answers.from)
      .execute();
  });
}

/** Changes those of `hazardIds` that are still Unanswered. */
export function markRestNotApplicable(context: ServiceContext, documentId: string, hazardIds: readonly string[]) {
  return replaceAnswers(context, documentId, hazardIds, { from: 'Unanswered', to: 'NA' });
}

/** Changes those of `hazardIds` that are still N/A. */
export function undoMarkRestNotApplicable(context: ServiceContext, documentId: string, hazardIds: readonly string[]) {
  return replaceAnswers(context, documentId, hazardIds, { from: 'NA', to: 'Unanswered' });
}

/** Returns the ID of a new Applicable hazard. */
export function addHazard(
  context: ServiceContext,
  documentId: string,
  text: HazardText,
  { saveToLibrary }: { saveToLibrary: boolean },
): Promise<string> {
  return editContent(context, documentId, async (transaction) => {
    const id = context.generateId();
    const hazard = buildHazardEntry(text, {
      documentId,
      id,
      templateId: saveToLibrary ? id : null,
      applicability: 'Applicable',
      hasSuggestedText: false,
      sortIndex: 0,
    });
    await transaction
      .insertInto('hazardEntries')
      .values({ ...hazard, sortIndex: selectNextSortIndex('hazardEntries', documentId) })
      .execute();
    await addHazardPpe(transaction, hazard);
    if (saveToLibrary) await upsertCustomHazard(transaction, id, text);
    return id;
  });
}

/** Returns the ID of a copy that follows `source` and has no step links. */
export function copyHazard(context: ServiceContext, source: HazardKey): Promise<string> {
  const { documentId } = source;
  return editContent(context, documentId, async (transaction) => {
    const hazard = await getHazard(transaction, source);
    await reserveSortIndexes(transaction, 'hazardEntries', documentId, hazard.sortIndex + 1, 1);
    const copy = { ...hazard, id: context.generateId(), sortIndex: hazard.sortIndex + 1 };
    await insertRows(transaction, 'hazardEntries', [copy]);
    return copy.id;
  });
}

export function deleteHazard(context: ServiceContext, { documentId, id }: HazardKey): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction.deleteFrom('hazardEntries').where('documentId', '=', documentId).where('id', '=', id).execute();
  });
}

/** Adds the result of `listMissingPrompts` as Unanswered hazards. */
export function addMissingPrompts(context: ServiceContext, documentId: string): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const firstSortIndex = ((await listHazards(transaction, documentId)).at(-1)?.sortIndex ?? -1) + 1;
    const prompts = await listMissingPrompts(transaction, documentId);
    const hazards = prompts.map((prompt, index) => buildPromptEntry(prompt, documentId, firstSortIndex + index));
    await insertRows(transaction, 'hazardEntries', hazards);
  });
}
