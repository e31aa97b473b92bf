import type { SharePreset } from '@/domain/files';

import type { Database } from './schema';

/** Returns the user's presets in alphabetical order. */
export async function listSharePresets(database: Database): Promise<SharePreset[]> {
  const presets = await database.selectFrom('sharePresets').selectAll().execute();
  const collator = new Intl.Collator();
  return presets.sort((first, second) => collator.compare(first.name, second.name));
}
