import type { SavedTemplate } from '@/domain/templates';

import type { Database } from './schema';

/** Returns every saved template, newest first. */
export function listSavedTemplates(database: Database): Promise<SavedTemplate[]> {
  return database.selectFrom('savedTemplates').selectAll().orderBy('createdAt', 'desc').orderBy('name').execute();
}
