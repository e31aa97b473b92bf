import { useNavigation } from '@react-navigation/native';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useOverlay } from '@/components/overlay/useOverlay';
import { formatTimestamp } from '@/domain/dates';
import { isIssued, type DocumentDetails } from '@/domain/documents';
import { SIGN_OFF_ROLES, type SignOffRole } from '@/domain/signOff';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useRunService } from '@/hooks/useRunService';
import type { RootNavigation } from '@/navigation/types';
import { removeSignature } from '@/services/documents/editSignOff';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SignatureImage } from './SignatureImage';

interface SignatureRowProps {
  details: DocumentDetails;
  role: SignOffRole;
}

/** Shows the signature of `role`, or until approval a button that takes one. */
export function SignatureRow({ details: { document, signatures }, role }: SignatureRowProps) {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const runService = useRunService();
  const { confirm } = useOverlay();
  const { dateFormat } = useCompany();
  const signature = signatures.find((row) => row.role === role);
  const roleLabel = SIGN_OFF_ROLES[role].label.toLowerCase();
  const isEditable = !isIssued(document.status);

  const openPad = () => navigation.navigate('Signature', { documentId: document.id, role });

  const remove = useAction('Could not remove the signature', async () => {
    const isConfirmed = await confirm({
      title: `Remove the ${roleLabel}’s signature?`,
      message: `${signature?.signerName} will have to sign again.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await runService(removeSignature, document.id, role);
  });

  if (!signature) {
    return (
      isEditable && (
        <Button
          label={`Sign as ${roleLabel}`}
          icon={SignatureIcon}
          variant="secondary"
          size="small"
          onPress={openPad}
        />
      )
    );
  }
  return (
    <View style={styles.row}>
      <SignatureImage path={signature.signaturePath} signerName={signature.signerName} width={104} />
      <View style={styles.text}>
        <AppText variant="captionStrong">Signed version {signature.version}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTimestamp(signature.signedAt, dateFormat)}
        </AppText>
      </View>
      {isEditable && (
        <IconButton
          icon={Trash}
          color="textSecondary"
          accessibilityLabel={`Remove the ${roleLabel}’s signature`}
          onPress={remove.run}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
