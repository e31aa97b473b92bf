import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenList } from '@/components/common/ScreenList';
import { HazardListCell } from '@/components/hazards/HazardListCell';
import type { HazardListItem } from '@/domain/hazardList';
import {
  buildRiskListItems,
  createInitialRiskListView,
  createRiskListView,
  setRiskListQuery,
  type RiskFilter,
} from '@/domain/riskListView';
import { isBlank } from '@/domain/text';
import { useHazards } from '@/hooks/documents/documentQueries';
import { useHazardReader } from '@/hooks/hazards/hazardQueries';
import type { RootNavigation } from '@/navigation/types';
import type { StepProps } from '@/screens/wizard/stepProps';

import { AnswerStatusBar } from './AnswerStatusBar';
import { RiskCategoryFooter, RiskCategoryHeader } from './categoryRows';
import { HazardRow } from './HazardRow';
import { RiskListControls } from './RiskListControls';

type RiskListProps = Omit<StepProps, 'details'> & { documentId: string };

/** Requires the hazards to be loaded. */
export function RiskList({ documentId, editor, targetFieldKey, goToTarget }: RiskListProps) {
  const navigation = useNavigation<RootNavigation>();
  const readHazards = useHazardReader(documentId);
  const [view, setView] = useState(() => createInitialRiskListView(readHazards(), targetFieldKey));
  const { data: items = [] } = useHazards(documentId, (hazards) => buildRiskListItems(hazards, view));
  const isSearch = !isBlank(view.query);
  const isOnlySearchResult = isSearch && items.filter((item) => item.kind === 'hazard').length === 1;

  const selectFilter = (filter: RiskFilter) => setView(createRiskListView(readHazards(), filter, view.query));

  function openAddHazard(title?: string): void {
    // The form's KeyboardAvoidingView would not avoid a keyboard that the search field left open.
    Keyboard.dismiss();
    navigation.navigate('AddHazard', { documentId, title });
  }

  function renderRow(item: HazardListItem) {
    switch (item.kind) {
      case 'header':
        return (
          <RiskCategoryHeader
            documentId={documentId}
            category={item.category}
            isExpanded={item.isExpanded}
            onPress={() => setView({ ...view, expansion: { ...view.expansion, [item.category]: !item.isExpanded } })}
          />
        );
      case 'hazard':
        return (
          <HazardRow
            documentId={documentId}
            hazardId={item.hazardId}
            isOnlySearchResult={isOnlySearchResult}
            editor={editor}
            goToTarget={goToTarget}
          />
        );
      case 'footer':
        return <RiskCategoryFooter documentId={documentId} category={item.category} />;
    }
  }

  function renderEmptyState() {
    if (isSearch) {
      return (
        <EmptyState
          compact
          icon={SearchX}
          title="No matching hazards"
          message="Try another word, or add it as your own hazard."
          action={{ label: 'Add this hazard', icon: Plus, onPress: () => openAddHazard(view.query.trim()) }}
        />
      );
    }
    if (view.filter === 'Unanswered') {
      return (
        <EmptyState
          icon={ListChecks}
          title="Nothing is unanswered"
          message="Every hazard is marked Applicable or N/A."
        />
      );
    }
    if (view.filter === 'Applicable') {
      return (
        <EmptyState
          compact
          icon={TriangleAlert}
          title="No applicable hazards yet"
          message="Go through the list and mark the ones that apply to this job."
          action={{ label: 'Show all hazards', variant: 'secondary', onPress: () => selectFilter('All') }}
        />
      );
    }
    return (
      <EmptyState
        icon={TriangleAlert}
        title="No hazards yet"
        message="Add your own, or show some in the hazard library."
      />
    );
  }

  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={(item) => item.key}
        initialNumToRender={12}
        renderItem={({ item }) => <HazardListCell item={item}>{renderRow(item)}</HazardListCell>}
        ListHeaderComponent={
          <RiskListControls
            documentId={documentId}
            editor={editor}
            view={view}
            onChangeQuery={(query) => setView(setRiskListQuery(view, query))}
            onSelectFilter={selectFilter}
            onAddHazard={() => openAddHazard()}
          />
        }
        ListEmptyComponent={renderEmptyState()}
      />
      {/* The bar acts on the whole list, so it would mislead beside search results. */}
      {!isSearch && <AnswerStatusBar documentId={documentId} onReview={() => goToTarget({ stepKey: 'review' })} />}
    </>
  );
}
