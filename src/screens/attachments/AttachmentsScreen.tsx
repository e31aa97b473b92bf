import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';

import { ATTACHMENT_CATEGORY_OPTIONS } from '@/components/attachments/attachmentCategories';
import { AttachmentGroup } from '@/components/attachments/AttachmentGroup';
import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { DocumentDetails } from '@/domain/documents';
import { formatFileSize, sumSizeBytes } from '@/domain/files';
import { formatCount } from '@/domain/text';
import { useAddAttachments } from '@/hooks/attachments/useAddAttachments';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/types';

const READ_ONLY_MESSAGES = {
  InReview: 'This document is in review. Return it to draft to change its attachments.',
  Approved: 'This version is approved. Start a new revision to change its attachments.',
  Superseded: 'This version has been superseded, so its attachments cannot be changed.',
};

export function AttachmentsScreen({ navigation, route }: ScreenProps<'Attachments'>) {
  const { documentId } = route.params;
  const query = useDocumentDetails(documentId);
  const { selectOption } = useOverlay();
  const addFiles = useAddAttachments(documentId);
  const document = query.data?.document;

  const add = useAction('Could not add files', async () => {
    const category = await selectOption({ title: 'What are you adding?', options: ATTACHMENT_CATEGORY_OPTIONS });
    if (category) await addFiles(category, { multiple: true });
  });

  return (
    <Screen
      header={<NavigationHeader title="Attachments" subtitle={document?.ref} onBack={navigation.goBack} />}
      footer={
        document?.status === 'Draft' && (
          <ActionBar>
            <Button label="Add files" icon={Plus} fill onPress={add.run} />
          </ActionBar>
        )
      }
    >
      <QueryView query={query}>{(details) => <AttachmentGroups details={details} />}</QueryView>
    </Screen>
  );
}

function AttachmentGroups({ details: { document, attachments } }: { details: DocumentDetails }) {
  const readOnlyMessage = document.status === 'Draft' ? null : READ_ONLY_MESSAGES[document.status];
  if (readOnlyMessage && attachments.length === 0) {
    return <EmptyState icon={Paperclip} title="No attachments" message={readOnlyMessage} />;
  }

  const categories = ATTACHMENT_CATEGORY_OPTIONS.map((option) => option.value).filter(
    (category) => !readOnlyMessage || attachments.some((attachment) => attachment.category === category),
  );
  const totalSizeBytes = sumSizeBytes(attachments);

  return (
    <FormScrollView bottomInset={readOnlyMessage !== null}>
      {readOnlyMessage && <Banner message={readOnlyMessage} />}
      {categories.map((category) => (
        <AttachmentGroup key={category} documentId={document.id} category={category} />
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {attachments.length > 0
          ? `${formatCount(attachments.length, 'file')} · ${formatFileSize(totalSizeBytes)} in total`
          : 'Add photos, PDFs or ZIP files, up to 25 MB each.'}
      </AppText>
    </FormScrollView>
  );
}
