import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { formatCalendarDate } from '@/domain/dates';
import type { Briefing } from '@/domain/signOff';
import { isBlank, joinText } from '@/domain/text';
import { useCompany } from '@/hooks/useCompany';

interface BriefingRowProps {
  briefing: Briefing;
  onPress?: () => void;
}

export function BriefingRow({ briefing, onPress }: BriefingRowProps) {
  const { dateFormat } = useCompany();
  const { attendeeName, briefedOn, briefedBy, acknowledged, signaturePath } = briefing;
  return (
    <ListRow
      title={attendeeName}
      subtitle={joinText([formatCalendarDate(briefedOn, dateFormat), !isBlank(briefedBy) && `by ${briefedBy}`])}
      leading={<Avatar name={attendeeName} size={40} />}
      trailing={
        acknowledged ? (
          <Badge label={signaturePath ? 'Signed' : 'Acknowledged'} tone="success" icon={Check} />
        ) : (
          <Badge label="Not acknowledged" tone="warning" icon={Clock} />
        )
      }
      onPress={onPress}
    />
  );
}
