import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { CheckboxRow } from '@/components/common/Checkbox';
import { ListRow } from '@/components/common/ListRow';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { ExpirySummary } from '@/components/workforce/ExpirySummary';
import { getExpiryStatus, type EvidenceItem } from '@/domain/workforce';
import { useOpenStoredFile } from '@/hooks/files/useOpenStoredFile';
import { useAutosave, type FieldBinding } from '@/hooks/useAutosave';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles } from '@/theme/createThemedStyles';

const EXPIRED_LINK_WARNING = 'This record has expired. The PDF will flag it.';

interface EvidenceLinkRowProps {
  item: EvidenceItem;
  binding: FieldBinding<boolean>;
}

export function EvidenceLinkRow({ item, binding }: EvidenceLinkRowProps) {
  const styles = useStyles();
  const status = getExpiryStatus(item.expiresOn, useToday());
  const { value: isLinked, commitValue } = useAutosave(binding);
  const hasWarning = isLinked && status === 'expired';
  useAnnouncement(hasWarning ? `${item.title}. ${EXPIRED_LINK_WARNING}` : undefined);
  return (
    <>
      <CheckboxRow
        title={item.title}
        detail={<ExpirySummary expiresOn={item.expiresOn} />}
        checked={isLinked}
        onChange={commitValue}
      />
      {hasWarning && (
        <View style={styles.warning}>
          <Banner tone="warning" message={EXPIRED_LINK_WARNING} />
        </View>
      )}
    </>
  );
}

export function ReadOnlyEvidenceRow({ item }: { item: EvidenceItem }) {
  const openFile = useOpenStoredFile();
  return (
    <ListRow
      title={item.title}
      detail={<ExpirySummary expiresOn={item.expiresOn} />}
      leading={<FileThumbnail file={item} size={40} />}
      onPress={() => openFile(item)}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
