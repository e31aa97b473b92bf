import {
  findHighResidualRatings,
  findPpeOnlyHazards,
  findRaisedResidualRatings,
  findUnratedHazards,
} from '@/domain/warnings/hazardWarnings';

import { buildContent, buildHazard } from '../../support/builders';

const RATED = {
  likelihood: 4,
  severity: 3,
  residualLikelihood: 3,
  residualSeverity: 3,
  controlTypes: ['isolate', 'ppe'],
};

const buildRatedContent = (overrides) => buildContent({ hazards: [buildHazard({ ...RATED, ...overrides })] });

describe.each([
  ['an unrated hazard', findUnratedHazards, { residualSeverity: null }],
  ['a residual rating above the initial one', findRaisedResidualRatings, { likelihood: 2 }],
  ['a residual rating of 10', findHighResidualRatings, { residualLikelihood: 2, residualSeverity: 5 }],
  ['PPE as the only control', findPpeOnlyHazards, { controlTypes: ['ppe'] }],
])('%s', (_, findWarnings, overrides) => {
  test('links to the hazard', () => {
    expect(findWarnings(buildRatedContent(overrides))).toMatchObject([{ target: { hazardId: 'hazard-1' } }]);
  });

  test('is not reported for a rated hazard with a residual rating of 9 and mixed controls', () => {
    expect(findWarnings(buildRatedContent({}))).toEqual([]);
  });

  test('is not reported for a hazard marked N/A', () => {
    expect(findWarnings(buildRatedContent({ ...overrides, applicability: 'NA' }))).toEqual([]);
  });
});

test('reports four unrated hazards as one warning', () => {
  const hazards = [...'abcd'].map((id) => buildHazard({ id }));
  expect(findUnratedHazards(buildContent({ hazards }))).toMatchObject([
    { message: '4 hazards are not fully rated.', target: { hazardId: 'a' } },
  ]);
});
