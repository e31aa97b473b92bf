import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardSegment, ListCard } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/Checkbox';
import { ExpiryBadge } from '@/components/common/ExpiryBadge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StatusBadge } from '@/components/common/StatusBadge';
import { toggleItem } from '@/domain/collections';
import { getWorkerName, orderEvidenceByWorker, type DocumentDetails } from '@/domain/documents';
import { ATTACHMENT_CATEGORY_LABELS, formatFileSize, sumSizeBytes } from '@/domain/files';
import { groupAttachments, type PackageSelection } from '@/domain/sharePackage';
import { formatCount, joinText } from '@/domain/text';
import { getExpiryStatus } from '@/domain/workforce';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface SelectionProps {
  details: DocumentDetails;
  selection: PackageSelection;
  onChange: (selection: PackageSelection) => void;
}

interface PackageChecklistProps extends SelectionProps {
  pdfDescription: string;
  header: ReactNode;
  footer: ReactNode;
}

/** The evidence rows are the list's items, because only they are unbounded. */
export function PackageChecklist({ pdfDescription, header, footer, ...selectionProps }: PackageChecklistProps) {
  const { details, selection, onChange } = selectionProps;
  const { document } = details;
  const evidence = orderEvidenceByWorker(details);
  const styles = useStyles();
  const today = useToday();
  return (
    <ScreenList
      data={evidence}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === evidence.length - 1}>
          <CheckboxRow
            title={item.title}
            subtitle={joinText([getWorkerName(item, details), formatFileSize(item.sizeBytes)])}
            trailing={<ExpiryBadge status={getExpiryStatus(item.expiresOn, today)} />}
            checked={selection.evidenceIds.includes(item.id)}
            onChange={() => onChange({ ...selection, evidenceIds: toggleItem(selection.evidenceIds, item.id) })}
          />
        </CardSegment>
      )}
      ListEmptyComponent={<NoEvidenceCard details={details} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ListCard>
            <CheckboxRow
              title="Document PDF"
              subtitle={pdfDescription}
              trailing={document.status !== 'Approved' && <StatusBadge status={document.status} />}
              checked={selection.includePdf}
              onChange={(includePdf) => onChange({ ...selection, includePdf })}
            />
          </ListCard>
          <EvidenceHeading {...selectionProps} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <SectionLabel>Attachments</SectionLabel>
          {details.attachments.length > 0 ? (
            <AttachmentCategories {...selectionProps} />
          ) : (
            <NoAttachmentsCard details={details} />
          )}
          {footer}
        </View>
      }
    />
  );
}

function EvidenceHeading({ details: { evidence }, selection, onChange }: SelectionProps) {
  const styles = useStyles();
  const isAllSelected = evidence.every(({ id }) => selection.evidenceIds.includes(id));
  return (
    <View style={styles.heading}>
      <SectionLabel>Evidence</SectionLabel>
      {evidence.length > 2 && (
        <Button
          label={isAllSelected ? 'Clear all' : 'Select all'}
          accessibilityLabel={isAllSelected ? 'Clear all evidence' : 'Select all evidence'}
          variant="text"
          size="small"
          style={styles.headingButton}
          onPress={() => onChange({ ...selection, evidenceIds: isAllSelected ? [] : evidence.map(({ id }) => id) })}
        />
      )}
    </View>
  );
}

function AttachmentCategories({ details, selection, onChange }: SelectionProps) {
  return (
    <ListCard>
      {groupAttachments(details).map(({ category, attachments }) => (
        <CheckboxRow
          key={category}
          title={ATTACHMENT_CATEGORY_LABELS[category]}
          subtitle={joinText([formatCount(attachments.length, 'file'), formatFileSize(sumSizeBytes(attachments))])}
          checked={selection.categories.includes(category)}
          onChange={() => onChange({ ...selection, categories: toggleItem(selection.categories, category) })}
        />
      ))}
    </ListCard>
  );
}

function NoEvidenceCard({ details: { document } }: Pick<SelectionProps, 'details'>) {
  const navigation = useNavigation<RootNavigation>();
  const isDraft = document.status === 'Draft';
  const openCompetencies = () =>
    navigation.navigate('Wizard', { documentId: document.id, target: { stepKey: 'competencies' } });
  return (
    <ListCard>
      <ListRow
        title="No evidence linked"
        subtitle={isDraft ? 'Link your crew’s cards and certificates.' : 'Evidence can be linked only to a draft.'}
        leading={<IconTile icon={IdCard} tone="neutral" />}
        chevron={isDraft}
        onPress={isDraft ? openCompetencies : undefined}
      />
    </ListCard>
  );
}

function NoAttachmentsCard({ details: { document } }: Pick<SelectionProps, 'details'>) {
  const navigation = useNavigation<RootNavigation>();
  const isDraft = document.status === 'Draft';
  const openAttachments = () => navigation.navigate('Attachments', { documentId: document.id });
  return (
    <ListCard>
      <ListRow
        title="No attachments"
        subtitle={isDraft ? 'Add PAT records, data sheets or photos.' : 'Files can be attached only to a draft.'}
        leading={<IconTile icon={Paperclip} tone="neutral" />}
        chevron={isDraft}
        onPress={isDraft ? openAttachments : undefined}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
    minHeight: 44,
  },
  headingButton: { marginVertical: spacing.xs, marginRight: -spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
}));
