import { listSharePresets } from '@/database/sharePresets';
import { RuleError } from '@/domain/errors';
import type { SharePreset } from '@/domain/files';
import { BUILT_IN_PRESETS } from '@/domain/sharePackage';
import { normalizeSearchText } from '@/domain/text';
import type { ServiceContext } from '@/services/context';
import { writeRecords } from '@/services/transactions';

/** Rejects a `name` that another preset has, ignoring case and accents. */
export function saveSharePreset(context: ServiceContext, fields: Omit<SharePreset, 'id'>): Promise<SharePreset> {
  return writeRecords(context, async (transaction) => {
    const duplicate = [...BUILT_IN_PRESETS, ...(await listSharePresets(transaction))].find(
      ({ name }) => normalizeSearchText(name) === normalizeSearchText(fields.name),
    );
    if (duplicate) {
      throw new RuleError(
        `Preset name is already used by presetId=${duplicate.id}`,
        `There is already a preset called “${duplicate.name}”. Choose another name.`,
      );
    }
    const preset = { ...fields, id: context.generateId() };
    await transaction.insertInto('sharePresets').values(preset).execute();
    return preset;
  });
}

export async function deleteSharePreset(context: ServiceContext, presetId: string): Promise<void> {
  await writeRecords(context, (transaction) =>
    transaction.deleteFrom('sharePresets').where('id', '=', presetId).execute(),
  );
}
