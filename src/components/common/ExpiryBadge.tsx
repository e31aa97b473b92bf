import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { ExpiryStatus } from '@/domain/workforce';

import { Badge } from './Badge';

const EXPIRY_APPEARANCES = {
  expired: { label: 'Expired', tone: 'danger', icon: CircleAlert },
  expiring: { label: 'Expiring', tone: 'warning', icon: Clock },
} as const;

interface ExpiryBadgeProps {
  status: ExpiryStatus;
  /** Changes the label to, for example, "2 expiring". */
  count?: number;
}

/** Renders nothing for valid evidence. */
export function ExpiryBadge({ status, count }: ExpiryBadgeProps) {
  if (status === 'valid') return null;
  const { label, tone, icon } = EXPIRY_APPEARANCES[status];
  return <Badge label={count === undefined ? label : `${count} ${label.toLowerCase()}`} tone={tone} icon={icon} />;
}
