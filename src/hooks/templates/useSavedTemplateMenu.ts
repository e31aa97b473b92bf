import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { SavedTemplate } from '@/domain/templates';
import { deleteSavedTemplate, renameSavedTemplate } from '@/services/templates/editSavedTemplates';

import { useAction, type Action } from '../useAction';
import { useRunService } from '../useRunService';

type NamedTemplate = Pick<SavedTemplate, 'id' | 'name'>;

const MENU_OPTIONS = [
  { value: 'rename', label: 'Rename', icon: Pencil },
  { value: 'delete', label: 'Delete', icon: Trash, destructive: true },
] as const;

export function useSavedTemplateMenu(): Action<[template: NamedTemplate]> {
  const { confirm, promptText, selectOption } = useOverlay();
  const runService = useRunService();

  async function promptNewName({ id, name }: NamedTemplate): Promise<void> {
    const newName = await promptText({
      title: 'Rename template',
      label: 'Template name',
      initialValue: name,
      confirmLabel: 'Save',
    });
    if (newName !== null) await runService(renameSavedTemplate, id, newName);
  }

  async function confirmDeletion({ id, name }: NamedTemplate): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this template?',
      message: `“${name}” will be deleted. Documents made from it stay as they are.`,
      confirmLabel: 'Delete template',
      destructive: true,
    });
    if (isConfirmed) await runService(deleteSavedTemplate, id);
  }

  return useAction('Could not change the template', async (template) => {
    const choice = await selectOption({ title: template.name, options: MENU_OPTIONS });
    if (choice === 'rename') await promptNewName(template);
    if (choice === 'delete') await confirmDeletion(template);
  });
}
