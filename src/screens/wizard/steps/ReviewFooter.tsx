import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Share2 from 'lucide-react-native/icons/share-2';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { FindingsSheet } from '@/components/signOff/FindingsSheet';
import { isIssued } from '@/domain/documents';
import { usePdfActions } from '@/hooks/share/usePdfActions';
import { useReviewActions } from '@/hooks/signOff/useReviewActions';

import type { StepProps } from '../stepProps';

export function ReviewFooter({ details, goToTarget }: StepProps) {
  const { id, status } = details.document;
  const { sheet, closeSheet, submit, returnDraft, startApproval, confirmApproval } = useReviewActions(id);
  const { sharePdf } = usePdfActions(id);

  return (
    <>
      <ActionBar>
        {status === 'Draft' && <Button label="Submit for review" variant="secondary" fill onPress={submit.run} />}
        {status === 'InReview' && <Button label="Return" variant="secondary" onPress={returnDraft.run} />}
        {isIssued(status) ? (
          <>
            <Button label="Next step" variant="secondary" onPress={() => goToTarget({ stepKey: 'communication' })} />
            <Button label="Share PDF" icon={Share2} fill onPress={sharePdf.run} />
          </>
        ) : (
          <Button label="Approve" fill onPress={startApproval.run} />
        )}
      </ActionBar>
      {sheet && (
        <FindingsSheet
          {...sheet}
          onClose={closeSheet}
          onSelect={goToTarget}
          footer={
            sheet.kind === 'warning' && (
              <Button
                label="Approve and lock"
                icon={BadgeCheck}
                fill
                disabled={!sheet.visible}
                loading={confirmApproval.isRunning}
                onPress={confirmApproval.run}
              />
            )
          }
        />
      )}
    </>
  );
}
