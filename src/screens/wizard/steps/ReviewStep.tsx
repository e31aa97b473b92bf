import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { Banner } from '@/components/common/Banner';
import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { FormScrollView } from '@/components/common/FormScrollView';
import { SectionLabel } from '@/components/common/SectionLabel';
import { BrandingPrompt } from '@/components/documents/BrandingPrompt';
import { ReviewChecks } from '@/components/signOff/ReviewChecks';
import { SignerForm } from '@/components/signOff/SignerForm';
import { SignerSummary } from '@/components/signOff/SignerSummary';
import { getKeys } from '@/domain/collections';
import { isIssued } from '@/domain/documents';
import { SIGN_OFF_ROLES } from '@/domain/signOff';

import type { StepProps } from '../stepProps';

const STATUS_BANNERS = {
  InReview: {
    tone: 'info',
    title: 'In review',
    message: 'The content is locked. Approve it, or return it for changes.',
  },
  Approved: { tone: 'success', title: 'Approved', message: 'This version is locked. Share it, then brief the crew.' },
  Superseded: { tone: 'info', title: 'Superseded', message: 'This version is kept unchanged for your records.' },
} as const;

function RevisionNote({ details: { document }, editor }: Pick<StepProps, 'details' | 'editor'>) {
  if (document.status !== 'Draft') {
    return (
      <ListCard>
        <DetailRow label="What changed" value={document.revisionNote} emptyText="No note" />
      </ListCard>
    );
  }
  return (
    <AutosaveTextField
      multiline
      minHeight={80}
      binding={editor.bindField(document, 'revisionNote')}
      label="What changed"
      placeholder="e.g. Rooflights found on survey; covers added."
      hint="Printed in the revision history and read out at the briefing."
    />
  );
}

export function ReviewStep({ details, editor, targetFieldKey, goToTarget }: StepProps) {
  const { id, status, version } = details.document;
  return (
    // A status change remounts the list, so that its banner is in view.
    <FormScrollView key={status} bottomInset={false}>
      {status !== 'Draft' && <Banner {...STATUS_BANNERS[status]} />}
      {!isIssued(status) && <ReviewChecks documentId={id} onSelect={goToTarget} />}
      <BrandingPrompt />
      {version > 1 && <RevisionNote details={details} editor={editor} />}
      <SectionLabel>Sign-off</SectionLabel>
      {getKeys(SIGN_OFF_ROLES).map((role) =>
        isIssued(status) ? (
          <SignerSummary key={role} details={details} role={role} />
        ) : (
          <SignerForm key={role} details={details} editor={editor} role={role} targetFieldKey={targetFieldKey} />
        ),
      )}
    </FormScrollView>
  );
}
