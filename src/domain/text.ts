/** Letters that Unicode normalization does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

/** Lowercases and removes accents, so that "José" matches "jose". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæœ’]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** `searchText` must come from `normalizeSearchText`. */
export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Returns the trimmed, non-blank lines of `text`. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Joins the non-blank `parts`. */
export function joinText(parts: readonly (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter((part) => part && !isBlank(part)).join(separator);
}

/** Returns, for example, "1 hazard" or "3 hazards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns one bulleted line for each of `items`, for a dialog or a banner. */
export function formatBulletList(items: readonly string[]): string {
  return items.map((item) => `• ${item}`).join('\n');
}
