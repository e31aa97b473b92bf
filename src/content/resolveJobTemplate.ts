import { getUniqueItems } from '@/domain/collections';
import { getHazardText } from '@/domain/hazards';
import type { TemplateContent } from '@/domain/templates';

import { getBuiltInHazardTemplates } from './builtInHazardTemplates';
import type { JobTemplate } from './types';

/** Replaces the hazard IDs of `template` with the built-in hazards' text, in order of first use. */
export function resolveJobTemplate(template: JobTemplate): TemplateContent {
  const { scope, steps, sections, ppe, highRiskWork } = template;
  const hazardsById = new Map(getBuiltInHazardTemplates().map((hazard) => [hazard.id, hazard]));
  const hazards = getUniqueItems(steps.flatMap((step) => step.hazardIds)).map((id) => {
    const hazard = hazardsById.get(id);
    if (!hazard) throw new Error(`Job template id=${template.id} refers to unknown hazardId=${id}`);
    const stepIndexes = steps.flatMap((step, index) => (step.hazardIds.includes(id) ? [index] : []));
    return { ...getHazardText(hazard), id, templateId: id, stepIndexes };
  });
  return {
    scope,
    steps: steps.map((step) => step.description),
    hazards,
    sections,
    ppe,
    customPpe: [],
    substances: [],
    highRiskWork,
  };
}
