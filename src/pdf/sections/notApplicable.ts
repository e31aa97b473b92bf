import { getKeys } from '@/domain/collections';
import type { DocumentContent } from '@/domain/documents';
import { groupHazardsByCategory } from '@/domain/hazardList';
import { filterHazards, HAZARD_CATEGORY_LABELS, type HazardEntry } from '@/domain/hazards';
import { SECTION_LABELS } from '@/domain/sections';

import { compactBlocks, renderText } from '../blocks';
import { html, type Html } from '../html';

function renderList(label: string, names: string[]): Html | null {
  const text = renderText(names.join(' · '));
  return (
    text &&
    html`<div class="named-list">
      <div class="strong">${label}</div>
      ${text}
    </div>`
  );
}

function renderHazardLists(hazards: HazardEntry[]): (Html | null)[] {
  // A hazard and its copy for another step share a title, which must not read as both assessed and ruled out.
  const assessedTitles = new Set(filterHazards(hazards, 'Applicable').map((hazard) => hazard.title));
  const categories = groupHazardsByCategory(hazards).map(({ category, hazards: categoryHazards }) => {
    const titles = filterHazards(categoryHazards, 'NA')
      .map((hazard) => hazard.title)
      .filter((title) => !assessedTitles.has(title));
    // "Other" says nothing about its hazards, so they are always named.
    const isWhole = category !== 'other' && titles.length === categoryHazards.length;
    return { label: HAZARD_CATEGORY_LABELS[category], titles, isWhole };
  });
  const wholeCategoryLabels = categories.filter(({ isWhole }) => isWhole).map(({ label }) => label);
  return [
    renderList('Whole hazard categories', wholeCategoryLabels),
    ...categories.filter(({ isWhole }) => !isWhole).map(({ label, titles }) => renderList(label, titles)),
  ];
}

export function renderNotApplicable({ sections, hazards }: DocumentContent): Html[] {
  const sectionLabels = getKeys(SECTION_LABELS)
    .filter((sectionKey) => sections[sectionKey].notApplicable)
    .map((sectionKey) => SECTION_LABELS[sectionKey]);
  return compactBlocks([renderList('Sections', sectionLabels), ...renderHazardLists(hazards)]);
}
