import { JOB_TEMPLATES } from '@/content/jobTemplates';
import { resolveJobTemplate } from '@/content/resolveJobTemplate';
import {
  TEMPLATE_SECTOR_LABELS,
  type SavedTemplate,
  type TemplateContent,
  type TemplateSector,
} from '@/domain/templates';
import { getSearchTerms, matchesSearchTerms, normalizeSearchText } from '@/domain/text';

/** A built-in or saved template, as New document offers it. */
export interface CatalogueEntry {
  id: string;
  name: string;
  /** Null for a saved template. */
  sector: TemplateSector | null;
  content: TemplateContent;
  searchText: string;
}

/** A template and the hazards that the author has ticked in it. */
export interface TemplateChoice {
  template: CatalogueEntry;
  hazardIds: string[];
}

/** Returns the saved templates, then the built-in ones grouped by sector. */
export function buildTemplateCatalogue(savedTemplates: readonly SavedTemplate[]): CatalogueEntry[] {
  const savedEntries = savedTemplates.map(({ id, name, content }) => ({
    id,
    name,
    sector: null,
    content,
    searchText: normalizeSearchText(`${name} ${content.scope}`),
  }));
  const builtInEntries = JOB_TEMPLATES.map((template) => {
    const { id, title, sector, synonyms, scope } = template;
    const searchText = normalizeSearchText([title, TEMPLATE_SECTOR_LABELS[sector], scope, ...synonyms].join(' '));
    return { id, name: title, sector, content: resolveJobTemplate(template), searchText };
  });
  return [...savedEntries, ...builtInEntries];
}

export function searchTemplateCatalogue(catalogue: readonly CatalogueEntry[], query: string): CatalogueEntry[] {
  const terms = getSearchTerms(query);
  return catalogue.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}

/** Returns the template's content with only the ticked hazards. */
export function getConfirmedContent({ template: { content }, hazardIds }: TemplateChoice): TemplateContent {
  return { ...content, hazards: content.hazards.filter(({ id }) => hazardIds.includes(id)) };
}
