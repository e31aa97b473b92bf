import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { Finding, FindingTarget } from '@/domain/approval';

export const FINDING_APPEARANCES = {
  blocker: { noun: 'problem', icon: OctagonAlert, color: 'danger', tone: 'error' },
  warning: { noun: 'warning', icon: TriangleAlert, color: 'warning', tone: 'warning' },
} as const;
export type FindingKind = keyof typeof FINDING_APPEARANCES;

interface FindingRowProps {
  finding: Finding;
  kind: FindingKind;
  onSelect: (target: FindingTarget) => void;
}

export function FindingRow({ finding, kind, onSelect }: FindingRowProps) {
  const { icon, color } = FINDING_APPEARANCES[kind];
  return (
    <ListRow
      title={finding.message}
      titleVariant="callout"
      subtitle={finding.detail}
      leading={<Icon icon={icon} size={18} color={color} />}
      chevron
      onPress={() => onSelect(finding.target)}
    />
  );
}
