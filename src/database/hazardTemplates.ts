import { sql } from 'kysely';

import { getKeys } from '@/domain/collections';
import { EMPTY_HAZARD_TEXT } from '@/domain/defaults';
import { getHazardText, type HazardTemplate, type HazardText } from '@/domain/hazards';

import { selectValues } from './expressions';
import { insertRows } from './insertRows';
import type { Database } from './schema';

function selectHazardTemplates(database: Database) {
  return database.selectFrom('hazardTemplates').selectAll().orderBy('builtIn', 'desc').orderBy('sortIndex');
}

/** Returns the built-in hazards, then the custom ones. */
export function listHazardTemplates(database: Database): Promise<HazardTemplate[]> {
  return selectHazardTemplates(database).execute();
}

export async function findHazardTemplate(database: Database, id: string): Promise<HazardTemplate | null> {
  return (await selectHazardTemplates(database).where('id', '=', id).executeTakeFirst()) ?? null;
}

/** Returns the visible library hazards that `documentId` does not have yet. */
export function listMissingPrompts(database: Database, documentId: string): Promise<HazardTemplate[]> {
  const entries = database.selectFrom('hazardEntries').where('documentId', '=', documentId);
  return selectHazardTemplates(database)
    .where('hidden', '=', false)
    .where('id', 'not in', entries.select('id'))
    .where('id', 'not in', entries.select('templateId').where('templateId', 'is not', null))
    .execute();
}

/** Makes the built-in rows equal to `templates`, except for `hidden`. Writes nothing when they already are. */
export async function syncBuiltInHazards(database: Database, templates: readonly HazardTemplate[]): Promise<void> {
  const columns = [...getKeys(EMPTY_HAZARD_TEXT), 'sortIndex'];
  const stored = sql.join(columns.map((column) => sql.id(column)));
  const updated = sql.join(columns.map((column) => sql.id('excluded', column)));
  await insertRows(
    database,
    'hazardTemplates',
    templates,
    sql`ON CONFLICT (id) DO UPDATE SET (${stored}) = (${updated}) WHERE (${stored}) IS NOT (${updated})`,
  );
  await database
    .deleteFrom('hazardTemplates')
    .where('builtIn', '=', true)
    .where('id', 'not in', selectValues(templates.map((template) => template.id)))
    .execute();
}

/** Adds a custom hazard to the library, or replaces the text of the one with `id`. */
export async function upsertCustomHazard(database: Database, id: string, hazard: HazardText): Promise<void> {
  const text = getHazardText(hazard);
  const sortIndex = sql<number>`(SELECT coalesce(max(sortIndex) + 1, 0) FROM hazardTemplates)`;
  await database
    .insertInto('hazardTemplates')
    .values({ ...text, id, builtIn: false, hidden: false, sortIndex })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(text).where('builtIn', '=', false))
    .execute();
}
