import { calculateRiskRating, formatRiskRating, getRiskBand, isResidualAboveInitial } from '@/domain/risk';

test('multiplies likelihood by severity', () => {
  expect(calculateRiskRating(4, 3)).toBe(12);
});

test('has no rating until both scores are set', () => {
  expect(formatRiskRating(calculateRiskRating(4, null))).toBe('Not rated');
});

test.each([
  [1, 'low'],
  [4, 'low'],
  [5, 'medium'],
  [9, 'medium'],
  [10, 'high'],
  [16, 'high'],
  [20, 'veryHigh'],
  [25, 'veryHigh'],
])('puts rating %i in the %s band', (rating, expectedBand) => {
  expect(getRiskBand(rating)).toBe(expectedBand);
});

test.each([
  [3, true],
  [2, false],
  [null, false],
])('compares residualLikelihood=%s with an initial likelihood of 2', (residualLikelihood, expected) => {
  expect(isResidualAboveInitial({ likelihood: 2, severity: 2, residualLikelihood, residualSeverity: 2 })).toBe(
    expected,
  );
});
