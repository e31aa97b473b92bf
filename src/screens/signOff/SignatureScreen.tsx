import { QueryScreen } from '@/components/common/QueryScreen';
import { SignatureCapture } from '@/components/signOff/SignatureCapture';
import { SIGN_OFF_ROLES } from '@/domain/signOff';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useRunService } from '@/hooks/useRunService';
import type { ScreenProps } from '@/navigation/types';
import { signDocument } from '@/services/documents/editSignOff';

const STATEMENTS = {
  author: 'I wrote this version of the document.',
  reviewer: 'I have reviewed this version of the document.',
  approver: 'I approve this version of the document for use.',
};

export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>) {
  const { documentId, role } = route.params;
  const { label, nameField } = SIGN_OFF_ROLES[role];
  const title = `${label}’s signature`;
  const runService = useRunService();

  async function saveSignature(signaturePath: string): Promise<void> {
    await runService(signDocument, documentId, role, signaturePath);
    navigation.goBack();
  }

  return (
    <QueryScreen title={title} query={useDocumentDetails(documentId)}>
      {({ document }) => (
        <SignatureCapture
          title={title}
          reference={document.ref}
          signerName={document[nameField]}
          statement={`${STATEMENTS[role]} A change before approval clears this signature.`}
          onSave={saveSignature}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
