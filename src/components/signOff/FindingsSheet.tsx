import { useRef, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { Finding, FindingTarget } from '@/domain/approval';
import { formatCount } from '@/domain/text';

import { FINDING_APPEARANCES, FindingRow, type FindingKind } from './FindingRow';

export interface FindingsSheetContent {
  title: string;
  message: string;
  kind: FindingKind;
  findings: Finding[];
}

interface FindingsSheetProps extends FindingsSheetContent {
  visible: boolean;
  footer?: ReactNode;
  onClose: () => void;
  /** Called once the sheet has closed, so that the target can take the focus or open a screen. */
  onSelect: (target: FindingTarget) => void;
}

export function FindingsSheet({ message, kind, findings, onSelect, ...sheetProps }: FindingsSheetProps) {
  const selectedTargetRef = useRef<FindingTarget>(null);

  function closeWithTarget(target: FindingTarget): void {
    selectedTargetRef.current = target;
    sheetProps.onClose();
  }

  function followTarget(): void {
    if (selectedTargetRef.current) onSelect(selectedTargetRef.current);
    selectedTargetRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onClosed={followTarget}>
      <AppText color="textSecondary">{message}</AppText>
      {findings.length > 0 && (
        <>
          <SectionLabel>{formatCount(findings.length, FINDING_APPEARANCES[kind].noun)}</SectionLabel>
          <ListCard>
            {findings.map((finding, index) => (
              <FindingRow key={index} finding={finding} kind={kind} onSelect={closeWithTarget} />
            ))}
          </ListCard>
        </>
      )}
    </BottomSheet>
  );
}
