import { BUILT_IN_HAZARDS } from '@/content/builtInHazards';
import { CONTROL_TYPE_LABELS } from '@/domain/hazards';
import { findDuplicates, getIds, WORDING_RULES } from './contentRules';
import releasedIds from './releasedIds.json';

const hazards = Object.values(BUILT_IN_HAZARDS).flat();
const controlTexts = hazards.flatMap((hazard) => hazard.controls.map(([, text]) => text));

function getControlTypes(hazard) {
  return hazard.controls.map(([type]) => type);
}

function isInHierarchyOrder(hazard) {
  const ranks = getControlTypes(hazard).map((type) => Object.keys(CONTROL_TYPE_LABELS).indexOf(type));
  return ranks.every((rank, index) => index === 0 || rank >= ranks[index - 1]);
}

describe('built-in hazards', () => {
  it('contains at least 210 hazards', () => {
    expect(hazards.length).toBeGreaterThanOrEqual(210);
  });

  it.each(Object.entries(BUILT_IN_HAZARDS))('has at least three hazards in %s', (_category, categoryHazards) => {
    expect(categoryHazards.length).toBeGreaterThanOrEqual(3);
  });

  it('has unique IDs', () => {
    expect(findDuplicates(getIds(hazards))).toEqual([]);
  });

  it('forms each ID from the category and a kebab-case slug', () => {
    const invalidIds = Object.entries(BUILT_IN_HAZARDS).flatMap(([category, categoryHazards]) =>
      getIds(categoryHazards).filter((id) => !new RegExp(`^${category}\\.[a-z]+(-[a-z]+)*$`).test(id)),
    );
    expect(invalidIds).toEqual([]);
  });

  it('has exactly the IDs pinned in releasedIds.json', () => {
    expect(getIds(hazards).sort()).toEqual(releasedIds.hazards);
  });

  it('has unique titles', () => {
    expect(findDuplicates(hazards.map((hazard) => hazard.title.toLowerCase()))).toEqual([]);
  });

  it('keeps titles under 32 characters', () => {
    expect(getIds(hazards.filter((hazard) => hazard.title.length >= 32))).toEqual([]);
  });

  it.each(['harm', 'atRisk', 'synonyms'])('gives every hazard a non-empty %s', (field) => {
    expect(getIds(hazards.filter((hazard) => hazard[field].length === 0))).toEqual([]);
  });

  it('gives every hazard three to six controls', () => {
    expect(getIds(hazards.filter(({ controls }) => controls.length < 3 || controls.length > 6))).toEqual([]);
  });

  it('orders controls by the hierarchy of controls', () => {
    expect(getIds(hazards.filter((hazard) => !isInHierarchyOrder(hazard)))).toEqual([]);
  });

  it('never relies on PPE alone', () => {
    expect(getIds(hazards.filter((hazard) => getControlTypes(hazard).every((type) => type === 'ppe')))).toEqual([]);
  });

  it('lists PPE only for a hazard that has a PPE control', () => {
    const hazardsWithPpe = hazards.filter((hazard) => hazard.ppe.length > 0);
    expect(getIds(hazardsWithPpe.filter((hazard) => !getControlTypes(hazard).includes('ppe')))).toEqual([]);
  });

  it('keeps each control to one line of at most 110 characters', () => {
    expect(controlTexts.filter((text) => text.length > 110 || text.includes('\n'))).toEqual([]);
  });

  it.each(WORDING_RULES)('has no $name in a control', ({ isViolation }) => {
    expect(controlTexts.filter(isViolation)).toEqual([]);
  });
});
