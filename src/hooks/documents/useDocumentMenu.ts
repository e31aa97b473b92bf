import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';

import { useOverlay } from '@/components/overlay/useOverlay';
import { getDeletionMessage } from '@/domain/deletionMessage';
import { isLatestVersion, type DocumentDetails } from '@/domain/documents';
import type { RootNavigation } from '@/navigation/types';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { saveAsTemplate } from '@/services/templates/editSavedTemplates';

import { useAction, type Action } from '../useAction';
import { useRunService } from '../useRunService';

const MENU_OPTIONS = [
  {
    value: 'saveAsTemplate',
    label: 'Save as template',
    description: 'Reuse the method and hazards, without people, ratings or files.',
    icon: BookmarkPlus,
  },
  { value: 'history', label: 'Version history', icon: RotateCcwClock },
  { value: 'delete', label: 'Delete', icon: Trash, destructive: true },
] as const;

/** Opens the overview's menu and carries out the choice. */
export function useDocumentMenu(details: DocumentDetails): Action<[]> {
  const navigation = useNavigation<RootNavigation>();
  const { confirm, promptText, selectOption, showMessage, showToast } = useOverlay();
  const runService = useRunService();
  // Deleting a document is how the author frees space when edits cannot be saved.
  const runDeletion = useRunService({ allowsUnsavedEdits: true });
  const { id: documentId, ref, title } = details.document;

  async function promptTemplateName(): Promise<void> {
    const name = await promptText({
      title: 'Save as template',
      label: 'Template name',
      initialValue: title,
      confirmLabel: 'Save',
    });
    if (name === null) return;
    await runService(saveAsTemplate, documentId, name);
    showToast({ message: 'Template saved. Choose it in New document.' });
  }

  async function confirmDeletion(): Promise<void> {
    if (!isLatestVersion(details)) {
      return showMessage({
        title: 'This version has to stay',
        message: 'Only the latest version can be deleted, so that the history has no gaps.',
      });
    }
    const isConfirmed = await confirm({
      title: 'Delete this document?',
      message: getDeletionMessage(details),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runDeletion(deleteDocument, documentId);
    navigation.popToTop();
    showToast({ message: `${ref} deleted` });
  }

  return useAction('Nothing was changed', async () => {
    const choice = await selectOption({ title: ref, options: MENU_OPTIONS });
    if (choice === 'saveAsTemplate') await promptTemplateName();
    if (choice === 'history') navigation.navigate('VersionHistory', { documentId });
    if (choice === 'delete') await confirmDeletion();
  });
}
