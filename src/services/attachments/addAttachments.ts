import { insertRows } from '@/database/insertRows';
import { getUserMessage } from '@/domain/errors';
import { getFileTitle, getUniqueTitle } from '@/domain/fileImport';
import { isImageMime, type AttachmentCategory } from '@/domain/files';
import type { PickedFile } from '@/platform/media';

import { getTimestamp, type ServiceContext } from '../context';
import { getStoredPaths, releaseFiles } from '../files/fileCleanup';
import { importFile } from '../files/importFile';
import { editContent } from '../transactions';

export interface ImportFailure {
  fileName: string | null;
  userMessage: string;
}

async function addAttachment(
  context: ServiceContext,
  documentId: string,
  category: AttachmentCategory,
  pickedFile: PickedFile,
): Promise<string> {
  const file = await importFile(context, pickedFile);
  const baseTitle = getFileTitle(pickedFile.name) || (isImageMime(file.mime) ? 'Photo' : 'File');
  try {
    return await editContent(context, documentId, async (transaction) => {
      const rows = await transaction
        .selectFrom('attachments')
        .select('title')
        .where('documentId', '=', documentId)
        .execute();
      const existingTitles = rows.map((row) => row.title);
      const title = getUniqueTitle(baseTitle, existingTitles);
      const row = { ...file, documentId, id: context.generateId(), category, title, addedAt: getTimestamp(context) };
      await insertRows(transaction, 'attachments', [row]);
      return row.id;
    });
  } catch (error) {
    await releaseFiles(context, getStoredPaths([file]));
    throw error;
  }
}

/** Imports one file at a time, which bounds the memory for decoded images. A failure does not stop the others. */
export async function addAttachments(
  context: ServiceContext,
  documentId: string,
  category: AttachmentCategory,
  pickedFiles: readonly PickedFile[],
  onProgress?: (fileIndex: number) => void,
): Promise<{ attachmentIds: string[]; failures: ImportFailure[] }> {
  const attachmentIds: string[] = [];
  const failures: ImportFailure[] = [];
  for (const [fileIndex, pickedFile] of pickedFiles.entries()) {
    onProgress?.(fileIndex);
    try {
      attachmentIds.push(await addAttachment(context, documentId, category, pickedFile));
    } catch (error) {
      failures.push({ fileName: pickedFile.name, userMessage: getUserMessage(error) });
    }
  }
  return { attachmentIds, failures };
}
