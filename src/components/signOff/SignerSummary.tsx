import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { formatCalendarDate } from '@/domain/dates';
import type { DocumentDetails } from '@/domain/documents';
import { SIGN_OFF_ROLES, type SignOffRole } from '@/domain/signOff';
import { isBlank, joinText } from '@/domain/text';
import { useCompany } from '@/hooks/useCompany';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SignatureRow } from './SignatureRow';

interface SignerSummaryProps {
  details: DocumentDetails;
  role: SignOffRole;
}

export function SignerSummary({ details, role }: SignerSummaryProps) {
  const styles = useStyles();
  const { dateFormat } = useCompany();
  const { label, nameField, roleField, dateField } = SIGN_OFF_ROLES[role];
  const { [nameField]: name, [roleField]: jobRole, [dateField]: date } = details.document;
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="cardTitle" color={isBlank(name) ? 'textSecondary' : 'textPrimary'}>
          {isBlank(name) ? 'Not named' : name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinText([jobRole, date && formatCalendarDate(date, dateFormat)])}
        </AppText>
      </View>
      <SignatureRow details={details} role={role} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
