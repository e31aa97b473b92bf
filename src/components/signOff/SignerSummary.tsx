import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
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
  const isNamed = !isBlank(name);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.signer}>
        {isNamed ? <Avatar name={name} /> : <IconTile icon={User} tone="neutral" size={48} round />}
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="cardTitle" color={isNamed ? 'textPrimary' : 'textSecondary'}>
            {isNamed ? name : 'Not named'}
          </AppText>
          {isNamed && (
            <AppText variant="caption" color="textSecondary">
              {joinText([jobRole, date && formatCalendarDate(date, dateFormat)])}
            </AppText>
          )}
        </View>
      </View>
      <SignatureRow details={details} role={role} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  signer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
