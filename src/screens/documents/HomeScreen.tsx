import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { FilterChips } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { FloatingButton } from '@/components/common/FloatingButton';
import { GradientHeader } from '@/components/common/GradientHeader';
import { GradientListScreen } from '@/components/common/GradientScreen';
import { LoadingState } from '@/components/common/LoadingState';
import { SearchField } from '@/components/common/SearchField';
import { DocumentCard } from '@/components/documents/DocumentCard';
import type { DocumentFilter } from '@/database/documents';
import { getKeys } from '@/domain/collections';
import { formatRelativeTime } from '@/domain/dates';
import { DOCUMENT_STATUS_LABELS, isReviewOverdue, type DocumentStatus } from '@/domain/documents';
import { isBlank } from '@/domain/text';
import { useDocumentCounts, useDocumentSummaries } from '@/hooks/documents/documentListQueries';
import { useCurrentMinute } from '@/hooks/documents/useCurrentMinute';
import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useToday';
import { useEvidenceDue } from '@/hooks/workforce/useEvidenceDue';
import type { RootNavigation } from '@/navigation/types';

const NO_FILTER: DocumentFilter = { query: '', status: null };

const EMPTY_STATUS_TEXT = {
  Draft: { title: 'No drafts', message: 'A new document stays here until you submit or approve it.' },
  InReview: { title: 'Nothing to review', message: 'Documents appear here when they are submitted for review.' },
  Approved: { title: 'Nothing approved yet', message: 'Open a document and go to Review & approve.' },
  Superseded: { title: 'No superseded versions', message: 'Earlier versions appear here when you start a revision.' },
};

function getNoResultsText({ query, status }: DocumentFilter) {
  if (status && isBlank(query)) return EMPTY_STATUS_TEXT[status];
  const message = status
    ? `Nothing matches under “${DOCUMENT_STATUS_LABELS[status]}”.`
    : 'Check the spelling, or try a client or a site address.';
  return { title: 'No matching documents', message };
}

export function HomeScreen() {
  const navigation = useNavigation<RootNavigation>();
  const { dateFormat } = useCompany();
  const today = useToday();
  const now = useCurrentMinute();
  const [filter, setFilter] = useState(NO_FILTER);
  const documentsQuery = useDocumentSummaries(filter);
  const countsQuery = useDocumentCounts();
  const { dueCount } = useEvidenceDue();

  const counts = countsQuery.data;
  const totalCount = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  const hasDocuments = totalCount > 0;
  // The controls are hidden without documents, so a filter must not stay set.
  if (counts && !hasDocuments && filter !== NO_FILTER) setFilter(NO_FILTER);
  const error = documentsQuery.error ?? countsQuery.error;
  const documents = (!error && counts && documentsQuery.data) || [];

  const selectStatus = (status: DocumentStatus | null) => setFilter({ ...filter, status });
  const openNewDocument = () => navigation.navigate('NewDocument');

  function renderEmptyState() {
    if (error) {
      return (
        <ErrorState error={error} onRetry={() => void Promise.all([documentsQuery.refetch(), countsQuery.refetch()])} />
      );
    }
    if (documentsQuery.isPending || countsQuery.isPending) return <LoadingState />;
    if (hasDocuments) {
      return (
        <EmptyState
          compact
          icon={SearchX}
          {...getNoResultsText(filter)}
          action={{ label: 'Show all documents', variant: 'secondary', onPress: () => setFilter(NO_FILTER) }}
        />
      );
    }
    return (
      <EmptyState
        title="No documents yet"
        message="Start from a job template or a blank page. Your work saves as you go."
        action={{ label: 'New document', icon: Plus, onPress: openNewDocument }}
      />
    );
  }

  const countTiles = counts && [
    { label: 'To review', count: counts.InReview, onPress: () => setFilter({ query: '', status: 'InReview' }) },
    { label: 'Approved', count: counts.Approved, onPress: () => setFilter({ query: '', status: 'Approved' }) },
    { label: 'Evidence due', count: dueCount, onPress: () => navigation.navigate('Tabs', { screen: 'Workforce' }) },
  ];
  const statusOptions = getKeys(DOCUMENT_STATUS_LABELS).map((status) => ({
    value: status,
    label: DOCUMENT_STATUS_LABELS[status],
    count: counts?.[status],
  }));

  return (
    <GradientListScreen
      header={<GradientHeader title="Documents" counts={hasDocuments ? countTiles : undefined} />}
      controls={
        <>
          <BackupReminder />
          {hasDocuments && (
            <>
              <SearchField
                value={filter.query}
                onChangeText={(query) => setFilter({ ...filter, query })}
                placeholder="Search title, project or reference"
              />
              <FilterChips<DocumentStatus | 'all'>
                options={[{ value: 'all', label: 'All', count: totalCount }, ...statusOptions]}
                value={filter.status ?? 'all'}
                onChange={(value) => selectStatus(value === 'all' ? null : value)}
              />
            </>
          )}
        </>
      }
      data={documents}
      keyExtractor={(document) => document.id}
      renderItem={({ item: document }) => (
        <DocumentCard
          document={document}
          updatedLabel={formatRelativeTime(document.updatedAt, now, dateFormat)}
          isOverdue={isReviewOverdue(document, today)}
        />
      )}
      onEndReached={() => {
        if (documentsQuery.hasNextPage && !documentsQuery.isFetching) void documentsQuery.fetchNextPage();
      }}
      emptyState={renderEmptyState()}
      floatingButton={documents.length > 0 && <FloatingButton label="New document" onPress={openNewDocument} />}
    />
  );
}
