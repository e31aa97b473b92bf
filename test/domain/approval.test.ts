import { getApprovalBlockers, getSubmissionBlockers } from '@/domain/approval';

import { buildContent, buildHazard } from '../support/builders';

function buildApprovable({ document = {}, hazards = [] } = {}) {
  return buildContent({
    document: { reviewerName: 'Sam Rivera', approverName: 'Priya Nair', ...document },
    hazards: [buildHazard(), ...hazards],
  });
}

test('does not block an unrated hazard that has controls', () => {
  expect(getApprovalBlockers(buildApprovable())).toEqual([]);
});

test.each([
  ['title', 'project'],
  ['projectName', 'project'],
  ['reviewerName', 'review'],
  ['approverName', 'review'],
])('blocks approval for a blank %s and links to it', (fieldKey, stepKey) => {
  const blockers = getApprovalBlockers(buildApprovable({ document: { [fieldKey]: ' ' } }));
  expect(blockers).toMatchObject([{ target: { stepKey, fieldKey } }]);
});

test('blocks submission without an applicable hazard', () => {
  expect(getSubmissionBlockers(buildContent())).toMatchObject([{ message: 'Mark at least one hazard as applicable.' }]);
});

test('allows submission with an unanswered hazard and no reviewer', () => {
  const hazards = [buildHazard(), buildHazard({ applicability: 'Unanswered' })];
  expect(getSubmissionBlockers(buildContent({ hazards }))).toEqual([]);
});

test('names an applicable hazard without controls', () => {
  const hazards = [buildHazard({ id: 'noise', title: 'Noise', controls: '\n' })];
  expect(getApprovalBlockers(buildApprovable({ hazards }))).toEqual([
    { message: '“Noise” has no controls.', target: { stepKey: 'risk', hazardId: 'noise' } },
  ]);
});

test('names an unanswered hazard', () => {
  const hazards = [buildHazard({ title: 'Noise', applicability: 'Unanswered' })];
  expect(getApprovalBlockers(buildApprovable({ hazards }))).toMatchObject([{ message: '“Noise” is unanswered.' }]);
});

test('groups a long list of unanswered hazards by category', () => {
  const hazards = [...'ABCDEF'].map((title) =>
    buildHazard({ title, category: title < 'E' ? 'roofs' : 'noise', applicability: 'Unanswered' }),
  );
  expect(getApprovalBlockers(buildApprovable({ hazards }))).toMatchObject([
    { message: 'Roof work: 4 unanswered.', detail: 'A, B, C, D' },
    { message: 'Noise: 2 unanswered.', detail: 'E, F' },
  ]);
});
