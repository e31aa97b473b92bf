import { listSharePresets } from '@/database/sharePresets';
import { deleteSharePreset, saveSharePreset } from '@/services/share/editSharePresets';

import { startTestServices } from '../../support/services';

function savePreset(context, name) {
  return saveSharePreset(context, { name, includePdf: true, includeEvidence: false, categories: ['PAT'] });
}

test('lists saved presets alphabetically', async () => {
  const context = await startTestServices();
  const sitePreset = await savePreset(context, 'Site');
  const clientPreset = await savePreset(context, 'client');

  expect(await listSharePresets(context.database)).toEqual([clientPreset, sitePreset]);
});

test.each(['CLIENT', 'full'])('rejects the name %j, which another preset has', async (name) => {
  const context = await startTestServices();
  await savePreset(context, 'Client');

  await expect(savePreset(context, name)).rejects.toMatchObject({ userMessage: expect.stringContaining('already') });
});

test('deletes only the given preset', async () => {
  const context = await startTestServices();
  const sitePreset = await savePreset(context, 'Site');
  const clientPreset = await savePreset(context, 'Client');

  await deleteSharePreset(context, clientPreset.id);

  expect(await listSharePresets(context.database)).toEqual([sitePreset]);
});
