import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StatusBadge } from '@/components/common/StatusBadge';
import type { DocumentSummary } from '@/database/documents';
import { DOCUMENT_STATUS_LABELS, DOCUMENT_TYPE_LABELS, getDisplayTitle } from '@/domain/documents';
import { isBlank, joinText } from '@/domain/text';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

const OVERDUE_LABEL = 'Review overdue';

interface DocumentCardProps {
  document: DocumentSummary;
  updatedLabel: string;
  isOverdue: boolean;
}

export const DocumentCard = memo(function DocumentCard({ document, updatedLabel, isOverdue }: DocumentCardProps) {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { id: documentId, ref: reference, status, projectName } = document;
  const title = getDisplayTitle(document);
  const typeLabel = DOCUMENT_TYPE_LABELS[document.type];
  const accessibilityLabel = joinText(
    [
      title,
      reference,
      DOCUMENT_STATUS_LABELS[status],
      isOverdue && OVERDUE_LABEL,
      typeLabel,
      projectName,
      updatedLabel,
    ],
    ', ',
  );

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('DocumentOverview', { documentId })}
    >
      <View style={styles.header}>
        <AppText variant="captionStrong" color="textSecondary" style={styles.reference}>
          {reference}
        </AppText>
        <View style={styles.badges}>
          {isOverdue && <Badge label={OVERDUE_LABEL} tone="warning" icon={CalendarClock} />}
          <StatusBadge status={status} />
        </View>
      </View>
      <AppText variant="cardTitle" color={status === 'Superseded' ? 'textSecondary' : 'textPrimary'} numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.type}>
        {typeLabel}
      </AppText>
      <View style={styles.footer}>
        <Icon icon={MapPin} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.project}>
          {isBlank(projectName) ? 'No project yet' : projectName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {updatedLabel}
        </AppText>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  reference: { flexGrow: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
  type: { marginTop: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm + 2 },
  project: { flex: 1, marginRight: spacing.sm },
}));
