import { Fragment, type ReactElement, type ReactNode } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ScreenList } from '@/components/common/ScreenList';
import { groupBy } from '@/domain/collections';
import { formatCount, joinText } from '@/domain/text';
import type { CrewMember, EvidenceItem } from '@/domain/workforce';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** A virtualized list cannot scroll to a row that it has not measured, so the target's card goes first instead. */
function moveTargetFirst(crew: readonly CrewMember[], evidence: readonly EvidenceItem[], targetId?: string) {
  const workerId = evidence.find((item) => item.id === targetId)?.workerId ?? targetId;
  return [...crew.filter(({ id }) => id === workerId), ...crew.filter(({ id }) => id !== workerId)];
}

interface CrewEvidenceListProps {
  crew: readonly CrewMember[];
  evidence: readonly EvidenceItem[];
  /** The ID of a worker or of an evidence item. */
  targetId?: string;
  header?: ReactElement;
  emptyState: ReactElement;
  renderEvidence: (item: EvidenceItem) => ReactNode;
  renderAction?: (member: CrewMember) => ReactNode;
}

/** One card per crew member, with their evidence. */
export function CrewEvidenceList(props: CrewEvidenceListProps) {
  const { crew, evidence, targetId, header, emptyState, renderEvidence, renderAction } = props;
  const styles = useStyles();
  const evidenceByWorkerId = groupBy(evidence, (item) => item.workerId);

  function renderMember({ item: member }: { item: CrewMember }) {
    const items = evidenceByWorkerId.get(member.id) ?? [];
    return (
      <ListCard>
        <ListRow
          title={member.name}
          titleVariant="heading"
          subtitle={joinText([member.trade, items.length > 0 ? formatCount(items.length, 'record') : 'No records'])}
          leading={<Avatar name={member.name} size={40} />}
          action={renderAction?.(member)}
        />
        {items.map((item) => (
          <Fragment key={item.id}>{renderEvidence(item)}</Fragment>
        ))}
      </ListCard>
    );
  }

  return (
    <ScreenList
      data={moveTargetFirst(crew, evidence, targetId)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={renderMember}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ list: { gap: spacing.md } }));
