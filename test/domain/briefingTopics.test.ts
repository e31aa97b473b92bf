import { getBriefingTopics } from '@/domain/briefingTopics';

import { buildContent, buildHazard, buildMethodStep } from '../support/builders';

const findCards = (content, title) => getBriefingTopics(content).find((topic) => topic.title === title)?.cards;

test('leaves out empty topics', () => {
  expect(getBriefingTopics(buildContent()).map(({ title }) => title)).toEqual(['The job']);
});

test('reads applicable hazards, highest rating first', () => {
  const hazards = [
    buildHazard({ title: 'Unrated' }),
    buildHazard({ title: 'High', likelihood: 4, severity: 4 }),
    buildHazard({ title: 'Not applicable', applicability: 'NA' }),
  ];
  expect(findCards(buildContent({ hazards }), 'Hazards and controls').map(({ heading }) => heading)).toEqual([
    'High',
    'Unrated',
  ]);
});

test('names the hazards of a step', () => {
  const content = buildContent({
    methodSteps: [buildMethodStep()],
    hazards: [buildHazard()],
    hazardLinks: [{ hazardId: 'hazard-1', methodStepId: 'step-1' }],
  });
  expect(findCards(content, 'Steps')).toMatchObject([{ note: 'Watch for: Fall from an open edge' }]);
});
