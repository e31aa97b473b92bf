import type { Attachment } from '@/domain/files';

import type { ServiceContext } from '../context';
import { getStoredPaths, releaseFiles } from '../files/fileCleanup';
import { editContent } from '../transactions';

type AttachmentKey = Pick<Attachment, 'documentId' | 'id'>;

export async function updateAttachment(
  context: ServiceContext,
  { documentId, id }: AttachmentKey,
  changes: Partial<Pick<Attachment, 'title' | 'category'>>,
): Promise<void> {
  await editContent(context, documentId, (transaction) =>
    transaction
      .updateTable('attachments')
      .set(changes)
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .execute(),
  );
}

/** The file stays while another version or a duplicate refers to it. */
export async function removeAttachment(context: ServiceContext, { documentId, id }: AttachmentKey): Promise<void> {
  const removedAttachments = await editContent(context, documentId, (transaction) =>
    transaction
      .deleteFrom('attachments')
      .where('documentId', '=', documentId)
      .where('id', '=', id)
      .returningAll()
      .execute(),
  );
  await releaseFiles(context, getStoredPaths(removedAttachments));
}
