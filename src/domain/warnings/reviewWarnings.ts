import type { Finding } from '../approval';
import type { CalendarDate } from '../dates';
import type { DocumentContent } from '../documents';
import { findLapsingEvidence, findMissingSupervisor, findWorkersWithoutEvidence } from './crewWarnings';
import {
  findHighResidualRatings,
  findPpeOnlyHazards,
  findRaisedResidualRatings,
  findUnratedHazards,
} from './hazardWarnings';
import {
  findMissingEmergencyDetails,
  findMissingHighRiskWork,
  findMissingMonitoring,
  findReversedDates,
  findSubstancesWithoutSds,
} from './siteWarnings';
import { findEmptySections, findPreviousJobNames, findVagueTexts } from './textWarnings';

/** Most serious first. */
const WARNING_RULES: ((content: DocumentContent, today: CalendarDate) => Finding[])[] = [
  findRaisedResidualRatings,
  findHighResidualRatings,
  findPpeOnlyHazards,
  findPreviousJobNames,
  findLapsingEvidence,
  findReversedDates,
  findMissingHighRiskWork,
  findMissingMonitoring,
  findMissingSupervisor,
  findMissingEmergencyDetails,
  findSubstancesWithoutSds,
  findVagueTexts,
  findWorkersWithoutEvidence,
  findUnratedHazards,
  findEmptySections,
];

/** Returns common reasons for a client's rejection. None of them blocks approval. */
export function getReviewWarnings(content: DocumentContent, today: CalendarDate): Finding[] {
  return WARNING_RULES.flatMap((rule) => rule(content, today));
}
