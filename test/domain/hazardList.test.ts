import { buildCategoryItems, searchHazards } from '@/domain/hazardList';

import { buildHazard } from '../support/builders';

const DEFAULT_VIEW = { query: '', expansion: {} };

function buildHazards(count) {
  return Array.from({ length: count }, (_, index) => buildHazard({ id: `hazard-${index}` }));
}

function getItemKeys(hazards, view = {}) {
  return buildCategoryItems(hazards, { ...DEFAULT_VIEW, ...view }).map((item) => item.key);
}

describe('searchHazards', () => {
  test.each(['title', 'harm', 'synonyms'])('matches the %s, ignoring case and accents', (field) => {
    const expected = buildHazard({ [field]: 'Façade collapse' });

    expect(searchHazards([buildHazard(), expected], 'FACADE')).toEqual([expected]);
  });

  test('requires every term', () => {
    expect(searchHazards([buildHazard({ title: 'Falling objects' })], 'falling ladder')).toEqual([]);
  });
});

describe('buildCategoryItems', () => {
  const hazards = [buildHazard({ id: 'noise', category: 'noise' }), buildHazard({ id: 'edge', category: 'height' })];

  test('expands a short list, with the categories in display order', () => {
    expect(getItemKeys(hazards)).toEqual([
      'header/height',
      'edge',
      'footer/height',
      'header/noise',
      'noise',
      'footer/noise',
    ]);
  });

  test('collapses a long list', () => {
    expect(getItemKeys(buildHazards(11))).toEqual(['header/height']);
  });

  test('expands any number of search results, without a footer', () => {
    const matches = buildHazards(11);

    expect(getItemKeys(matches, { query: 'edge' })).toEqual(['header/height', ...matches.map(({ id }) => id)]);
  });

  test('collapses a category that the user collapsed', () => {
    expect(getItemKeys(hazards, { expansion: { height: false } })).not.toContain('edge');
  });

  test('lists firstCategory first', () => {
    expect(getItemKeys(hazards, { firstCategory: 'noise' })[0]).toBe('header/noise');
  });
});
