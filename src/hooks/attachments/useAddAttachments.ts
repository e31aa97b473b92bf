import { useOverlay } from '@/components/overlay/useOverlay';
import { ATTACHMENT_CATEGORY_LABELS, type AttachmentCategory } from '@/domain/files';
import { formatCount, joinText } from '@/domain/text';
import { addAttachments, type ImportFailure } from '@/services/attachments/addAttachments';

import { useDocumentEditor } from '../documents/useDocumentEditor';
import { usePickFiles } from '../files/usePickFiles';
import { useDeviceServices } from '../useDeviceServices';

function describeFailures(failures: readonly ImportFailure[], fileCount: number) {
  return {
    title: fileCount === 1 ? 'File not added' : `${failures.length} of ${fileCount} files not added`,
    message: failures
      .map(({ fileName, userMessage }) => joinText([fileCount > 1 && fileName, userMessage], '\n'))
      .join('\n\n'),
  };
}

/** Returns a function that picks and attaches files, and resolves with the new IDs. Call it inside `useAction`. */
export function useAddAttachments(documentId: string) {
  const { haptics } = useDeviceServices();
  const { runEdit } = useDocumentEditor(documentId);
  const { runWithProgress, showMessage } = useOverlay();
  const pickFiles = usePickFiles();

  return async (category: AttachmentCategory, { multiple }: { multiple: boolean }): Promise<string[]> => {
    const title = `Add to ${ATTACHMENT_CATEGORY_LABELS[category]}`;
    const pickedFiles = await pickFiles({ title, filter: category === 'Image' ? 'image' : 'attachment', multiple });
    const fileCount = pickedFiles.length;
    if (fileCount === 0) return [];

    const { attachmentIds, failures } = await runWithProgress(
      { title: `Adding ${formatCount(fileCount, 'file')}` },
      ({ reportProgress }) =>
        runEdit(addAttachments, documentId, category, pickedFiles, (fileIndex) => {
          if (fileCount > 1) reportProgress(`File ${fileIndex + 1} of ${fileCount}`, fileIndex / fileCount);
        }),
    );
    haptics.playFeedback(failures.length > 0 ? 'warning' : 'success');
    if (failures.length > 0) await showMessage(describeFailures(failures, fileCount));
    return attachmentIds;
  };
}
