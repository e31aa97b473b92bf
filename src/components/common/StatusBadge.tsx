import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';

import { DOCUMENT_STATUS_LABELS, type DocumentStatus } from '@/domain/documents';

import { Badge } from './Badge';

const STATUS_APPEARANCES = {
  Draft: { tone: 'neutral', icon: Pencil },
  InReview: { tone: 'info', icon: Clock },
  Approved: { tone: 'success', icon: CircleCheck },
  Superseded: { tone: 'neutral', icon: Archive },
} as const;

export function StatusBadge({ status }: { status: DocumentStatus }) {
  return <Badge label={DOCUMENT_STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}
