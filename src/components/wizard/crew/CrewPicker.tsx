import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { CardSegment } from '@/components/common/Card';
import { Chip, FilterChips } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenList } from '@/components/common/ScreenList';
import { SearchField } from '@/components/common/SearchField';
import { getWorkerSearchText } from '@/database/workers';
import type { DocumentDetails } from '@/domain/documents';
import { getSearchTerms, joinText, matchesSearchTerms } from '@/domain/text';
import type { CrewMember } from '@/domain/workforce';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useCrewBindings } from '@/hooks/wizard/useCrewBindings';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AutosaveCheckboxRow } from '../form/AutosaveCheckboxRow';
import { SupervisorField } from './SupervisorField';

/** Returns the archived crew members, who are missing from `workers`, and then `workers`. */
function listCandidates(workers: readonly CrewMember[], crew: readonly CrewMember[]) {
  const currentIds = new Set(workers.map((worker) => worker.id));
  const archivedCrew = crew.filter((member) => !currentIds.has(member.id));
  return [...archivedCrew, ...workers].map((worker) => ({
    worker,
    isArchived: !currentIds.has(worker.id),
    searchText: getWorkerSearchText(worker),
  }));
}

interface CrewPickerProps {
  details: DocumentDetails;
  editor: DocumentEditor;
  /** The register without archived workers. */
  workers: readonly CrewMember[];
  onAddWorker: () => void;
}

export function CrewPicker({ details, editor, workers, onAddWorker }: CrewPickerProps) {
  const { crew, document } = details;
  const styles = useStyles();
  const { bindMembership, bindSupervisor } = useCrewBindings(details, editor);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'crew'>('all');
  const candidates = useMemo(() => listCandidates(workers, crew), [workers, crew]);

  if (candidates.length === 0) {
    return (
      <ScreenList
        data={[]}
        renderItem={null}
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title="Who is doing the work?"
            message="Add each worker once, then tick them on any document."
            action={{ label: 'Add worker', icon: Plus, variant: 'secondary', onPress: onAddWorker }}
          />
        }
      />
    );
  }

  const terms = getSearchTerms(query);
  const crewIds = new Set(crew.map((member) => member.id));
  const rows = candidates.filter(
    ({ worker, searchText }) => (filter === 'all' || crewIds.has(worker.id)) && matchesSearchTerms(searchText, terms),
  );

  function addWorker(): void {
    setQuery('');
    onAddWorker();
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ worker }) => worker.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <SupervisorField binding={bindSupervisor()} crew={crew} />
          <SearchField value={query} onChangeText={setQuery} placeholder="Search name, trade or employer" />
          <FilterChips
            options={[
              { value: 'all', label: 'All' },
              { value: 'crew', label: 'Crew', count: crew.length },
            ]}
            value={filter}
            onChange={setFilter}
            trailing={<Chip label="Add worker" icon={Plus} onPress={addWorker} />}
          />
        </View>
      }
      ListEmptyComponent={
        terms.length > 0 ? (
          <EmptyState compact icon={Search} title="No workers match" message="Try another name, or add the worker." />
        ) : (
          <EmptyState compact icon={Users} title="No crew yet" message="Choose All, then tick who is on this job." />
        )
      }
      renderItem={({ item: { worker, isArchived }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <AutosaveCheckboxRow
            binding={bindMembership(worker)}
            title={worker.name}
            subtitle={joinText([isArchived && 'Archived', worker.trade, worker.employer])}
            leading={<Avatar name={worker.name} size={36} />}
            trailing={worker.id === document.supervisorWorkerId && <Badge label="Supervisor" tone="info" />}
          />
        </CardSegment>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ header: { gap: spacing.md, marginBottom: spacing.md } }));
