import { getDocumentDetails } from '@/database/documentContent';
import { isLatestVersion } from '@/domain/documents';
import { RuleError } from '@/domain/errors';

import type { ServiceContext } from '../context';
import { getStoredPaths, releaseFiles } from '../files/fileCleanup';
import { writeRecords } from '../transactions';

/** Deletes the latest version, and then each of its files that nothing else refers to. */
export async function deleteDocument(context: ServiceContext, documentId: string): Promise<void> {
  const files = await writeRecords(context, async (transaction) => {
    const details = await getDocumentDetails(transaction, documentId);
    if (!isLatestVersion(details)) {
      throw new RuleError(
        `Cannot delete documentId=${documentId}, which has a later version`,
        'Only the latest version can be deleted, so that the history has no gaps.',
      );
    }
    await transaction.deleteFrom('documents').where('id', '=', documentId).execute();
    if (details.versions.length === 1) {
      await transaction.deleteFrom('documentSeries').where('sequence', '=', details.document.sequence).execute();
    }
    return [...details.attachments, ...details.evidence];
  });
  await releaseFiles(context, getStoredPaths(files));
}
