import { EMERGENCY_SITE_FIELD_KEYS, listLabeledTexts } from './documentFields';
import { getVisibleSteps, getVisibleSubstances, isHazardLinked, type DocumentContent } from './documents';
import { filterHazards } from './hazards';
import { PPE_LABELS, type PpeKey } from './ppe';
import { getInitialRating } from './risk';
import { isBlank, joinText, splitLines } from './text';

export interface BriefingCard {
  label?: string;
  heading?: string;
  /** A hazard's initial rating. */
  rating?: number | null;
  ppeKey?: PpeKey;
  note?: string;
  points?: string[];
}

export interface BriefingTopic {
  title: string;
  cards: BriefingCard[];
}

function getFactCards(facts: Record<string, string>): BriefingCard[] {
  return Object.entries(facts)
    .filter(([, text]) => !isBlank(text))
    .map(([label, text]) => ({ label, heading: text.trim() }));
}

function getJobCards({ document }: DocumentContent): BriefingCard[] {
  return getFactCards({
    'What changed in this version': document.revisionNote,
    'The work': isBlank(document.scope) ? document.title : document.scope,
    Where: joinText([document.projectName, document.siteAddress], ', '),
  });
}

function getStepCards(content: DocumentContent): BriefingCard[] {
  const { sections, hazards } = content;
  if (sections.methodology.notApplicable) return [];
  const applicable = filterHazards(hazards, 'Applicable');
  const stepCards = getVisibleSteps(content).map((step, index) => {
    const hazardTitles = applicable
      .filter((hazard) => isHazardLinked(content, hazard.id, step.id))
      .map((hazard) => hazard.title);
    const note = hazardTitles.length > 0 ? `Watch for: ${hazardTitles.join(', ')}` : undefined;
    return { label: `Step ${index + 1}`, heading: step.description, note };
  });
  return [...getFactCards({ Method: sections.methodology.body }), ...stepCards];
}

/** Highest rating first, so that the worst hazards are heard first. */
function getHazardCards(content: DocumentContent): BriefingCard[] {
  const hazardCards = filterHazards(content.hazards, 'Applicable')
    .map((hazard) => ({
      heading: hazard.title,
      rating: getInitialRating(hazard),
      note: hazard.harm,
      points: splitLines(hazard.controls),
    }))
    .sort((first, second) => (second.rating ?? 0) - (first.rating ?? 0));
  const substanceCards = getVisibleSubstances(content).map(({ product, usage, controls }) => ({
    label: 'Hazardous substance',
    heading: product,
    note: usage,
    points: splitLines(controls),
  }));
  return [...hazardCards, ...substanceCards];
}

function getPpeCards({ document }: DocumentContent): BriefingCard[] {
  return [
    ...document.ppe.map((ppeKey) => ({ ppeKey, heading: PPE_LABELS[ppeKey] })),
    ...document.customPpe.map((heading) => ({ heading })),
  ];
}

function getEmergencyCards({ document, sections }: DocumentContent): BriefingCard[] {
  if (sections.emergency.notApplicable) return [];
  const factCards = getFactCards({
    Call: document.emergencyNumber,
    ...Object.fromEntries(listLabeledTexts(document, [...EMERGENCY_SITE_FIELD_KEYS, 'rescuePlan'])),
  });
  const points = splitLines(sections.emergency.body);
  return points.length > 0 ? [...factCards, { label: 'What to do', points }] : factCards;
}

/** Returns what a supervisor reads aloud, without empty topics. */
export function getBriefingTopics(content: DocumentContent): BriefingTopic[] {
  return [
    { title: 'The job', cards: getJobCards(content) },
    { title: 'Steps', cards: getStepCards(content) },
    { title: 'Hazards and controls', cards: getHazardCards(content) },
    { title: 'PPE', cards: getPpeCards(content) },
    { title: 'In an emergency', cards: getEmergencyCards(content) },
  ].filter((topic) => topic.cards.length > 0);
}
