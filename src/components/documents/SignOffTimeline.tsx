import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { getKeys } from '@/domain/collections';
import { formatCalendarDate } from '@/domain/dates';
import { isIssued, type SafetyDocument } from '@/domain/documents';
import { SIGN_OFF_ROLES, type SignOffRole } from '@/domain/signOff';
import { joinText } from '@/domain/text';
import { useCompany } from '@/hooks/useCompany';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TIMELINE_MARKER_SIZE, TimelineItem } from './TimelineItem';

const STAGE_LABELS = {
  author: { complete: 'Written', pending: 'Being written' },
  reviewer: { complete: 'Reviewed', pending: 'To be reviewed' },
  approver: { complete: 'Approved', pending: 'To be approved' },
};

/** Follows the status, because a name or a date can be entered before its stage has happened. */
function isStageComplete({ status }: SafetyDocument, role: SignOffRole): boolean {
  return role === 'author' ? status !== 'Draft' : isIssued(status);
}

export function SignOffTimeline({ document }: { document: SafetyDocument }) {
  const styles = useStyles();
  const { dateFormat } = useCompany();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        Sign-off
      </AppText>
      <View>
        {getKeys(SIGN_OFF_ROLES).map((role, index, roles) => {
          const { label, nameField, roleField, dateField } = SIGN_OFF_ROLES[role];
          const isComplete = isStageComplete(document, role);
          const date = isComplete && document[dateField];
          const marker = (
            <IconTile
              icon={isComplete ? Check : Clock}
              tone={isComplete ? 'success' : 'neutral'}
              size={TIMELINE_MARKER_SIZE}
              round
            />
          );
          return (
            <TimelineItem key={role} marker={marker} isLast={index === roles.length - 1}>
              <View style={styles.stage}>
                <AppText variant="bodyMedium">{STAGE_LABELS[role][isComplete ? 'complete' : 'pending']}</AppText>
                {!!date && (
                  <AppText variant="caption" color="textSecondary">
                    {formatCalendarDate(date, dateFormat)}
                  </AppText>
                )}
              </View>
              <AppText variant="caption" color="textSecondary">
                {joinText([document[nameField], document[roleField]], ', ') || `No ${label.toLowerCase()} named`}
              </AppText>
            </TimelineItem>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  stage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: 2,
  },
}));
