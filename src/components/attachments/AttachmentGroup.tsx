import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { formatFileDescription } from '@/domain/fileImport';
import { ATTACHMENT_CATEGORY_LABELS, type AttachmentCategory } from '@/domain/files';
import { formatCount } from '@/domain/text';
import { useAddAttachments } from '@/hooks/attachments/useAddAttachments';
import { useAttachmentMenu } from '@/hooks/attachments/useAttachmentMenu';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';
import { useOpenStoredFile } from '@/hooks/files/useOpenStoredFile';
import { useAction } from '@/hooks/useAction';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ATTACHMENT_CATEGORY_DETAILS } from './attachmentCategories';

interface AttachmentGroupProps {
  documentId: string;
  category: AttachmentCategory;
}

/** Lists one category of attachments, editable on a Draft. The parent shows the document's loading and error states. */
export function AttachmentGroup({ documentId, category }: AttachmentGroupProps) {
  const styles = useStyles();
  const { data: details } = useDocumentDetails(documentId);
  const openFile = useOpenStoredFile();
  const showMenu = useAttachmentMenu(documentId, details?.substances ?? []);
  const addFiles = useAddAttachments(documentId);
  const add = useAction('Could not add files', async () => {
    await addFiles(category, { multiple: true });
  });
  if (!details) return null;

  const label = ATTACHMENT_CATEGORY_LABELS[category];
  const { icon, description } = ATTACHMENT_CATEGORY_DETAILS[category];
  const attachments = details.attachments.filter((attachment) => attachment.category === category);
  const isEditable = details.document.status === 'Draft';
  const emptyText = isEditable ? description : 'No files';

  return (
    <ListCard>
      <ListRow
        title={label}
        titleVariant="heading"
        subtitle={attachments.length > 0 ? formatCount(attachments.length, 'file') : emptyText}
        leading={<IconTile icon={icon} size={44} />}
        action={
          isEditable && (
            <View style={styles.addButton}>
              <IconButton icon={Plus} variant="outlined" accessibilityLabel={`Add to ${label}`} onPress={add.run} />
            </View>
          )
        }
      />
      {attachments.map((attachment) => (
        <ListRow
          key={attachment.id}
          title={attachment.title}
          subtitle={formatFileDescription(attachment)}
          leading={<FileThumbnail file={attachment} />}
          chevron={!isEditable}
          onPress={() => openFile(attachment)}
          action={
            isEditable && (
              <IconButton
                icon={Ellipsis}
                color="textSecondary"
                accessibilityLabel={`More actions for ${attachment.title}`}
                onPress={() => showMenu.run(attachment)}
              />
            )
          }
        />
      ))}
    </ListCard>
  );
}

// The padding keeps the button's hitSlop inside its parent, which clips touches on Android.
const useStyles = createThemedStyles(({ spacing }) => ({ addButton: { padding: spacing.xs } }));
