/** Regular expression sources for wording that names no action that a supervisor could check. */
const VAGUE_PATTERNS = [
  'TB[ACD]',
  'to be (?:confirmed|decided|determined|advised)',
  '(?:appropriate|suitable|adequate|correct|proper|relevant|necessary) (?:PPE|precautions|controls|equipment|measures)',
  '(?:as|where|when|if) (?:required|necessary|needed|appropriate)(?! by\\b)',
  'take (?:extra |due |great )?care(?! of\\b)',
  'be (?:careful|aware|vigilant|mindful)',
  '(?:use|exercise) caution',
  'common sense',
  '(?:refer to|see) (?:the )?(?:M?SDS|(?:safety )?data sheet)s?',
];

const VAGUE_WORDING_PATTERN = new RegExp(`\\b(?:${VAGUE_PATTERNS.join('|').replaceAll(' ', '\\s+')})\\b`, 'i');

/** Returns the first vague phrase in `text`, as it is written there, or null if there is none. */
export function findVagueWording(text: string): string | null {
  return VAGUE_WORDING_PATTERN.exec(text)?.[0] ?? null;
}
