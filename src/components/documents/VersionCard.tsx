import GitCompare from 'lucide-react-native/icons/git-compare';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Touchable } from '@/components/common/Touchable';
import { formatCalendarDate } from '@/domain/dates';
import { DOCUMENT_STATUS_LABELS, isIssued, type DocumentVersion } from '@/domain/documents';
import { isBlank, joinText } from '@/domain/text';
import { useCompany } from '@/hooks/useCompany';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface VersionCardProps {
  version: DocumentVersion;
  previousVersion: DocumentVersion | undefined;
  onOpen: () => void;
  onCompare: () => void;
}

export function VersionCard({ version, previousVersion, onOpen, onCompare }: VersionCardProps) {
  const styles = useStyles();
  const { dateFormat } = useCompany();
  const { ref: reference, status, approvedOn, revisionNote } = version;
  const title = `Version ${version.version}`;
  const approvalText =
    isIssued(status) && approvedOn ? `Approved ${formatCalendarDate(approvedOn, dateFormat)}` : 'Not approved yet';
  return (
    <ListCard>
      <Touchable
        aria-label={joinText([title, reference, DOCUMENT_STATUS_LABELS[status], approvalText, revisionNote], ', ')}
        onPress={() => onOpen()}
        style={styles.summary}
      >
        <View style={styles.header}>
          <AppText variant="cardTitle">{title}</AppText>
          <StatusBadge status={status} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinText([reference, approvalText], '\n')}
        </AppText>
        {!isBlank(revisionNote) && <AppText style={styles.note}>{revisionNote}</AppText>}
      </Touchable>
      {previousVersion && (
        <ListRow
          title={`Compare with version ${previousVersion.version}`}
          leading={<Icon icon={GitCompare} size={18} color="accent" />}
          chevron
          onPress={onCompare}
        />
      )}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.xs, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  note: { marginTop: spacing.xs },
}));
