import type { Finding } from '../approval';
import type { DocumentContent } from '../documents';
import { filterHazards, type HazardEntry } from '../hazards';
import { getInitialRating, getResidualRating, isResidualAboveInitial, RISK_BANDS } from '../risk';

const MAX_SEPARATE_UNRATED_COUNT = 3;

function findHazards(
  content: DocumentContent,
  problem: string,
  hasProblem: (hazard: HazardEntry) => boolean,
): Finding[] {
  return filterHazards(content.hazards, 'Applicable')
    .filter(hasProblem)
    .map(({ id, title }) => ({ message: `“${title}” ${problem}.`, target: { stepKey: 'risk', hazardId: id } }));
}

/** Several unrated hazards make one warning that links to the first, because an unscored JHA is common. */
export function findUnratedHazards(content: DocumentContent): Finding[] {
  const isUnrated = (hazard: HazardEntry) => getInitialRating(hazard) === null || getResidualRating(hazard) === null;
  const findings = findHazards(content, 'is not fully rated', isUnrated);
  const [firstFinding] = findings;
  if (!firstFinding || findings.length <= MAX_SEPARATE_UNRATED_COUNT) return findings;
  return [{ message: `${findings.length} hazards are not fully rated.`, target: firstFinding.target }];
}

export function findRaisedResidualRatings(content: DocumentContent): Finding[] {
  return findHazards(content, 'is rated higher after controls than before', isResidualAboveInitial);
}

export function findHighResidualRatings(content: DocumentContent): Finding[] {
  return findHazards(
    content,
    'is still rated High or above after controls',
    (hazard) => (getResidualRating(hazard) ?? 0) >= RISK_BANDS.high.minRating,
  );
}

export function findPpeOnlyHazards(content: DocumentContent): Finding[] {
  return findHazards(
    content,
    'has PPE as its only control',
    ({ controlTypes }) => controlTypes.length === 1 && controlTypes[0] === 'ppe',
  );
}
