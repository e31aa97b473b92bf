import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import { FilterChips } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { FloatingButton } from '@/components/common/FloatingButton';
import { GradientHeader } from '@/components/common/GradientHeader';
import { GradientListScreen } from '@/components/common/GradientScreen';
import { LoadingState } from '@/components/common/LoadingState';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { WorkerCard } from '@/components/workforce/WorkerCard';
import type { WorkerSummary } from '@/database/workers';
import { isBlank } from '@/domain/text';
import { useEvidenceDue } from '@/hooks/workforce/useEvidenceDue';
import { useWorkerCounts, useWorkerSummaries } from '@/hooks/workforce/workerQueries';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

function getSectionTitle({ archived, evidenceCount, expiredCount, expiringCount }: WorkerSummary): string {
  if (archived) return 'Archived workers';
  if (expiredCount + expiringCount > 0) return 'Needs attention';
  return evidenceCount > 0 ? 'Up to date' : 'No evidence yet';
}

export function WorkforceScreen() {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const [query, setQuery] = useState('');
  const [selectedList, setSelectedList] = useState<'current' | 'archived'>('current');
  const { expiredCount, expiringCount } = useEvidenceDue();
  const countsQuery = useWorkerCounts();
  const { currentCount = 0, archivedCount = 0 } = countsQuery.data ?? {};
  // The filter is hidden while nobody is archived, so it must not stay selected.
  if (selectedList === 'archived' && archivedCount === 0) setSelectedList('current');
  const workersQuery = useWorkerSummaries({ query, archived: selectedList === 'archived' });

  const error = workersQuery.error ?? countsQuery.error;
  const workers = (!error && countsQuery.isSuccess && workersQuery.data) || [];
  const hasWorkers = currentCount + archivedCount > 0;
  const openWorkerForm = () => navigation.navigate('WorkerForm');

  function renderWorker({ item: worker, index }: { item: WorkerSummary; index: number }) {
    const previousWorker = workers[index - 1];
    const sectionTitle = getSectionTitle(worker);
    const startsSection = !previousWorker || getSectionTitle(previousWorker) !== sectionTitle;
    return (
      <View style={styles.item}>
        {startsSection && <SectionLabel>{sectionTitle}</SectionLabel>}
        <WorkerCard worker={worker} />
      </View>
    );
  }

  function renderEmptyState() {
    const addWorkerAction = { label: 'Add worker', icon: Plus, onPress: openWorkerForm };
    if (error) {
      return (
        <ErrorState error={error} onRetry={() => void Promise.all([workersQuery.refetch(), countsQuery.refetch()])} />
      );
    }
    if (workersQuery.isPending || countsQuery.isPending) return <LoadingState />;
    if (!isBlank(query) && hasWorkers) {
      return (
        <EmptyState
          compact
          icon={SearchX}
          title="No matching workers"
          message="Check the spelling, or try a trade or an employer."
          action={{ label: 'Clear search', variant: 'secondary', onPress: () => setQuery('') }}
        />
      );
    }
    if (hasWorkers) {
      return (
        <EmptyState
          compact
          icon={Users}
          title="Everyone is archived"
          message="Restore a worker, or add a new one."
          action={addWorkerAction}
        />
      );
    }
    return (
      <EmptyState
        icon={Users}
        title="No workers yet"
        message="Keep your crew’s cards and certificates here, and see what is about to expire."
        action={addWorkerAction}
      />
    );
  }

  const counts = [
    { label: 'Workers', count: currentCount },
    { label: 'Expired', count: expiredCount },
    { label: 'Expiring', count: expiringCount },
  ];
  const listOptions = [
    { value: 'current', label: 'Current', count: currentCount },
    { value: 'archived', label: 'Archived', count: archivedCount },
  ] as const;

  return (
    <GradientListScreen
      header={<GradientHeader title="Workforce" counts={hasWorkers ? counts : undefined} />}
      controls={
        hasWorkers && (
          <>
            <SearchField value={query} onChangeText={setQuery} placeholder="Search name, trade or employer" />
            {archivedCount > 0 && <FilterChips options={listOptions} value={selectedList} onChange={setSelectedList} />}
          </>
        )
      }
      data={workers}
      keyExtractor={(worker) => worker.id}
      renderItem={renderWorker}
      onEndReached={() => {
        if (workersQuery.hasNextPage && !workersQuery.isFetching) void workersQuery.fetchNextPage();
      }}
      emptyState={renderEmptyState()}
      floatingButton={workers.length > 0 && <FloatingButton label="Add worker" onPress={openWorkerForm} />}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ item: { gap: spacing.md } }));
