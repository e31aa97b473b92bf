import { selectValues } from '@/database/expressions';
import { getHazard, updateHazardRow, type HazardKey } from '@/database/hazardEntries';
import { findHazardTemplate, upsertCustomHazard } from '@/database/hazardTemplates';
import type { Database } from '@/database/schema';
import type { HazardEntry, HazardText } from '@/domain/hazards';

import type { ServiceContext } from '../context';
import { writeRecords } from '../transactions';

/** Replaces the text of the custom hazard `templateId`, or adds one when it is null. Returns the hazard's ID. */
export function saveCustomHazard(
  context: ServiceContext,
  templateId: string | null,
  text: HazardText,
): Promise<string> {
  return writeRecords(context, async (transaction) => {
    const id = templateId ?? context.generateId();
    await upsertCustomHazard(transaction, id, text);
    return id;
  });
}

/** Documents keep their copies. A built-in hazard is never deleted. */
export function deleteCustomHazard(context: ServiceContext, templateId: string): Promise<void> {
  return writeRecords(context, async (transaction) => {
    await transaction.deleteFrom('hazardTemplates').where('id', '=', templateId).where('builtIn', '=', false).execute();
  });
}

export function setHazardsHidden(
  context: ServiceContext,
  templateIds: readonly string[],
  hidden: boolean,
): Promise<void> {
  return writeRecords(context, async (transaction) => {
    await transaction
      .updateTable('hazardTemplates')
      .set({ hidden })
      .where('id', 'in', selectValues(templateIds))
      .execute();
  });
}

/** Returns the ID of the custom library hazard that `hazard` came from or was saved as, or null. */
export async function findCustomTemplateId(database: Database, { templateId }: HazardEntry): Promise<string | null> {
  const template = templateId === null ? null : await findHazardTemplate(database, templateId);
  return template && !template.builtIn ? template.id : null;
}

/** Saves the text of a Draft's hazard as a custom hazard. Saving it again updates the same one. */
export function saveHazardToLibrary(context: ServiceContext, key: HazardKey): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const hazard = await getHazard(transaction, key);
    const templateId = (await findCustomTemplateId(transaction, hazard)) ?? context.generateId();
    await upsertCustomHazard(transaction, templateId, hazard);
    // templateId is not printed, so the signatures stay. It stops the Draft offering the saved hazard as a new prompt.
    await updateHazardRow(transaction, key, { templateId });
  });
}
