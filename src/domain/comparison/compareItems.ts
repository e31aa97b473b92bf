import type { RiskScore } from '../risk';
import { splitLines } from '../text';

export interface Rating {
  likelihood: RiskScore | null;
  severity: RiskScore | null;
}

/** Anything in a document that can be added, removed or changed, reduced to the text that a reader sees. */
export interface ComparableItem {
  id: string;
  title: string;
  /** Describes the item when it is added or removed. */
  summary?: string;
  /** Keyed by label. The empty label holds the text of an item that has only one. */
  fields?: Record<string, string>;
  /** Keyed by label. */
  ratings?: Record<string, Rating>;
}

export interface TextChange {
  label: string;
  removedLines: string[];
  addedLines: string[];
}

export interface RatingChange {
  label: string;
  previous: Rating;
  current: Rating;
}

export interface Change {
  id: string;
  kind: 'added' | 'removed' | 'changed';
  title: string;
  summary: string;
  textChanges: TextChange[];
  ratingChanges: RatingChange[];
}

/** Ignores blank lines and surrounding spaces. Lines that only changed order are all reported. */
function compareText(label: string, previousText: string, currentText: string): TextChange[] {
  const previousLines = splitLines(previousText);
  const currentLines = splitLines(currentText);
  if (previousLines.join('\n') === currentLines.join('\n')) return [];
  const removedLines = previousLines.filter((line) => !currentLines.includes(line));
  const addedLines = currentLines.filter((line) => !previousLines.includes(line));
  const isReordered = removedLines.length + addedLines.length === 0;
  return [
    isReordered
      ? { label, removedLines: previousLines, addedLines: currentLines }
      : { label, removedLines, addedLines },
  ];
}

function compareRating(label: string, previous: Rating | undefined, current: Rating): RatingChange[] {
  if (!previous || (previous.likelihood === current.likelihood && previous.severity === current.severity)) return [];
  return [{ label, previous, current }];
}

function buildChange({ id, title, summary = '' }: ComparableItem, kind: Change['kind']): Change {
  return { id, kind, title, summary, textChanges: [], ratingChanges: [] };
}

function compareItem(previous: ComparableItem, current: ComparableItem): Change[] {
  const textChanges = Object.keys({ ...previous.fields, ...current.fields }).flatMap((label) =>
    compareText(label, previous.fields?.[label] ?? '', current.fields?.[label] ?? ''),
  );
  const ratingChanges = Object.entries(current.ratings ?? {}).flatMap(([label, rating]) =>
    compareRating(label, previous.ratings?.[label], rating),
  );
  if (textChanges.length + ratingChanges.length === 0) return [];
  return [{ ...buildChange(current, 'changed'), summary: '', textChanges, ratingChanges }];
}

/** Matches items by ID. Returns the added and changed items in their current order, then the removed ones. */
export function compareItems(previousItems: ComparableItem[], currentItems: ComparableItem[]): Change[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  const currentIds = new Set(currentItems.map(({ id }) => id));
  return [
    ...currentItems.flatMap((item) => {
      const previous = previousById.get(item.id);
      return previous ? compareItem(previous, item) : [buildChange(item, 'added')];
    }),
    ...previousItems.filter(({ id }) => !currentIds.has(id)).map((item) => buildChange(item, 'removed')),
  ];
}
