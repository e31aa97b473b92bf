import {
  buildRiskListItems,
  createInitialRiskListView,
  createRiskListView,
  getEditorPosition,
  setRiskListQuery,
} from '@/domain/riskListView';

import { buildHazard } from '../support/builders';

function buildHazards(applicability, count) {
  return Array.from({ length: count }, (_, index) => buildHazard({ id: `${applicability}-${index}`, applicability }));
}

function getListedIds(hazards, view) {
  return buildRiskListItems(hazards, view).flatMap((item) => item.hazardId ?? []);
}

describe('createInitialRiskListView', () => {
  test.each([
    [0, 20, 'All'],
    [8, 20, 'Applicable'],
    [8, 5, 'Unanswered'],
    [8, 0, 'Applicable'],
  ])('with %i applicable and %i unanswered hazards, selects %s', (applicableCount, unansweredCount, expected) => {
    const hazards = [...buildHazards('Applicable', applicableCount), ...buildHazards('Unanswered', unansweredCount)];

    expect(createInitialRiskListView(hazards).filter).toBe(expected);
  });

  test('starts with the hazards of the target category', () => {
    const hazards = [...buildHazards('Applicable', 20), buildHazard({ id: 'noise', category: 'noise' })];

    const items = buildRiskListItems(hazards, createInitialRiskListView(hazards, 'noise'));

    expect(items.map((item) => item.key)).toEqual(['header/noise', 'noise', 'footer/noise', 'header/height']);
  });
});

describe('buildRiskListItems', () => {
  test('leaves out a hazard that fails the filter', () => {
    const hazards = [...buildHazards('NA', 1), ...buildHazards('Unanswered', 1)];

    expect(getListedIds(hazards, createRiskListView(hazards, 'Unanswered'))).toEqual(['Unanswered-0']);
  });

  test('keeps a hazard that was answered after the filter was chosen', () => {
    const [hazard] = buildHazards('Unanswered', 1);
    const view = createRiskListView([hazard], 'Unanswered');

    expect(getListedIds([{ ...hazard, applicability: 'NA' }], view)).toEqual([hazard.id]);
  });

  test('lists a hazard that was added after the filter was chosen', () => {
    expect(getListedIds([buildHazard({ id: 'added' })], createRiskListView([], 'Applicable'))).toEqual(['added']);
  });

  test('searches all hazards when the search starts under a filter', () => {
    const hazards = buildHazards('NA', 1);

    const view = setRiskListQuery(createRiskListView(hazards, 'Applicable'), 'edge');

    expect(getListedIds(hazards, view)).toEqual(['NA-0']);
  });
});

describe('getEditorPosition', () => {
  const hazards = [...buildHazards('Unanswered', 1), ...buildHazards('NA', 1), ...buildHazards('Applicable', 2)];

  test('counts the open hazard and the Applicable ones', () => {
    expect(getEditorPosition(hazards, 'Unanswered-0')).toEqual({
      index: 0,
      hazardCount: 3,
      nextHazardId: 'Applicable-0',
    });
  });

  test('has no next hazard after the last Applicable one', () => {
    expect(getEditorPosition(hazards, 'Applicable-1').nextHazardId).toBeNull();
  });
});
