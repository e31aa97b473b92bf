import { getDisplayTitle, getPreviousVersion, isIssued, type DocumentDetails } from './documents';
import { formatCount, joinText } from './text';

/** Returns the confirmation text for deleting the latest version. */
export function getDeletionMessage(details: DocumentDetails): string {
  const { document, attachments } = details;
  const previousVersion = getPreviousVersion(details);
  const name = `“${getDisplayTitle(document)}” (${document.ref})`;
  return joinText(
    [
      attachments.length > 0
        ? `${name} and its ${formatCount(attachments.length, 'attachment')} will be deleted. This cannot be undone.`
        : `${name} will be deleted. It has no attachments. This cannot be undone.`,
      previousVersion && `${previousVersion.ref} will stay Superseded.`,
      isIssued(document.status) && 'This version was issued, and you may have to keep such records by law.',
    ],
    '\n\n',
  );
}
