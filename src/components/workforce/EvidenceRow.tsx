import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { joinText } from '@/domain/text';
import { EVIDENCE_KIND_LABELS, type EvidenceItem } from '@/domain/workforce';
import { useOpenStoredFile } from '@/hooks/files/useOpenStoredFile';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ExpirySummary } from './ExpirySummary';

/** Pressing the row opens the file, because showing a card is more frequent than editing it. */
export function EvidenceRow({ item }: { item: EvidenceItem }) {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const openFile = useOpenStoredFile();
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint="Opens the file" onPress={() => openFile(item)} style={styles.content}>
        <FileThumbnail file={item} size={48} />
        <View style={styles.text}>
          <AppText variant="bodyMedium">{item.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinText([EVIDENCE_KIND_LABELS[item.kind], item.number])}
          </AppText>
          <ExpirySummary expiresOn={item.expiresOn} />
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        color="textSecondary"
        accessibilityLabel={`Edit ${item.title}`}
        onPress={() => navigation.navigate('EvidenceForm', { workerId: item.workerId, evidenceId: item.id })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
}));
