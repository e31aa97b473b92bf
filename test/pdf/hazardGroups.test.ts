import { getHazardGroups } from '@/pdf/hazardGroups';

import { buildContent, buildHazard, buildMethodStep } from '../support/builders';

/** `links` holds `[hazardId, methodStepId]` pairs. */
function buildLinkedContent(links, overrides = {}) {
  return buildContent({
    methodSteps: ['Set up', 'Strip', 'Clear'].map((id) => buildMethodStep({ id, description: id })),
    hazards: [buildHazard({ id: 'noise', category: 'noise' }), buildHazard({ id: 'fall' })],
    hazardLinks: links.map(([hazardId, methodStepId]) => ({ hazardId, methodStepId })),
    ...overrides,
  });
}

function summarizeGroups(content) {
  return getHazardGroups(content).map(({ title, hazards }) => [
    title,
    ...hazards.map(({ code, id }) => `${code} ${id}`),
  ]);
}

test('groups by category when no hazard is linked', () => {
  expect(summarizeGroups(buildLinkedContent([]))).toEqual([
    ['Work at height', 'H1 fall'],
    ['Noise', 'H2 noise'],
  ]);
});

test('groups by step, with unlinked hazards last', () => {
  expect(summarizeGroups(buildLinkedContent([['fall', 'Strip']]))).toEqual([
    ['Step 2 · Strip', 'H1 fall'],
    ['General hazards', 'H2 noise'],
  ]);
});

test('refers back to a hazard that an earlier step has', () => {
  const content = buildLinkedContent([
    ['fall', 'Set up'],
    ['fall', 'Clear'],
  ]);

  expect(getHazardGroups(content)[1]).toMatchObject({ hazards: [], repeatedHazards: [{ code: 'H1', id: 'fall' }] });
});

test('ignores links when the methodology is not applicable', () => {
  const content = buildLinkedContent([['fall', 'Strip']], { sections: { methodology: { notApplicable: true } } });

  expect(getHazardGroups(content).map(({ title }) => title)).toEqual(['Work at height', 'Noise']);
});

test.each(['NA', 'Unanswered'])('omits a linked hazard that is %s', (applicability) => {
  const content = buildLinkedContent([['fall', 'Strip']], { hazards: [buildHazard({ id: 'fall', applicability })] });

  expect(getHazardGroups(content)).toEqual([]);
});
