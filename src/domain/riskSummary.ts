import { filterHazards, type HazardEntry } from './hazards';
import { getInitialRating, getResidualRating, getRiskBand, type RiskBand } from './risk';

export const BANDS_HIGHEST_FIRST = ['veryHigh', 'high', 'medium', 'low', null] as const;

/** `band` is null for the hazards that are not rated. */
export interface BandCount {
  band: RiskBand | null;
  count: number;
}

interface RatingSummary {
  /** Highest band first, without empty bands. */
  bandCounts: BandCount[];
  highestRating: number | null;
}

interface RiskSummary {
  hazardCount: number;
  initial: RatingSummary;
  residual: RatingSummary;
}

function summarizeRatings(ratings: readonly (number | null)[]): RatingSummary {
  const bands = ratings.map((rating) => (rating === null ? null : getRiskBand(rating)));
  const setRatings = ratings.filter((rating) => rating !== null);
  return {
    bandCounts: BANDS_HIGHEST_FIRST.map((band) => ({
      band,
      count: bands.filter((other) => other === band).length,
    })).filter(({ count }) => count > 0),
    highestRating: setRatings.length > 0 ? Math.max(...setRatings) : null,
  };
}

/** Counts only the Applicable hazards. */
export function getRiskSummary(hazards: readonly HazardEntry[]): RiskSummary {
  const applicable = filterHazards(hazards, 'Applicable');
  return {
    hazardCount: applicable.length,
    initial: summarizeRatings(applicable.map(getInitialRating)),
    residual: summarizeRatings(applicable.map(getResidualRating)),
  };
}
