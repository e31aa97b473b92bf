import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '@/components/overlay/useOverlay';
import {
  getLaterVersion,
  getWorkerName,
  isIssued,
  type DocumentDetails,
  type DocumentVersion,
} from '@/domain/documents';
import { formatBulletList } from '@/domain/text';
import type { EvidenceItem } from '@/domain/workforce';
import type { RootNavigation } from '@/navigation/types';
import { returnToDraft } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';

import { useAction } from '../useAction';
import { useRunService } from '../useRunService';
import { useOpenNewDraft } from './useOpenNewDraft';

function describeRevision({ document }: DocumentDetails): string {
  const consequence = document.status === 'Approved' ? 'becomes Superseded' : 'stays Superseded';
  return `An approved version cannot be changed. A revision copies it as a new Draft, which needs its own approval.\n\n${document.ref} ${consequence}.`;
}

function describeMissingEvidence(details: DocumentDetails, missingEvidence: EvidenceItem[]): string {
  const list = formatBulletList(missingEvidence.map((item) => `${item.title} (${getWorkerName(item, details)})`));
  return `The revision leaves out these records, which have been deleted from Workforce:\n${list}`;
}

/**
 * `edit` opens a Draft's wizard, and for any other status first offers the way back to a Draft.
 * The wizard can call it too, and then stays on its step.
 */
export function useEditDocument(details: DocumentDetails) {
  const navigation = useNavigation<RootNavigation>();
  const { confirm, showMessage } = useOverlay();
  const runService = useRunService();
  const openNewDraft = useOpenNewDraft();
  const { id: documentId, status } = details.document;

  async function offerLaterVersion(laterVersion: DocumentVersion): Promise<void> {
    const isConfirmed = await confirm({
      title: 'This version is superseded',
      message: `Only the latest, version ${laterVersion.version}, can be edited or revised.`,
      confirmLabel: 'Open latest',
    });
    if (isConfirmed) navigation.popTo('DocumentOverview', { documentId: laterVersion.id });
  }

  async function offerRevision(): Promise<void> {
    const laterVersion = getLaterVersion(details);
    if (laterVersion) return offerLaterVersion(laterVersion);
    if (!isIssued(status)) {
      return showMessage({
        title: 'No revision needed yet',
        message:
          'This version has not been approved, so use Edit to change it. A revision follows an approved version.',
      });
    }
    const isConfirmed = await confirm({
      title: 'Create a new revision?',
      message: describeRevision(details),
      confirmLabel: 'Create revision',
    });
    if (!isConfirmed) return;
    const { documentId: revisionId, missingEvidence } = await runService(createRevision, documentId);
    if (missingEvidence.length > 0) {
      await showMessage({
        title: 'Some evidence is missing',
        message: describeMissingEvidence(details, missingEvidence),
      });
    }
    openNewDraft(revisionId);
  }

  async function editDocument(): Promise<void> {
    if (isIssued(status)) return offerRevision();
    if (status === 'InReview') {
      const isConfirmed = await confirm({
        title: 'Return to Draft?',
        message: 'This document is locked for review. Return it to Draft to change it, then submit it again.',
        confirmLabel: 'Return',
      });
      if (!isConfirmed) return;
      await runService(returnToDraft, documentId);
    }
    navigation.navigate('Wizard', { documentId });
  }

  return {
    edit: useAction('Could not edit the document', editDocument),
    revise: useAction('Could not create the revision', offerRevision),
  };
}
