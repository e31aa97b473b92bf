import { getKeys, groupBy } from './collections';
import { HAZARD_CATEGORY_LABELS, type HazardCategory, type HazardText } from './hazards';
import { getSearchTerms, isBlank, matchesSearchTerms, normalizeSearchText } from './text';

/** A list with at most this many hazards opens with every category expanded. */
const MAX_EXPANDED_HAZARD_COUNT = 10;

type ListedHazard = HazardText & { id: string };

/** An item names its hazard by ID, so that editing a hazard leaves the list of items equal. */
export type HazardListItem = { key: string; isFirst: boolean; isLast: boolean } & (
  | { kind: 'header'; category: HazardCategory; isExpanded: boolean }
  | { kind: 'hazard'; hazardId: string }
  | { kind: 'footer'; category: HazardCategory }
);

export interface CategoryListView {
  query: string;
  /** The categories that the user has expanded (true) or collapsed (false). */
  expansion: Partial<Record<HazardCategory, boolean>>;
  /** Listed before the other categories. */
  firstCategory?: HazardCategory;
}

/** Matches every term of `query` against the title, harm and synonyms, ignoring case and accents. */
export function searchHazards<Hazard extends HazardText>(hazards: readonly Hazard[], query: string): readonly Hazard[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return hazards;
  return hazards.filter(({ title, harm, synonyms }) =>
    matchesSearchTerms(normalizeSearchText(`${title} ${harm} ${synonyms}`), terms),
  );
}

/** Returns the non-empty categories in display order. */
export function groupHazardsByCategory<Hazard extends HazardText>(hazards: readonly Hazard[]) {
  const groups = groupBy(hazards, (hazard) => hazard.category);
  return getKeys(HAZARD_CATEGORY_LABELS)
    .map((category) => ({ category, hazards: groups.get(category) ?? [] }))
    .filter((group) => group.hazards.length > 0);
}

/** Returns the items of one card that has no header. */
export function buildHazardItems(hazards: readonly ListedHazard[]): HazardListItem[] {
  return hazards.map(({ id }, index) => ({
    kind: 'hazard',
    key: id,
    hazardId: id,
    isFirst: index === 0,
    isLast: index === hazards.length - 1,
  }));
}

/** Returns one card per category. Search results have no footer, because its action covers the whole category. */
export function buildCategoryItems(hazards: readonly ListedHazard[], view: CategoryListView): HazardListItem[] {
  const isSearch = !isBlank(view.query);
  const matches = searchHazards(hazards, view.query);
  const isExpandedByDefault = isSearch || matches.length <= MAX_EXPANDED_HAZARD_COUNT;
  const groups = groupHazardsByCategory(matches);
  const orderedGroups = [
    ...groups.filter(({ category }) => category === view.firstCategory),
    ...groups.filter(({ category }) => category !== view.firstCategory),
  ];

  return orderedGroups.flatMap(({ category, hazards: groupHazards }): HazardListItem[] => {
    const isExpanded = view.expansion[category] ?? isExpandedByDefault;
    const header: HazardListItem = {
      kind: 'header',
      key: `header/${category}`,
      category,
      isExpanded,
      isFirst: true,
      isLast: !isExpanded,
    };
    if (!isExpanded) return [header];
    const rows = buildHazardItems(groupHazards).map((row) => ({
      ...row,
      isFirst: false,
      isLast: isSearch && row.isLast,
    }));
    if (isSearch) return [header, ...rows];
    return [header, ...rows, { kind: 'footer', key: `footer/${category}`, category, isFirst: false, isLast: true }];
  });
}
