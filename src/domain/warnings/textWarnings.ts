import type { Finding } from '../approval';
import { getKeys } from '../collections';
import { listJobTerms } from '../documentFields';
import type { DocumentContent } from '../documents';
import { SECTION_LABELS } from '../sections';
import { getSectionSummary } from '../stepSummaries';
import { normalizeSearchText } from '../text';
import { findVagueWording } from '../wording';
import { getSectionTarget, listAuthorTexts } from './authorTexts';

export function findVagueTexts(content: DocumentContent): Finding[] {
  return listAuthorTexts(content).flatMap(({ label, text, target }) => {
    const phrase = findVagueWording(text);
    return phrase ? [{ message: `${label} says “${phrase}”.`, detail: 'Say exactly what, who or when.', target }] : [];
  });
}

export function findEmptySections(content: DocumentContent): Finding[] {
  return getKeys(SECTION_LABELS)
    .filter((sectionKey) => getSectionSummary(content, sectionKey).state === 'notStarted')
    .map((sectionKey) => ({
      message: `“${SECTION_LABELS[sectionKey]}” is empty.`,
      detail: 'Fill it in or mark it not applicable.',
      target: getSectionTarget(sectionKey),
    }));
}

/** Surrounds each word with spaces, so that a substring match is a match of whole words. */
function normalizeWords(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(/[\s.,;:!?()"'“”/-]+/g, ' ');
}

/** A name that the new job shares with the previous one, such as the same client, is not a leftover. */
export function findPreviousJobNames(content: DocumentContent): Finding[] {
  const { previousJobTerms } = content.document;
  const currentJob = normalizeWords(listJobTerms(content.document).join(' '));
  // Running text names an address by its first part only.
  const previousNames = previousJobTerms
    .map((term) => term.replace(/[,\n].*/s, '').trim())
    .filter((name) => !currentJob.includes(normalizeWords(name)));

  return listAuthorTexts(content).flatMap(({ label, text, target }) => {
    const name = previousNames.find((previousName) => normalizeWords(text).includes(normalizeWords(previousName)));
    return name ? [{ message: `${label} still names “${name}” from the previous job.`, target }] : [];
  });
}
