import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ATTACHMENT_CATEGORY_OPTIONS } from '@/components/attachments/attachmentCategories';
import { useOverlay } from '@/components/overlay/useOverlay';
import { ATTACHMENT_CATEGORY_LABELS, type Attachment } from '@/domain/files';
import type { Substance } from '@/domain/substances';
import { joinText } from '@/domain/text';
import { removeAttachment, updateAttachment } from '@/services/attachments/editAttachments';

import { useDocumentEditor } from '../documents/useDocumentEditor';
import { useAction } from '../useAction';

const MENU_OPTIONS = [
  { value: 'rename', label: 'Rename', icon: Pencil },
  { value: 'move', label: 'Change category', icon: FolderInput },
  { value: 'remove', label: 'Remove', icon: Trash, destructive: true },
] as const;

/** Returns an action that offers to rename, recategorize or remove an attachment of a Draft. */
export function useAttachmentMenu(documentId: string, substances: readonly Substance[]) {
  const { runEdit } = useDocumentEditor(documentId);
  const { confirm, promptText, selectOption, showToast } = useOverlay();

  function getUnlinkWarning({ id }: Attachment): string | null {
    const products = substances.filter(({ sdsAttachmentId }) => sdsAttachmentId === id).map(({ product }) => product);
    return products.length > 0 ? `It will no longer be the Safety Data Sheet for ${products.join(', ')}.` : null;
  }

  async function promptRename(attachment: Attachment): Promise<void> {
    const initialValue = attachment.title;
    const title = await promptText({ title: 'Rename file', label: 'Name', initialValue, confirmLabel: 'Save' });
    if (title !== null && title !== initialValue) await runEdit(updateAttachment, attachment, { title });
  }

  async function promptMove(attachment: Attachment): Promise<void> {
    const selectedValue = attachment.category;
    const category = await selectOption({
      title: 'Change category',
      options: ATTACHMENT_CATEGORY_OPTIONS,
      selectedValue,
    });
    if (category === null || category === selectedValue) return;
    const message = getUnlinkWarning(attachment);
    if (message && !(await confirm({ title: `Move “${attachment.title}”?`, message, confirmLabel: 'Move' }))) return;
    await runEdit(updateAttachment, attachment, { category });
    showToast({ message: `Moved to ${ATTACHMENT_CATEGORY_LABELS[category]}` });
  }

  async function promptRemove(attachment: Attachment): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove “${attachment.title}”?`,
      message: joinText(['The file will be removed from this draft.', getUnlinkWarning(attachment)], ' '),
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await runEdit(removeAttachment, attachment);
  }

  return useAction('Could not change the attachment', async (attachment: Attachment) => {
    const choice = await selectOption({ title: attachment.title, options: MENU_OPTIONS });
    if (choice === 'rename') await promptRename(attachment);
    if (choice === 'move') await promptMove(attachment);
    if (choice === 'remove') await promptRemove(attachment);
  });
}
