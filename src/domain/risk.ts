export const RISK_SCORES = [1, 2, 3, 4, 5] as const;
export type RiskScore = (typeof RISK_SCORES)[number];

export const LIKELIHOOD_LABELS = { 1: 'Rare', 2: 'Unlikely', 3: 'Possible', 4: 'Likely', 5: 'Almost certain' } as const;
export const SEVERITY_LABELS = { 1: 'Negligible', 2: 'Minor', 3: 'Moderate', 4: 'Major', 5: 'Catastrophic' } as const;

/** Lowest first. No product of two scores lies between 16 and 20. */
export const RISK_BANDS = {
  low: { label: 'Low', minRating: 1, maxRating: 4 },
  medium: { label: 'Medium', minRating: 5, maxRating: 9 },
  high: { label: 'High', minRating: 10, maxRating: 16 },
  veryHigh: { label: 'Very high', minRating: 20, maxRating: 25 },
} as const;
export type RiskBand = keyof typeof RISK_BANDS;

export interface RiskScores {
  likelihood: RiskScore | null;
  severity: RiskScore | null;
  residualLikelihood: RiskScore | null;
  residualSeverity: RiskScore | null;
}

/** Returns null until both scores are set. */
export function calculateRiskRating(likelihood: RiskScore | null, severity: RiskScore | null): number | null {
  return likelihood === null || severity === null ? null : likelihood * severity;
}

export function getInitialRating(scores: RiskScores): number | null {
  return calculateRiskRating(scores.likelihood, scores.severity);
}

export function getResidualRating(scores: RiskScores): number | null {
  return calculateRiskRating(scores.residualLikelihood, scores.residualSeverity);
}

export function isResidualAboveInitial(scores: RiskScores): boolean {
  const initialRating = getInitialRating(scores);
  const residualRating = getResidualRating(scores);
  return initialRating !== null && residualRating !== null && residualRating > initialRating;
}

export function getRiskBand(rating: number): RiskBand {
  if (rating <= RISK_BANDS.low.maxRating) return 'low';
  if (rating <= RISK_BANDS.medium.maxRating) return 'medium';
  if (rating <= RISK_BANDS.high.maxRating) return 'high';
  return 'veryHigh';
}

/** Returns, for example, "16 High". */
export function formatRiskRating(rating: number | null): string {
  return rating === null ? 'Not rated' : `${rating} ${RISK_BANDS[getRiskBand(rating)].label}`;
}
