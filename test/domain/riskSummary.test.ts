import { getRiskSummary } from '@/domain/riskSummary';

import { buildHazard } from '../support/builders';

test('counts hazards by band, highest first and unrated last', () => {
  const hazards = [
    buildHazard(),
    buildHazard({ likelihood: 1, severity: 2 }),
    buildHazard({ likelihood: 5, severity: 5 }),
    buildHazard({ likelihood: 2, severity: 2 }),
  ];
  expect(getRiskSummary(hazards).initial.bandCounts).toEqual([
    { band: 'veryHigh', count: 1 },
    { band: 'low', count: 2 },
    { band: null, count: 1 },
  ]);
});

test('returns the highest residual rating', () => {
  const hazards = [
    buildHazard({ residualLikelihood: 2, residualSeverity: 3 }),
    buildHazard({ likelihood: 5, severity: 5, residualLikelihood: 1, residualSeverity: 4 }),
  ];
  expect(getRiskSummary(hazards).residual.highestRating).toBe(6);
});

test('ignores the scores that a hazard marked N/A has kept', () => {
  const summary = getRiskSummary([buildHazard({ applicability: 'NA', likelihood: 5, severity: 5 })]);
  expect(summary).toMatchObject({ hazardCount: 0, initial: { bandCounts: [], highestRating: null } });
});
