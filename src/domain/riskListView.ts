import { getKeys } from './collections';
import {
  buildCategoryItems,
  buildHazardItems,
  searchHazards,
  type CategoryListView,
  type HazardListItem,
} from './hazardList';
import { filterHazards, HAZARD_CATEGORY_LABELS, type HazardCategory, type HazardEntry } from './hazards';
import { isBlank } from './text';

/** The Risk assessment step opens on the unanswered hazards when at most this many remain. */
const MAX_REMAINING_HAZARD_COUNT = 5;

export type RiskFilter = 'All' | 'Applicable' | 'Unanswered';

export interface RiskListView extends CategoryListView {
  filter: RiskFilter;
  /** The hazards that failed `filter` when it was chosen. Any other stays listed, whatever its answer becomes. */
  excludedIds: ReadonlySet<string>;
}

function matchesFilter(hazard: HazardEntry, filter: RiskFilter): boolean {
  return filter === 'All' || hazard.applicability === filter;
}

/** Counts the hazards of `category`, or all of them. */
export function countAnswers(hazards: readonly HazardEntry[], category?: HazardCategory) {
  const counted = category ? hazards.filter((hazard) => hazard.category === category) : hazards;
  return {
    applicableCount: filterHazards(counted, 'Applicable').length,
    unansweredCount: filterHazards(counted, 'Unanswered').length,
  };
}

export function createRiskListView(hazards: readonly HazardEntry[], filter: RiskFilter, query = ''): RiskListView {
  const excluded = hazards.filter((hazard) => !matchesFilter(hazard, filter));
  return { filter, query, expansion: {}, excludedIds: new Set(excluded.map((hazard) => hazard.id)) };
}

/** When `targetFieldKey` is a category, that category is first and expanded. */
export function createInitialRiskListView(hazards: readonly HazardEntry[], targetFieldKey?: string): RiskListView {
  const firstCategory = getKeys(HAZARD_CATEGORY_LABELS).find((category) => category === targetFieldKey);
  if (firstCategory) {
    return { ...createRiskListView(hazards, 'All'), firstCategory, expansion: { [firstCategory]: true } };
  }
  const { applicableCount, unansweredCount } = countAnswers(hazards);
  if (unansweredCount > 0 && unansweredCount <= MAX_REMAINING_HAZARD_COUNT) {
    return createRiskListView(hazards, 'Unanswered');
  }
  return createRiskListView(hazards, applicableCount > 0 ? 'Applicable' : 'All');
}

/** A new search starts over all hazards, so that a filter does not hide the one being looked for. */
export function setRiskListQuery(view: RiskListView, query: string): RiskListView {
  return isBlank(view.query) ? createRiskListView([], 'All', query) : { ...view, query, expansion: {} };
}

/** The Applicable filter gives one card in document order, which is also the order of "Next hazard". */
export function buildRiskListItems(hazards: readonly HazardEntry[], view: RiskListView): HazardListItem[] {
  const listed = hazards.filter((hazard) => matchesFilter(hazard, view.filter) || !view.excludedIds.has(hazard.id));
  return view.filter === 'Applicable'
    ? buildHazardItems(searchHazards(listed, view.query))
    : buildCategoryItems(listed, view);
}

/** Returns where `hazardId` is among the Applicable hazards. It counts as one, since its answer may be unsaved. */
export function getEditorPosition(hazards: readonly HazardEntry[], hazardId: string) {
  const sequence = hazards.filter((hazard) => hazard.applicability === 'Applicable' || hazard.id === hazardId);
  const index = sequence.findIndex((hazard) => hazard.id === hazardId);
  return { index, hazardCount: sequence.length, nextHazardId: sequence[index + 1]?.id ?? null };
}
