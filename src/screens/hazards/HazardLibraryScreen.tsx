import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { FilterChips } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { FloatingButton } from '@/components/common/FloatingButton';
import { GradientHeader } from '@/components/common/GradientHeader';
import { GradientListScreen } from '@/components/common/GradientScreen';
import { QueryView } from '@/components/common/QueryView';
import { SearchField } from '@/components/common/SearchField';
import { HazardListCell } from '@/components/hazards/HazardListCell';
import { LibraryListRow } from '@/components/hazards/LibraryListRow';
import { buildCategoryItems, searchHazards, type CategoryListView } from '@/domain/hazardList';
import type { HazardCategory } from '@/domain/hazards';
import { isBlank } from '@/domain/text';
import { useHazardTemplates } from '@/hooks/hazards/hazardQueries';
import type { RootNavigation } from '@/navigation/types';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'custom', label: 'Custom' },
  { value: 'hidden', label: 'Hidden' },
] as const;
type LibraryFilter = (typeof FILTER_OPTIONS)[number]['value'];

export function HazardLibraryScreen() {
  const navigation = useNavigation<RootNavigation>();
  const templatesQuery = useHazardTemplates();
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [view, setView] = useState<CategoryListView>({ query: '', expansion: {} });

  const all = templatesQuery.data ?? [];
  const templatesByFilter = {
    all,
    custom: all.filter((template) => !template.builtIn),
    hidden: all.filter((template) => template.hidden),
  };
  const templates = searchHazards(templatesByFilter[filter], view.query);
  const isLoaded = templatesQuery.data !== undefined;

  const setQuery = (query: string) => setView({ query, expansion: {} });
  const setExpanded = (category: HazardCategory, isExpanded: boolean) =>
    setView({ ...view, expansion: { ...view.expansion, [category]: isExpanded } });

  function selectFilter(selectedFilter: LibraryFilter): void {
    setFilter(selectedFilter);
    setView({ ...view, expansion: {} });
  }

  function renderEmptyState() {
    if (!isBlank(view.query)) {
      return (
        <EmptyState
          compact
          icon={SearchX}
          title="No matching hazards"
          message="Try another word, or add it as a custom hazard."
        />
      );
    }
    return filter === 'hidden' ? (
      <EmptyState
        compact
        icon={EyeOff}
        title="Nothing is hidden"
        message="Hide the hazards that your work never involves, and new documents will not ask about them."
      />
    ) : (
      <EmptyState
        compact
        icon={BookmarkPlus}
        title="No custom hazards yet"
        message="Add your own, or copy a built-in hazard and change its wording."
      />
    );
  }

  const counts = [
    { label: 'Hazards', count: all.length },
    { label: 'Custom', count: templatesByFilter.custom.length },
    { label: 'Hidden', count: templatesByFilter.hidden.length },
  ];

  return (
    <GradientListScreen
      header={
        <GradientHeader
          title="Hazard library"
          subtitle="A starting point to check against each job."
          counts={isLoaded ? counts : undefined}
        />
      }
      controls={
        isLoaded && (
          <>
            <SearchField value={view.query} onChangeText={setQuery} placeholder="Search the library" />
            <FilterChips options={FILTER_OPTIONS} value={filter} onChange={selectFilter} />
          </>
        )
      }
      data={buildCategoryItems(templates, view)}
      keyExtractor={(item) => item.key}
      itemGap={0}
      initialNumToRender={12}
      renderItem={({ item }) => (
        <HazardListCell item={item}>
          <LibraryListRow item={item} templates={templates} onSetExpanded={setExpanded} />
        </HazardListCell>
      )}
      emptyState={
        <QueryView query={templatesQuery} padded={false}>
          {renderEmptyState}
        </QueryView>
      }
      floatingButton={
        isLoaded &&
        filter !== 'hidden' && (
          <FloatingButton label="New hazard" onPress={() => navigation.navigate('LibraryHazardForm')} />
        )
      }
    />
  );
}
