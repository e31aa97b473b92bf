import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { FindingsSheetContent } from '@/components/signOff/FindingsSheet';
import { getDocumentContent } from '@/database/documentContent';
import { getApprovalBlockers, getSubmissionBlockers, type Finding } from '@/domain/approval';
import type { DocumentContent } from '@/domain/documents';
import { getReviewWarnings } from '@/domain/warnings/reviewWarnings';
import { getToday } from '@/services/context';
import { approveDocument, returnToDraft, submitForReview } from '@/services/documents/changeStatus';

import { useAction } from '../useAction';
import { useRunService } from '../useRunService';
import { useSaveQueue } from '../useSaveQueue';
import { useServiceContext } from '../useServiceContext';

/** The status changes of one document, and the sheet that lists blockers or asks to confirm approval. */
export function useReviewActions(documentId: string) {
  const context = useServiceContext();
  const runService = useRunService();
  const { flush } = useSaveQueue();
  const { showToast } = useOverlay();
  // The content outlives `visible`, because the sheet animates out.
  const [sheet, setSheet] = useState<(FindingsSheetContent & { visible: boolean }) | null>(null);
  const closeSheet = () => setSheet((current) => current && { ...current, visible: false });

  async function readSavedContent(): Promise<DocumentContent> {
    Keyboard.dismiss();
    await flush();
    return getDocumentContent(context.database, documentId);
  }

  function showBlockers(title: string, findings: Finding[]): void {
    context.haptics.playFeedback('warning');
    setSheet({ visible: true, title, message: 'Tap an item to go to it.', kind: 'blocker', findings });
  }

  const submit = useAction('Could not submit for review', async () => {
    const blockers = getSubmissionBlockers(await readSavedContent());
    if (blockers.length > 0) return showBlockers('Not ready for review', blockers);
    await runService(submitForReview, documentId);
    showToast({ message: 'Submitted for review' });
  });

  const returnDraft = useAction('Could not return the document', async () => {
    await runService(returnToDraft, documentId);
    showToast({ message: 'Returned to Draft' });
  });

  const startApproval = useAction('Could not approve', async () => {
    const content = await readSavedContent();
    const blockers = getApprovalBlockers(content);
    if (blockers.length > 0) return showBlockers('Not ready to approve', blockers);
    setSheet({
      visible: true,
      title: `Approve ${content.document.ref}?`,
      message: `${content.document.approverName.trim()} approves this version for use. After that, a change needs a new revision.`,
      kind: 'warning',
      findings: getReviewWarnings(content, getToday(context)),
    });
  });

  const confirmApproval = useAction('Could not approve', async () => {
    await runService(approveDocument, documentId);
    context.haptics.playFeedback('success');
    closeSheet();
  });

  return { sheet, closeSheet, submit, returnDraft, startApproval, confirmApproval };
}
