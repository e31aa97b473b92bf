import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { getApprovalBlockers, type Finding, type FindingTarget } from '@/domain/approval';
import { formatCount } from '@/domain/text';
import { getReviewWarnings } from '@/domain/warnings/reviewWarnings';
import { useDocumentContent } from '@/hooks/documents/documentQueries';
import { useToday } from '@/hooks/useToday';

import { FINDING_APPEARANCES, FindingRow, type FindingKind } from './FindingRow';

const GROUP_TEXTS = {
  blocker: {
    subtitle: 'Fix before approval',
    emptyTitle: 'Ready to approve',
    emptySubtitle: 'The required fields are filled in',
  },
  warning: {
    subtitle: 'Will not stop approval',
    emptyTitle: 'No warnings',
    emptySubtitle: 'It still needs your own review',
  },
};

interface FindingGroupProps {
  kind: FindingKind;
  findings: Finding[];
  onSelect: (target: FindingTarget) => void;
}

/** Starts collapsed, so that the fields below do not move while the author resolves findings. */
function FindingGroup({ kind, findings, onSelect }: FindingGroupProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { subtitle, emptyTitle, emptySubtitle } = GROUP_TEXTS[kind];
  const { noun, icon, tone } = FINDING_APPEARANCES[kind];

  if (findings.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={emptyTitle}
          titleVariant="heading"
          subtitle={emptySubtitle}
          leading={<IconTile icon={Check} tone="success" />}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        title={formatCount(findings.length, noun)}
        titleVariant="heading"
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={tone} />}
        indicator={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        findings.map((finding, index) => <FindingRow key={index} finding={finding} kind={kind} onSelect={onSelect} />)}
    </ListCard>
  );
}

interface ReviewChecksProps {
  documentId: string;
  onSelect: (target: FindingTarget) => void;
}

export function ReviewChecks({ documentId, onSelect }: ReviewChecksProps) {
  const today = useToday();
  return (
    <QueryView query={useDocumentContent(documentId)} padded={false}>
      {(content) => (
        <>
          <FindingGroup kind="blocker" findings={getApprovalBlockers(content)} onSelect={onSelect} />
          <FindingGroup kind="warning" findings={getReviewWarnings(content, today)} onSelect={onSelect} />
        </>
      )}
    </QueryView>
  );
}
