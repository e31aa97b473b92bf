import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { ExpiryBadge } from '@/components/common/ExpiryBadge';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { describeExpiry } from '@/domain/evidenceExpiry';
import { joinText } from '@/domain/text';
import { EVIDENCE_KIND_LABELS, getExpiryStatus, type EvidenceItem } from '@/domain/workforce';
import { useOpenStoredFile } from '@/hooks/files/useOpenStoredFile';
import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation } from '@/navigation/types';

/** Pressing the row opens the file, which is what a gate check asks for. */
export function EvidenceRow({ item }: { item: EvidenceItem }) {
  const navigation = useNavigation<RootNavigation>();
  const openFile = useOpenStoredFile();
  const today = useToday();
  const { dateFormat } = useCompany();
  const status = getExpiryStatus(item.expiresOn, today);
  return (
    <ListRow
      title={item.title}
      subtitle={`${joinText([EVIDENCE_KIND_LABELS[item.kind], item.number])}\n${describeExpiry(item.expiresOn, today, dateFormat)}`}
      leading={<FileThumbnail file={item} size={48} />}
      trailing={status !== 'valid' && <ExpiryBadge status={status} />}
      onPress={() => openFile(item)}
      action={
        <IconButton
          icon={Pencil}
          color="textSecondary"
          accessibilityLabel={`Edit ${item.title}`}
          onPress={() => navigation.navigate('EvidenceForm', { workerId: item.workerId, evidenceId: item.id })}
        />
      }
    />
  );
}
