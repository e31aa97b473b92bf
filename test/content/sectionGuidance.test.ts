import { SECTION_GUIDANCE } from '@/content/sectionGuidance';
import { findDuplicates, WORDING_RULES } from './contentRules';

const suggestions = Object.values(SECTION_GUIDANCE).flatMap((section) => section.suggestions);

describe('section guidance', () => {
  it.each(Object.entries(SECTION_GUIDANCE))('offers four or five suggestions for %s', (_sectionKey, section) => {
    expect([4, 5]).toContain(section.suggestions.length);
  });

  it('has unique suggestions', () => {
    expect(findDuplicates(suggestions)).toEqual([]);
  });

  it.each(WORDING_RULES)('has no $name in a suggestion', ({ isViolation }) => {
    expect(suggestions.filter(isViolation)).toEqual([]);
  });
});
