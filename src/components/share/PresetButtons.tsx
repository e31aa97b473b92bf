import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/common/Button';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { SharePreset } from '@/domain/files';
import { describePresetRule, type PresetRule } from '@/domain/sharePackage';
import { useAction } from '@/hooks/useAction';
import { useRunService } from '@/hooks/useRunService';
import { deleteSharePreset, saveSharePreset } from '@/services/share/editSharePresets';

interface SavePresetButtonProps {
  rule: PresetRule;
  onSaved: (preset: SharePreset) => void;
}

export function SavePresetButton({ rule, onSaved }: SavePresetButtonProps) {
  const { promptText, showToast } = useOverlay();
  const runService = useRunService();
  const savePreset = useAction('Could not save the preset', async () => {
    const name = await promptText({
      title: 'Save as a preset',
      label: 'Preset name',
      placeholder: 'e.g. Site induction',
      initialValue: '',
      confirmLabel: 'Save',
    });
    if (name === null) return;
    onSaved(await runService(saveSharePreset, { ...rule, name }));
    showToast({ message: `Preset saved: ${describePresetRule(rule)}` });
  });
  return <Button label="Save as a preset" variant="text" size="small" icon={BookmarkPlus} onPress={savePreset.run} />;
}

interface DeletePresetButtonProps {
  preset: SharePreset;
  onDeleted: () => void;
}

export function DeletePresetButton({ preset, onDeleted }: DeletePresetButtonProps) {
  const { confirm, showToast } = useOverlay();
  const runService = useRunService();
  const deletePreset = useAction('Could not delete the preset', async () => {
    const isConfirmed = await confirm({
      title: `Delete “${preset.name}”?`,
      message: 'Only the preset is deleted. Your files stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runService(deleteSharePreset, preset.id);
    onDeleted();
    showToast({ message: 'Preset deleted' });
  });
  return <Button label="Delete this preset" variant="text" size="small" icon={Trash} onPress={deletePreset.run} />;
}
