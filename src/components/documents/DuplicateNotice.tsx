import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';

/** Describes `buildDuplicateDraft` to the author. */
export function DuplicateNotice() {
  return (
    <ListCard>
      <ListRow
        title="Kept"
        subtitle="The method, hazards, crew, PPE, substances, and PAT, COSHH and SDS files."
        leading={<IconTile icon={Check} tone="success" size={32} round />}
      />
      <ListRow
        title="Cleared"
        subtitle="Approvals, signatures, briefings, dates, action progress, principal contractor, emergency details, consultation, revision note, images and other files."
        leading={<IconTile icon={Eraser} tone="neutral" size={32} round />}
      />
    </ListCard>
  );
}
