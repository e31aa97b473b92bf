import { splitLines } from './text';

const LIST_MARKER_PATTERNS = [
  /^[•◦▪‣·]/,
  // The space distinguishes a bullet from a negative number.
  /^[-*–—](\s|$)/,
  /^step\s+\d+\s*[.):–-]?/i,
  // The lookahead keeps a decimal such as "2.5 m".
  /^\(?\d{1,3}[.)](?!\d)/,
  // Lower case only, which keeps an initial such as "A. Smith".
  /^\(?[a-z][.)]\s/,
];

function removeListMarker(line: string): string {
  const pattern = LIST_MARKER_PATTERNS.find((candidate) => candidate.test(line));
  return pattern ? line.replace(pattern, '').trim() : line;
}

/** Returns the non-blank lines of `text`, each without its bullet or number. */
export function parseListItems(text: string): string[] {
  return splitLines(text).map(removeListMarker).filter(Boolean);
}
