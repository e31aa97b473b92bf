import { findVagueWording } from '@/domain/wording';

/** Stricter than the review warnings: an author may use these words, built-in text may not. */
const VAGUE_WORD_PATTERN = /\b(appropriate|suitable|adequate|sufficient|careful|properly)(ly)?\b/i;
/** Any digit counts, since built-in text has no use for a figure that is not a limit. */
const THRESHOLD_PATTERN = /\d|\b(metres?|inch(es)?|kilograms?|decibels?|volts?|per cent)\b/i;
const JURISDICTION_PATTERN =
  /\b(HSE|OSHA|WHS|COSHH|RIDDOR|LOLER|PUWER|CDM|CSCS|IPAF|PASMA|NFPA|Gas Safe|Regulations)\b/;
const PLACEHOLDER_PATTERN = /[[\]{}<>]|_{2,}|\.{3}|…/;

/** Each rule is a name and a predicate that is true for text that violates it. */
export const WORDING_RULES = [
  { name: 'vague wording', isViolation: (text) => findVagueWording(text) !== null || VAGUE_WORD_PATTERN.test(text) },
  { name: 'numeric threshold', isViolation: (text) => THRESHOLD_PATTERN.test(text) },
  { name: 'national law or scheme', isViolation: (text) => JURISDICTION_PATTERN.test(text) },
  { name: 'placeholder', isViolation: (text) => PLACEHOLDER_PATTERN.test(text) },
];

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function getIds(items) {
  return items.map((item) => item.id);
}
