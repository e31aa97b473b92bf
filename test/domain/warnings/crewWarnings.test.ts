import { findLapsingEvidence, findMissingSupervisor, findWorkersWithoutEvidence } from '@/domain/warnings/crewWarnings';

import { buildContent, buildCrewMember, buildEvidence } from '../../support/builders';

test.each([
  [null, 1],
  ['worker-1', 0],
])('for supervisorWorkerId=%s gives %i warnings', (supervisorWorkerId, expectedCount) => {
  expect(findMissingSupervisor(buildContent({ document: { supervisorWorkerId } }))).toHaveLength(expectedCount);
});

test.each([
  ['2027-01-09', ['Dana Okafor’s “Work at height training” has expired.']],
  ['2027-02-18', ['Dana Okafor’s “Work at height training” expires before the job ends.']],
  ['2027-02-19', []],
  [null, []],
])('judges evidence with expiresOn=%s for a job that ends on 2027-02-19', (expiresOn, expectedMessages) => {
  const content = buildContent({
    document: { endDate: '2027-02-19' },
    crew: [buildCrewMember()],
    evidence: [buildEvidence({ expiresOn })],
  });
  expect(findLapsingEvidence(content, '2027-01-10').map(({ message }) => message)).toEqual(expectedMessages);
});

test('names only the worker who has no linked evidence', () => {
  const crew = [buildCrewMember(), buildCrewMember({ id: 'worker-2', name: 'Lee Marsh' })];
  expect(findWorkersWithoutEvidence(buildContent({ crew, evidence: [buildEvidence()] }))).toMatchObject([
    { message: 'Lee Marsh has no linked evidence.' },
  ]);
});
